export const paymentsMigration = `
  create table payments (
    id text primary key,
    order_id text,
    booking_id uuid,
    payer_id uuid references users,
    amount integer not null check (amount > 0),
    refunded integer not null default 0,
    method text not null,
    captured_at timestamptz not null,
    constraint refunds_within_capture check (refunded between 0 and amount)
  );
  create index on payments (booking_id);
  create index on payments (payer_id);
  create index on payments (captured_at);

  create table refunds (
    id uuid primary key,
    payment_id text not null references payments,
    amount integer not null check (amount > 0),
    cause text not null,
    status text not null default 'pending' check (status in ('pending', 'done', 'failed')),
    attempt_key text,
    attempts integer not null default 1,
    unanswered_at timestamptz,
    gateway_id text unique,
    bank_reference text,
    failure text,
    taken_over_by uuid references users,
    check_at timestamptz,
    created_at timestamptz not null,
    done_at timestamptz
  );
  create index on refunds (payment_id);
  create index on refunds (check_at) where check_at is not null;
  create index on refunds (created_at) where status <> 'done';
`;
