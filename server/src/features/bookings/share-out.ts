import { reckon } from "@amrai/core/bill";
import type { Paise } from "@amrai/core/money";
import { sql } from "kysely";
import type { Tx } from "../../platform/database";
import { postEntry } from "../ledger/post-entry";
import { setOwnerShare } from "../payouts/set-owner-share";
import { findBooking, updateBooking } from "./booking-rows";
import type { LockedBooking } from "./booking-rows";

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
  if (booking.earnedAt) await postShares(tx, booking, now);
  return ownerPayout;
}

/** Posts the difference between what the bill gives each party and what the ledger has given them. */
async function postShares(tx: Tx, booking: LockedBooking, now: Date) {
  const { id: bookingId, ownerId } = booking;
  const { ownerPayout, platformShare } = reckon(booking, now);
  // The first sharing names its source, so that the ledger itself refuses a second.
  const sourceId = booking.earnedAt ? undefined : bookingId;

  const shares = [
    { kind: "earning", share: ownerPayout, ownerId },
    { kind: "fee", share: platformShare },
  ] as const;
  for (const { share, ...entry } of shares) {
    const change = share - (await postedSoFar(tx, bookingId, entry.kind));
    const kind = change < 0 ? (`${entry.kind}_returned` as const) : entry.kind;
    await postEntry(tx, { ...entry, kind, amount: Math.abs(change), bookingId, sourceId }, now);
  }
  await setOwnerShare(tx, { bookingId, ownerId, share: ownerPayout }, now);
}

async function postedSoFar(tx: Tx, bookingId: string, kind: "earning" | "fee"): Promise<Paise> {
  const { net } = await tx
    .selectFrom("ledgerEntries")
    .select(sql<Paise | null>`sum(case kind when ${kind} then amount else -amount end)`.as("net"))
    .where("bookingId", "=", bookingId)
    .where("kind", "in", [kind, `${kind}_returned`])
    .executeTakeFirstOrThrow();
  return net ?? 0;
}
