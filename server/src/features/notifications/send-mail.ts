import { inLanguage } from "@amrai/core/language";
import { t } from "@amrai/core/translate";
import type { Job } from "../../platform/jobs";
import { statement, updateRow } from "../../platform/statement";
import { composeMail } from "../accounts/compose-mail";
import { wordNotice } from "./wording";

export const sendMail: Job<{ id: string }> = {
  name: "send-mail",
  async run({ db, mail, settings, vault }, { id }) {
    const [notice] = await selectUnmailed(db, { id });
    if (!notice) return;

    const { email, language, sealedEmail, invoicedId } = notice;
    const to = email ?? (sealedEmail && vault.open(sealedEmail).toString());
    if (to) {
      // A link is of no use to someone whose account is gone.
      const link = email && notice.link;
      await inLanguage(language, () => {
        const { title, body, bill } = wordNotice(notice);
        const documents =
          link && invoicedId
            ? { label: t("Receipts and invoices"), link: `/trips/${invoicedId}/invoices` }
            : null;
        const letter = { to, subject: title, headline: title, paragraphs: [body] };
        return mail.send(composeMail(settings, { ...letter, bill, link, sideLink: documents }));
      });
    }
    await updateRow(db, "notifications", id, { mailDue: false });
  },
};

const selectUnmailed = statement<{ id: string }>()((db, arg) =>
  db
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
    .select(["wording", "title", "body", "link", "bill"])
    .select(["users.email", "users.language", "keptEmails.sealedEmail"])
    .where("notifications.id", "=", arg("id"))
    .where("mailDue", "=", true),
);
