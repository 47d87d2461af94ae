export const ownBookingsMigration = `
  create table own_bookings (
    id uuid primary key,
    property_id uuid not null references properties,
    owner_id uuid not null references users,
    status text not null default 'confirmed' check (status in ('confirmed', 'cancelled')),
    check_in date not null,
    check_out date not null,
    starts_at timestamptz not null,
    ends_at timestamptz not null,
    slot_id uuid,
    slot_name text,
    guest_name text not null,
    guest_phone text,
    note text,
    amount integer not null,
    advance integer not null check (advance between 0 and amount),
    collected integer not null default 0,
    balance_due integer not null generated always as (
      case when status = 'confirmed' then greatest(amount - advance - collected, 0) else 0 end
    ) stored,
    created_at timestamptz not null
  );
  create index on own_bookings (property_id);
  create index on own_bookings (owner_id, starts_at, id);
  create index on own_bookings (owner_id, check_in) where balance_due > 0;
`;
