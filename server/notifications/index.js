import { pageQuery, readPage } from '../core/paging.js';

export function routes(app, ctx) {
	app.get('/notifications', { schema: { summary: 'Read the inbox', querystring: pageQuery } }, (request) =>
		readPage(
			ctx.db.selectFrom('notifications').selectAll().where('userId', '=', request.userId),
			request.query,
		),
	);
}
