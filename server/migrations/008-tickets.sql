create table posts (
    id uuid primary key default gen_random_uuid(),
    venue_id uuid not null references venues,
    kind text not null check (kind in ('offer', 'event')),
    title text not null,
    search_title text not null,
    body text not null default '',
    cover jsonb,
    starts_at timestamptz,
    ends_at timestamptz,
    status text not null check (status in ('draft', 'published', 'ended')),
    published_at timestamptz,
    created_at timestamptz not null
);
create index on posts (venue_id);

create table ticket_types (
    id uuid primary key default gen_random_uuid(),
    post_id uuid not null references posts on delete cascade,
    name text not null,
    price_minor int not null,
    currency text not null,
    capacity int not null,
    sold int not null default 0
);
create index on ticket_types (post_id);

create table tickets (
    id uuid primary key default gen_random_uuid(),
    ticket_type_id uuid not null references ticket_types,
    post_id uuid not null references posts,
    venue_id uuid not null references venues,
    buyer_id uuid references users on delete set null,
    qty int not null,
    qr_token text unique,
    status text not null check (status in ('pending_payment', 'valid', 'used', 'refunded', 'cancelled')),
    payment_ref text,
    scanned_at timestamptz,
    created_at timestamptz not null
);
create index on tickets (buyer_id);
create index on tickets (post_id);
