export const auditMigration = `
  create table staff_actions (
    id uuid primary key default gen_random_uuid(),
    staff_id uuid not null references users,
    action text not null,
    subject_id text not null,
    concerns uuid[] not null,
    reason text,
    created_at timestamptz not null
  );
  create index on staff_actions (subject_id);
  create index on staff_actions (created_at, id);
  create index on staff_actions using gin (concerns);
`;
