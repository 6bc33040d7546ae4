import { timingSafeEqual } from 'node:crypto';
import { MINUTE_MS } from '../../domain/dates.js';
import { Refusal } from '../core/errors.js';
import { randomToken } from '../core/vault.js';

const ACCESS_MS = 15 * MINUTE_MS;
const FRESH_PASSWORD_MS = 5 * MINUTE_MS;

const unauthenticated = () => new Refusal(401, 'unauthenticated', 'Sign in first.');
const signed = (ctx, claim) => `${claim}.${ctx.vault.digest(`access ${claim}`)}`;

/** Starts a session as a password sign-in does. Tests and benchmarks call it too. */
export async function openSession(ctx, db, userId) {
	const now = ctx.now();
	const refreshToken = randomToken();
	const { id } = await db
		.insertInto('sessions')
		.values({
			userId,
			refreshDigest: ctx.vault.digest(refreshToken),
			passwordAt: now,
			activeAt: now,
			createdAt: now,
		})
		.returning('id')
		.executeTakeFirstOrThrow();
	return { accessToken: signed(ctx, `${id}.${now.getTime() + ACCESS_MS}`), refreshToken };
}

/** The session behind an access token, in one round trip: `{ id, userId, verified, passwordAt }`. */
export async function authenticateCustomer(ctx, token = '') {
	const [id, until] = token.split('.');
	const [given, expected] = [token, signed(ctx, `${id}.${until}`)].map((text) => Buffer.from(text));
	if (given.length !== expected.length || !timingSafeEqual(given, expected)) throw unauthenticated();
	if (ctx.now() > Number(until)) throw new Refusal(401, 'token_expired', 'The access token has expired.');
	return ctx.db
		.selectFrom('sessions')
		.innerJoin('users', 'users.id', 'sessions.userId')
		.select((eb) => ['sessions.id', 'userId', 'passwordAt', eb('verifiedAt', 'is not', null).as('verified')])
		.where('sessions.id', '=', id)
		.executeTakeFirstOrThrow(unauthenticated);
}

export function requireFreshPassword(ctx, session) {
	if (session.passwordAt && ctx.now() - session.passwordAt <= FRESH_PASSWORD_MS) return;
	throw new Refusal(403, 'reauth_required', 'Enter your password again to go on.');
}
