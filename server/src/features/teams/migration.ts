export const teamsMigration = `
  create table members (
    property_id uuid not null references properties on delete cascade,
    user_id uuid not null references users,
    role text not null check (role in ('co_host', 'caretaker')),
    joined_at timestamptz not null,
    primary key (property_id, user_id)
  );
  create index on members (user_id);

  create index on bookings (property_id, expires_at, id) where status = 'requested';

  alter table booking_moves add column actor_id uuid references users;
  update booking_moves m
  set actor_id = case when move in ('accept', 'reject', 'ownerCancel') then owner_id else guest_id end
  from bookings b
  where b.id = m.booking_id
    and move in ('accept', 'reject', 'ownerCancel', 'release', 'withdraw', 'guestCancel');
`;
