import { CONTENT_FIELDS } from './draft.js';

export const hasEdits = (local) => Object.keys(local?.edits ?? {}).length > 0;

const same = (a, b) => (a ?? null) === (b ?? null);

/**
 * The fields that another device changed under edits which are still unsent here.
 * @param {object} local `saved` is the copy that the edits were made on (null before the first save),
 *   and `unanswered` lists the edits that were sent without a reply, which the server may hold.
 * @param {object} theirs The server's copy now.
 */
export function changedElsewhere({ saved, edits, unanswered }, theirs) {
	const ours = [saved ?? {}, ...[...unanswered, edits].map((sent) => ({ ...saved, ...sent }))];
	return CONTENT_FIELDS.filter((field) => !ours.some((copy) => same(copy[field], theirs[field])));
}

/** The edits that the server has not confirmed: those made or changed after `sent` left. */
export const editsSince = (edits, sent) =>
	Object.fromEntries(Object.entries(edits).filter(([field, value]) => sent[field] !== value));

const RULED_FIELDS = ['contractId', 'insuredId', 'incidentDate', 'bankAccountId'];

/** Whether these edits make a refused save worth another try. A conflict or a lost draft needs an answer. */
export const mayResolve = (problemCode, edits) =>
	!['version_conflict', 'draft_gone'].includes(problemCode) && RULED_FIELDS.some((field) => field in edits);

/** The draft as its customer sees it: the unsent edits over the copy that they were made on. */
export function withEdits(id, serverCopy, local) {
	const base = (hasEdits(local) ? local.saved : serverCopy) ?? local?.saved ?? serverCopy;
	const documents = (serverCopy ?? base)?.documents ?? [];
	return { id, state: 'draft', step: 1, documentRound: 1, ...base, ...local?.edits, documents };
}
