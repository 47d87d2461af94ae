export const privacyMigration = `
  create table kept_emails (
    user_id uuid primary key references users,
    sealed_email bytea not null
  );
`;
