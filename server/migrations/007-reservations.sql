alter table venues
    add stay_minutes int not null default 90,
    add last_slot_minutes int not null default 30,
    add max_arrivals int,
    add confirms_instantly boolean not null default false;

create table dining_tables (
    id uuid primary key default gen_random_uuid(),
    venue_id uuid not null references venues,
    position int not null,
    name text not null,
    min_seats int not null,
    max_seats int not null,
    check (min_seats between 1 and max_seats)
);
create index on dining_tables (venue_id);

create table reservations (
    id uuid primary key default gen_random_uuid(),
    venue_id uuid not null references venues,
    user_id uuid references users on delete set null,
    date date not null,
    time text not null,
    -- The day on which that opening began: the day before `date` for a slot after midnight.
    evening date not null,
    starts_at timestamptz not null,
    ends_at timestamptz not null check (ends_at > starts_at),
    party_size int not null check (party_size > 0),
    table_id uuid references dining_tables on delete set null,
    note text,
    status text not null check (status in ('requested', 'confirmed', 'declined', 'cancelled', 'no_show')),
    reason text,
    cancelled_by text check (cancelled_by in ('guest', 'venue')),
    -- For a phone or walk-in booking. A member's name and contact are read from their account.
    guest_name text,
    guest_phone text,
    -- Counts the diner's changes, so that an owner never accepts a time that they have not seen.
    revision int not null default 1,
    -- The confirmed date, time and party that a change is waiting to replace.
    changed_from jsonb,
    requested_at timestamptz not null,
    remind_at timestamptz,
    created_at timestamptz not null,

    constraint reservations_table_free exclude using gist (table_id with =, tstzrange(starts_at, ends_at) with &&)
        where (table_id is not null and status in ('requested', 'confirmed'))
);
create unique index reservations_one_an_evening on reservations (user_id, venue_id, evening)
    where status in ('requested', 'confirmed');
create index on reservations (user_id, starts_at);
create index on reservations (venue_id, starts_at);
create index on reservations (table_id) where table_id is not null;
create index reservations_unanswered on reservations (starts_at) where status = 'requested';
create index on reservations (remind_at) where remind_at is not null;

create table calendar_files (
    token text primary key,
    user_id uuid not null references users on delete cascade,
    content text not null,
    expires_at timestamptz not null
);
create index on calendar_files (user_id);
