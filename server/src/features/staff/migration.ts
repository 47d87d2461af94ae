export const staffMigration = "";
