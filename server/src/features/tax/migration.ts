export const taxMigration = `
  alter table bookings add column tax jsonb;
  create index on bookings (sold_at) where sold_at is not null;

  create table tax_parties (
    booking_id uuid not null references bookings,
    role text not null check (role in ('guest', 'owner')),
    user_id uuid not null,
    sealed bytea not null,
    pan_key text,
    has_left boolean not null default false,
    created_at timestamptz not null,
    primary key (booking_id, role)
  );
  create index on tax_parties (user_id, role, created_at);
  create index on tax_parties (created_at) where has_left;

  create table tax_documents (
    id uuid primary key default gen_random_uuid(),
    position bigint generated always as identity,
    booking_id uuid not null references bookings,
    kind text not null check (kind in ('receipt', 'invoice', 'credit_note')),
    supply text check (supply in ('stay', 'service_fee', 'commission')),
    series text not null,
    serial integer,
    number text generated always as (
      series || '/' || lpad(serial::text, greatest(6, length(serial::text)), '0')) stored,
    friend_id uuid,
    percent integer not null,
    total bigint not null check (total > 0),
    taxable bigint not null,
    cgst bigint not null,
    sgst bigint not null,
    igst bigint not null,
    against uuid[] not null,
    is_late boolean not null,
    details jsonb not null,
    issued_at timestamptz not null,
    unique (series, serial),
    check (total = taxable + cgst + sgst + igst)
  );
  create index on tax_documents (booking_id);
  create index on tax_documents (issued_at);
  create index on tax_documents (issued_at, position) where serial is null;
  create trigger append_only before delete or truncate on tax_documents
    execute function refuse_change();
  create trigger unchanging before update on tax_documents for each row
    when (old.serial is not null) execute function refuse_change();

  create table withholdings (
    source_id text primary key,
    position bigint generated always as identity,
    booking_id uuid not null references bookings,
    owner_id uuid not null,
    pan_key text,
    state text not null,
    is_registered boolean not null,
    gross bigint not null,
    commission bigint not null,
    commission_gst bigint not null,
    taxable bigint not null,
    tds_base bigint not null,
    tcs_due bigint not null,
    gst bigint not null,
    tcs bigint not null,
    tds bigint not null check (tds >= 0),
    counts_at timestamptz not null
  );
  create index on withholdings (booking_id);
  create index on withholdings (owner_id, counts_at);
  create index on withholdings (pan_key, counts_at);
  create index on withholdings (counts_at);

  create table owner_gstins (
    id uuid primary key default gen_random_uuid(),
    owner_id uuid not null references users,
    state text not null,
    sealed bytea not null,
    status text not null check (status in ('pending', 'verified', 'rejected')),
    reason text,
    submitted_at timestamptz not null,
    unique (owner_id, state)
  );
  create index on owner_gstins (submitted_at) where status = 'pending';

  create table owner_declarations (
    owner_id uuid primary key references users,
    asked_for integer,
    declared_for integer,
    sealed bytea,
    over_limit_at timestamptz
  );
  create index on owner_declarations (over_limit_at) where over_limit_at is not null;

  create table tax_payments (
    id uuid primary key,
    account text not null,
    month date not null,
    amount bigint not null,
    input_credit bigint not null,
    rounding integer not null
  );
  create index on tax_payments (month);
`;
