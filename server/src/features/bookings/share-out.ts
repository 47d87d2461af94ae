import type { Paise } from "@amrai/core/money";
import type { Tx } from "../../platform/database";
import { postEntry } from "../ledger/post-entry";
import { setOwnerShare } from "../payouts/set-owner-share";
import { updateBooking } from "./booking-rows";
import type { LockedBooking } from "./booking-rows";

/** Divides what the guest does not get back between the owner and the platform. */
export async function shareOut(tx: Tx, booking: LockedBooking, now: Date) {
  const { id: bookingId, ownerId, ownerPayout: share } = booking;
  const kept = booking.total - (await refundedSoFar(tx, booking));
  await postEntry(
    tx,
    { kind: "earning", amount: share, bookingId, ownerId, sourceId: bookingId },
    now,
  );
  await postEntry(tx, { kind: "fee", amount: kept - share, bookingId, sourceId: bookingId }, now);
  await setOwnerShare(tx, { bookingId, ownerId, share }, now);
  await updateBooking(tx, bookingId, { earnsAt: null, earnedAt: now });
}

/** Takes a refund back from both, after the money was shared out. `share` is the owner's new one. */
export async function takeBack(
  tx: Tx,
  { id: bookingId, ownerId, ownerPayout }: LockedBooking,
  { refund, share }: { refund: Paise; share: Paise },
  now: Date,
) {
  const fromOwner = ownerPayout - share;
  await postEntry(tx, { kind: "earning_returned", amount: fromOwner, bookingId, ownerId }, now);
  await postEntry(tx, { kind: "fee_returned", amount: refund - fromOwner, bookingId }, now);
  await setOwnerShare(tx, { bookingId, ownerId, share }, now);
}

export async function refundedSoFar(tx: Tx, { paymentId }: LockedBooking): Promise<Paise> {
  const { refunded } = await tx
    .selectFrom("payments")
    .select("refunded")
    .where("id", "=", paymentId)
    .executeTakeFirstOrThrow();
  return refunded;
}
