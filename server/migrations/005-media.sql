create table media (
    id uuid primary key,
    venue_id uuid references venues on delete cascade,
    uploaded_by uuid references users on delete set null,
    type text not null,
    url text not null,
    thumb_url text,
    blurhash text,
    width int,
    height int,
    position int,
    created_at timestamptz not null
);
create index on media (venue_id, position) where venue_id is not null;
create index on media (uploaded_by);
