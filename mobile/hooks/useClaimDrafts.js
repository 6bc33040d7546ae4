import { withEdits } from '@insurance-claims/domain/claims/sync';
import { useSelector } from 'react-redux';
import { useSavedDrafts } from '@/api/claims';
import { selectUnsentClaims } from '@/store/claimDraftsSlice';

/** What this device has not sent of one claim, or undefined. */
export const useUnsentWork = (id) => useSelector((state) => selectUnsentClaims(state)[id]);

/** The server's drafts with this device's unsent work over them, and the drafts that exist only here. */
export function useClaimDrafts() {
	const query = useSavedDrafts();
	const unsent = useSelector(selectUnsentClaims);
	const saved = new Map(query.data?.map((draft) => [draft.id, draft]));
	const drafts = [...new Set([...Object.keys(unsent), ...saved.keys()])]
		.map((id) => ({ ...withEdits(id, saved.get(id), unsent[id]), unsent: id in unsent }))
		.filter(({ state }) => state === 'draft');
	return { query, drafts };
}
