import { releaseHold, reportPayment } from "@amrai/core/contract/bookings";
import type { Trip } from "@amrai/core/contract/bookings";
import type { RequestOf } from "@amrai/core/contract/route";
import { isBeingConfirmed } from "@amrai/core/lifecycle";
import { ApiError } from "../../api/api-error";
import { api } from "../../api/client";
import { refresh } from "../../api/queries";
import { useDraft, writeDraft } from "../../ui/forms/drafts";
import { rememberBooking } from "./queries";

/** How the payment sheet ended. It is kept on the device until the server knows if money arrived. */
export interface SheetEnding {
  proof?: RequestOf<typeof reportPayment>["body"];
}

export const useSheetEnding = (bookingId: string) =>
  useDraft<SheetEnding | undefined>(nameOf(bookingId), undefined)[0];

/** Money may be on its way, so nothing should urge the guest to pay again. */
export const useIsConfirming = (trip: Pick<Trip, "id" | "status" | "expiresAt">) =>
  (useSheetEnding(trip.id) !== undefined && trip.status === "pending_payment") ||
  isBeingConfirmed(trip);

export const keepSheetEnding = (bookingId: string, ending: SheetEnding | undefined): void =>
  writeDraft(nameOf(bookingId), ending);

/** A report that gets no answer loses nothing: the server also hears from Razorpay, and asks it. */
export async function reportSheetEnding(id: string, { proof }: SheetEnding) {
  const params = { id };
  const asking = proof ? api(reportPayment, { params, body: proof }) : api(releaseHold, { params });
  const booking = await asking.catch((error: unknown) => {
    if (error instanceof ApiError && error.status === 400) keepSheetEnding(id, undefined);
    return undefined;
  });
  if (booking && booking.status !== "pending_payment") {
    rememberBooking(booking);
    keepSheetEnding(id, undefined);
    void refresh();
  }
  return booking;
}

function nameOf(bookingId: string) {
  return `payment:${bookingId}`;
}
