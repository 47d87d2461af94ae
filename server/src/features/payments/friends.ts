import { after, dayMs } from "@amrai/core/dates";
import { sql } from "kysely";
import { currentLanguage, inLanguage } from "@amrai/core/language";
import type { Tx } from "../../platform/database";
import type { Deps } from "../../platform/deps";
import { enqueue } from "../../platform/jobs";
import type { Job } from "../../platform/jobs";
import { composeMail } from "../accounts/compose-mail";
import { wordNotice } from "../notifications/wording";
import type { Worded } from "../notifications/wording";

/** Notes where a friend's receipts go, and gives the id that their charges bear. */
export async function enrolFriend(
  tx: Tx,
  details: Record<"bookingId" | "rsvpId" | "name" | "email", string>,
) {
  const friend = { ...details, language: currentLanguage() };
  // A receipt never changes, so a friend who has one keeps the name that is on it.
  const name = sql<string>`case
    when exists (select from charges where friend_id = paying_friends.id and payment_id is not null)
    then paying_friends.name else excluded.name end`;
  const { id } = await tx
    .insertInto("payingFriends")
    .values(friend)
    .onConflict((again) => again.column("rsvpId").doUpdateSet({ ...friend, name }))
    .returning("id")
    .executeTakeFirstOrThrow();
  return id;
}

/** A friend has no inbox, so all that they hear of their money comes by email. */
export function tellFriend(tx: Tx, friendId: string, letter: Worded) {
  const { wording, title, body, bill, documents } = letter;
  return enqueue(tx, mailFriend, { friendId, wording, title, body, bill, documents });
}

export const mailFriend: Job<Worded & { friendId: string }> = {
  name: "mail-friend",
  async run({ db, mail, settings }, { friendId, ...stored }) {
    const friend = db.selectFrom("payingFriends").where("id", "=", friendId);
    const { to, language } =
      (await friend.select(["email as to", "language"]).executeTakeFirst()) ?? {};
    if (!to) return;
    await inLanguage(language, () => {
      const { title, body, bill, documents } = wordNotice(stored);
      const letter = { to, subject: title, headline: title, paragraphs: [body] };
      return mail.send(composeMail(settings, { ...letter, bill, sideLink: documents }));
    });
  },
};

/**
 * Forgets a friend once their answer has gone from the trip page, their booking has ended, and
 * their last refund has had a day for its email.
 */
export async function forgetFriends({ db, clock }: Deps) {
  const hasEnded = sql<boolean>`
    (select status from bookings where id = friend.booking_id) <> 'confirmed'`;
  const hasAllRefunds = sql<boolean>`not exists (
    select from charges c
    join payments p on p.booking_id = c.booking_id and p.order_id = c.order_id
    join refunds r on r.payment_id = p.id
    where c.friend_id = friend.id and (r.status <> 'done' or r.paid_at > ${after(clock.now(), -dayMs)}))`;
  await db
    .updateTable("payingFriends as friend")
    .set({ name: null, email: null })
    .where("rsvpId", "is", null)
    .where("email", "is not", null)
    .where(hasEnded)
    .where(hasAllRefunds)
    .execute();
}
