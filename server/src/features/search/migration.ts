export const searchMigration = "";
