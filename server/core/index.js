import { sql } from 'kysely';
import { Refusal } from './errors.js';
import { dropOldKeys } from './idempotency.js';
import { dropOldRates } from './rates.js';

const probe = { config: { access: 'public' }, logLevel: 'warn' };

export function routes(app, ctx) {
	app.get('/healthz', { ...probe, schema: { summary: 'Whether this process is running' } }, () => ({
		status: 'ok',
	}));

	app.get(
		'/readyz',
		{ ...probe, schema: { summary: 'Whether this process can reach its database' } },
		async () => {
			try {
				await sql`select 1`.execute(ctx.db);
			} catch {
				throw new Refusal(503, 'not_ready', 'The database does not answer.');
			}
			return { status: 'ready' };
		},
	);

	app.get('/openapi.json', { config: { access: 'public' }, schema: { summary: 'This document' } }, () =>
		app.swagger(),
	);
}

export const jobs = {
	'drop-old-keys': { cron: '17 * * * *', run: (ctx) => Promise.all([dropOldKeys(ctx), dropOldRates(ctx)]) },
};
