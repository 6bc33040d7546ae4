import { sql } from 'kysely';

export const up = (db) =>
	sql`
		create table certificate_requests (
			id uuid primary key,
			user_id uuid not null references users,
			contract_id uuid references contracts,
			type text not null,
			year integer,
			delivery text not null check (delivery in ('view', 'email', 'post')),
			-- The e-mail or postal address that was registered when it was asked for.
			destination text,
			state text not null check (state in ('requested', 'ready', 'sent', 'failed')),
			-- What it certifies, fixed when it is issued.
			content_encrypted bytea not null,
			created_at timestamptz not null
		);
		create index on certificate_requests (user_id, created_at, id);
		create index on certificate_requests (created_at, id) where state = 'requested' and delivery = 'post';
	`.execute(db);
