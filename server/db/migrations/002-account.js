import { sql } from 'kysely';

export const up = (db) =>
	sql`
		create table users (
			id uuid primary key default gen_random_uuid(),
			login_id text not null unique,
			password_hash text not null,
			-- The identity provider's identifier. It and the three details below are set by verification.
			identity_id text unique,
			name text,
			birth_date date,
			mobile text,
			email text,
			address text,
			verified_at timestamptz,
			created_at timestamptz not null
		);

		-- A phone whose biometrics unlock a token of its own.
		create table devices (
			id uuid primary key default gen_random_uuid(),
			user_id uuid not null references users,
			token_digest text not null unique,
			name text not null,
			created_at timestamptz not null,
			expires_at timestamptz not null
		);
		create index on devices (user_id, created_at);
		create index on devices (expires_at);

		-- A session that has ended has no row.
		create table sessions (
			id uuid primary key default gen_random_uuid(),
			user_id uuid not null references users,
			device_id uuid references devices on delete set null,
			refresh_digest text not null unique,
			-- The last rotation: the token that it replaced, when, and under which Idempotency-Key.
			previous_digest text unique,
			rotated_at timestamptz,
			rotation_key_digest text,
			password_at timestamptz,
			active_at timestamptz not null,
			created_at timestamptz not null
		);
		create index on sessions (user_id);
		create index on sessions (device_id) where device_id is not null;
		create index on sessions (active_at);

		-- By the digest of a login ID, whether or not anyone has it.
		create table failed_sign_ins (
			login_digest text primary key,
			failures integer not null,
			failed_at timestamptz not null
		);
		create index on failed_sign_ins (failed_at);

		create table identity_checks (
			id uuid primary key,
			-- Set when a signed-in customer asked for it, and then nobody else can use it.
			user_id uuid references users,
			details_encrypted bytea not null,
			code_digest text not null,
			wrong_codes integer not null default 0,
			-- Set once the code and the provider have both agreed.
			token_digest text unique,
			confirmed_at timestamptz,
			used_at timestamptz,
			created_at timestamptz not null
		);
		create index on identity_checks (created_at);

		create table persons (
			id uuid primary key default gen_random_uuid(),
			-- Null for an imported person whose policy holder has not linked their contracts yet.
			user_id uuid references users,
			name text not null,
			birth_date date not null,
			sex text not null check (sex in ('female', 'male')),
			relation text not null check (relation in ('self', 'spouse', 'child', 'parent', 'other')),
			created_at timestamptz not null
		);
		create index on persons (user_id);
		create unique index on persons (user_id) where relation = 'self';

		create table consents (
			id uuid primary key default gen_random_uuid(),
			user_id uuid not null references users,
			purpose text not null,
			version integer not null,
			given_at timestamptz not null,
			withdrawn_at timestamptz
		);
		create unique index on consents (user_id, purpose) where withdrawn_at is null;
	`.execute(db);
