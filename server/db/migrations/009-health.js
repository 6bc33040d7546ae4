import { sql } from 'kysely';

export const up = (db) =>
	sql`
		create table health_services (
			id text primary key,
			position integer generated always as identity,
			definition jsonb not null
		);

		create table health_applications (
			id uuid primary key default gen_random_uuid(),
			user_id uuid not null references users,
			person_id uuid not null references persons on delete cascade,
			service_id text not null references health_services,
			state text not null check (state in ('applied', 'accepted', 'completed', 'cancelled', 'declined')),
			-- Everything that customer and staff wrote, encrypted. Null once the consent is withdrawn.
			details bytea,
			reply_by timestamptz not null,
			appointment_at timestamptz,
			remind_at timestamptz,
			-- Set while the next move is the staff's.
			waiting_since timestamptz,
			-- Set while a question from staff has no answer.
			asked_at timestamptz,
			created_at timestamptz not null
		);
		create index on health_applications (user_id, created_at, id);
		create index on health_applications (state, created_at, id);
		create index on health_applications (waiting_since, id) where waiting_since is not null;
		create index on health_applications (remind_at) where remind_at is not null;
		create index on health_applications (person_id);
		create unique index on health_applications (person_id, service_id) where state in ('applied', 'accepted');

		create table health_programmes (
			id uuid primary key references health_applications on delete cascade,
			user_id uuid not null references users,
			goals jsonb not null,
			-- The latest unbroken run of check-ins, so that Home reads a streak without reading its days.
			run_from date,
			run_to date
		);
		create index on health_programmes (user_id);

		create table health_readings (
			programme_id uuid not null references health_programmes on delete cascade,
			date date not null,
			steps integer,
			weight_kg numeric(4, 1),
			systolic integer,
			diastolic integer,
			sleep_hours numeric(4, 2),
			primary key (programme_id, date)
		);

		create table screening_marks (
			person_id uuid not null references persons on delete cascade,
			year integer not null,
			screening_id text not null,
			primary key (person_id, year, screening_id)
		);

		-- An import fills a new directory beside the active one, which it replaces only when whole.
		create table hospital_directories (
			id uuid primary key default gen_random_uuid(),
			active boolean not null default false,
			fictional boolean not null,
			created_at timestamptz not null
		);
		create unique index on hospital_directories (active) where active;

		create table hospitals (
			directory_id uuid not null references hospital_directories on delete cascade,
			id text not null,
			name text not null,
			kind text not null,
			address text not null,
			region text not null,
			phone text,
			latitude double precision,
			longitude double precision,
			-- The 0.1-degree square that it stands in.
			cell integer,
			search_text text not null,
			primary key (directory_id, id)
		);
		create index on hospitals (directory_id, cell, id);
		create index on hospitals (directory_id, region, name, id);
		create index on hospitals (directory_id, name, id);
	`.execute(db);
