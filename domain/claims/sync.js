import { CONTENT_FIELDS } from './draft.js';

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
