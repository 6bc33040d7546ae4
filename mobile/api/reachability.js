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

function stopChecking() {
	probe?.abort();
	probe = null;
	clearTimeout(retry.timer);
	retry = { timer: null, delay: FIRST_RETRY_MS };
}

export function markReachable() {
	stopChecking();
	reachability.update({ online: true });
}

function markUnreachable() {
	probe = null;
	clearTimeout(retry.timer);
	retry = {
		timer: setTimeout(checkReachability, retry.delay),
		delay: Math.min(retry.delay * 2, LONGEST_RETRY_MS),
	};
	reachability.update({ online: false });
}

/** One failed call proves little, so the health check has the last word. It repeats until it is answered. */
export function checkReachability() {
	if (!watching || probe) return;
	probe = new AbortController();
	const { signal } = probe;
	axios
		.get(`${apiUrl()}/healthz`, { signal, timeout: PROBE_TIMEOUT_MS })
		// A captive Wi-Fi portal answers 200 too, but with a page.
		.then(({ data }) => typeof data === 'object')
		.catch(() => false)
		.then((answered) => signal.aborted || (answered ? markReachable() : markUnreachable()));
}

export function watchReachability() {
	watching = true;
	const stopHints = watchNetwork(checkReachability);
	return () => {
		watching = false;
		stopHints();
		markReachable();
	};
}
