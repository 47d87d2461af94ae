export const bookingsMigration = `
  create table bookings (
    id uuid primary key,
    reference text not null unique,
    property_id uuid not null references properties,
    owner_id uuid not null,
    guest_id uuid not null references users,
    status text not null,
    check_in date not null,
    check_out date not null,
    starts_at timestamptz not null,
    ends_at timestamptz not null,
    slot_name text,
    guests integer not null,
    visitors integer not null,
    occasion text,
    contact_phone text,
    note text,

    property_name text not null,
    town text not null,
    address text not null,
    lat double precision not null,
    lng double precision not null,
    rules text not null,
    party_rules jsonb,
    policy text not null,
    instant_book boolean not null,
    breakdown jsonb not null,
    service_fee integer not null,
    total integer not null,
    owner_payout integer not null,

    idempotency_key text,
    request_digest text,
    order_id text not null unique,
    payment_id text references payments,
    expires_at timestamptz,
    check_order_at timestamptz,
    cancelled_by text,
    reminded boolean not null default false,
    earns_at timestamptz,
    earned_at timestamptz,
    created_at timestamptz not null,
    constraint paid_before_sold check (payment_id is not null or status in ('pending_payment', 'expired'))
  );
  create unique index on bookings (guest_id, idempotency_key) where idempotency_key is not null;
  create index on bookings (guest_id, starts_at, id);
  create index on bookings (contact_phone);
  create index on bookings (owner_id, status, starts_at, id) include (check_out, owner_payout)
    where payment_id is not null;
  create index on bookings (owner_id, expires_at, id) where status = 'requested';
  create index on bookings (property_id, starts_at, id);
  create index on bookings (check_order_at) where check_order_at is not null;
  create index on bookings (expires_at) where status = 'requested';
  create index on bookings (check_out) where status = 'confirmed';
  create index on bookings (starts_at) where status = 'confirmed' and not reminded;
  create index on bookings (earns_at) where earns_at is not null;

  create table booking_moves (
    id bigint generated always as identity,
    booking_id uuid not null references bookings,
    move text not null,
    reason text,
    made_at timestamptz not null,
    primary key (booking_id, id)
  );
`;
