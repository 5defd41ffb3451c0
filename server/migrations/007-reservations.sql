create table reservations (
    id uuid primary key default gen_random_uuid(),
    venue_id uuid not null references venues,
    user_id uuid references users on delete set null,
    date date not null,
    time text not null,
    starts_at timestamptz not null,
    party_size int not null,
    note text,
    status text not null check (status in ('requested', 'confirmed', 'declined', 'cancelled', 'no_show')),
    created_at timestamptz not null
);
create index on reservations (user_id, starts_at);
create index on reservations (venue_id, starts_at);
