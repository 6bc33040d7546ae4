import { useEffect } from 'react';
import { useSocket } from '@/api/socket';
import { startOutbox } from './outbox';

/** Sends queued messages whenever there is a connection, whichever screen is open. */
export default function ChatOutbox() {
	const { socket } = useSocket();
	useEffect(() => (socket ? startOutbox(socket) : undefined), [socket]);
	return null;
}
