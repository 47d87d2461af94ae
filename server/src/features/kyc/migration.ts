export const kycMigration = "";
