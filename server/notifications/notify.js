import { customerRoom } from '../core/rooms.js';
import { toJson } from '../db/json.js';
import { afterCommit } from '../db/transactions.js';

/** Tells a customer's open apps, once `tx` commits, to read these areas and Home again. */
export function announceChange(ctx, tx, userId, areas) {
	afterCommit(tx, () => ctx.emit(customerRoom(userId), 'data:changed', { areas }));
}

/** Stores a notification in the customer's inbox, and sends it to their open apps once `tx` commits. */
export async function notify(ctx, tx, userId, { kind, area, event, params = {}, link }) {
	const notification = await tx
		.insertInto('notifications')
		.values({ userId, kind, area, event, params: toJson(params), link, createdAt: ctx.now() })
		.returningAll()
		.executeTakeFirstOrThrow();
	afterCommit(tx, () => ctx.emit(customerRoom(userId), 'notification:new', notification));
	announceChange(ctx, tx, userId, [area, 'notifications']);
}

/** For an erasure: drops an area's notifications. */
export function eraseNotifications(tx, userId, area) {
	return tx
		.deleteFrom('notifications')
		.where((eb) => eb.and({ userId, area }))
		.execute();
}
