// The client's half of the chat protocol, over any socket with Socket.IO's interface.
// The app and the staff command line both use it.

const ACK_TIMEOUT_MS = 10_000;
const RETRY_DELAYS_MS = [1000, 2000, 5000, 15_000, 30_000];

/** The server's reply, or null where it is worth asking again. */
export async function ask(socket, event, payload) {
	const reply = await socket
		.timeout(ACK_TIMEOUT_MS)
		.emitWithAck(event, payload)
		.catch(() => null);
	return reply?.error?.retry ? null : reply;
}

/**
 * Runs `step` while connected, one run at a time, whenever woken and at each connection.
 * A step answers `more`, `done`, or `retry` to be run again after a growing pause.
 */
function whileConnected(socket, step) {
	let running = false;
	let woken = false;
	let stopped = false;
	let failures = 0;
	let timer;

	async function wake() {
		woken = true;
		if (running) return;
		running = true;
		while (woken && socket.connected && !stopped) {
			clearTimeout(timer);
			woken = false;
			const outcome = await step(() => stopped);
			woken ||= outcome === 'more';
			if (outcome !== 'retry') failures = 0;
			else if (!stopped) timer = setTimeout(wake, RETRY_DELAYS_MS[failures++] ?? RETRY_DELAYS_MS.at(-1));
		}
		running = false;
	}

	socket.on('connect', wake);
	wake();
	return {
		wake,
		stop() {
			stopped = true;
			clearTimeout(timer);
			socket.off('connect', wake);
		},
	};
}

/**
 * Sends a queue one message at a time, so that order holds. A message stays first in the queue until
 * `onSent` or `onRefused` takes it out; its client id makes sending it again harmless.
 * @param {object} outbox
 * @param {() => object | undefined} outbox.next
 * @param {(queued: object) => Promise<object | null>} [outbox.deliver] Answers as `ask` does.
 */
export function sendInOrder(
	socket,
	{ next, onSent, onRefused, deliver = (queued) => ask(socket, 'message:send', queued) },
) {
	return whileConnected(socket, async (isStopped) => {
		const queued = next();
		if (!queued) return 'done';
		const reply = await deliver(queued);
		if (!reply || isStopped()) return 'retry';
		if (reply.error) onRefused(queued, reply.error);
		else onSent(queued, reply.message);
		return 'more';
	});
}

/**
 * Joins a thread, and gives `onMessages` each message after `afterSeq` once and in order, whatever was
 * missed or overtaken on the way. Without `afterSeq` it starts from the latest page.
 * Only staff name a `threadId`: a customer has one thread.
 */
export function followThread(socket, { threadId, afterSeq, onJoined, onMessages, onRefused }) {
	let lastSeq = afterSeq;

	function pass(messages) {
		const unseen = messages.filter((message) => message.seq > (lastSeq ?? 0));
		lastSeq = unseen.at(-1)?.seq ?? lastSeq ?? 0;
		if (unseen.length > 0) onMessages(unseen);
	}

	const joining = whileConnected(socket, async (isStopped) => {
		const reply = await ask(socket, 'thread:join', { threadId, afterSeq: lastSeq });
		if (!reply || isStopped()) return 'retry';
		if (reply.error) {
			onRefused?.(reply.error);
			return 'done';
		}
		onJoined?.(reply);
		pass(reply.messages);
		return lastSeq < reply.thread.lastSeq ? 'more' : 'done';
	});

	function receive(message) {
		if ((threadId && message.threadId !== threadId) || message.seq <= lastSeq) return;
		if (message.seq === lastSeq + 1) pass([message]);
		else joining.wake();
	}

	socket.on('message:new', receive);
	return {
		rejoin: joining.wake,
		stop() {
			joining.stop();
			socket.off('message:new', receive);
		},
	};
}
