create table reviews (
    id uuid primary key default gen_random_uuid(),
    venue_id uuid not null references venues on delete cascade,
    user_id uuid references users on delete set null,
    stars smallint not null check (stars between 1 and 5),
    text text not null,
    created_at timestamptz not null,
    edited_at timestamptz,
    unique (user_id, venue_id)
);
create index on reviews (venue_id, created_at, id);
