create extension if not exists cube;

-- A point on the Earth, in kilometres from its centre. The straight line between two such points grows with the
-- distance over the surface, so an index on them gives neighbours in exactly the great-circle order.
create function earth_point(lat float8, lng float8) returns cube language sql immutable parallel safe
return cube(array[6371.0088 * cosd(lat) * cosd(lng), 6371.0088 * cosd(lat) * sind(lng), 6371.0088 * sind(lat)]);

-- A text, and that text less each of its letters, as hashes. Two texts that are one typo apart share one of them.
create function less_one_letter(stem text) returns int[] language sql immutable parallel safe
return array(select hashtext(overlay(stem placing '' from cut for 1)) from generate_series(1, length(stem) + 1) cut);

-- The same for a whole name and for the start of each of its words. The cost keeps the planner on the index.
create function typo_keys(search_name text) returns int[] language sql immutable parallel safe cost 5000
return array(
    select hashtext(overlay(stem placing '' from cut for 1))
    from (
        select left(word, 5) from string_to_table(search_name, ' ') word where length(word) > 2
        union all
        select replace(search_name, ' ', '')
    ) stems (stem), generate_series(1, length(stem) + 1) cut
);

alter table venues
    add position cube not null generated always as (earth_point(lat, lng)) stored,
    -- The average with five more reviews of 3.5 stars, so that one five-star review does not beat a hundred at 4.8.
    add rating_rank float8 not null generated always as ((rating_sum + 17.5::float8) / (rating_count + 5)) stored,
    add search_cuisines text not null default '';

-- An index for each category finds neighbours four times as fast as one index with the category as a column.
create index venues_near on venues using gist (city, position) where status = 'live';
create index venues_near_restaurant on venues using gist (city, position) where status = 'live' and category = 'restaurant';
create index venues_near_bar on venues using gist (city, position) where status = 'live' and category = 'bar';
create index venues_near_cafe on venues using gist (city, position) where status = 'live' and category = 'cafe';
create index venues_near_culture on venues using gist (city, position) where status = 'live' and category = 'culture';
create index venues_near_outdoors on venues using gist (city, position) where status = 'live' and category = 'outdoors';
create index venues_near_nightlife on venues using gist (city, position) where status = 'live' and category = 'nightlife';
create index venues_near_in_area on venues using gist (city, area, position) where status = 'live';
create index venues_near_reservable on venues using gist (city, position) where status = 'live' and takes_reservations;
create index venues_near_accessible on venues using gist (city, position) where status = 'live' and wheelchair = 'yes';
create index venues_near_outside on venues using gist (city, position) where status = 'live' and outdoor_seating;
create index venues_newest on venues (city, created_at) where status = 'live';
create index venues_by_area on venues (city, area) where status = 'live';
create index venues_best_rated on venues (city, (-rating_rank), id) where status = 'live' and rating_count > 0;
create index venues_by_price on venues (city, price_level) where price_level is not null;
create index venues_by_diet on venues using gin ((diets || menu_diets));

-- New entries wait in a list that every search reads through, so the lists are kept short.
create index venues_by_name on venues (replace(search_name, ' ', '') text_pattern_ops);
create index venues_by_words on venues using gin ((' ' || search_name || ' ' || search_cuisines) gin_trgm_ops)
    with (gin_pending_list_limit = 256);
create index venues_by_letters on venues using gin (replace(search_name, ' ', '') gin_trgm_ops)
    with (gin_pending_list_limit = 256);
create index venues_by_typo on venues using gin (typo_keys(search_name)) with (gin_pending_list_limit = 256);
alter index venues_by_typo alter column 1 set statistics 0;
create index menu_items_by_words on menu_items using gin ((' ' || search_text) gin_trgm_ops)
    with (gin_pending_list_limit = 256);
create index posts_by_words on posts using gin ((' ' || search_title) gin_trgm_ops)
    with (gin_pending_list_limit = 256);

create index posts_newest on posts (published_at) where status = 'published';
create index posts_soonest on posts (starts_at, id) where status = 'published' and kind = 'event';
