import type { Job } from "../../platform/jobs";
import { composeMail } from "../accounts/compose-mail";

export const sendMail: Job<{ id: string }> = {
  name: "send-mail",
  async run({ db, mail, settings, vault }, { id }) {
    const notice = await db
      .selectFrom("notifications")
      .innerJoin("users", "users.id", "notifications.userId")
      .leftJoin("keptEmails", "keptEmails.userId", "users.id")
      .leftJoin("bookings as invoiced", (join) =>
        join
          .onRef("invoiced.id", "=", "notifications.bookingId")
          .onRef("invoiced.guestId", "=", "users.id")
          .on("invoiced.tax", "is not", null),
      )
      .select("invoiced.id as invoicedId")
      .select(["title", "body", "link", "bill", "users.email", "keptEmails.sealedEmail"])
      .where("notifications.id", "=", id)
      .where("mailDue", "=", true)
      .executeTakeFirst();
    if (!notice) return;

    const { title, body, bill, email, sealedEmail, invoicedId } = notice;
    const to = email ?? (sealedEmail && vault.open(sealedEmail).toString());
    if (to) {
      // A link is of no use to someone whose account is gone.
      const link = email && notice.link;
      await mail.send(
        composeMail(settings, {
          to,
          subject: title,
          headline: title,
          paragraphs: [body],
          bill,
          link,
          documents:
            link && invoicedId
              ? { label: "Receipts and invoices", link: `/trips/${invoicedId}/invoices` }
              : null,
        }),
      );
    }
    await db.updateTable("notifications").set({ mailDue: false }).where("id", "=", id).execute();
  },
};
