-- What else can hold an upload. Deleting the holder lets go of it, and uploads that nothing holds are swept.
alter table media
    add avatar_user_id uuid references users on delete set null,
    add review_id uuid references reviews on delete set null,
    add post_id uuid references posts on delete set null,
    add menu_id uuid references menus on delete set null,
    add menu_file_venue_id uuid references venues on delete set null,
    add holders int generated always as (
        num_nonnulls(venue_id, avatar_user_id, review_id, post_id, menu_id, menu_file_venue_id)
    ) stored check (holders <= 1);
create index on media (avatar_user_id) where avatar_user_id is not null;
create index on media (review_id) where review_id is not null;
create index on media (post_id) where post_id is not null;
create index on media (menu_id) where menu_id is not null;
create index on media (menu_file_venue_id) where menu_file_venue_id is not null;
create index on media (created_at) where holders = 0;
