import { useEffect } from 'react';
import { refreshAreas } from './queryClient';
import { usePagedQuery } from './usePagedQuery';

const POLL_MS = 10_000;

/** A history of payments or loans. The socket announces a result; polling covers a socket that is down. */
export function useTransfers(queryKey, url) {
	const [area] = queryKey;
	const history = usePagedQuery({ queryKey, url, meta: { persist: true } });
	const isWaiting = history.items.some(({ state }) => state === 'pending');

	useEffect(() => {
		if (!isWaiting) return undefined;
		const timer = setInterval(() => refreshAreas([area, 'contracts']), POLL_MS);
		return () => clearInterval(timer);
	}, [area, isWaiting]);

	return history;
}
