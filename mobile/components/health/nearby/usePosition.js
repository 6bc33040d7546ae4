import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { queryClient } from '@/api/queryClient';
import { findPosition, locationPermission } from '@/device/location';

const PATIENCE_MS = 8000;
const permissionKey = ['locationPermission'];

/** Whether location was refused. It never asks, and looks again when the app returns from the settings. */
export const useLocationRefused = () =>
	useQuery({ queryKey: permissionKey, queryFn: locationPermission, staleTime: 0 }).data === 'denied';

/**
 * Asks for the position, which stays in memory. `status` is 'searching', 'found', 'refused' or 'failed'.
 * A search that takes too long counts as failed, but is still used if it ever answers.
 */
export function usePosition() {
	const [attempt, setAttempt] = useState(0);
	const [result, setResult] = useState({ status: 'searching' });

	useEffect(() => {
		let [timer, isCurrent] = [undefined, true];
		const settle = (next) => isCurrent && setResult(next);
		const fail = () => settle({ status: 'failed' });
		findPosition(() => (timer = setTimeout(fail, PATIENCE_MS)))
			.then((position) => settle({ status: position ? 'found' : 'refused', position }), fail)
			.finally(() => {
				clearTimeout(timer);
				queryClient.invalidateQueries({ queryKey: permissionKey });
			});
		return () => {
			isCurrent = false;
			clearTimeout(timer);
		};
	}, [attempt]);

	function retry() {
		setResult({ status: 'searching' });
		setAttempt(attempt + 1);
	}
	return { ...result, retry };
}
