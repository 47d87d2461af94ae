import { inLanguage } from "@amrai/core/language";
import { t } from "@amrai/core/translate";
import type { Deps } from "../../platform/deps";
import { composeMail } from "../accounts/compose-mail";
import { readProfile } from "../accounts/profile";
import { closeBookingsOf } from "../bookings/close-bookings";
import { writeInJournal } from "../journal/journal";
import { isOwedRefund } from "../payments/owe-refund";
import { needsBankDetails } from "../payouts/payouts-owed";
import { isOnTaxRecords } from "../tax/personal-data";
import { holders } from "./holders";
import { keepEmail } from "./kept-emails";

interface Leaver {
  email: string | null;
  awaitsRefund: boolean;
  awaitsPayout: boolean;
  isOnInvoices: boolean;
}

export async function deleteAccount(deps: Deps, userId: string) {
  const leaver = await deps.db.transaction().execute(async (tx) => {
    const now = deps.clock.now();
    await closeBookingsOf(tx, userId, now);
    const { email, language } = await readProfile(tx, userId);
    const awaitsRefund = await isOwedRefund(tx, userId);
    if (email && awaitsRefund) await keepEmail(tx, deps.vault, userId, email);
    for (const holder of holders) await holder.erase(tx, userId, deps);
    await writeInJournal(tx, { kind: "deletion", userId }, now);
    return {
      email,
      language,
      awaitsRefund,
      awaitsPayout: await needsBankDetails(tx, userId, now),
      isOnInvoices: await isOnTaxRecords(tx, userId),
    };
  });
  await inLanguage(leaver.language, () => sayGoodbye(deps, leaver));
}

/** Tried once and not by a job, because a job would have to keep the address. */
async function sayGoodbye(
  { mail, settings, log }: Deps,
  { email, awaitsRefund, awaitsPayout, isOnInvoices }: Leaver,
) {
  if (!email) return;
  const subject = t("Your Amrai account is deleted");
  const paragraphs = [
    t(
      "We have erased your personal details. Past bookings stay in our accounts, without your name.",
    ),
    ...(isOnInvoices
      ? [
          t(
            "The law makes us keep tax records for about seven years. What they say of you stays encrypted until then, and is then erased.",
          ),
        ]
      : []),
    ...(awaitsPayout
      ? [t("We keep your bank account, encrypted, until your last payout is safely in it.")]
      : []),
    awaitsRefund
      ? t(
          "A refund is still on its way to you. We will write once it is done, and then forget this address.",
        )
      : t("We have forgotten this address, so this is our last email."),
  ];
  await mail
    .send(composeMail(settings, { to: email, subject, headline: subject, paragraphs }))
    .catch((err: unknown) => log.warn({ err }, "The email that confirms a deletion was not sent"));
}
