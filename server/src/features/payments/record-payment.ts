import type { Db, Tx } from "../../platform/database";
import type { GatewayPayment } from "../../ports/payments";
import { postEntry } from "../ledger/post-entry";
import type { Charge } from "./charges";

/** Records captured money. False if it was already recorded: the app, webhooks and polling all report it. */
export async function recordPayment(
  tx: Tx,
  { id, orderId, amount, method }: GatewayPayment,
  charge: Charge | undefined,
  now: Date,
): Promise<boolean> {
  const bookingId = charge?.bookingId ?? null;
  const recorded = await tx
    .insertInto("payments")
    .values({ id, orderId, amount, method, bookingId, payerId: charge?.payerId, capturedAt: now })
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
