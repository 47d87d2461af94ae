export const hiddenRepliesMigration = `
  alter table reviews add column hidden_reply text, add check (reply is null or hidden_reply is null);
`;
