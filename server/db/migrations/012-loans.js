import { sql } from 'kysely';

export const up = (db) =>
	sql`
		create table loans (
			id uuid primary key default gen_random_uuid(),
			contract_id uuid not null references contracts,
			-- Null for the balance that an import carried over.
			bank_account_id uuid references bank_accounts,
			kind text not null check (kind in ('draw', 'repay')),
			amount bigint not null check (amount > 0),
			interest bigint not null default 0 check (interest >= 0),
			state text not null check (state in ('pending', 'done', 'failed')),
			reason text,
			-- The day from which a settled entry counts for interest.
			value_date date,
			next_try_at timestamptz,
			created_at timestamptz not null
		);
		create index on loans (contract_id, created_at, id);
		create index on loans (next_try_at) where state = 'pending';
		create unique index on loans (contract_id) where state = 'pending' and kind = 'repay';
	`.execute(db);
