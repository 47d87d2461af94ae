export const journalMigration = `
  create table journal (
    key text collate "C" primary key,
    entry jsonb not null,
    was_lost boolean not null default false
  );
  create index on journal (key) where was_lost;
`;
