import { verify } from '@node-rs/argon2';
import { z } from 'zod';
import { Refusal } from '../core/errors.js';
import { openSession } from './sessions.js';

export function routes(app, ctx) {
	const body = z.object({ loginId: z.string().max(100), password: z.string().max(200) });
	app.post(
		'/auth/login',
		{ config: { access: 'public' }, schema: { summary: 'Sign in', body } },
		async (request) => {
			const user = await ctx.db
				.selectFrom('users')
				.selectAll()
				.where('loginId', '=', request.body.loginId)
				.executeTakeFirst();
			if (!user || !(await verify(user.passwordHash, request.body.password))) {
				throw new Refusal(401, 'wrong_credentials', 'The login ID or password is wrong.');
			}
			return openSession(ctx, ctx.db, user.id);
		},
	);
}
