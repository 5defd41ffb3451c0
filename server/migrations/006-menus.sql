create table menus (
    id uuid primary key default gen_random_uuid(),
    venue_id uuid not null references venues on delete cascade,
    name text not null,
    position int not null,
    updated_at timestamptz not null
);
create index on menus (venue_id);

create table menu_items (
    id uuid primary key default gen_random_uuid(),
    menu_id uuid not null references menus on delete cascade,
    venue_id uuid not null references venues on delete cascade,
    name text not null,
    search_text text not null,
    diets text[] not null default '{}'
);
create index on menu_items (menu_id);
create index on menu_items (venue_id);
