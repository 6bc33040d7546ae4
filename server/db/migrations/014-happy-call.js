import { sql } from 'kysely';

export const up = (db) =>
	sql`
		create table happy_calls (
			id uuid primary key default gen_random_uuid(),
			contract_id uuid not null unique references contracts,
			state text not null check (state in ('pending', 'confirmed', 'callbackNeeded', 'withdrawn')),
			answers boolean[],
			answered_at timestamptz,
			created_at timestamptz not null
		);
		create index on happy_calls (answered_at, id) where state = 'callbackNeeded';
	`.execute(db);
