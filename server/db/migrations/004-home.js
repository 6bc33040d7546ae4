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

		create table preferences (
			user_id uuid primary key references users,
			-- Only what the customer has chosen, so that a new default reaches everyone else.
			choices jsonb not null
		);

		create table menu_usage (
			user_id uuid not null references users,
			menu text not null,
			-- As it stood at used_at. It fades from there.
			score double precision not null,
			used_at timestamptz not null,
			primary key (user_id, menu)
		);

		create table snoozes (
			user_id uuid not null references users,
			need_id text not null,
			ends_at timestamptz not null,
			primary key (user_id, need_id)
		);
	`.execute(db);
