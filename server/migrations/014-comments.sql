create table comments (
    id uuid primary key default gen_random_uuid(),
    venue_id uuid not null references venues on delete cascade,
    user_id uuid not null references users on delete cascade,
    text text not null check (length(text) between 1 and 500),
    hidden boolean not null default false,
    created_at timestamptz not null
);
create index on comments (venue_id, created_at, id);
create index on comments (user_id);
