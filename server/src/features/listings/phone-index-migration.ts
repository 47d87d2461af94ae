export const phoneIndexMigration = `
  create index on properties (contact_phone);
`;
