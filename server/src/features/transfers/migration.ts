/** Gives refunds and payouts one shape, and moves what each kept of its attempt to a table. */
export const transfersMigration = `
  create table transfer_attempts (
    id bigint generated always as identity primary key,
    transfer_id uuid not null,
    booking_id uuid,
    way text not null,
    amount integer not null,
    status text not null,
    since timestamptz not null,
    is_current boolean not null default false,
    receipt text,
    idempotency_key text,
    sealed_bank bytea,
    unanswered_at timestamptz,
    gateway_id text unique,
    bank_reference text,
    trouble text,
    sent_back integer not null default 0
  );
  create index on transfer_attempts (transfer_id);
  create index on transfer_attempts (split_part(receipt, '-', 1));
  create index on transfer_attempts (upper(translate(bank_reference, ' -/', '')));

  create table catch_ups (
    id bigint generated always as identity primary key,
    book text not null,
    started_at timestamptz not null
  );

  alter table refunds rename done_at to paid_at;
  alter table refunds
    add key text unique,
    add fallback boolean not null default false,
    add taken_over_amount integer,
    add unexplained integer not null default 0,
    alter id set default gen_random_uuid(),
    alter attempts set default 0,
    drop constraint refunds_amount_check,
    add check (amount >= 0);
  create index on refunds (payment_id) where unexplained > 0;
  alter table payouts
    add key text unique,
    add fallback boolean not null default false,
    add taken_over_amount integer,
    add extra integer not null default 0;

  update refunds set
    key = replace(id::text, '-', ''),
    taken_over_amount = case when taken_over_by is not null then amount end;
  update payouts set
    key = replace(payouts.id::text, '-', ''),
    taken_over_amount = case when taken_over_by is not null then amount end,
    extra = numbered.extra
  from (
    select id, count(returned_repeat_id) over (
      partition by booking_id order by returned_repeat_id nulls first) as extra
    from payouts
  ) as numbered where numbered.id = payouts.id;
  update payouts set status = 'paid', paid_at = created_at, failure = null, check_at = null
  where amount = 0 and status <> 'paid';

  -- An unanswered request must be repeated under the idempotency key that it was sent with: the
  -- transfer's key and the count of its attempts in base 36.
  insert into transfer_attempts (
    transfer_id, booking_id, way, amount, status, since, is_current, receipt, idempotency_key,
    sealed_bank, unanswered_at, gateway_id, bank_reference
  )
  select id, booking_id, case when attempt_key is null then 'hand' else 'gateway' end, amount,
    case when status in ('done', 'paid') then 'paid'
         when status = 'reversed' then 'returned'
         when status = 'failed' then case when gateway_id is null then 'refused' else 'failed' end
         when gateway_id is null then 'asked' else 'under_way' end,
    since, true, attempt_key,
    key || '-' || ltrim((
      select string_agg(
        substr('0123456789abcdefghijklmnopqrstuvwxyz', attempts / (36 ^ place)::int % 36 + 1, 1),
        '' order by place desc)
      from generate_series(0, 3) as place), '0'),
    sealed_bank, unanswered_at, gateway_id, bank_reference
  from (
    select refunds.id, booking_id, key, refunds.amount, status, coalesce(paid_at, created_at) as since,
      attempt_key, attempts, null::bytea as sealed_bank, unanswered_at, gateway_id, bank_reference
    from refunds join payments on payments.id = payment_id
    union all
    select id, booking_id, key, amount, status, coalesce(paid_at, sent_at, created_at),
      attempt_key, attempts, sealed_bank, unanswered_at, gateway_id, bank_reference
    from payouts where status <> 'scheduled' and amount > 0
  ) as transfers order by since, id;

  -- Only the ledger knew of repeats, and of payouts that came back before the current attempt.
  insert into transfer_attempts (transfer_id, booking_id, way, amount, status, since, gateway_id)
  select transfer.id, entry.booking_id, 'gateway', entry.amount,
    case when exists (
      select from ledger_entries where source_id = entry.source_id and kind = 'payout_reversed'
    ) then 'returned' else 'paid' end,
    entry.posted_at, entry.source_id
  from ledger_entries as entry, lateral (
    select id from payouts
    where entry.kind like 'payout%' and booking_id = entry.booking_id and extra = 0
    union all
    select refunds.id from refunds join payments on payments.id = payment_id
    where entry.kind like 'refund%' and refunds.amount = entry.amount
      and (booking_id = entry.booking_id or booking_id is null and entry.booking_id is null)
    limit 1
  ) as transfer
  where entry.kind in ('payout', 'payout_repeated', 'refund_paid', 'refund_repeated')
    and not exists (select from transfer_attempts where gateway_id = entry.source_id)
  order by entry.id;

  alter table refunds
    alter key set not null, drop attempt_key, drop unanswered_at, drop gateway_id;
  alter table payouts
    alter key set not null, drop attempt_key, drop unanswered_at, drop gateway_id,
    drop sealed_bank, drop sent_at, drop returned_repeat_id, add unique (booking_id, extra);

  alter table owner_debts add booking_id uuid, add since timestamptz, add sealed_identity bytea;
  update owner_debts set (booking_id, since) = (
    select booking_id, posted_at from ledger_entries where owner_id = owner_debts.owner_id
    order by kind in ('earning_returned', 'payout_repeated') desc, id desc limit 1
  );
  alter table owner_debts alter booking_id set not null, alter since set not null;
  create index on owner_debts (amount) where amount <> 0;

  alter table ledger_entries add bank_reference text;
  alter table ledger_entries disable trigger append_only;
  update ledger_entries set bank_reference = attempt.bank_reference
  from transfer_attempts as attempt
  where kind in ('refund_by_hand', 'payout_by_hand') and way = 'hand'
    and source_id = attempt.transfer_id::text;
  alter table ledger_entries enable trigger append_only;
  create index on ledger_entries (upper(translate(bank_reference, ' -/', '')))
    where bank_reference is not null;
  create index on differences (found_at) where closed_at is null;

  create table disputes (
    id text primary key,
    payment_id text not null references payments,
    booking_id uuid,
    amount integer not null,
    reason_code text,
    phase text not null,
    status text not null,
    respond_by timestamptz not null,
    created_at timestamptz not null
  );
  create index on disputes (payment_id);
  create index on disputes (booking_id);
  create index on disputes (created_at) where status in ('open', 'under_review');

  create table dispute_polls (polled_at timestamptz not null);
  insert into dispute_polls values ('epoch');
`;
