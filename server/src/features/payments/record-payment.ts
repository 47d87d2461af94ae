import type { Db, Tx } from "../../platform/database";
import { statement } from "../../platform/statement";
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
  const payerId = charge?.payerId ?? null;
  const [recorded] = await insertIfNew(tx, {
    id,
    orderId,
    amount,
    method,
    bookingId,
    payerId,
    now,
  });
  if (recorded) await postEntry(tx, { kind: "capture", amount, bookingId, sourceId: id }, now);
  return recorded !== undefined;
}

type Capture = Pick<GatewayPayment, "id" | "orderId" | "amount" | "method"> &
  Record<"bookingId" | "payerId", string | null> & { now: Date };

const insertIfNew = statement<Capture>()((db, arg) =>
  db
    .insertInto("payments")
    .values({
      id: arg("id"),
      orderId: arg("orderId"),
      amount: arg("amount"),
      method: arg("method"),
      bookingId: arg("bookingId"),
      payerId: arg("payerId"),
      capturedAt: arg("now"),
    })
    .onConflict((clash) => clash.column("id").doNothing())
    .returning("id"),
);

/** Lets a repeat end without taking any lock. */
export async function isRecorded(db: Db, id: string): Promise<boolean> {
  return (await selectPayment(db, { id })).length > 0;
}

const selectPayment = statement<{ id: string }>()((db, arg) =>
  db.selectFrom("payments").select("id").where("id", "=", arg("id")),
);
