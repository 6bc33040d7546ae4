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

		create table sessions (
			id uuid primary key default gen_random_uuid(),
			user_id uuid not null references users,
			refresh_digest text not null unique,
			password_at timestamptz,
			active_at timestamptz not null,
			created_at timestamptz not null
		);
		create index on sessions (user_id);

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
