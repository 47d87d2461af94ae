export const followingMigration = `
  alter table charges
    drop check_order_at,
    add attempted boolean not null default false,
    add asked_at timestamptz,
    add proven_at timestamptz,
    add abandoned_at timestamptz;
  create index on charges (proven_at) where proven_at is not null and payment_id is null;
  create index on charges (created_at) where attempted and payment_id is null;
  create index on bookings (expires_at) where status = 'pending_payment';

  create table payment_poll (
    id boolean primary key default true check (id),
    asked_at timestamptz not null,
    answered boolean not null default true,
    read_from timestamptz not null,
    resume_at timestamptz,
    setup_fault text
  );
  insert into payment_poll (asked_at, read_from)
  select created_at - interval '4 days', created_at - interval '4 days'
  from charges order by created_at desc limit 1;
`;
