-- What a member has shown interest in. The feed reads the last 90 days.
create table interactions (
    user_id uuid not null references users on delete cascade,
    target_id uuid not null,
    category text not null,
    kind text not null check (kind in ('view', 'save', 'going', 'book')),
    at timestamptz not null
);
create index on interactions (user_id, at) include (category);

create table metrics_daily (
    post_id uuid not null references posts on delete cascade,
    day date not null,
    views int not null default 0,
    saves int not null default 0,
    goings int not null default 0,
    taps int not null default 0,
    primary key (post_id, day)
);
