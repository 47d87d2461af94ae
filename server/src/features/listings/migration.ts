export const listingsMigration = `
  create extension if not exists pg_trgm;

  create table properties (
    id uuid primary key default gen_random_uuid(),
    owner_id uuid not null references users,
    status text not null default 'draft'
      check (status in ('draft', 'in_review', 'approved', 'rejected', 'paused', 'suspended')),
    reject_reason text,
    version integer not null default 1,
    submitted_at timestamptz,
    approved_copy jsonb,
    stays_paused boolean not null default false,
    suspended_from text,
    suspension_reason text,
    name text not null default '',
    type text not null default 'farmhouse',
    description text not null default '',
    town text not null default '',
    district text not null default '',
    state text not null default '',
    pin text not null default '',
    lat double precision not null default 0,
    lng double precision not null default 0,
    approx_lat double precision not null default 0,
    approx_lng double precision not null default 0,
    address text not null default '',
    directions text not null default '',
    contact_phone text not null default '',
    bedrooms integer not null default 0,
    bathrooms integer not null default 0,
    base_guests integer not null default 0,
    max_guests integer not null default 0,
    amenities text[] not null default '{}',
    rules text not null default '',
    weekday_price integer not null default 0,
    weekend_price integer not null default 0,
    cleaning_fee integer not null default 0,
    extra_guest_fee integer not null default 0,
    instant_book boolean not null default false,
    policy text not null default 'moderate',
    max_visitors integer not null default 0,
    visitor_fee integer not null default 0,
    slots jsonb not null default '[]',
    add_ons jsonb not null default '[]',
    party_rules jsonb,
    stay_rules jsonb,
    cover_photo_id uuid,
    cover_placeholder text not null default '',
    rating_avg double precision not null default 0,
    rating_count integer not null default 0,
    created_at timestamptz not null
  );
  create index on properties (owner_id, created_at, id);
  create index on properties (submitted_at, id) where status = 'in_review';
  create index on properties (created_at, id) where status = 'suspended';
  create index on properties using gin (name gin_trgm_ops);

  create table photos (
    id uuid primary key,
    property_id uuid not null references properties,
    placeholder text not null,
    position integer not null,
    upload_key uuid
  );
  create index on photos (property_id, position);
`;
