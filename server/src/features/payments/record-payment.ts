import type { Db, Tx } from "../../platform/database";
import { insertIfNew, statement } from "../../platform/statement";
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
  const payment = { id, orderId, amount, method, bookingId, payerId: charge?.payerId ?? null };
  const isNew = await insertIfNew(tx, "payments", { ...payment, capturedAt: now });
  if (isNew) await postEntry(tx, { kind: "capture", amount, bookingId, sourceId: id }, now);
  return isNew;
}

/** Lets a repeat end without taking any lock. */
export async function isRecorded(db: Db, id: string): Promise<boolean> {
  return (await selectPayment(db, { id })).length > 0;
}

const selectPayment = statement<{ id: string }>()((db, arg) =>
  db.selectFrom("payments").select("id").where("id", "=", arg("id")),
);
