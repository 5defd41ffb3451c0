-- Answers "does this venue serve it?" without a visit to the table.
drop index menu_items_venue_id_idx;
create index menu_items_of_venue on menu_items (venue_id) include (search_text);

-- The words of a venue's dishes, so that a search passes over most venues without reading their menus. The two cuts
-- keep it within the megabyte that the type allows.
create function dish_words_of(venue uuid) returns tsvector language sql stable
return array_to_tsvector(array(
    select distinct left(word, 12) from menu_items, string_to_table(search_text, ' ') word
    where venue_id = venue and word <> '' limit 20000
));
alter table venues add dish_words tsvector not null default '';
update venues set dish_words = dish_words_of(id) where id in (select venue_id from menu_items);
create index venues_by_dish on venues using gin (dish_words) with (gin_pending_list_limit = 256);

-- How the words of one dish start, in up to six letters. An index can skip through the lists of whole keys together,
-- but it reads all of a list that it finds by a prefix. The cost keeps the planner on the index.
create function word_starts(folded text) returns text[] language sql immutable parallel safe cost 5000
return array(select distinct left(word, cut) from string_to_table(folded, ' ') word, generate_series(1, 6) cut);
drop index menu_items_by_words;
create index menu_items_by_words on menu_items using gin (word_starts(search_text)) with (gin_pending_list_limit = 256);
alter index menu_items_by_words alter column 1 set statistics 0;

-- The index of words has the names in it too, so it offers every "La …" for a cuisine that starts with "la".
create index venues_by_cuisine on venues using gin ((' ' || search_cuisines) gin_trgm_ops)
    with (gin_pending_list_limit = 256);

-- Where a post's venue is, so that the feed can pass over thousands of posts without reading their venues.
alter table posts add venue_position cube;
update posts set venue_position = (select position from venues where id = venue_id);

create function place_post() returns trigger language plpgsql as $$
begin
    -- The lock has a move of the venue wait for this post, and so take it along.
    select position into new.venue_position from venues where id = new.venue_id for share;
    return new;
end $$;
create trigger place_post before insert or update of venue_id on posts for each row execute function place_post();

create function move_posts() returns trigger language plpgsql as $$
begin
    update posts set venue_position = new.position where venue_id = new.id;
    return null;
end $$;
create trigger move_posts after update of lat, lng on venues
for each row when (old.position <> new.position) execute function move_posts();

drop index posts_newest;
create index posts_newest on posts (published_at) include (ends_at, venue_position, venue_id, id, kind)
    where status = 'published';

-- For a list that names no city.
create index venues_best_rated_anywhere on venues ((-rating_rank), id) where status = 'live';

drop index venues_newest;
create index venues_newest on venues (city, created_at) include (position, id, category) where status = 'live';

-- Discarding a venue looks for rows that refer to it.
create index tickets_of_venue on tickets (venue_id);
create index claims_of_venue on claims (venue_id);
