import type { Db, Tx } from "../../platform/database";
import type { GatewayPayment } from "../../ports/payments";
import { postEntry } from "../ledger/post-entry";

/** Records captured money. False if it was already recorded: the app, webhooks and polling all report it. */
export async function recordPayment(
  tx: Tx,
  { id, orderId, amount, method }: GatewayPayment,
  booking: { id: string; guestId: string } | undefined,
  now: Date,
): Promise<boolean> {
  const bookingId = booking?.id ?? null;
  const recorded = await tx
    .insertInto("payments")
    .values({ id, orderId, amount, method, bookingId, payerId: booking?.guestId, capturedAt: now })
    .onConflict((clash) => clash.column("id").doNothing())
    .returning("id")
    .executeTakeFirst();
  if (recorded) await postEntry(tx, { kind: "capture", amount, bookingId, sourceId: id }, now);
  return recorded !== undefined;
}

/** Lets a repeat end without taking any lock. */
export async function isRecorded(db: Db, id: string): Promise<boolean> {
  return (await db.selectFrom("payments").select("id").where("id", "=", id).execute()).length > 0;
}
