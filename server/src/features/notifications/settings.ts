import type { NotificationSettings } from "@amrai/core/contract/notifications";
import { sql } from "kysely";
import type { Db } from "../../platform/database";

const on = { push: true, email: true };
const defaults: Required<NotificationSettings> = {
  bookings: on,
  reminders: on,
  hosting: on,
  texts: {
    requests: true,
    expiringRequests: true,
    cancellations: true,
    balances: true,
    confirmations: true,
  },
};

export const withDefaults = (choices?: NotificationSettings | null) => ({
  ...defaults,
  ...choices,
});

export async function readSettings(db: Db, userId: string) {
  const saved = await db
    .selectFrom("notificationSettings")
    .select("choices")
    .where("userId", "=", userId)
    .executeTakeFirst();
  return withDefaults(saved?.choices);
}

export async function saveSettings(db: Db, userId: string, settings: NotificationSettings) {
  const choices = JSON.stringify(settings);
  const merged = sql<string>`notification_settings.choices || excluded.choices`;
  const saved = await db
    .insertInto("notificationSettings")
    .values({ userId, choices })
    .onConflict((clash) => clash.column("userId").doUpdateSet({ choices: merged }))
    .returning("choices")
    .executeTakeFirstOrThrow();
  return withDefaults(saved.choices);
}
