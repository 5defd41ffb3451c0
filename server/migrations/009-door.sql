create table staff (
    id uuid primary key default gen_random_uuid(),
    venue_id uuid not null references venues on delete cascade,
    user_id uuid not null references users on delete cascade,
    role text not null default 'scanner' check (role = 'scanner'),
    status text not null check (status in ('invited', 'active')),
    created_at timestamptz not null,
    constraint staff_once unique (venue_id, user_id)
);
create index on staff (user_id);

-- One row for each time that a door let a ticket in. The scanner chooses scan_id, so sending again adds nothing.
create table scans (
    post_id uuid not null references posts on delete cascade,
    scan_id text not null,
    ticket_id uuid not null references tickets on delete cascade,
    scanned_by uuid references users on delete set null,
    scanned_at timestamptz not null,
    primary key (post_id, scan_id)
);
create index on scans (ticket_id);
create index on scans (scanned_by);
