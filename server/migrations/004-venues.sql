create table venues (
    id uuid primary key default gen_random_uuid(),
    owner_id uuid references users on delete set null,
    osm_id text unique,
    status text not null check (status in ('pending', 'live', 'hidden')),
    name text not null,
    category text not null check (category in ('restaurant', 'bar', 'cafe', 'culture', 'outdoors', 'nightlife')),
    description text,
    city text not null,
    zone text not null,
    currency text not null,
    area text,
    address text,
    lat double precision not null,
    lng double precision not null,
    phone text,
    website text,
    cuisines text[] not null default '{}',
    diets text[] not null default '{}',
    price_level smallint check (price_level between 1 and 4),
    wheelchair text check (wheelchair in ('yes', 'limited', 'no')),
    outdoor_seating boolean,
    schedule jsonb,
    -- The columns that an owner has changed, which a later import leaves alone.
    edited_fields text[] not null default '{}',
    verified_at timestamptz,
    -- Hidden by an operator, which the owner cannot undo.
    suspended_at timestamptz check (suspended_at is null or status = 'hidden'),
    created_at timestamptz not null,

    -- Derived from the columns above, for the search indexes.
    search_name text not null,
    open_minutes int4multirange not null,

    -- Kept here by the media, reviews and reservations features, so that a card needs no join.
    cover jsonb,
    rating_count int not null default 0,
    rating_sum int not null default 0,
    takes_reservations boolean not null default false
);
create index on venues (owner_id) where owner_id is not null;
create index venues_live_by_city on venues (city) where status = 'live';

-- A member's request to take over a place that has no owner. An operator decides it.
create table claims (
    id uuid primary key default gen_random_uuid(),
    venue_id uuid not null references venues on delete cascade,
    user_id uuid not null references users on delete cascade,
    evidence text not null,
    status text not null check (status in ('pending', 'approved', 'declined')),
    created_at timestamptz not null
);
create unique index claims_one_pending on claims (venue_id, user_id) where status = 'pending';
create index on claims (user_id);
create index claims_queue on claims (created_at, id) where status = 'pending';
