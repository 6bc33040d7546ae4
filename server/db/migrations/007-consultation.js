import { sql } from 'kysely';

// Whatever derives from a report references it with "on delete cascade", and so is erased with it.
export const up = (db) =>
	sql`
		create table experts (
			id uuid primary key default gen_random_uuid(),
			staff_id uuid unique references staff,
			name text not null,
			field text not null,
			shifts jsonb not null,
			days_off jsonb not null,
			created_at timestamptz not null
		);

		create table report_shares (
			id uuid primary key default gen_random_uuid(),
			user_id uuid not null references users,
			diagnosis_id uuid not null references diagnoses on delete cascade,
			shared_at timestamptz not null,
			ended_at timestamptz
		);
		create index on report_shares (diagnosis_id);
		create index on report_shares (user_id) where ended_at is null;

		create table report_openings (
			id bigint generated always as identity primary key,
			share_id uuid not null references report_shares on delete cascade,
			staff_name text not null,
			at timestamptz not null
		);
		create index on report_openings (share_id, id);

		create table consult_requests (
			id uuid primary key default gen_random_uuid(),
			user_id uuid not null references users,
			diagnosis_id uuid references diagnoses on delete set null,
			share_id uuid references report_shares on delete set null,
			channel text not null check (channel in ('call', 'chat')),
			preferred_at timestamptz not null,
			status text not null check (status in ('requested', 'scheduled', 'done', 'cancelled')),
			expert_id uuid references experts,
			general_topics jsonb not null,
			question bytea,
			reminded_at timestamptz,
			rating_score integer check (rating_score between 1 and 5),
			rating_comment bytea,
			created_at timestamptz not null
		);
		create unique index on consult_requests (user_id) where status in ('requested', 'scheduled');
		create unique index on consult_requests (expert_id, preferred_at) where status = 'scheduled';
		create index on consult_requests (preferred_at, id) where status in ('requested', 'scheduled');
		create index on consult_requests (status, preferred_at, id);
		create index on consult_requests (user_id, created_at, id);
		create index on consult_requests (diagnosis_id) where diagnosis_id is not null;
		create index on consult_requests (share_id) where share_id is not null;

		create table consult_findings (
			request_id uuid primary key references consult_requests,
			diagnosis_id uuid not null references diagnoses on delete cascade,
			topics jsonb not null
		);
		create index on consult_findings (diagnosis_id);

		create table consult_summaries (
			request_id uuid primary key references consult_requests,
			diagnosis_id uuid references diagnoses on delete cascade,
			content bytea not null
		);
		create index on consult_summaries (diagnosis_id);
	`.execute(db);
