import { sql } from 'kysely';

export const up = (db) =>
	sql`
		create table payments (
			id uuid primary key default gen_random_uuid(),
			contract_id uuid not null references contracts,
			bank_account_id uuid not null references bank_accounts,
			months text[] not null,
			amount bigint not null check (amount > 0),
			automatic boolean not null,
			state text not null check (state in ('pending', 'done', 'failed')),
			reason text,
			next_try_at timestamptz,
			created_at timestamptz not null
		);
		create index on payments (contract_id, created_at, id);
		create index on payments (next_try_at) where state = 'pending';
		create unique index on payments (contract_id) where state = 'pending';
	`.execute(db);
