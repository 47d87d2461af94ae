export const payoutsMigration = `
  create table payouts (
    id uuid primary key default gen_random_uuid(),
    owner_id uuid not null references users,
    booking_id uuid not null,
    returned_repeat_id text,
    share integer not null,
    amount integer not null check (amount >= 0),
    deducted integer not null default 0,
    status text not null default 'scheduled'
      check (status in ('scheduled', 'processing', 'paid', 'failed', 'reversed')),
    attempt_key text,
    attempts integer not null default 0,
    unanswered_at timestamptz,
    sealed_bank bytea,
    gateway_id text unique,
    bank_reference text,
    failure text,
    held boolean not null default false,
    taken_over_by uuid references users,
    check_at timestamptz,
    created_at timestamptz not null,
    sent_at timestamptz,
    paid_at timestamptz,
    unique nulls not distinct (booking_id, returned_repeat_id)
  );
  create index on payouts (owner_id, created_at, id);
  create index on payouts (owner_id) include (amount) where status <> 'paid';
  create index on payouts (check_at) where check_at is not null;

  create table owner_debts (
    owner_id uuid primary key references users,
    amount bigint not null
  );
`;
