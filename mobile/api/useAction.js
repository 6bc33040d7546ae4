import { useMutation } from '@tanstack/react-query';
import { newId } from '@/lib/ids';
import { credentials } from '@/lib/session/credentials';
import { flushStore, store } from '@/store';
import { requestAnswered, requestSent, selectOpenKey } from '@/store/openRequestsSlice';
import { api } from './client';
import { isUnanswered } from './errors';
import { refreshAreas } from './queryClient';

// These are refused before the key is looked up, or while its first try is still running.
const SAYS_NOTHING_OF_EARLIER_TRIES = [401, 403, 409, 429];

/**
 * Sends an axios config (POST unless it says otherwise) and gives the reply's body. Until the server has
 * answered, the same request keeps its Idempotency-Key: through a retry, a lock and a restart of the app.
 * `identity` tells requests apart when the body cannot, as with form data.
 */
export async function sendOnce({ method = 'post', identity, ...config }) {
	const owner = credentials().calls;
	const request = JSON.stringify([method, config.url, identity ?? config.data]);
	const key = selectOpenKey(store.getState(), request, Date.now()) ?? newId();
	store.dispatch(requestSent({ request, key, at: Date.now() }));
	await flushStore();
	try {
		const headers = { ...config.headers, 'Idempotency-Key': key };
		const { data } = await api.request({ ...config, method, headers, owner });
		store.dispatch(requestAnswered(key));
		return data;
	} catch (error) {
		if (!isUnanswered(error) && !SAYS_NOTHING_OF_EARLIER_TRIES.includes(error.status)) {
			store.dispatch(requestAnswered(key));
		}
		throw error;
	}
}

/**
 * A React Query mutation for anything that the user asks the server to do.
 * @param request variables -> axios config, sent with `sendOnce`
 * @param refreshes the areas whose queries it changes; Home is always refreshed with them
 */
export function useAction({ request, refreshes, onSettled, ...options }) {
	return useMutation({
		async mutationFn(variables) {
			const config = await request(variables);
			return sendOnce(config.data instanceof FormData ? { identity: variables, ...config } : config);
		},
		onSettled(...outcome) {
			// After a failure too: the server may have acted, or have refused because the screen is out of date.
			if (refreshes) refreshAreas(refreshes);
			return onSettled?.(...outcome);
		},
		...options,
	});
}
