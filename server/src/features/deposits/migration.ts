export const depositsMigration = `
  create table deposits (
    booking_id uuid primary key references bookings,
    status text not null check (status in ('taken', 'returned', 'kept')),
    kept bigint not null check ((kept > 0) = (status = 'kept')),
    reason text,
    recorded_at timestamptz not null
  );

  alter table own_bookings add column deposit integer not null default 0;
`;
