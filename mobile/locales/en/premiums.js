export default {
	title: 'Pay premium',
	none: 'No contract has premiums to pay',
	toPay: 'Months to pay',
	oldestFirst: 'Months are paid in order, so picking one also picks those before it.',
	status: {
		overdue: 'Overdue since {{date, date}}',
		due: 'Due {{date, date}}',
		automatic: 'Auto debit on {{date, date}}',
		checking: 'Checking with the bank',
	},
	debit: {
		scheduled:
			'{{amount, won}} will be debited from {{account}} on {{date, date}}. You need not pay it here.',
		held: 'The auto debit on {{date, date}} is on hold. Pay the overdue premium before that day, and it goes ahead.',
		standingOrder: 'Your existing auto debit collects this premium.',
	},
	nothingDue: 'Nothing to pay now',
	next: 'The next premium is {{amount, won}} on {{date, date}}.',
	pay: 'Pay {{amount, won}}',
	payNow: 'Debit {{amount, won}} now',
	payFrom: 'Pay from',
	total: 'Total',
	notAgain: 'What you pay now will not be taken again by auto debit.',
	standingOrderRuns:
		'Your existing auto debit is still running. Close to the debit day, check your bank account first so that you do not pay twice.',
	paid: 'Your premium is paid',
	history: 'Payment history',
	automatic: 'Auto debit',
	noHistory: 'No payments here yet',
	noHistoryHint: 'A premium payment certificate lists earlier ones too.',
	errors: {
		months_required: 'Pick at least one month.',
		month_not_payable: 'One of these months has already been paid. Close this and check the list.',
		month_skipped: 'Pay the oldest unpaid month first.',
		payment_in_progress: 'We are checking your last payment with the bank. You can pay more once it answers.',
	},
	notifications: {
		done: 'Your premium of {{amountWon}} is paid.',
		notDebited:
			'The auto debit of {{amountWon}} for {{dueDate}} was not made. Please pay your unpaid premiums in the app.',
		failed: 'The bank declined your premium of {{amountWon}}. It is still unpaid.',
	},
};
