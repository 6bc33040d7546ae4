import { useIsFetching } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useOnline } from '@/hooks/useOnline';
import { prefetchDeferred } from '@/lib/deferred';

const AFTER_DRAWING_MS = 200;
const LONGEST_WAIT_MS = 2000;

/** Loads the rest of the app once the first screen has its data, so that the two do not compete. */
export function Prefetcher() {
	const busy = useIsFetching() > 0;
	const online = useOnline();
	useEffect(() => {
		const timer = setTimeout(prefetchDeferred, busy ? LONGEST_WAIT_MS : AFTER_DRAWING_MS);
		return () => clearTimeout(timer);
	}, [busy, online]);
	return null;
}
