export const changesMigration = `
  alter table properties add takes_advance boolean not null default true;
  alter table notifications add bill jsonb;

  alter table bookings
    add change_refunds integer not null default 0 check (change_refunds >= 0),
    add least_kept jsonb not null default '{"stay": 0, "serviceFee": 0}',
    add balance_due_at timestamptz,
    add balance_reminder_at timestamptz;
  create index on bookings (balance_due_at) where balance_due_at is not null;
  create index on bookings (balance_reminder_at) where balance_reminder_at is not null;

  create table booking_changes (
    id uuid primary key,
    booking_id uuid not null references bookings,
    number integer not null,
    proposed_by text not null,
    host_id uuid references users,
    status text not null,
    before jsonb not null,
    after jsonb not null,
    needs_answer boolean not null,
    payment_id text references payments,
    reason text,
    expires_at timestamptz not null,
    created_at timestamptz not null,
    ended_at timestamptz check ((ended_at is null) = (status like 'awaiting%')),
    unique (booking_id, number)
  );
  create unique index one_open_change on booking_changes (booking_id) where ended_at is null;
  create index on booking_changes (host_id) where host_id is not null;
  create index on booking_changes (expires_at) where ended_at is null;

  create table paying_friends (
    id uuid primary key default gen_random_uuid(),
    booking_id uuid not null references bookings,
    rsvp_id uuid unique references rsvps on delete set null,
    name text,
    email text
  );
  create index on paying_friends (booking_id) where rsvp_id is null and email is not null;

  alter table charges
    alter payer_id drop not null,
    add friend_id uuid references paying_friends,
    add change_id uuid references booking_changes,
    add excess integer not null default 0,
    add constraint one_payer check (num_nonnulls(payer_id, friend_id) = 1);
  create index on charges (friend_id) where friend_id is not null;
  create index on charges (change_id) where change_id is not null;

  -- A trip page is erased a fixed time after its stay, wherever the stay moves.
  create function move_trip_page() returns trigger language plpgsql as $$
  begin
    update trip_pages set erase_at = erase_at + (new.ends_at - old.ends_at) where booking_id = new.id;
    return null;
  end $$;
  create trigger move_trip_page after update of ends_at on bookings
  for each row execute function move_trip_page();
`;
