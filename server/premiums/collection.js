import pLimit from 'p-limit';
import { paymentBlock } from '../../domain/premiums/rules.js';
import { lockContract } from '../contracts/contracts.js';
import { openInstalments, openPayment, payments } from './payments.js';

const PER_TURN = 200;
const AT_ONCE = 8;

/** Takes what is due together with any arrears, since no month may be skipped. It is tried once. */
async function openDebit(ctx, tx, contractId) {
	const contract = await lockContract(tx, contractId);
	const open = await openInstalments(tx, contractId);
	const block = paymentBlock(contract, open);
	const last = open.findLastIndex(({ debitAccountId, dueDate }) => debitAccountId && dueDate <= ctx.today());
	if (last === -1 || block === 'payment_in_progress') return null;

	const due = open.slice(0, last + 1);
	const bankAccountId = due[last].debitAccountId;
	await tx
		.updateTable('instalments')
		.set({ debitAccountId: null })
		.where(
			'id',
			'in',
			due.map(({ id }) => id),
		)
		.execute();
	const { verified } = await tx
		.selectFrom('bankAccounts')
		.select('verified')
		.where('id', '=', bankAccountId)
		.executeTakeFirstOrThrow();
	return block || !verified ? null : openPayment(ctx, tx, contract, due, { bankAccountId, automatic: true });
}

async function collect(ctx, contractId) {
	const paymentId = await ctx.transact((tx) => openDebit(ctx, tx, contractId));
	if (paymentId) await payments.send(ctx, paymentId);
}

/** The automatic debit of every instalment whose day has come. */
export async function collectAll(ctx) {
	const limit = pLimit(AT_ONCE);
	let due = [];
	do {
		const after = due.at(-1)?.contractId;
		due = await ctx.db
			.selectFrom('instalments')
			.select('contractId')
			.distinct()
			.where('debitAccountId', 'is not', null)
			.where('dueDate', '<=', ctx.today())
			.$if(Boolean(after), (query) => query.where('contractId', '>', after))
			.orderBy('contractId')
			.limit(PER_TURN)
			.execute();
		await Promise.all(due.map(({ contractId }) => limit(collect, ctx, contractId)));
	} while (due.length === PER_TURN);
}
