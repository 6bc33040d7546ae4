import { createSlice } from '@reduxjs/toolkit';

export const claimDraftsSlice = createSlice({
	name: 'claimDrafts',
	initialState: { drafts: {} },
	reducers: {},
});

/** Drafts with changes or photos that the server does not have. */
export const selectUnsentClaimCount = (state) => Object.keys(state.claimDrafts.drafts).length;
