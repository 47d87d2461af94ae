export const agreementsMigration = `
  create table acceptances (
    user_id uuid not null references users,
    agreement text not null,
    version integer not null,
    accepted_at timestamptz not null,
    knows_of integer,
    primary key (user_id, agreement, version)
  );
  create index on acceptances (agreement, knows_of);
`;
