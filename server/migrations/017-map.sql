-- When it is open, for a venue whose every week is the same. Null when that takes the whole schedule to decide.
alter table venues add fixed_open_minutes int4multirange generated always as (
    case when schedule is null
        or (schedule - '{week,kitchen,note,mayDifferOnHolidays}'::text[]) <@ '{"specialDays": [], "closures": []}'
    then open_minutes end
) stored;

-- Holds all that the map reads of a whole city, so that the table is not visited.
create index venues_on_map on venues (lat, lng) include (city, category, fixed_open_minutes) where status = 'live';
create index venues_with_varying_hours on venues (city) where status = 'live' and fixed_open_minutes is null;

-- Tells every process to drop the positions that it holds in memory.
create function announce_map_change() returns trigger language plpgsql as $$
begin
    perform pg_notify('city_plans', '{"topic": "map"}');
    return null;
end $$;
create trigger map_change after insert or delete or update of status, city, category, lat, lng, schedule on venues
for each statement execute function announce_map_change();

-- Lower case, without accents or ASCII punctuation, and with a space before and after each word.
create function fold_address(address text) returns text language sql immutable parallel safe
return regexp_replace(
    ' ' || lower(regexp_replace(normalize(address, nfkd), '[\u0300-\u036f]', '', 'g')) || ' ',
    '[\s!-/:-@\[-`{-~]+', ' ', 'g'
);
alter table venues add search_address text generated always as (fold_address(address)) stored;
create index venues_by_address on venues using gin (search_address gin_trgm_ops) with (gin_pending_list_limit = 256);
