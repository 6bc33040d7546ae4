import { sql } from 'kysely';
import { runPrepared } from '../db/prepared.js';

export function routes(app, ctx) {
	const sections = Object.entries(ctx.areas).filter(([, area]) => area.home);

	app.get('/home', { schema: { summary: 'Everything that Home shows' } }, async ({ userId }) => {
		const scope = { userId, now: ctx.now(), today: ctx.today(), ctx };
		const columns = sections.map(
			([name, area]) => sql`(${area.home.select(scope)}) as ${sql.raw(`"${name}"`)}`,
		);
		const [row] = await runPrepared(ctx, sql`select ${sql.join(columns)}`);
		const home = { needs: [] };
		for (const [name, area] of sections) {
			const { widget, needs = [] } = area.home.present(row[name], scope);
			home[name] = widget;
			home.needs.push(...needs);
		}
		return home;
	});
}
