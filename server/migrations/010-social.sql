create table follows (
    follower_id uuid not null references users on delete cascade,
    followee_id uuid not null references users on delete cascade,
    status text not null check (status in ('pending', 'active')),
    created_at timestamptz not null,
    primary key (follower_id, followee_id),
    check (follower_id <> followee_id)
);
create index on follows (followee_id, status, created_at);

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

-- An event has one mark a person, which follows the event's own times. A place or an offer has one for each date.
create table goings (
    user_id uuid not null references users on delete cascade,
    target_id uuid not null,
    venue_id uuid not null references venues on delete cascade,
    post_id uuid references posts on delete cascade,
    date date not null,
    -- When that date's night is over. Null for an event.
    ends_at timestamptz,
    created_at timestamptz not null,
    primary key (user_id, target_id, date),
    check (target_id = coalesce(post_id, venue_id))
);
create unique index goings_once_an_event on goings (user_id, target_id) where ends_at is null;
create index on goings (target_id, ends_at);
create index on goings (venue_id);
create index on goings (post_id) where post_id is not null;

create table achievements (
    user_id uuid not null references users on delete cascade,
    code text not null check (code in ('first_review', 'five_new_places', 'ten_plans', 'night_owl')),
    earned_at timestamptz not null,
    primary key (user_id, code)
);

-- The folded name and handle, for finding people.
alter table users add search_name text not null default '';
create index users_by_name on users using gin (search_name gin_trgm_ops);
