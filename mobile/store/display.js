import { createSlice } from '@reduxjs/toolkit';

export const THEMES = ['dark', 'light', 'system'];
export const LANGUAGES = ['system', 'ko', 'en'];

/** How the app looks on this device. It holds nothing private and works before sign-in. */
export const displaySlice = createSlice({
	name: 'display',
	initialState: { theme: 'dark', language: 'system', largeText: false, hideAmounts: false },
	reducers: { displayChanged: (state, { payload }) => ({ ...state, ...payload }) },
});

export const { displayChanged } = displaySlice.actions;
