import { ask } from '@insurance-claims/domain/chat/protocol';
import { useIsFocused } from 'expo-router';
import { useEffect, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { useSocket } from '@/api/socket';

function watchAppState(onChange) {
	const subscription = AppState.addEventListener('change', onChange);
	return () => subscription?.remove();
}

/** Marks replies up to `seq` as read, but only while the chat is really in front of the customer. */
export function useMarkRead(seq) {
	const { socket, connected } = useSocket();
	const isFocused = useIsFocused();
	const isInFront = useSyncExternalStore(watchAppState, () => AppState.currentState !== 'background');
	useEffect(() => {
		if (seq && connected && isFocused && isInFront) ask(socket, 'thread:read', { seq });
	}, [seq, socket, connected, isFocused, isInFront]);
}
