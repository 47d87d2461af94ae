export const calendarHistoryMigration = `
  alter table calendar_sources
    add column periods jsonb not null default '[]',
    add column stalled boolean not null default false;
  create index on calendar_sources (property_id) where stalled;

  update calendar_sources s set periods = taken.periods
  from (
    select source_id,
           jsonb_agg(jsonb_build_object('event', null, 'startsAt', starts_at, 'endsAt', ends_at)) as periods
    from occupancy where kind = 'imported' group by source_id
  ) as taken
  where taken.source_id = s.id;

  alter table calendar_exports add column read_up_to bigint not null default 0;
`;
