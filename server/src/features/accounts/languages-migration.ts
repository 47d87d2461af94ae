export const languagesMigration = `
  alter table users add column language text;
  alter table paying_friends add column language text;
  alter table notifications add column wording jsonb;
`;
