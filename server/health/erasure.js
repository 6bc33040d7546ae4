import { applicationStates } from '../../domain/health/applications.js';
import { moveState } from '../core/history.js';
import { announceChange, eraseNotifications } from '../notifications/notify.js';
import { CLOSED, openApplications } from './applications/records.js';

/** Cancels what is open and erases every health detail. An application's service, states and dates remain. */
export async function eraseHealthData(ctx, tx, userId) {
	for (const { id } of await openApplications(tx, userId).select('id').execute()) {
		await moveState(ctx, tx, {
			machine: applicationStates,
			table: 'healthApplications',
			id,
			to: 'cancelled',
		});
	}
	await tx
		.updateTable('healthApplications')
		.set({ ...CLOSED, details: null, appointmentAt: null })
		.where('userId', '=', userId)
		.execute();
	await tx.deleteFrom('healthProgrammes').where('userId', '=', userId).execute();
	await tx
		.deleteFrom('screeningMarks')
		.where('personId', 'in', tx.selectFrom('persons').select('id').where('userId', '=', userId))
		.execute();
	await eraseNotifications(tx, userId, 'health');
	announceChange(ctx, tx, userId, ['health', 'notifications']);
}
