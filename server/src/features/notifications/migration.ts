export const notificationsMigration = "";
