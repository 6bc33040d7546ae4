import { isOpenRequest } from '@insurance-claims/domain/consultation/requests';
import FileLock from 'lucide-react-native/icons/file-lock';
import { useAttachReport } from '@/api/consultations';
import { Button, Row, Text, Widget, toast } from '@/components/ui';
import { SharedReport } from './SharedReport';
import { useConsultationWords } from './wording';

function AttachOffer({ requestId }) {
	const { t } = useConsultationWords();
	const attach = useAttachReport(requestId);
	const share = () => attach.mutate(undefined, { onError: (error) => toast.error(error) });
	return (
		<>
			<Text variant="label" tone="muted" className="pt-1.5">
				{t('share.contents')}
			</Text>
			<Button
				needsServer
				variant="secondary"
				size="small"
				className="my-2"
				label={t('share.start')}
				loading={attach.isPending}
				onPress={share}
			/>
		</>
	);
}

/** The report that a consultation was booked from, shared or not. */
export function RequestReport({ request }) {
	const { t } = useConsultationWords();
	if (!request.diagnosisId) return null;
	const offer = isOpenRequest(request) && <AttachOffer requestId={request.id} />;
	return (
		<Widget title={t('share.title')}>
			{request.shareId ? (
				<SharedReport shareId={request.shareId} whenEnded={offer} />
			) : (
				<>
					<Row icon={FileLock} title={t('share.private')} href={`/reports/${request.diagnosisId}`} />
					{offer}
				</>
			)}
		</Widget>
	);
}
