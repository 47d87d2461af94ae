export const threadsMigration = `
  create table threads (
    id uuid primary key default gen_random_uuid(),
    person_id uuid not null references users,
    property_id uuid references properties,
    stay jsonb,
    last_number integer not null default 0,
    last_at timestamptz,
    asked_at timestamptz,
    answered_at timestamptz,
    unique (person_id, property_id)
  );
  create index on threads (property_id, last_at, id);
  create index on threads (property_id, asked_at) where asked_at is not null;

  create table messages (
    id uuid primary key default gen_random_uuid(),
    thread_id uuid not null references threads on delete cascade,
    number integer not null,
    key uuid,
    sender_id uuid references users,
    side text check (side in ('guest', 'owner', 'staff')),
    text text not null default '',
    masked boolean not null default false,
    stay jsonb,
    event text,
    booking_id uuid references bookings,
    offer_id uuid,
    created_at timestamptz not null,
    unique (thread_id, number)
  );
  create unique index on messages (sender_id, key);
  create index on messages (booking_id) where booking_id is not null;

  create table thread_readers (
    thread_id uuid not null references threads on delete cascade,
    user_id uuid not null references users,
    read_up_to integer not null,
    unread integer not null,
    push_at timestamptz,
    mail_at timestamptz,
    mailed boolean not null default false,
    primary key (thread_id, user_id)
  );
  create index on thread_readers (user_id, unread);
  create index on thread_readers (least(push_at, mail_at)) where least(push_at, mail_at) is not null;

  create table attachments (
    id uuid primary key,
    uploader_id uuid not null references users,
    message_id uuid references messages on delete set null,
    booking_id uuid references bookings,
    position integer not null default 0,
    created_at timestamptz not null
  );
  create index on attachments (uploader_id);
  create index on attachments (message_id);
  create index on attachments (booking_id);
  create index on attachments (created_at) where message_id is null and booking_id is null;

  create table blocked_people (
    blocker_id uuid not null references users,
    blocked_id uuid not null references users,
    created_at timestamptz not null,
    primary key (blocker_id, blocked_id)
  );
  create index on blocked_people (blocked_id);

  alter table reports add column thread_id uuid references threads on delete cascade;
  create index on reports (thread_id);
  drop index one_open_report;
  create unique index one_open_report
    on reports (reporter_id, coalesce(thread_id, review_id, property_id)) where closed_at is null;
`;
