import type { PersonalData } from "../../platform/feature";
import { readSettings } from "./settings";
import { wordNotice } from "./wording";

export const notificationsData: PersonalData = {
  async collect({ db }, userId) {
    const rows = await db
      .selectFrom("notifications")
      .select(["wording", "title", "body", "read", "createdAt"])
      .where("userId", "=", userId)
      .orderBy("createdAt")
      .execute();
    const notifications = rows.map(({ read, createdAt, ...stored }) => {
      const { title, body } = wordNotice(stored);
      return { title, body, read, createdAt };
    });
    return { notifications, notificationSettings: await readSettings(db, userId) };
  },
  async erase(tx, userId) {
    await tx.deleteFrom("notifications").where("userId", "=", userId).execute();
    await tx.deleteFrom("notificationSettings").where("userId", "=", userId).execute();
  },
};
