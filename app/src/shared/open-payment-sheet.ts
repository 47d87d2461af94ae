import type { Charge } from "@amrai/core/contract/bookings";
import { holdMinutes } from "@amrai/core/lifecycle";
import { serverNow } from "../api/server-clock";
import type { PaymentOrder, PaymentSheet } from "../device/services";
import { reopeningAt } from "../navigation/interruption";

interface Purchase extends Pick<PaymentOrder, "description" | "payer"> {
  /** Where the app opens again, if the phone ends it meanwhile. */
  path: string;
}

/** Gives the sheet's proof of a payment, or nothing if it was closed. */
export async function openPaymentSheet(
  sheet: PaymentSheet,
  { orderId, amount, dueAt, paymentKeyId: keyId }: Charge,
  { path, ...purchase }: Purchase,
) {
  const secondsLeft = Math.floor((Date.parse(dueAt) - serverNow().getTime()) / 1000);
  const timeoutSeconds = Math.max(1, Math.min(secondsLeft, holdMinutes * 60));
  const order = { keyId, orderId, amount, timeoutSeconds, ...purchase };
  const result = await reopeningAt(path, () => sheet.open(order));
  if (result.status !== "paid") return undefined;
  return { paymentId: result.paymentId, signature: result.signature };
}
