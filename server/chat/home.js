import { sql } from 'kysely';

export const home = {
	select: ({ userId }) => sql`select to_json(unread_count) from chat_threads where user_id = ${userId}`,
	present: (count) =>
		count > 0
			? { needs: [{ id: 'chat:unread', kind: 'unreadReply', link: '/chat', params: { count } }] }
			: {},
};
