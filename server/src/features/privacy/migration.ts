export const privacyMigration = "";
