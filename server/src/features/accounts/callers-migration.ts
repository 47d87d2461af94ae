export const callersMigration = `
  alter table one_time_codes
    add column asked_by text not null default '',
    add column tries_by_others integer not null default 0,
    drop constraint one_time_codes_pkey,
    add primary key (key, asked_by);

  create table familiar_callers (
    key text primary key,
    user_id uuid not null references users,
    expires_at timestamptz not null
  );
  create index on familiar_callers (user_id);
  create index on familiar_callers (expires_at);
`;
