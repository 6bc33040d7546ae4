import { stillUnsent } from '@insurance-claims/domain/chat/messages';
import { seoulDate, seoulTime } from '@insurance-claims/domain/dates';

const sameDay = (a, b) => seoulDate(a.createdAt) === seoulDate(b.createdAt);
const sameRun = (a, b) =>
	Boolean(a && b) && a.sender === b.sender && a.staffName === b.staffName && sameDay(a, b);

/**
 * The list's rows: stored messages and then unsent ones, each with what is drawn around it.
 * A run of one sender's messages is named once, and dated once a minute.
 */
export function conversationRows({ messages = [], unsent, staffReadSeq, unreadAfter }) {
	const firstUnread = messages.find((message) => message.sender === 'staff' && message.seq > unreadAfter);
	const markOf = (message) =>
		message.sender === 'customer' ? (message.seq <= staffReadSeq ? 'read' : 'sent') : null;

	const stored = messages.map((message, index) => {
		const [before, after] = [messages[index - 1], messages[index + 1]];
		const goesOn =
			sameRun(message, after) &&
			seoulTime(after.createdAt) === seoulTime(message.createdAt) &&
			markOf(after) === markOf(message);
		return {
			key: message.sender === 'customer' ? message.clientId : message.id,
			message,
			mark: markOf(message),
			startsDay: !before || !sameDay(before, message),
			startsUnread: message === firstUnread,
			startsRun: !sameRun(before, message),
			showsTime: !goesOn,
		};
	});
	const queued = stillUnsent(unsent, messages).map((message) => ({
		key: message.clientId,
		message,
		mark: message.refusal ? 'refused' : 'waiting',
	}));
	return [...stored, ...queued];
}
