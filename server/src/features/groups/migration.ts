export const groupsMigration = `
  create table shortlists (
    id uuid primary key default gen_random_uuid(),
    organiser_id uuid not null references users,
    token text not null unique,
    title text not null,
    check_in date not null,
    check_out date,
    guests integer not null,
    property_ids uuid[] not null,
    ends_at timestamptz not null,
    created_at timestamptz not null
  );
  create index on shortlists (organiser_id);
  create index on shortlists (ends_at);

  create table votes (
    id uuid primary key default gen_random_uuid(),
    shortlist_id uuid not null references shortlists on delete cascade,
    friend text not null,
    name text not null,
    property_ids uuid[] not null,
    created_at timestamptz not null,
    unique (shortlist_id, friend)
  );

  create table trip_pages (
    id uuid primary key default gen_random_uuid(),
    booking_id uuid not null unique references bookings,
    token text unique,
    message text,
    organiser_heads integer not null check (organiser_heads > 0),
    split_among text not null,
    upi_id text,
    erase_at timestamptz not null
  );
  create index on trip_pages (erase_at);

  create table rsvps (
    id uuid primary key default gen_random_uuid(),
    trip_page_id uuid not null references trip_pages on delete cascade,
    friend text not null,
    name text not null,
    heads integer not null check (heads >= 0),
    repaid integer not null default 0,
    created_at timestamptz not null,
    unique (trip_page_id, friend)
  );
`;
