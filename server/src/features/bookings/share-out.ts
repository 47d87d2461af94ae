import { randomUUID } from "node:crypto";
import { reckon } from "@amrai/core/bill";
import type { Paise } from "@amrai/core/money";
import { nothingWithheld, transferOf } from "@amrai/core/tax/withholding";
import type { Tx } from "../../platform/database";
import { postUpTo } from "../ledger/post-entry";
import { setOwnerShare } from "../payouts/set-owner-share";
import { withhold } from "../tax/withhold";
import { findBooking, updateBooking } from "./booking-rows";
import type { LockedBooking } from "./booking-rows";
import { invoiceBill } from "./invoice-bill";

/** Divides what the guest does not get back between the owner and the platform. */
export async function shareOut(tx: Tx, booking: LockedBooking, now: Date) {
  await postShares(tx, booking, now);
  await updateBooking(tx, booking.id, { earnsAt: null, earnedAt: now });
}

/**
 * Brings both shares into line with a locked booking's bill after its money has changed, and gives
 * the owner's. Repeating it changes nothing.
 */
export async function reviseShares(tx: Tx, id: string, now: Date): Promise<Paise> {
  const booking = await findBooking(tx, { id });
  const { ownerPayout } = reckon(booking, now);
  await updateBooking(tx, id, { ownerPayout });
  await (booking.earnedAt ? postShares : invoiceBill)(tx, booking, now);
  return ownerPayout;
}

/** Posts the difference between what the bill gives each party and what the ledger has given them. */
async function postShares(tx: Tx, booking: LockedBooking, now: Date) {
  const { id: bookingId, ownerId, earnedAt, endsAt, tax } = booking;
  const { ownerPayout, platformShare } = reckon(booking, now);
  // The first sharing's source is its booking, so that the ledger itself refuses a second.
  const sourceId = earnedAt ? randomUUID() : bookingId;
  await postUpTo(tx, ownerPayout, { kind: "earning", bookingId, ownerId, sourceId }, now);
  await postUpTo(tx, platformShare, { kind: "fee", bookingId, sourceId }, now);

  const sharing = { sourceId, countsAt: earnedAt || now < endsAt ? now : endsAt, now };
  const withheld = tax ? await withhold(tx, { ...booking, tax }, sharing) : nothingWithheld;
  await setOwnerShare(tx, { bookingId, ownerId, share: transferOf(ownerPayout, withheld) }, now);
}
