create table reviews (
    id uuid primary key default gen_random_uuid(),
    venue_id uuid not null references venues on delete cascade,
    user_id uuid references users on delete set null,
    stars smallint not null check (stars between 1 and 5),
    text text not null,
    photos jsonb not null default '[]',
    helpful_count int not null default 0 check (helpful_count >= 0),
    reply_text text,
    replied_at timestamptz,
    -- To the millisecond, as a page's cursor carries it.
    created_at timestamptz(3) not null,
    edited_at timestamptz,
    constraint reviews_one_each unique (user_id, venue_id)
);
-- One for each order that a venue's reviews are read in.
create index on reviews (venue_id, created_at, id);
create index on reviews (venue_id, helpful_count, created_at, id);
create index on reviews (venue_id, stars, created_at, id);
create index on reviews (venue_id, (-stars), created_at, id);

create table helpful_marks (
    user_id uuid not null references users on delete cascade,
    review_id uuid not null references reviews on delete cascade,
    primary key (user_id, review_id)
);
create index on helpful_marks (review_id);

-- How many reviews gave one star, two, and so on.
alter table venues add rating_histogram int[] not null default '{0,0,0,0,0}';
