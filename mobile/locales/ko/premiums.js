export default {
	title: '보험료 납입',
	none: '보험료를 납입할 계약이 없습니다',
	toPay: '납입할 보험료',
	oldestFirst: '오래된 달부터 차례로 납입하므로 이전 달도 함께 선택됩니다.',
	status: {
		overdue: '미납 · 납입일 {{date, date}}',
		due: '납입일 {{date, date}}',
		automatic: '{{date, date}} 자동이체 예정',
		checking: '은행에 확인 중',
	},
	debit: {
		scheduled:
			'{{date, date}}에 {{account}} 계좌에서 {{amount, won}}이 자동이체됩니다. 따로 납입하지 않으셔도 됩니다.',
		held: '미납 보험료가 있어 {{date, date}} 자동이체가 보류되었습니다. 그 전날까지 납입하시면 예정대로 이체됩니다.',
		standingOrder: '기존에 신청하신 자동이체로 출금됩니다.',
	},
	nothingDue: '지금 납입할 보험료가 없습니다',
	next: '다음 보험료는 {{date, date}}, {{amount, won}}입니다.',
	pay: '{{amount, won}} 납입하기',
	payNow: '{{amount, won}} 지금 출금',
	payFrom: '출금 계좌',
	total: '합계',
	notAgain: '지금 납입하신 보험료는 자동이체로 다시 출금되지 않습니다.',
	standingOrderRuns:
		'기존 자동이체가 유지 중입니다. 이체일 전후에는 중복 납입되지 않도록 통장 내역을 먼저 확인해 주세요.',
	paid: '보험료가 납입되었습니다',
	history: '납입 내역',
	automatic: '자동이체',
	noHistory: '아직 납입 내역이 없습니다',
	noHistoryHint: '이전 내역은 보험료 납입증명서에서 확인하실 수 있습니다.',
	errors: {
		months_required: '납입할 달을 선택해 주세요.',
		month_not_payable: '이미 납입된 달이 있습니다. 창을 닫고 목록을 확인해 주세요.',
		month_skipped: '가장 오래된 미납 보험료부터 납입해 주세요.',
		payment_in_progress:
			'앞서 신청하신 납입 결과를 은행에 확인하고 있습니다. 확인 후 추가로 납입하실 수 있습니다.',
	},
	notifications: {
		done: '보험료 {{amountWon}}이 납입되었습니다.',
		notDebited:
			'{{dueDate}} 보험료 {{amountWon}}이 자동이체되지 않았습니다. 남은 보험료를 앱에서 납입해 주세요.',
		failed: '보험료 {{amountWon}}을 출금하지 못했습니다. 미납 상태이니 확인해 주세요.',
	},
};
