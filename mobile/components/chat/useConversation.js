import { mergeMessages } from '@insurance-claims/domain/chat/messages';
import { followThread } from '@insurance-claims/domain/chat/protocol';
import { HOUR_MS, MINUTE_MS } from '@insurance-claims/domain/dates';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import { getMessagesBefore, keepRecentMessages, useRecentMessages } from '@/api/chat';
import { useSocket, useSocketEvent } from '@/api/socket';
import { useOnline } from '@/hooks/useOnline';
import { acknowledged } from './outbox';

const TYPING_SHOWN_MS = 5000;

/** Within bounds, so that a phone whose clock is wrong neither spins nor waits for days. */
const msUntilHoursChange = ({ changesAt }) =>
	Math.min(Math.max(Date.parse(changesAt) - Date.now(), MINUTE_MS), HOUR_MS);

function useStaffTyping() {
	const [signal, setSignal] = useState(0);
	useSocketEvent('typing', () => setSignal((count) => count + 1));
	useSocketEvent('message:new', ({ sender }) => sender === 'staff' && setSignal(0));
	useEffect(() => {
		const timer = setTimeout(() => setSignal(0), TYPING_SHOWN_MS);
		return () => clearTimeout(timer);
	}, [signal]);
	return signal > 0;
}

/** The customer's thread, live. `messages` is undefined until there is something to show. */
export function useConversation() {
	const { socket, connected } = useSocket();
	const online = useOnline();
	const [hasFailed, setFailed] = useState(false);
	const recent = useRecentMessages();
	const [messages, setMessages] = useState([]);
	const [firstJoin, setFirstJoin] = useState(null);
	const [hours, setHours] = useState(null);
	const [staffReadSeq, setStaffReadSeq] = useState(0);
	// A new socket, after a lock, goes on where the last one stopped.
	const lastSeq = useRef(undefined);

	useEffect(() => {
		if (!socket) return undefined;
		let timer;
		const following = followThread(socket, {
			afterSeq: lastSeq.current,
			onJoined(reply) {
				setFirstJoin((first) => first ?? reply.thread);
				setStaffReadSeq(reply.thread.staffReadSeq);
				setHours(reply.hours);
				clearTimeout(timer);
				timer = setTimeout(following.rejoin, msUntilHoursChange(reply.hours));
			},
			onMessages(arrived) {
				lastSeq.current = arrived.at(-1).seq;
				setMessages((shown) => mergeMessages(shown, arrived));
			},
		});
		return () => {
			clearTimeout(timer);
			following.stop();
		};
	}, [socket]);

	useEffect(
		() => acknowledged.subscribe(({ message }) => setMessages((shown) => mergeMessages(shown, [message]))),
		[],
	);
	useSocketEvent('connect_error', () => setFailed(true));
	useSocketEvent('hours:closed', setHours);
	useSocketEvent(
		'thread:read',
		({ sender, seq }) => sender === 'staff' && setStaffReadSeq((mark) => Math.max(mark, seq)),
	);
	useEffect(() => {
		if (firstJoin) keepRecentMessages(messages, staffReadSeq);
	}, [firstJoin, messages, staffReadSeq]);

	const earlier = useMutation({
		mutationFn: getMessagesBefore,
		onSuccess: (page) => setMessages((shown) => mergeMessages(page, shown)),
	});

	return {
		messages: firstJoin ? messages : recent && mergeMessages(recent.messages, messages),
		hasJoined: Boolean(firstJoin),
		hours,
		staffReadSeq: Math.max(staffReadSeq, recent?.staffReadSeq ?? 0),
		isReconnecting: !connected && (Boolean(firstJoin) || hasFailed || !online),
		/** Replies after this number were unread when the screen opened. */
		unreadAfter: firstJoin?.unreadCount > 0 ? firstJoin.customerReadSeq : Infinity,
		isStaffTyping: useStaffTyping(),
		earlier: firstJoin &&
			messages[0]?.seq > 1 && {
				load: () => earlier.isPending || earlier.mutate(messages[0]),
				isLoading: earlier.isPending,
				error: earlier.error,
			},
	};
}
