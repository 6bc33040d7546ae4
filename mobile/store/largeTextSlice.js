import { createSlice } from '@reduxjs/toolkit';
import { displayChanged } from './display';

/** Large text belongs to the account, but can be chosen offline or before sign-in. `unsent` marks such a choice. */
export const largeTextSlice = createSlice({
	name: 'largeTextChoice',
	initialState: { unsent: false },
	reducers: { largeTextSent: () => ({ unsent: false }) },
	extraReducers: (builder) =>
		builder.addCase(displayChanged, (choice, { payload, meta }) => {
			if ('largeText' in payload && !meta?.fromAccount) choice.unsent = true;
		}),
});

export const { largeTextSent } = largeTextSlice.actions;

/** The account's setting applies unless the user has just chosen otherwise on this device. */
export const accountLargeTextLoaded = (largeText) => (dispatch, getState) => {
	if (largeText === undefined || getState().largeTextChoice.unsent) return;
	dispatch({ ...displayChanged({ largeText }), meta: { fromAccount: true } });
};
