import { after, hourMs } from "@amrai/core/dates";
import { inLanguage } from "@amrai/core/language";
import { sql } from "kysely";
import type { Job } from "../../platform/jobs";
import { sendText } from "../accounts/send-text";
import { wordNotice } from "./wording";

/** A text says "now", so after an outage an old one would only mislead. */
const staleAfterMs = 3 * hourMs;

/** Of a row of `users`: the mobile that they sign in with, or else one that they have confirmed. */
export const textedAt = sql<string | null>`coalesce(
  (select subject from sign_in_ways where user_id = users.id and kind = 'mobile'),
  case when users.phone_confirmed then users.phone end
)`.as("mobile");

export const textNotice: Job<{ id: string }> = {
  name: "text-notice",
  async run(deps, { id }) {
    const { db, clock } = deps;
    const notice = await db
      .selectFrom("notifications")
      .innerJoin("users", "users.id", "notifications.userId")
      .select(["wording", "title", "body", "textDue as sms", "language", textedAt])
      .where("notifications.id", "=", id)
      .where("notifications.createdAt", ">", after(clock.now(), -staleAfterMs))
      .executeTakeFirst();
    if (notice?.sms && notice.mobile) {
      const { language, mobile, sms } = notice;
      await inLanguage(language, () => sendText(deps, mobile, wordNotice(notice).sms ?? sms));
    }
    await db.updateTable("notifications").set({ textDue: null }).where("id", "=", id).execute();
  },
};
