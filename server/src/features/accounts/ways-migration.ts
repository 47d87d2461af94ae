export const waysMigration = `
  create table sign_in_ways (
    kind text not null check (kind in ('email', 'mobile', 'google', 'apple')),
    subject text not null,
    user_id uuid not null references users,
    address text,
    sealed_token bytea,
    proved_at timestamptz,
    primary key (kind, subject)
  );
  create index on sign_in_ways (user_id, kind);

  insert into sign_in_ways (kind, subject, user_id, address)
  select 'email', email, id, email from users where email is not null
  union all
  select 'google', subject, user_id, null from google_identities;
  drop table google_identities;

  alter table users
    drop constraint users_check,
    add constraint no_email_once_deleted check (email is null or deleted_at is null);

  alter table sign_ins add column way text not null default 'email';

  create table apple_revocations (
    id uuid primary key default gen_random_uuid(),
    sealed_token bytea not null
  );

  create table text_counts (
    day date primary key,
    sent integer not null default 0,
    refused integer not null default 0
  );

  alter table notifications add column text_due jsonb;
`;
