import { sql } from 'kysely';

export const up = (db) =>
	sql`
		create table notifications (
			id uuid primary key default gen_random_uuid(),
			user_id uuid not null references users,
			kind text not null,
			area text not null,
			event text not null,
			params jsonb not null,
			link text not null,
			created_at timestamptz not null,
			read_at timestamptz
		);
		create index on notifications (user_id, created_at, id);
		create index on notifications (user_id) where read_at is null;
	`.execute(db);
