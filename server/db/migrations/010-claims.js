import { sql } from 'kysely';

export const up = (db) =>
	sql`
		create sequence claim_numbers;

		create table claims (
			id uuid primary key default gen_random_uuid(),
			user_id uuid not null references users,
			state text not null check (
				state in ('draft', 'submitted', 'reviewing', 'docsRequested', 'approved', 'paid', 'rejected')
			),
			step integer not null default 1,
			-- Counts the customer's edits, so that a device can tell that another has made one.
			version integer not null default 1,
			contract_id uuid references contracts,
			insured_id uuid references persons,
			incident_type text,
			incident_date date,
			hospital text,
			diagnosis_code text,
			bank_account_id uuid references bank_accounts,
			requested_amount bigint check (requested_amount > 0),
			source_claim_id uuid references claims,
			claim_number text unique,
			submitted_at timestamptz,
			-- Each request for more documents opens a new round.
			document_round integer not null default 1,
			request_message text,
			request_due_date date,
			rejection_reason text,
			approved_amount bigint check (approved_amount > 0),
			paid_amount bigint,
			paid_at timestamptz,
			expiry_noticed_at timestamptz,
			created_at timestamptz not null,
			updated_at timestamptz not null,
			check (
				state = 'draft' or
				num_nulls(claim_number, contract_id, insured_id, incident_type, incident_date, bank_account_id) = 0
			)
		);
		create index on claims (user_id, created_at, id);
		create index on claims (source_claim_id) where source_claim_id is not null;
		create index on claims (insured_id);
		create unique index on claims (contract_id, incident_date) where state = 'draft';
		create index on claims (state, submitted_at, id) where state <> 'draft';
		create index on claims (submitted_at, id)
			where state in ('submitted', 'reviewing', 'docsRequested', 'approved');
		create index on claims (updated_at) where state = 'draft' and expiry_noticed_at is null;
		create index on claims (expiry_noticed_at) where expiry_noticed_at is not null;

		create table claim_documents (
			id uuid primary key default gen_random_uuid(),
			claim_id uuid not null references claims,
			round integer not null,
			kind text not null check (kind in ('receipt', 'diagnosis', 'idCard', 'other')),
			media_id uuid not null unique references media,
			size_bytes integer not null,
			uploaded_at timestamptz not null
		);
		create index on claim_documents (claim_id, uploaded_at);
	`.execute(db);
