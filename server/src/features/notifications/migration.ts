export const notificationsMigration = `
  create sequence notification_numbers;

  create table notifications (
    -- Ids rise, so that notices written at one instant keep their order.
    id uuid primary key default (
      lpad(to_hex(nextval('notification_numbers')), 12, '0') || right(gen_random_uuid()::text, 23)
    )::uuid,
    user_id uuid not null references users,
    type text not null,
    booking_id uuid,
    title text not null,
    body text not null,
    link text,
    read boolean not null default false,
    mail_due boolean not null,
    created_at timestamptz not null
  );
  create index on notifications (user_id, created_at, id);
  create index on notifications (user_id, id) where not read;

  create table notification_settings (
    user_id uuid primary key references users,
    choices jsonb not null
  );

  create table push_tickets (
    id text primary key,
    sign_in_id uuid not null,
    sent_at timestamptz not null
  );
  create index on push_tickets (sent_at);
`;
