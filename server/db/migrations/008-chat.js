import { sql } from 'kysely';

export const up = (db) =>
	sql`
		create table chat_threads (
			id uuid primary key default gen_random_uuid(),
			user_id uuid not null unique references users,
			external_conversation_id text,
			-- Messages are numbered from 1 with no gaps, so a client can tell that it missed one.
			last_seq integer not null default 0,
			customer_read_seq integer not null default 0,
			staff_read_seq integer not null default 0,
			-- Staff messages that the customer has not read.
			unread_count integer not null default 0,
			last_message_at timestamptz,
			waiting_since timestamptz,
			notify_at timestamptz
		);
		create index on chat_threads (waiting_since, id) where waiting_since is not null;
		create index on chat_threads (last_message_at, id) where last_message_at is not null;
		create index on chat_threads (notify_at) where notify_at is not null;

		create table chat_messages (
			id uuid primary key default gen_random_uuid(),
			thread_id uuid not null references chat_threads,
			seq integer not null,
			sender text not null check (sender in ('customer', 'staff')),
			sender_id uuid not null,
			client_id text not null,
			staff_name text,
			kind text not null check (kind in ('text', 'image', 'report')),
			text bytea,
			media_id uuid references media,
			share_id uuid references report_shares on delete set null,
			after_hours boolean not null,
			created_at timestamptz not null,
			unique (thread_id, seq),
			unique (sender_id, client_id, thread_id)
		);
		create index on chat_messages (media_id) where media_id is not null;
		create index on chat_messages (share_id) where share_id is not null;
	`.execute(db);
