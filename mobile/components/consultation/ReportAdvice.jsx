import { isOpenRequest } from '@insurance-claims/domain/consultation/requests';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import { useConsultations } from '@/api/consultations';
import { Banner } from '@/components/ui';
import { Advice } from './Advice';
import { useConsultationWords } from './wording';

/** For a report's page: what experts wrote about it, and a consultation on it that is still to come. */
export default function ReportAdvice({ diagnosisId }) {
	const { t, slotText } = useConsultationWords();
	const consultations = useConsultations({ diagnosisId });
	if (consultations.isLoadingError) {
		return (
			<Banner
				tone="warning"
				message={t('advice.loadFailed')}
				action={{ label: t('common:retry'), onPress: consultations.refetch }}
			/>
		);
	}
	return consultations.items.map((request) => {
		const href = `/consultations/${request.id}`;
		if (request.summary)
			return <Advice key={request.id} request={request} link={{ label: t('advice.open'), href }} />;
		return (
			isOpenRequest(request) && (
				<Banner
					key={request.id}
					icon={CalendarCheck}
					title={t(`headline.${request.status}`)}
					message={slotText(request.preferredAt)}
					href={href}
				/>
			)
		);
	});
}
