import type { NotificationSettings } from "@amrai/core/contract/notifications";
import type { Db } from "../../platform/database";

const on = { push: true, email: true };
export const defaultSettings: NotificationSettings = { bookings: on, reminders: on, hosting: on };

export async function readSettings(db: Db, userId: string) {
  const saved = await db
    .selectFrom("notificationSettings")
    .select("choices")
    .where("userId", "=", userId)
    .executeTakeFirst();
  return saved?.choices ?? defaultSettings;
}

export async function saveSettings(db: Db, userId: string, settings: NotificationSettings) {
  const choices = JSON.stringify(settings);
  await db
    .insertInto("notificationSettings")
    .values({ userId, choices })
    .onConflict((clash) => clash.column("userId").doUpdateSet({ choices }))
    .execute();
  return settings;
}
