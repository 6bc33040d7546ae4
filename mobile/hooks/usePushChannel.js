import { useMemo } from 'react';
import { useSocket } from '@/api/socket';
import { createSocketChannel } from '@/lib/push/channels';
import { useSavePreferences } from './useSavePreferences';

/** The PushChannel that carries the server's notifications. Return a vendor's version here to plug it in. */
export function usePushChannel() {
	const { socket } = useSocket();
	const savePreferences = useSavePreferences();
	return useMemo(() => createSocketChannel({ socket, savePreferences }), [socket, savePreferences]);
}
