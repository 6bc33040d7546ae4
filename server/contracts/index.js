import { jsonArrayFrom } from 'kysely/helpers/postgres';
import { notFound } from '../core/errors.js';
import { pageQuery, readPage } from '../core/paging.js';
import { idParams } from '../core/validation.js';

export { home } from './home.js';

const ownContracts = (db, userId) =>
	db
		.selectFrom('contracts')
		.selectAll()
		.select((eb) => [
			jsonArrayFrom(
				eb
					.selectFrom('contractInsureds')
					.innerJoin('persons', 'persons.id', 'personId')
					.select(['persons.id', 'persons.name'])
					.whereRef('contractId', '=', 'contracts.id'),
			).as('insured'),
			eb
				.selectFrom('instalments')
				.select((inner) => inner.fn.min('dueDate').as('dueDate'))
				.whereRef('contractId', '=', 'contracts.id')
				.where('state', '<>', 'paid')
				.as('nextDueDate'),
		])
		.where('userId', '=', userId);

const present = ({ holderIdentityId, loanRateBp, ...contract }) => ({
	...contract,
	loanRate: loanRateBp / 10_000,
});

export function routes(app, ctx) {
	app.get('/contracts', { schema: { summary: 'List contracts', querystring: pageQuery } }, (request) =>
		readPage(ownContracts(ctx.db, request.userId), request.query, { oldestFirst: true, present }),
	);

	app.get(
		'/contracts/:id',
		{ schema: { summary: 'Read a contract', params: idParams } },
		async ({ userId, params }) => {
			const contract = await ownContracts(ctx.db, userId)
				.where('id', '=', params.id)
				.executeTakeFirstOrThrow(notFound);
			const coverages = await ctx.db
				.selectFrom('contractCoverages')
				.selectAll()
				.where('contractId', '=', contract.id)
				.orderBy('position')
				.execute();
			return { ...present(contract), coverages };
		},
	);

	app.get(
		'/bank-accounts',
		{ schema: { summary: 'List bank accounts', querystring: pageQuery } },
		(request) => {
			const accounts = ctx.db
				.selectFrom('bankAccounts')
				.select(['id', 'bank', 'numberMasked', 'holder', 'verified', 'createdAt'])
				.where('userId', '=', request.userId);
			return readPage(accounts, request.query, { oldestFirst: true });
		},
	);
}
