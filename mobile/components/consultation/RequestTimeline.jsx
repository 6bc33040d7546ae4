import { Timeline, Widget } from '@/components/ui';
import { useConsultationWords } from './wording';

const STILL_TO_COME = { requested: ['scheduled', 'done'], scheduled: ['done'] };

export function RequestTimeline({ request }) {
	const { t, format } = useConsultationWords();

	function describe({ state, at, detail }) {
		const details = {
			requested: detail.preferredAt && t('timeline.askedFor', { when: format.dateTime(detail.preferredAt) }),
			scheduled: t('timeline.with', { name: detail.expertName }),
			cancelled: detail.reason ?? t('timeline.byYou'),
		};
		return {
			title: t(detail.rescheduled ? 'timeline.rescheduled' : `status.${state}`),
			time: format.dateTime(at),
			detail: details[state],
			tone: { done: 'success', cancelled: 'muted' }[state],
		};
	}

	const upcoming = (STILL_TO_COME[request.status] ?? []).map((state) => ({
		title: t(`status.${state}`),
		upcoming: true,
	}));
	return (
		<Widget title={t('timeline.title')}>
			<Timeline items={[...request.history.map(describe), ...upcoming]} />
		</Widget>
	);
}
