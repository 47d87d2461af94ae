import { inLanguage } from "@amrai/core/language";
import { t, translated } from "@amrai/core/translate";

const phrases = translated(() => ({
  holdUnpaid: t("It was not paid in time."),
  balanceUnpaid: t("The balance was not paid in time."),
  paymentIncomplete: t("The payment was not completed."),
  unwanted: t("The stay was no longer wanted."),
  offSale: t("The place was taken off sale."),
  bookedElsewhere: t("The dates were booked elsewhere."),
  guestLeft: t("The guest closed their account."),
  ownerLeft: t("The owner closed their account."),
  untitledListing: t("Untitled listing"),
  uploadedFile: t("Uploaded file"),
}));

/** What we write, always in English, where a person would have typed a reason or a name. */
export const stockWords = inLanguage("en", () => ({ ...phrases }));

const names = new Map<unknown, string>(
  Object.entries(stockWords).map(([name, english]) => [english, name]),
);

/** Ours in the reader's language, and a person's as they wrote them. */
export function wordStock<Stored>(stored: Stored): Stored | string {
  const name = names.get(stored) as keyof typeof phrases | undefined;
  return name ? phrases[name] : stored;
}
