export const payoutsMigration = "";
