export const webhooksMigration = "";
