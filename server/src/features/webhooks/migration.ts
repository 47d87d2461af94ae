export const webhooksMigration = `
  create table webhook_events (
    id text primary key,
    event jsonb not null,
    received_at timestamptz not null,
    processed_at timestamptz
  );
  create index on webhook_events (received_at) where processed_at is null;
  create index on webhook_events (processed_at);
`;
