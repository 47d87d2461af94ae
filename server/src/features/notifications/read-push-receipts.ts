import { after, dayMs, minuteMs } from "@amrai/core/dates";
import type { Deps } from "../../platform/deps";
import { sweepBatch } from "../../platform/jobs";
import { forgetPushTokens } from "../accounts/devices";
import { logRefusals } from "./send-push";

const receiptReadyMs = 15 * minuteMs;
const receiptKeptMs = dayMs;

/** Apple and Google report an uninstalled app only in the receipt, some time after the push. */
export async function readPushReceipts({ db, clock, push, log }: Deps) {
  const now = clock.now();
  await db.deleteFrom("pushTickets").where("sentAt", "<", after(now, -receiptKeptMs)).execute();

  const tickets = await db
    .selectFrom("pushTickets")
    .leftJoin("signIns", "signIns.id", "pushTickets.signInId")
    .select(["pushTickets.id", "signIns.pushToken"])
    .where("sentAt", "<=", after(now, -receiptReadyMs))
    // Newest first, so that tickets whose receipts never come hold up no others.
    .orderBy("sentAt", "desc")
    .limit(sweepBatch)
    .execute();
  if (tickets.length === 0) return;

  const tokenOf = new Map(tickets.map(({ id, pushToken }) => [id, pushToken]));
  const receipts = await push.receipts([...tokenOf.keys()]);
  logRefusals(log, receipts);
  const dead = receipts.filter(({ status }) => status === "dead_token");
  await forgetPushTokens(
    db,
    dead.flatMap(({ ticketId }) => tokenOf.get(ticketId) ?? []),
  );
  const answered = receipts.map(({ ticketId }) => ticketId);
  await db
    .deleteFrom("pushTickets")
    .where((eb) => eb("id", "=", eb.fn.any(eb.val(answered))))
    .execute();
}
