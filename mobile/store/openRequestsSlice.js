import { HOUR_MS } from '@insurance-claims/domain/dates';
import { createSlice } from '@reduxjs/toolkit';

// After this long, sending the same thing again is a new wish rather than a retry.
const RETRY_WINDOW_MS = HOUR_MS;

const isRecent = (open, now) => now - open.at < RETRY_WINDOW_MS;

/** `{ request, key, at }` for each request whose outcome the app has not heard. */
export const openRequestsSlice = createSlice({
	name: 'openRequests',
	initialState: [],
	reducers: {
		requestSent: (requests, { payload }) => [
			...requests.filter((open) => open.key !== payload.key && isRecent(open, payload.at)),
			payload,
		],
		requestAnswered: (requests, { payload: key }) => requests.filter((open) => open.key !== key),
	},
});

export const { requestSent, requestAnswered } = openRequestsSlice.actions;

export const selectOpenKey = (state, request, now) =>
	state.openRequests.find((open) => open.request === request && isRecent(open, now))?.key;
