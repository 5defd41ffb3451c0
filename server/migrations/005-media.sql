create table media (
    id uuid primary key,
    uploaded_by uuid references users on delete set null,
    type text not null check (type in ('photo', 'video', 'document')),
    url text not null,
    thumb_url text,
    blurhash text,
    width int,
    height int,
    created_at timestamptz not null,

    -- Set while it is in a venue's gallery.
    venue_id uuid references venues on delete set null,
    position int
);
create index on media (venue_id, position) where venue_id is not null;
create index on media (uploaded_by);
