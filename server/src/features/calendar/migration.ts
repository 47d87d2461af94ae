export const calendarMigration = `
  create extension if not exists btree_gist;

  create table occupancy (
    id bigint generated always as identity primary key,
    property_id uuid not null references properties,
    kind text not null check (kind in ('hold', 'stay', 'block', 'own', 'imported')),
    source_id uuid,
    starts_at timestamptz not null,
    ends_at timestamptz not null check (ends_at > starts_at),
    expires_at timestamptz check ((expires_at is not null) = (kind = 'hold')),
    -- Another site's calendar is a fact that we can't refuse, so imported rows may overlap.
    constraint no_night_sold_twice
      exclude using gist (property_id with =, tstzrange(starts_at, ends_at) with &&)
      where (kind <> 'imported')
  );
  create index on occupancy (property_id, ends_at) include (starts_at, expires_at);
  create index on occupancy (source_id);

  create table night_prices (
    property_id uuid not null references properties,
    date date not null,
    price integer not null check (price > 0),
    primary key (property_id, date) include (price)
  );
`;
