export const reviewsMigration = `
  create table reviews (
    id uuid primary key default gen_random_uuid(),
    booking_id uuid not null unique references bookings,
    property_id uuid not null references properties,
    guest_id uuid not null references users,
    guest_name text not null,
    stars integer not null check (stars between 1 and 5),
    text text not null,
    reply text,
    hidden boolean not null default false,
    created_at timestamptz not null
  );
  create index on reviews (property_id, created_at, id);
  create index on reviews (guest_id);
`;
