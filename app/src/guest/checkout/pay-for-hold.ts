import type { Booking } from "@amrai/core/contract/bookings";
import { serverNow } from "../../api/server-clock";
import { useSession } from "../../api/session";
import type { PaymentSheet } from "../../device/services";
import { reopeningAt } from "../../navigation/interruption";
import { describeDates } from "../../shared/stay/describe-stay";
import { keepSheetEnding, reportSheetEnding } from "./sheet-ending";
import type { SheetEnding } from "./sheet-ending";

/** Opens the payment sheet, tells the server how it ended, and gives the booking as it then stands. */
export async function payForHold(sheet: PaymentSheet, hold: Booking): Promise<Booking> {
  const { id, orderId, expiresAt } = hold;
  const { user } = useSession.getState();
  if (!hold.actions.includes("pay") || !expiresAt || !user) return hold;

  const order = {
    keyId: hold.paymentKeyId,
    orderId,
    amount: hold.total,
    description: `${hold.propertyName}, ${describeDates(hold)}`,
    timeoutSeconds: Math.max(1, Math.floor((Date.parse(expiresAt) - serverNow().getTime()) / 1000)),
    payer: { name: user.name, email: user.email ?? "", phone: hold.contactPhone ?? "" },
  };
  const result = await reopeningAt(`/trips/${id}`, () => sheet.open(order));
  const ending: SheetEnding =
    result.status === "paid"
      ? { proof: { paymentId: result.paymentId, signature: result.signature } }
      : {};
  keepSheetEnding(id, ending);
  return (await reportSheetEnding(id, ending)) ?? hold;
}
