import { AsyncLocalStorage } from 'node:async_hooks';

const waiting = new WeakMap();
const current = new AsyncLocalStorage();

/** Runs `work(tx)` in one transaction, then whatever it left to `afterCommit`. */
export async function transact(db, work) {
	const effects = [];
	const result = await db.transaction().execute(async (tx) => {
		waiting.set(tx, effects);
		const scope = { open: true };
		try {
			return await current.run(scope, () => work(tx));
		} finally {
			scope.open = false;
		}
	});
	for (const effect of effects) effect();
	return result;
}

/** Holds back a synchronous effect, such as a socket event, until `tx` has committed. */
export function afterCommit(tx, effect) {
	if (tx.isTransaction) waiting.get(tx).push(effect);
	else effect();
}

export const isInTransaction = () => current.getStore()?.open ?? false;
