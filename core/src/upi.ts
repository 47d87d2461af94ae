import { plainRupees } from "./money";
import type { Paise } from "./money";
import { adjusted, parsed } from "./schema";
import { t, translated } from "./translate";
import { unwrapped } from "./typing";

const example = () => t("A UPI ID looks like asha@okhdfcbank.");
const shape = /^[\w.-]{2,100}@[a-z][a-z\d.-]{1,50}$/;
/** A bank's handle is one word. Only NPCI's own, such as `hdfc0001234.ifsc.npci`, have stops. */
const handle = /@[a-z\d]+$|\.npci$/;

export const upiId = adjusted(
  translated(() =>
    parsed(
      (typed) => shape.exec(unwrapped(typed).replace(/\s/g, "").toLowerCase())?.[0],
      example(),
    ),
  ),
  (text) =>
    text.custom((id: string, helpers) =>
      shape.test(id) && !handle.test(id)
        ? helpers.message({ custom: `${t("That is an email address.")} ${example()}` })
        : id,
    ),
);

/** Opens any UPI app with the payment filled in. Its QR code holds the same text. */
export function upiLink(payee: { upiId: string; name: string }, amount: Paise, note: string) {
  const fields = [
    `pa=${payee.upiId}`,
    `pn=${encodeURIComponent(payee.name)}`,
    `am=${plainRupees(amount)}`,
    "cu=INR",
    `tn=${encodeURIComponent(Array.from(note).slice(0, maxNoteLength).join(""))}`,
  ];
  return `upi://pay?${fields.join("&")}`;
}

const maxNoteLength = 50;
