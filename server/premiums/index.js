import { debitPlan, isOverdue } from '../../domain/premiums/rules.js';
import { paymentSchema } from '../../domain/premiums/schemas.js';
import { once } from '../core/idempotency.js';
import { findOwned } from '../core/ownership.js';
import { pageQuery, wholeList } from '../core/paging.js';
import { idParams } from '../core/validation.js';
import { billAll } from './billing.js';
import { collectAll } from './collection.js';
import { openInstalments, payments, requestPayment } from './payments.js';

export { home } from './home.js';
export const { staffRoutes } = payments;

export const jobs = {
	'bill-premiums': { cron: '*/10 * * * *', run: billAll },
	'collect-premiums': { cron: '5 9-20 * * *', run: collectAll },
	'reconcile-payments': { cron: '* * * * *', run: payments.reconcile },
};

export function routes(app, ctx) {
	const ownContract = ({ userId, params }) => findOwned(ctx.db, 'contracts', params.id, userId);

	app.get(
		'/contracts/:id/instalments',
		{ schema: { summary: 'List the premiums that are billed and not paid, oldest first', params: idParams } },
		async (request) => {
			const contract = await ownContract(request);
			const open = await openInstalments(ctx.db, contract.id);
			const today = ctx.today();
			return wholeList(
				open.map((instalment) => ({
					...instalment,
					overdue: isOverdue(instalment, today),
					debit: debitPlan(contract, open, instalment, today),
				})),
			);
		},
	);

	app.get(
		'/contracts/:id/payments',
		{ schema: { summary: 'List premium payments', params: idParams, querystring: pageQuery } },
		async (request) => payments.history(ctx.db, (await ownContract(request)).id, request.query),
	);

	app.post(
		'/contracts/:id/payments',
		{
			config: { reauth: true },
			schema: {
				summary: 'Pay premiums; the state is done, failed or pending',
				params: idParams,
				body: paymentSchema,
			},
		},
		async (request, reply) => {
			const id = await once(ctx, request, (tx) => requestPayment(ctx, tx, request));
			reply.code(201);
			return payments.send(ctx, id);
		},
	);
}
