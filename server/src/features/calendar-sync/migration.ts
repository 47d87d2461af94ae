export const calendarSyncMigration = "";
