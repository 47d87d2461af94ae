export const offersMigration = `
  create table offers (
    id uuid primary key default gen_random_uuid(),
    token text not null unique,
    property_id uuid not null references properties,
    made_by uuid not null references users,
    guest_id uuid references users,
    request jsonb not null,
    outline jsonb not null,
    lines jsonb not null,
    withdrawn boolean not null default false,
    expires_at timestamptz not null,
    created_at timestamptz not null
  );
  create index on offers (property_id, expires_at);
  create index on offers (guest_id);

  alter table bookings add column offer_id uuid references offers on delete set null;
  create index on bookings (offer_id) where offer_id is not null;
  create unique index one_sale_of_an_offer on bookings (offer_id)
    where offer_id is not null and sold_at is not null;
`;
