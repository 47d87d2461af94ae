/** The figures in here are those of the first release, with which every earlier booking was sold. */
export const billMigration = `
  create table bill_revisions (
    booking_id uuid not null references bookings,
    revision integer not null,
    lines jsonb not null,
    created_at timestamptz not null,
    primary key (booking_id, revision)
  );
  create trigger append_only before update or delete or truncate on bill_revisions
    execute function refuse_change();

  create table charges (
    id uuid primary key default gen_random_uuid(),
    booking_id uuid not null references bookings,
    purpose text not null,
    payer_id uuid not null references users,
    amount integer not null check (amount > 0),
    due_at timestamptz not null,
    order_id text not null unique,
    payment_id text unique references payments,
    check_order_at timestamptz,
    created_at timestamptz not null
  );
  create index on charges (booking_id);
  create index on charges (check_order_at) where check_order_at is not null;

  insert into charges (
    booking_id, purpose, payer_id, amount, due_at, order_id, payment_id, check_order_at, created_at
  )
  select id, 'booking', guest_id, total, created_at + interval '15 minutes', order_id, payment_id,
         check_order_at, created_at
  from bookings;

  -- A breakdown has only labels, and an owner can call an add-on "Cleaning fee". So a line is known
  -- by its place: nights, extra guests, visitors, add-ons, cleaning and the service fee, in that order.
  insert into bill_revisions (booking_id, revision, lines, created_at)
  select b.id, 1, day_lines || other_lines, b.created_at
  from bookings b
  join properties p on p.id = b.property_id
  cross join lateral (
    select jsonb_array_length(breakdown -> 'nights') as days,
           jsonb_array_length(breakdown -> 'lines') as last_place,
           (breakdown -> 'extraGuestTotal')::int > 0 as has_extra_guests,
           (breakdown -> 'visitorTotal')::int > 0 as has_visitors,
           (breakdown -> 'cleaningFee')::int > 0 as has_cleaning,
           guests + visitors as heads
  ) as facts
  cross join lateral (
    select jsonb_agg(jsonb_build_object('date', date, 'amount', price, 'payee', 'owner') || case
      when slot_name is null then jsonb_build_object('kind', 'night')
      else jsonb_build_object('kind', 'slot', 'name', slot_name, 'id', (
        select slot.id from jsonb_to_recordset(p.slots) as slot (id text, name text)
        where slot.name = slot_name limit 1))
      end order by date) as day_lines
    from jsonb_to_recordset(breakdown -> 'nights') as night (date text, price int)
  ) as dated
  cross join lateral (
    select jsonb_agg(jsonb_build_object('amount', amount, 'payee', 'owner') || case
      when place = last_place then jsonb_build_object('kind', 'service_fee', 'payee', 'platform')
      when has_cleaning and place = last_place - 1 then jsonb_build_object('kind', 'cleaning')
      when has_extra_guests and place = 2 then
        jsonb_build_object('kind', 'extra_guests', 'guests', split_part(label, ' ', 1)::int, 'days', days)
      when has_visitors and place = 2 + has_extra_guests::int then
        jsonb_build_object('kind', 'visitors', 'visitors', visitors)
      else jsonb_build_object('kind', 'add_on', 'id', listed.id, 'name', bare, 'heads', heads) || case
        when bare = label then jsonb_build_object('per', 'booking', 'price', amount)
        when amount % head_days = 0 and (listed.per = 'guest_day' or amount % heads <> 0) then
          jsonb_build_object('per', 'guest_day', 'price', amount / head_days)
        else jsonb_build_object('per', 'guest', 'price', amount / heads)
        end
      end order by place) as other_lines
    from rows from (jsonb_to_recordset(breakdown -> 'lines') as (label text, amount int))
      with ordinality as line (label, amount, place)
    cross join lateral (
      select regexp_replace(label, ' for ' || heads || '$', '') as bare, guests * days + visitors as head_days
    ) as read
    left join lateral (
      select add_on.id, per from jsonb_to_recordset(p.add_ons) as add_on (id text, name text, per text)
      where add_on.name = bare limit 1
    ) as listed on true
    where place > 1
  ) as others;

  alter table bookings
    add revision integer not null default 1,
    add terms jsonb,
    add absorbed integer not null default 0 check (absorbed >= 0),
    add cancellation_fee integer check (cancellation_fee >= 0),
    add sold_at timestamptz;

  update bookings set
    terms = jsonb_build_object('serviceFeePercent', 5, 'ownerSharePercent', 90, 'refundTiers', case policy
      when 'flexible' then '[{"hoursAhead": 48, "percent": 100}]'
      when 'moderate' then '[{"hoursAhead": 168, "percent": 100}, {"hoursAhead": 48, "percent": 50}]'
      when 'strict' then '[{"hoursAhead": 336, "percent": 50}]'
      end::jsonb),
    cancellation_fee = case
      when payment_id is not null and status not in ('requested', 'confirmed', 'completed') then total - (
        select coalesce(sum(amount), 0) from refunds
        where refunds.payment_id = bookings.payment_id and cause = 'ended')
      end,
    -- These left out nested fields, so no new digest would match them.
    request_digest = null,
    sold_at = (select captured_at from payments where payments.id = payment_id);

  alter table bookings
    alter terms set not null,
    drop breakdown,
    drop service_fee,
    drop order_id,
    drop payment_id,
    drop check_order_at,
    add constraint paid_before_sold check (sold_at is not null or status in ('pending_payment', 'expired'));
  create index on bookings (owner_id, status, starts_at, id) include (check_out, owner_payout)
    where sold_at is not null;
`;
