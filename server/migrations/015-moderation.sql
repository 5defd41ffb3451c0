-- A report copies nothing from its target, so that deleting an account leaves no trace here.
create table reports (
    id uuid primary key default gen_random_uuid(),
    reporter_id uuid references users on delete set null,
    target_type text not null check (target_type in ('review', 'comment', 'user', 'venue')),
    target_id uuid not null,
    reason text not null,
    note text,
    status text not null default 'open' check (status in ('open', 'dismissed', 'upheld')),
    created_at timestamptz not null
);
create unique index on reports (reporter_id, target_id) where status = 'open';
create index on reports (status, created_at, id);
create index on reports (target_id);
create index on reports (reporter_id);

create index venues_owned_by_age on venues (created_at, id) where owner_id is not null;
