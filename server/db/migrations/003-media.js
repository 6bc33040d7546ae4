import { sql } from 'kysely';

export const up = (db) =>
	sql`
		create table media (
			id uuid primary key,
			user_id uuid not null references users,
			-- The staff role that may read it besides its owner.
			staff_role text not null,
			content_type text not null,
			size_bytes integer not null,
			created_at timestamptz not null
		);
		create index on media (user_id);
	`.execute(db);
