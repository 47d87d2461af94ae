export const accountsMigration = `
  create table users (
    id uuid primary key default gen_random_uuid(),
    auth_subject uuid not null unique default gen_random_uuid(),
    name text not null default '',
    email text unique,
    phone text,
    phone_confirmed boolean not null default false,
    roles text[] not null default '{guest}',
    created_at timestamptz not null,
    deleted_at timestamptz,
    check ((email is null) = (deleted_at is not null))
  );
  create index on users (phone);
  create index on users (id) where deleted_at is not null;

  create table sign_ins (
    id uuid primary key default gen_random_uuid(),
    user_id uuid not null references users,
    push_token text unique,
    created_at timestamptz not null,
    expires_at timestamptz not null
  );
  create index on sign_ins (user_id);
  create index on sign_ins (expires_at);

  create table google_identities (
    subject text primary key,
    user_id uuid not null references users
  );
  create index on google_identities (user_id);

  create table one_time_codes (
    key text primary key,
    hash text not null,
    tries_left integer not null,
    expires_at timestamptz not null
  );
`;
