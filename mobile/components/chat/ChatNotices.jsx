import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Moon from 'lucide-react-native/icons/moon';
import { useTranslation } from 'react-i18next';
import { useOpenConsultation } from '@/api/consultations';
import { useTiming } from '@/components/consultation/useTiming';
import { useConsultationWords } from '@/components/consultation/wording';
import { Banner } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';

function describeDays(weekdays, names) {
	const isRun = weekdays.length > 2 && weekdays.at(-1) - weekdays[0] === weekdays.length - 1;
	return isRun
		? `${names[weekdays[0]]}–${names[weekdays.at(-1)]}`
		: weekdays.map((day) => names[day]).join(', ');
}

export function useHoursText() {
	const { t } = useTranslation('chat');
	const format = useFormat();
	return ({ weekdays, opensAt, closesAt }) =>
		t('hours', { days: describeDays(weekdays, format.weekdays), opensAt, closesAt });
}

/** Outside service hours: when staff are back, and the way to leave a message, or word that one was left. */
export function ClosedNotice({ hours, hasLeftMessage, onLeaveMessage }) {
	const { t } = useTranslation('chat');
	const { slotText } = useConsultationWords();
	const hoursText = useHoursText();
	return (
		<Banner
			icon={Moon}
			title={t(hasLeftMessage ? 'closed.received' : 'closed.title')}
			message={`${hoursText(hours)}\n${t('closed.replyFrom', { when: slotText(hours.changesAt) })}`}
			action={hasLeftMessage ? undefined : { label: t('closed.leave'), onPress: onLeaveMessage }}
		/>
	);
}

/** Shown while a booked chat consultation is on. */
export function ConsultationNotice() {
	const { t, expertLine } = useConsultationWords();
	const request = useOpenConsultation();
	const timing = useTiming(request);
	if (timing !== 'live' || request.channel !== 'chat' || !request.expert) return null;
	return (
		<Banner
			tone="success"
			icon={CalendarCheck}
			title={t('chat:consultationOn')}
			message={expertLine(request.expert)}
		/>
	);
}
