export const MAX_MESSAGE_LENGTH = 2000;
export const MESSAGES_PER_PAGE = 50;

/** Joins lists of stored messages into one, each once, in the server's order. */
export function mergeMessages(...lists) {
	const bySeq = new Map(lists.flat().map((message) => [message.seq, message]));
	return [...bySeq.values()].sort((a, b) => a.seq - b.seq);
}

/** Queued messages that the server has not stored. One whose acknowledgement was lost is in both. */
export function stillUnsent(queued, stored) {
	const storedIds = new Set(stored.map((message) => message.clientId));
	return queued.filter((message) => !storedIds.has(message.clientId));
}

/** Whether a browser key event sends. An Enter that only completes a Korean syllable does not. */
export const isSendKey = ({ key, shiftKey, isComposing, keyCode }) =>
	// Safari ends the composition before the event, and marks it only by the code 229.
	key === 'Enter' && !shiftKey && !isComposing && keyCode !== 229;
