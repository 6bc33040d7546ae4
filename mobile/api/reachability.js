import { onlineManager } from '@tanstack/react-query';
import axios from 'axios';
import { apiUrl } from '@/device/apiUrl';
import { watchNetwork } from '@/device/network';
import { createObservable } from '@/lib/observable';

const PROBE_TIMEOUT_MS = 8000;
const FIRST_RETRY_MS = 1000;
const LONGEST_RETRY_MS = 10_000;

/** Only our server's answers decide this. What the system says of the network just prompts a check. */
export const reachability = createObservable({ online: true });

onlineManager.setEventListener((setOnline) => {
	setOnline(reachability.get().online);
	return reachability.subscribe(({ online }) => setOnline(online));
});

let watching = false;
let probe = null;
let retry = { timer: null, delay: FIRST_RETRY_MS };

/** A reply may have left the server before the connection went, so any check under way still goes on. */
export function markReachable() {
	if (probe) probe.heardReply = true;
	retry.delay = FIRST_RETRY_MS;
	reachability.update({ online: true });
}

function markUnreachable() {
	retry = {
		timer: setTimeout(checkReachability, retry.delay),
		delay: Math.min(retry.delay * 2, LONGEST_RETRY_MS),
	};
	reachability.update({ online: false });
}

const askServer = () =>
	axios
		.get(`${apiUrl()}/healthz`, { timeout: PROBE_TIMEOUT_MS })
		// A captive Wi-Fi portal answers 200 too, but with a page.
		.then(({ data }) => typeof data === 'object')
		.catch(() => false);

/** One failed call proves little, so the health check has the last word. It repeats until it is answered. */
export async function checkReachability() {
	if (!watching) return;
	if (probe) return void (probe.heardDoubt = true);
	clearTimeout(retry.timer);
	const ours = (probe = { heardReply: false, heardDoubt: false });
	const answered = await askServer();
	if (probe !== ours) return;
	probe = null;

	if (answered) markReachable();
	else if (!ours.heardReply) markUnreachable();
	// What was heard meanwhile disagrees with the result, and may be the newer of the two.
	if (answered ? ours.heardDoubt : ours.heardReply) checkReachability();
}

export function watchReachability() {
	watching = true;
	const stopHints = watchNetwork(checkReachability);
	return () => {
		watching = false;
		probe = null;
		clearTimeout(retry.timer);
		stopHints();
		markReachable();
	};
}
