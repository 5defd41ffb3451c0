create table posts (
    id uuid primary key default gen_random_uuid(),
    venue_id uuid not null references venues,
    kind text not null check (kind in ('offer', 'event')),
    title text not null,
    search_title text not null,
    body text not null default '',
    cover jsonb,
    starts_at timestamptz,
    ends_at timestamptz check (ends_at > starts_at),
    -- An event always ends, so that its sales stop. This is true when the organiser named no time for it.
    end_is_assumed boolean not null default false,
    status text not null check (status in ('draft', 'published', 'ended')),
    published_at timestamptz,
    cancelled_at timestamptz check (cancelled_at is null or status = 'ended'),
    created_at timestamptz not null,
    check (kind = 'offer' or (starts_at is not null and ends_at is not null))
);
create index on posts (venue_id, created_at);

create table ticket_types (
    id uuid primary key default gen_random_uuid(),
    post_id uuid not null references posts on delete cascade,
    position smallint not null default 0,
    name text not null,
    price_minor int not null check (price_minor >= 0),
    currency text not null,
    capacity int not null,
    -- Seats on valid and used tickets, and on those awaiting payment. Only features/tickets/stock.js writes them.
    sold int not null default 0 check (sold >= 0),
    held int not null default 0 check (held >= 0),
    constraint ticket_types_stock check (sold + held <= capacity)
) with (fillfactor = 50);
create index on ticket_types (post_id);

create table tickets (
    id uuid primary key default gen_random_uuid(),
    ticket_type_id uuid not null references ticket_types,
    post_id uuid not null references posts,
    venue_id uuid not null references venues,
    buyer_id uuid references users on delete set null,
    qty int not null check (qty > 0),
    total_minor bigint not null,
    currency text not null,
    qr_token text unique,
    status text not null check (status in ('pending_payment', 'valid', 'used', 'refunded', 'cancelled')),
    -- Why it was cancelled or refunded.
    reason text check (reason in ('expired', 'released', 'organiser', 'event_cancelled', 'paid_late')),
    hold_expires_at timestamptz check (hold_expires_at is not null or status <> 'pending_payment'),
    checkout_key text,
    payment_ref text,
    scanned_at timestamptz,
    created_at timestamptz not null
);
create unique index on tickets (buyer_id, checkout_key);
create unique index tickets_one_hold on tickets (buyer_id, post_id) where status = 'pending_payment';
create index on tickets (ticket_type_id, hold_expires_at) where status = 'pending_payment';
create index on tickets (post_id, created_at);

-- One row for each attempt to charge, written before the processor is called. Its id is the charge's `ref`.
create table payments (
    id uuid primary key default gen_random_uuid(),
    ticket_id uuid not null references tickets on delete cascade,
    amount_minor bigint not null check (amount_minor > 0),
    currency text not null,
    -- started: no answer yet. pending: the buyer is paying at `url`. unreceived: the processor has not heard of it.
    status text not null check (status in ('started', 'pending', 'unreceived', 'approved', 'declined', 'refunded')),
    url text,
    decline_reason text,
    idempotency_key text,
    tried_at timestamptz not null,
    -- When to ask the processor next. Null once there is nothing more to learn.
    check_at timestamptz
);
create unique index on payments (ticket_id, idempotency_key);
create unique index payments_one_charge on payments (ticket_id) where status <> 'declined';
create index on payments (check_at) where check_at is not null;

-- The books of the demo's stand-in processor. Only adapters/localPayments.js reads or writes them.
create table local_charges (
    ref text primary key,
    amount_minor bigint not null,
    currency text not null,
    status text not null check (status in ('approved', 'declined', 'refunded'))
);
