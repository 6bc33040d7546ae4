import { stateMachine } from '../state-machine.js';

export const contractStatus = stateMachine('contract', {
	pendingConfirmation: ['active', 'terminated'],
	active: ['lapsed', 'paidUp', 'terminated'],
	lapsed: ['active', 'terminated'],
	paidUp: ['terminated'],
	terminated: [],
});

/** Money on its way through the bank. An unknown result stays pending. */
export const transferStates = (name) =>
	stateMachine(name, { pending: ['done', 'failed'], done: [], failed: [] });

export const DECLINE_REASONS = ['insufficient_funds', 'account_closed', 'limit_exceeded', 'refused'];

export const isInForce = ({ status }) => status === 'active' || status === 'paidUp';
