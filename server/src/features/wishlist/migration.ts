export const wishlistMigration = "";
