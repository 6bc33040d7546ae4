import { sql } from 'kysely';

export const up = (db) =>
	sql`
		create table coverage_profiles (
			person_id uuid primary key references persons on delete cascade,
			annual_income bigint,
			dependants integer,
			debt bigint
		);

		create table insurer_links (
			user_id uuid not null references users,
			org_code text not null,
			insurer_name text not null,
			state text not null check (state in ('fetching', 'fetched', 'failed', 'consentEnded')),
			failure text,
			tokens bytea,
			-- Each call's last reply and search_timestamp, which is what "unchanged" refers to.
			replies jsonb not null default '{}',
			skipped jsonb not null default '[]',
			-- Only the attempt that holds this id may store its result.
			attempt_id uuid not null,
			attempted_at timestamptz not null,
			fetched_at timestamptz,
			consent_renewed_at timestamptz,
			primary key (user_id, org_code)
		);

		create table external_policies (
			id uuid primary key default gen_random_uuid(),
			user_id uuid not null references users,
			-- A fetched policy has an org_code. One that the customer added has the person it insures.
			org_code text,
			person_id uuid references persons on delete cascade,
			insurer_name text not null,
			policy_number text not null,
			product_name text not null,
			status text not null,
			monthly_premium bigint,
			pay_end_date date,
			coverages jsonb not null,
			fetched_at timestamptz not null,
			check ((org_code is null) <> (person_id is null)),
			unique (user_id, org_code, policy_number),
			foreign key (user_id, org_code) references insurer_links on delete cascade
		);
		create index on external_policies (person_id) where person_id is not null;

		create table coverage_corrections (
			user_id uuid not null references users,
			line_id text not null,
			external boolean not null,
			category text not null,
			scope text not null,
			amount bigint,
			primary key (user_id, line_id)
		);

		create table insured_names (
			user_id uuid not null references users,
			name text not null,
			person_id uuid not null references persons on delete cascade,
			primary key (user_id, name)
		);
		create index on insured_names (person_id);

		create table diagnoses (
			id uuid primary key default gen_random_uuid(),
			user_id uuid not null references users,
			person_id uuid not null references persons on delete cascade,
			person_name text not null,
			own_only boolean not null,
			per_category json not null,
			inputs json not null,
			report json not null,
			created_at timestamptz not null
		);
		create index on diagnoses (user_id, created_at, id);
		create index on diagnoses (person_id, created_at, id);
	`.execute(db);
