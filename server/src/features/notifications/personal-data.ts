import type { PersonalData } from "../../platform/feature";
import { readSettings } from "./settings";

export const notificationsData: PersonalData = {
  async collect({ db }, userId) {
    const notifications = await db
      .selectFrom("notifications")
      .select(["title", "body", "read", "createdAt"])
      .where("userId", "=", userId)
      .orderBy("createdAt")
      .execute();
    return { notifications, notificationSettings: await readSettings(db, userId) };
  },
  async erase(tx, userId) {
    await tx.deleteFrom("notifications").where("userId", "=", userId).execute();
    await tx.deleteFrom("notificationSettings").where("userId", "=", userId).execute();
  },
};
