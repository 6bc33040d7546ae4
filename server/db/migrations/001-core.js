import { sql } from 'kysely';

export const up = (db) =>
	sql`
		create table staff (
			id uuid primary key default gen_random_uuid(),
			name text not null,
			roles text[] not null,
			token_digest text not null unique,
			created_at timestamptz not null,
			revoked_at timestamptz
		);

		create table audit_log (
			id uuid primary key default gen_random_uuid(),
			staff_id uuid not null references staff,
			action text not null,
			allowed boolean not null,
			created_at timestamptz not null
		);
		create index on audit_log (created_at, id);
		create index on audit_log (staff_id, created_at, id);

		create table state_history (
			id bigint generated always as identity primary key,
			subject text not null,
			subject_id uuid not null,
			state text not null,
			staff_id uuid references staff,
			detail jsonb not null,
			at timestamptz not null
		);
		create index on state_history (subject_id, id);

		create table idempotency_keys (
			owner_id uuid not null,
			key text not null,
			route text not null,
			fingerprint text not null,
			result json,
			created_at timestamptz not null,
			primary key (owner_id, key)
		);
		create index on idempotency_keys (created_at);

		create table rate_counts (
			key text primary key,
			count integer not null,
			resets_at timestamptz not null
		);
		create index on rate_counts (resets_at);

		-- Socket.IO's adapter passes events between processes through this when they are too long for NOTIFY.
		create table socket_io_attachments (
			id bigserial unique,
			created_at timestamptz default now(),
			payload bytea
		);
	`.execute(db);
