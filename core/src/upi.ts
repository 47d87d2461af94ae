import { plainRupees } from "./money";
import type { Paise } from "./money";
import { parsed } from "./schema";

export const upiId = parsed(
  (typed) =>
    /^[\w.-]{2,100}@[a-z][a-z\d.]{1,50}$/.exec(typed.replace(/\s/g, "").toLowerCase())?.[0],
  "A UPI ID looks like asha@okhdfcbank.",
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
