import { sql } from 'kysely';

export const up = (db) =>
	sql`
		create table bank_accounts (
			id uuid primary key default gen_random_uuid(),
			user_id uuid not null references users,
			bank text not null,
			number_encrypted bytea not null,
			number_digest text,
			number_masked text not null,
			holder text not null,
			verified boolean not null,
			created_at timestamptz not null,
			-- A removed account stays, unverified, for the payments and claims that name it.
			removed_at timestamptz
		);
		create index on bank_accounts (user_id, created_at, id);
		create unique index on bank_accounts (user_id, number_digest) where removed_at is null;

		-- What an import knows of a policy holder who has no sign-in yet. Linking hands it over.
		create table imported_holders (
			identity_id text primary key,
			email text,
			address text
		);
		alter table persons add column holder_identity_id text;
		create index on persons (holder_identity_id) where holder_identity_id is not null;

		create table contracts (
			id uuid primary key default gen_random_uuid(),
			-- Null until the holder, known by the identity provider's identifier, links it.
			user_id uuid references users,
			holder_identity_id text not null,
			policy_number text not null unique,
			product_name text not null,
			status text not null
				check (status in ('active', 'lapsed', 'paidUp', 'terminated', 'pendingConfirmation')),
			start_date date not null,
			end_date date,
			-- The last day of cover of a lapsed or terminated contract.
			ended_on date,
			premium bigint not null check (premium >= 0),
			yearly_premium bigint not null default 0,
			next_bill_month text,
			last_premium_month text,
			tax_deductible boolean not null default true,
			cycle text not null check (cycle in ('monthly', 'quarterly', 'yearly', 'single')),
			-- Null while the premiums are collected from an account that is not registered here.
			debit_account_id uuid references bank_accounts,
			debit_bank text,
			debit_account_masked text,
			debit_day integer,
			-- The insurer's own standing order still collects it, and since when that order has needed staff.
			standing_order boolean not null default false,
			standing_order_flagged_at timestamptz,
			beneficiary text,
			loan_available bigint not null default 0 check (loan_available >= 0),
			loan_balance bigint not null default 0 check (loan_balance >= 0),
			loan_rate_bp integer not null default 0,
			import_digest text,
			created_at timestamptz not null
		);
		create index on contracts (user_id, created_at, id);
		create index on contracts (holder_identity_id) where user_id is null;
		create index on contracts (standing_order_flagged_at, id) where standing_order_flagged_at is not null;
		create index on contracts (next_bill_month) where status = 'active';

		create table contract_insureds (
			contract_id uuid not null references contracts,
			person_id uuid not null references persons,
			primary key (contract_id, person_id)
		);
		create index on contract_insureds (person_id);

		-- Category, basis and scope are read from the name and code, so that better rules reach stored lines.
		create table contract_coverages (
			id uuid primary key default gen_random_uuid(),
			contract_id uuid not null references contracts,
			person_id uuid not null references persons,
			position integer not null,
			name text not null,
			code text,
			amount bigint not null check (amount >= 0),
			status text,
			start_date date,
			end_date date,
			renewable boolean not null default false
		);
		create index on contract_coverages (contract_id, position);
		create index on contract_coverages (person_id);

		create table instalments (
			id uuid primary key default gen_random_uuid(),
			contract_id uuid not null references contracts,
			month text not null,
			months integer not null default 1,
			due_date date not null,
			amount bigint not null check (amount >= 0),
			state text not null check (state in ('unpaid', 'pending', 'paid')),
			paid_at timestamptz,
			-- Set from billing until the automatic debit has been tried.
			debit_account_id uuid references bank_accounts,
			unique (contract_id, month)
		);
		create index on instalments (contract_id, month) where state <> 'paid';
		create index on instalments (contract_id, due_date) where debit_account_id is not null;
	`.execute(db);
