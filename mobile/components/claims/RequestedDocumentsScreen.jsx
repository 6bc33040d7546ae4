import { useMutation } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useClaim } from '@/api/claims';
import { Button, EmptyState, QueryView, Screen, toast } from '@/components/ui';
import { FormError } from '@/components/ui/forms';
import { DocumentPicker } from './documents/DocumentPicker';
import { useDocuments } from './documents/useDocuments';
import { RequestNotice } from './RequestNotice';
import { useSendClaim } from './useSendClaim';

function OpenRequest({ claim }) {
	const { t } = useTranslation('claims');
	const documents = useDocuments(claim);
	const send = useMutation({
		mutationFn: useSendClaim(claim.id, documents),
		onSuccess() {
			toast.success(t('detail.sent'));
			router.dismissTo(`/claims/${claim.id}`);
		},
	});
	return (
		<Screen
			title={t('detail.upload')}
			footer={
				<>
					<FormError error={send.error} />
					<Button
						needsServer
						label={t('detail.send')}
						loading={send.isPending}
						disabledReason={documents.length === 0 && t('errors.document_required')}
						onPress={() => send.mutate()}
					/>
				</>
			}
		>
			<RequestNotice request={claim.documentRequest} />
			<DocumentPicker claim={claim} documents={documents} path={`/claims/${claim.id}/documents`} />
		</Screen>
	);
}

export function RequestedDocumentsScreen() {
	const { t } = useTranslation('claims');
	const { id } = useLocalSearchParams();
	const query = useClaim(id);
	if (query.data?.documentRequest) return <OpenRequest claim={query.data} />;
	const action = { label: t('receipt.track'), onPress: () => router.dismissTo(`/claims/${id}`) };
	return (
		<Screen title={t('detail.upload')}>
			<QueryView query={query}>
				{() => <EmptyState title={t('errors.documents_closed')} action={action} />}
			</QueryView>
		</Screen>
	);
}
