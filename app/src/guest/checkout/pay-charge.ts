import type { Booking, Charge } from "@amrai/core/contract/bookings";
import type { ChangeOutcome } from "@amrai/core/contract/changes";
import { inLanguage } from "@amrai/core/language";
import { useSession } from "../../api/session";
import type { PaymentSheet } from "../../device/services";
import { openPaymentSheet } from "../../shared/open-payment-sheet";
import { describeDates } from "../../shared/stay/describe-stay";
import { keepSheetEnding, reportSheetEnding } from "./sheet-ending";

/**
 * Opens the payment sheet, tells the server how it ended, and gives the booking as it then stands.
 * It gives nothing if the server could not be told yet.
 */
export async function payCharge(
  sheet: PaymentSheet,
  booking: Booking,
  charge: Omit<Charge, "paymentKeyId">,
) {
  const { id, paymentKeyId } = booking;
  const { user } = useSession.getState();
  if (!user) return undefined;

  const purchase = {
    // Not translated: Razorpay keeps it.
    description: inLanguage("en", () => `${booking.propertyName}, ${describeDates(booking)}`),
    payer: { name: user.name, email: user.email ?? "", phone: booking.contactPhone ?? "" },
    path: `/trips/${id}`,
  };
  const ending = { proof: await openPaymentSheet(sheet, { ...charge, paymentKeyId }, purchase) };
  keepSheetEnding(id, ending);
  return reportSheetEnding(id, ending);
}

export async function payForHold(sheet: PaymentSheet, hold: Booking): Promise<Booking> {
  const { orderId, orderAmount: amount = hold.total, expiresAt: dueAt } = hold;
  if (!hold.actions.includes("pay") || !dueAt) return hold;
  return (await payCharge(sheet, hold, { orderId, amount, dueAt })) ?? hold;
}

/** Pays for a change if it has an order, and gives the change's status afterwards. */
export async function payForChange(sheet: PaymentSheet, booking: Booking, change: ChangeOutcome) {
  const { id, orderId, amount, dueAt } = change;
  if (!orderId || !amount || !dueAt) return change.status;
  const paid = await payCharge(sheet, booking, { orderId, amount, dueAt });
  if (!paid) return change.status;
  const known = [paid.change, ...(paid.pastChanges ?? [])].find((each) => each?.id === id);
  // The booking doesn't list a change that ended before the owner saw it. A new payment shows
  // that it was paid for and could not be made. Otherwise the guest closed the sheet.
  return (
    known?.status ?? (paid.payments.length > booking.payments.length ? "dropped" : "withdrawn")
  );
}
