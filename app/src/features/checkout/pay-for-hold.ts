import { releaseHold, reportPayment } from "@amrai/core/contract/bookings";
import type { Booking } from "@amrai/core/contract/bookings";
import type { RequestOf } from "@amrai/core/contract/route";
import { useMutation } from "@tanstack/react-query";
import { useEffect } from "react";
import { api } from "../../api/client";
import { refresh } from "../../api/queries";
import { serverNow } from "../../api/server-clock";
import { useSession } from "../../api/session";
import { useDevice } from "../../device/services";
import type { PaymentSheet } from "../../device/services";
import { useDraft, writeDraft } from "../../ui/forms/drafts";
import { describeDates } from "../property/stay/stay-choice";
import { rememberBooking } from "../trips/queries";
import { useIsGatewayDown } from "./queries";

/** How the sheet ended. It is kept on the device until the server knows whether money arrived. */
interface SheetEnding {
  proof?: RequestOf<typeof reportPayment>["body"];
}

const reportEveryMs = 5000;

/** Opens the payment sheet, tells the server how it ended, and gives the booking as it then stands. */
export async function payForHold(sheet: PaymentSheet, hold: Booking): Promise<Booking> {
  const { id, orderId, expiresAt } = hold;
  const { user } = useSession.getState();
  if (!hold.actions.includes("pay") || !orderId || !expiresAt || !user) return hold;

  const result = await sheet.open({
    keyId: hold.paymentKeyId,
    orderId,
    amount: hold.total,
    description: `${hold.propertyName}, ${describeDates(hold)}`,
    timeoutSeconds: Math.max(1, Math.floor((Date.parse(expiresAt) - serverNow().getTime()) / 1000)),
    payer: { name: user.name, email: user.email, phone: hold.contactPhone ?? "" },
  });
  const ending: SheetEnding =
    result.status === "paid"
      ? { proof: { paymentId: result.paymentId, signature: result.signature } }
      : {};
  return (await endPayment(id, ending)) ?? hold;
}

export const useSheetEnding = (id: string) =>
  useDraft<SheetEnding | undefined>(nameOf(id), undefined)[0];

/** Paying for a hold from its own page, and seeing a payment that was made through to its end. */
export function useHoldPayment(booking: Booking) {
  const { id } = booking;
  const { paymentSheet } = useDevice();
  const ending = useSheetEnding(id);
  const isHeld = booking.status === "pending_payment";
  const paying = useMutation({ mutationFn: () => payForHold(paymentSheet, booking) });

  useEffect(() => {
    if (ending && !isHeld) writeDraft(nameOf(id), undefined);
    if (!ending?.proof || !isHeld) return;
    const timer = setInterval(() => void report(id, ending), reportEveryMs);
    return () => clearInterval(timer);
  }, [id, ending, isHeld]);

  return {
    isConfirming: isHeld && ending !== undefined,
    canPay: booking.actions.includes("pay") && !ending?.proof,
    isGatewayDown: useIsGatewayDown(isHeld),
    isPaying: paying.isPending,
    pay: () => paying.mutate(),
    release: () => endPayment(id, {}),
  };
}

function endPayment(id: string, ending: SheetEnding) {
  writeDraft(nameOf(id), ending);
  return report(id, ending);
}

/** A report that gets no answer loses nothing: the server also hears from Razorpay, and asks it. */
async function report(id: string, { proof }: SheetEnding) {
  const params = { id };
  const asking = proof ? api(reportPayment, { params, body: proof }) : api(releaseHold, { params });
  const booking = await asking.catch(() => undefined);
  if (booking && booking.status !== "pending_payment") {
    rememberBooking(booking);
    writeDraft(nameOf(id), undefined);
    void refresh();
  }
  return booking;
}

function nameOf(bookingId: string) {
  return `payment:${bookingId}`;
}
