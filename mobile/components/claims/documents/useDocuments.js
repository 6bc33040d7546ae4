import { documentsOfRound } from '@insurance-claims/domain/claims/draft';
import { useTranslation } from 'react-i18next';
import { useUnsentWork } from '@/hooks/useClaimDrafts';

/**
 * The uploaded documents, then the photos that wait on this device, which have no `mediaId`.
 * Each gets a `label` such as "Receipt 2", and a `fullName` that adds the file's name.
 */
export function useDocuments(claim, uploaded = documentsOfRound(claim)) {
	const { t } = useTranslation('claims');
	const queued = useUnsentWork(claim.id)?.photos ?? [];
	// A photo whose reply was lost is in both.
	const all = [...uploaded, ...queued.filter((photo) => !uploaded.some(({ id }) => id === photo.id))];
	return all.map((document, index) => {
		const number = all.slice(0, index + 1).filter(({ kind }) => kind === document.kind).length;
		const label = `${t(`documents.kinds.${document.kind}`)} ${number}`;
		return { ...document, label, fullName: document.name ? `${label} (${document.name})` : label };
	});
}
