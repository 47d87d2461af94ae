export const calendarSyncMigration = `
  create table calendar_sources (
    id uuid primary key default gen_random_uuid(),
    property_id uuid not null references properties,
    name text not null,
    site text,
    sealed_address bytea check ((sealed_address is null) = (site is null)),
    tried_at timestamptz not null,
    tries integer not null default 0,
    settled_try integer not null default 0,
    failure text,
    synced_at timestamptz,
    digest text,
    nights integer not null default 0,
    skipped text[] not null default '{}',
    created_at timestamptz not null
  );
  create index on calendar_sources (property_id);
  create unique index one_file_a_property on calendar_sources (property_id) where site is null;
  create index on calendar_sources (tried_at) where site is not null;

  create table clash_alerts (
    source_id uuid references calendar_sources on delete cascade,
    stay_id uuid,
    during tstzrange,
    sent_at timestamptz not null,
    primary key (source_id, stay_id, during)
  );

  create table calendar_exports (
    property_id uuid primary key references properties,
    token text not null unique
  );
`;
