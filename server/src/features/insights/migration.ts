export const insightsMigration = `
  create table listing_views (
    property_id uuid not null references properties on delete cascade,
    date date not null,
    views integer not null,
    primary key (property_id, date)
  );
  create index on listing_views (date);

  create index on properties (state, lower(district), max_guests) where status = 'approved';
`;
