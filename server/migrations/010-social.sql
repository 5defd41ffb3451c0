create table follows (
    follower_id uuid not null references users on delete cascade,
    followee_id uuid not null references users on delete cascade,
    status text not null check (status in ('pending', 'active')),
    created_at timestamptz not null,
    primary key (follower_id, followee_id),
    check (follower_id <> followee_id)
);
create index on follows (followee_id, status);

create table blocks (
    blocker_id uuid not null references users on delete cascade,
    blocked_id uuid not null references users on delete cascade,
    created_at timestamptz not null,
    primary key (blocker_id, blocked_id)
);
create index on blocks (blocked_id);

create table saves (
    user_id uuid not null references users on delete cascade,
    target_type text not null check (target_type in ('venue', 'post')),
    target_id uuid not null,
    created_at timestamptz not null,
    primary key (user_id, target_id)
);

create table goings (
    user_id uuid not null references users on delete cascade,
    target_id uuid not null,
    venue_id uuid not null references venues on delete cascade,
    date date not null,
    created_at timestamptz not null,
    primary key (user_id, target_id, date)
);
create index on goings (target_id, date);

create table achievements (
    user_id uuid not null references users on delete cascade,
    code text not null check (code in ('first_review', 'five_new_places', 'ten_plans', 'night_owl')),
    earned_at timestamptz not null,
    primary key (user_id, code)
);
