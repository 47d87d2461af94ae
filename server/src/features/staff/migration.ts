export const staffMigration = `
  create table reports (
    id uuid primary key default gen_random_uuid(),
    reporter_id uuid not null references users,
    property_id uuid not null references properties,
    review_id uuid references reviews on delete cascade,
    reason text not null,
    created_at timestamptz not null,
    closed_at timestamptz
  );
  create unique index one_open_report on reports (reporter_id, coalesce(review_id, property_id))
    where closed_at is null;
  create index on reports (reporter_id);
  create index on reports (property_id);
  create index on reports (review_id);

  create table reconciliations (
    day date primary key,
    started_at timestamptz not null,
    done boolean not null default false
  );
`;
