export const teamsMigration = `
  create table members (
    property_id uuid not null references properties on delete cascade,
    user_id uuid not null references users,
    role text not null check (role in ('co_host', 'caretaker')),
    joined_at timestamptz not null,
    primary key (property_id, user_id)
  );
  create index on members (user_id);

  create table invitations (
    id uuid primary key default gen_random_uuid(),
    property_id uuid not null references properties on delete cascade,
    role text not null check (role in ('co_host', 'caretaker')),
    token_hash text not null unique,
    accepted_by uuid references users,
    expires_at timestamptz not null
  );
  create index on invitations (property_id);
  create index on invitations (expires_at);

  create table stay_ticks (
    stay_id uuid not null,
    tick text not null,
    actor_id uuid not null references users,
    made_at timestamptz not null,
    primary key (stay_id, tick)
  );
  create index on stay_ticks (actor_id);

  alter table bookings add column hosts_reminded boolean not null default false;
  create index on bookings (property_id, expires_at, id) where status = 'requested';

  alter table booking_moves add column actor_id uuid references users;
  update booking_moves m
  set actor_id = case when move in ('accept', 'reject', 'ownerCancel') then owner_id else guest_id end
  from bookings b
  where b.id = m.booking_id
    and move in ('accept', 'reject', 'ownerCancel', 'release', 'withdraw', 'guestCancel');
  create index on booking_moves (actor_id) where actor_id is not null;
`;
