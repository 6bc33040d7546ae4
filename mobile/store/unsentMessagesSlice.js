import { createSlice } from '@reduxjs/toolkit';

export const unsentMessagesSlice = createSlice({
	name: 'unsentMessages',
	initialState: { messages: [] },
	reducers: {},
});

export const selectUnsentMessageCount = (state) => state.unsentMessages.messages.length;
