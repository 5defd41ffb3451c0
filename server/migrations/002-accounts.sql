create table users (
    id uuid primary key default gen_random_uuid(),
    email text constraint users_email_unique unique check (email = lower(email)),
    phone text constraint users_phone_unique unique,
    password_hash text,
    display_name text not null,
    handle text not null constraint users_handle_unique unique check (handle = lower(handle)),
    avatar_url text,
    bio text not null default '',
    city text,
    is_private boolean not null default false,
    is_operator boolean not null default false,
    suspended_at timestamptz,
    created_at timestamptz not null
);

create table sessions (
    id uuid primary key default gen_random_uuid(),
    token_hash bytea not null unique,
    user_id uuid not null references users on delete cascade,
    expires_at timestamptz not null
);
create index on sessions (user_id);
create index on sessions (expires_at);

-- The one code that a phone number or e-mail address may enter at present.
create table codes (
    destination text primary key,
    code_hash bytea not null,
    tries int not null,
    expires_at timestamptz not null
);
