-- While a change waits for the venue's answer, the booking that was confirmed stays as a row of its own, which keeps
-- its table and which no list shows. Deferred, since a restore may load that row before the one that it points to.
alter table reservations
    add held_for uuid references reservations on delete cascade deferrable initially deferred,
    drop constraint reservations_table_free;

-- A change may share a table and an evening with the booking that it would replace.
alter table reservations add constraint reservations_table_free
    exclude using gist (table_id with =, tstzrange(starts_at, ends_at) with &&, (coalesce(held_for, id)) with <>)
    where (table_id is not null and status in ('requested', 'confirmed'));
drop index reservations_one_an_evening;
create unique index reservations_one_an_evening on reservations (user_id, venue_id, evening)
    where status in ('requested', 'confirmed') and held_for is null;
create unique index reservations_one_hold on reservations (held_for) where held_for is not null;

-- Changes that are waiting already had let go of their tables. Each gets one back if one is still free.
insert into reservations (held_for, venue_id, user_id, date, time, evening, starts_at, ends_at, party_size, table_id,
    status, requested_at, created_at)
select request.id, request.venue_id, request.user_id, was.date, was.time, stay.evening,
    stay.starts_at, stay.ends_at, was."partySize", free.id, 'confirmed', request.requested_at, request.created_at
from reservations request
join venues on venues.id = request.venue_id
cross join jsonb_to_record(nullif(request.changed_from, 'null')) as was (date date, time text, "partySize" int)
cross join lateral (
    select starts_at, starts_at + (request.ends_at - request.starts_at) as ends_at,
        (was.date + was.time::time - interval '6 hours')::date as evening
    from timezone(venues.zone, was.date + was.time::time) starts_at
) stay
left join lateral (
    select id from dining_tables
    where venue_id = request.venue_id and max_seats >= was."partySize" and not exists (
        select from reservations other
        where other.table_id = dining_tables.id and other.id <> request.id and other.status in ('requested', 'confirmed')
            and tstzrange(other.starts_at, other.ends_at) && tstzrange(stay.starts_at, stay.ends_at)
    )
    order by max_seats, position limit 1
) free on true
where request.status = 'requested' and was.date is not null
    and (free.id is not null or not exists (select from dining_tables where venue_id = request.venue_id))
    and not exists (
        select from reservations other
        where (other.user_id, other.venue_id, other.evening) = (request.user_id, request.venue_id, stay.evening)
            and other.id <> request.id and other.status in ('requested', 'confirmed')
    )
on conflict do nothing;
