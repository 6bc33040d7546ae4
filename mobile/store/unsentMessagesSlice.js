import { createSlice } from '@reduxjs/toolkit';

/** A message is `{ clientId, kind, text | photoId | diagnosisId, refusal? }`, oldest first. */
export const unsentMessagesSlice = createSlice({
	name: 'unsentMessages',
	initialState: { messages: [] },
	reducers: {
		messageQueued(state, { payload: message }) {
			state.messages.push(message);
		},
		messageRemoved(state, { payload: clientId }) {
			state.messages = state.messages.filter((message) => message.clientId !== clientId);
		},
		messageRefused(state, { payload: { clientId, refusal } }) {
			const message = state.messages.find((queued) => queued.clientId === clientId);
			if (message) message.refusal = refusal;
		},
	},
});

export const { messageQueued, messageRemoved, messageRefused } = unsentMessagesSlice.actions;

export const selectUnsentMessages = (state) => state.unsentMessages.messages;
export const selectUnsentMessageCount = (state) => selectUnsentMessages(state).length;
export const selectNextToSend = (state) => selectUnsentMessages(state).find((message) => !message.refusal);
