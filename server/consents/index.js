import { z } from 'zod';
import { CONSENT_PURPOSES } from '../../domain/consents.js';
import { choiceField } from '../../domain/fields.js';
import { Refusal } from '../core/errors.js';
import { once } from '../core/idempotency.js';
import { wholeList } from '../core/paging.js';
import { giveConsent, standingConsents, withdrawConsent } from './consents.js';

const purposeSchema = z.object({ purpose: choiceField(CONSENT_PURPOSES) });

export function routes(app, ctx) {
	app.get('/consents', { schema: { summary: 'List the consents that stand' } }, async (request) =>
		wholeList(await standingConsents(ctx.db, request.userId).execute()),
	);

	app.post(
		'/consents',
		{ schema: { summary: 'Give a consent', body: purposeSchema } },
		async (request, reply) => {
			const { purpose } = request.body;
			if (purpose === 'marketing') {
				const message = 'Marketing consent is a personal detail: give it there, after an identity check.';
				throw new Refusal(403, 'identity_check_required', message);
			}
			return reply
				.code(201)
				.send(await once(ctx, request, (tx) => giveConsent(ctx, tx, request.userId, purpose)));
		},
	);

	app.delete(
		'/consents/:purpose',
		{ schema: { summary: 'Withdraw a consent, which erases what was held under it', params: purposeSchema } },
		async (request, reply) => {
			await ctx.transact((tx) => withdrawConsent(ctx, tx, request.userId, request.params.purpose));
			return reply.code(204).send();
		},
	);
}
