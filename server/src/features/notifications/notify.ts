import type { Topic } from "@amrai/core/contract/notifications";
import { textSwitches } from "@amrai/core/texts";
import type { Db } from "../../platform/database";
import { enqueue } from "../../platform/jobs";
import { statement } from "../../platform/statement";
import { sendMail } from "./send-mail";
import { sendPush } from "./send-push";
import { withDefaults } from "./settings";
import { textedAt, textNotice } from "./text-notice";
import type { Worded } from "./wording";

export interface Notice extends Worded {
  userId: string;
  /** In snake case: `booking_confirmed`. */
  type: string;
  bookingId?: string;
  /** The path in the app that a tap opens. */
  link?: string;
  /** It matters enough to go by email too; `always` even to someone who has turned that off. */
  email?: boolean | "always";
  /** Which of the person's settings it obeys; `bookings` unless given. */
  topic?: Topic;
}

/** Writes the inbox row in the caller's transaction, so that a failed push or email loses nothing. */
export async function notify(db: Db, notice: Notice, now: Date) {
  const { userId, type, title, body, bookingId, link, email = false, topic = "bookings" } = notice;
  const [recipient] = await selectRecipient(db, { userId });
  const { texts, [topic]: wanted } = withDefaults(recipient?.choices);
  const mailDue = email === "always" || (email && wanted.email);
  // Someone who has left hears from us only while we still owe them a refund.
  if (recipient?.deletedAt && !(mailDue && recipient.hasKeptEmail)) return;

  const bill = mailDue && notice.bill ? JSON.stringify(notice.bill) : null;
  const { sms } = notice;
  const textsWanted = { ...texts, confirmations: texts.confirmations && !recipient?.email };
  const textDue =
    sms && recipient?.mobile && textsWanted[textSwitches[sms.template]]
      ? JSON.stringify(sms)
      : null;
  const words = { title, body, bill, wording: JSON.stringify(notice.wording) };
  const { id } = await db
    .insertInto("notifications")
    .values({ ...words, userId, type, bookingId, link, mailDue, textDue, createdAt: now })
    .returning("id")
    .executeTakeFirstOrThrow();
  if (wanted.push && recipient?.hasDevice) await enqueue(db, sendPush, { id });
  if (mailDue) await enqueue(db, sendMail, { id });
  if (textDue) await enqueue(db, textNotice, { id });
}

const selectRecipient = statement<{ userId: string }>()((db, arg) =>
  db
    .selectFrom("users")
    .leftJoin("notificationSettings", "notificationSettings.userId", "users.id")
    .select((eb) => [
      "users.deletedAt",
      "users.email",
      textedAt,
      "notificationSettings.choices",
      eb.exists(eb.selectFrom("keptEmails").whereRef("userId", "=", "users.id")).as("hasKeptEmail"),
      eb
        .exists(
          eb
            .selectFrom("signIns")
            .whereRef("userId", "=", "users.id")
            .where("pushToken", "is not", null),
        )
        .as("hasDevice"),
    ])
    .where("users.id", "=", arg("userId")),
);
