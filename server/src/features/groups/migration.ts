export const groupsMigration = "";
