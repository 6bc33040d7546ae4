import { useSyncExternalStore } from 'react';

/** State that code outside React changes and components watch. */
export function createObservable(initial) {
	let state = initial;
	const listeners = new Set();
	const get = () => state;

	function update(changes) {
		if (Object.keys(changes).every((key) => state[key] === changes[key])) return;
		state = { ...state, ...changes };
		listeners.forEach((listener) => listener(state));
	}

	function subscribe(listener) {
		listeners.add(listener);
		return () => listeners.delete(listener);
	}

	return { get, update, subscribe };
}

export const useObservable = ({ subscribe, get }) => useSyncExternalStore(subscribe, get);
