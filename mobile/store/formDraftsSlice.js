import { createSlice } from '@reduxjs/toolkit';

/** The values of half-filled forms as JSON, by form name. */
export const formDraftsSlice = createSlice({
	name: 'formDrafts',
	initialState: {},
	reducers: {
		formDraftSaved(drafts, { payload: { name, json } }) {
			drafts[name] = json;
		},
		formDraftCleared(drafts, { payload: name }) {
			delete drafts[name];
		},
	},
});

export const { formDraftSaved, formDraftCleared } = formDraftsSlice.actions;

export const selectFormDraftCount = (state) => Object.keys(state.formDrafts).length;
