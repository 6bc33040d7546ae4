import { isOpenRequest, timing } from '@insurance-claims/domain/consultation/requests';
import { useEffect, useState } from 'react';

const TICK_MS = 10_000;

/** `upcoming`, `live` or `passed` for an open request, following the clock; otherwise null. */
export function useTiming(request) {
	const [now, setNow] = useState(Date.now);
	useEffect(() => {
		const timer = setInterval(() => setNow(Date.now()), TICK_MS);
		return () => clearInterval(timer);
	}, []);
	return request && isOpenRequest(request) ? timing(request, now) : null;
}
