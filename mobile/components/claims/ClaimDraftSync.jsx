export default function ClaimDraftSync() {
	return null;
}
