alter table venues
    -- An https link, or the path of an uploaded PDF or photo.
    add menu_url text,
    -- The diets that some item suits, so that the search filter needs no join.
    add menu_diets text[] not null default '{}';

create table menus (
    id uuid primary key default gen_random_uuid(),
    venue_id uuid not null references venues on delete cascade,
    name text not null,
    currency text not null,
    position int not null,
    updated_at timestamptz not null
);
create unique index menus_one_per_name on menus (venue_id, lower(name));

create table menu_sections (
    id uuid primary key default gen_random_uuid(),
    menu_id uuid not null references menus on delete cascade,
    venue_id uuid not null references venues on delete cascade,
    -- Null for items that stand under no heading.
    name text,
    position int not null
);
create index on menu_sections (menu_id, position);
create index on menu_sections (venue_id);

create table menu_items (
    id uuid primary key default gen_random_uuid(),
    section_id uuid not null references menu_sections on delete cascade,
    venue_id uuid not null references venues on delete cascade,
    name text not null,
    search_text text not null,
    description text,
    -- [{label, priceMinor}], in the menu's currency.
    prices jsonb not null default '[]',
    photo jsonb,
    diets text[] not null default '{}',
    -- Null is "not known". Empty is the venue's word that there are none of the fourteen.
    allergens text[],
    sold_out boolean not null default false,
    position int not null
);
create index on menu_items (section_id, position);
create index on menu_items (venue_id);
