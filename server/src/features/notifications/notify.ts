import type { Topic } from "@amrai/core/contract/notifications";
import { textSwitches } from "@amrai/core/texts";
import { sql } from "kysely";
import type { Insertable } from "kysely";
import type { Db, Tables } from "../../platform/database";
import { enqueued } from "../../platform/jobs";
import { command, statement } from "../../platform/statement";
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
  const [recipient] = await selectRecipient(db, notice);
  await notifyRecipient(db, recipient, notice, now);
}

type Recipient = Awaited<ReturnType<typeof selectRecipient>>[number];

/** For a caller who has already read the person's row of `recipients`. */
export async function notifyRecipient(
  db: Db,
  recipient: Recipient | undefined,
  notice: Notice,
  now: Date,
) {
  const { userId, type, title, body, bookingId, link, email = false, topic = "bookings" } = notice;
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
  const wording = JSON.stringify(notice.wording);
  const pushDue = wanted.push && Boolean(recipient?.hasDevice);
  // prettier-ignore
  await insertWithJobs(db, {
    userId, type, bookingId, link, title, body, bill, wording, pushDue, mailDue, textDue, createdAt: now,
  });
}

// prettier-ignore
const columns = [
  "userId", "type", "bookingId", "link", "title", "body", "bill", "wording", "mailDue", "textDue", "createdAt",
] as const;

/** The jobs need the new row's id, so one statement writes them all. */
const insertWithJobs = command<Insertable<Tables["notifications"]> & { pushDue: boolean }>(
  (_, arg) => {
    const payload = sql`json_build_object('id', id)`;
    return sql`
    with notice as (
      insert into notifications (${sql.join(columns.map((column) => sql.ref(column)))})
      values (${sql.join(columns.map(arg))})
      returning id, mail_due, text_due)
    select case when ${arg("pushDue")} then ${enqueued(sendPush, payload)} end,
           case when mail_due then ${enqueued(sendMail, payload)} end,
           case when text_due is not null then ${enqueued(textNotice, payload)} end
    from notice`;
  },
);

/** Each person, with how they can be reached and what they want to hear of. */
export const recipients = (db: Db) =>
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
    ]);

const selectRecipient = statement<{ userId: string }>()((db, arg) =>
  recipients(db).where("users.id", "=", arg("userId")),
);
