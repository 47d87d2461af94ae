import { after, dayMs, minuteMs } from "@amrai/core/dates";
import type { Deps } from "../../platform/deps";
import { sweepBatch, sweepEach } from "../../platform/jobs";
import type { Job } from "../../platform/jobs";
import { statement, updateRow } from "../../platform/statement";
import { settlePayment } from "../bookings/settle-payment";
import { noteDispute } from "../disputes/note-dispute";
import { unlessRefused } from "../payments/gateway-failures";
import { noteRefund } from "../payments/refunds";
import { isUnsent } from "../payouts/payout-rows";
import { notePayout } from "../payouts/payouts";
import type { GatewayEvent } from "./tables";

const keptDays = 30;
const stalledMinutes = 5;

export const processEvent: Job<{ id: string }> = {
  name: "process-webhook",
  lane: "gateway",
  priority: "first",
  async run(deps, { id }) {
    const { db, clock } = deps;
    const [stored] = await selectUnprocessed(db, { id });
    if (!stored) return;
    await apply(deps, stored.event);
    await updateRow(db, "webhookEvents", id, { processedAt: clock.now() });
  },
};

const selectUnprocessed = statement<{ id: string }>()((db, arg) =>
  db
    .selectFrom("webhookEvents")
    .select("event")
    .where("id", "=", arg("id"))
    .where("processedAt", "is", null),
);

/** The event of a capture says all that we need, so it waits behind no call to Razorpay. */
export const processCapture: Job<{ id: string }> = {
  name: "process-capture",
  lane: "confirmations",
  run: processEvent.run,
};

/** A job backs off for hours and then gives up, while a late payment has minutes to buy its stay. */
export async function processStalledEvents(deps: Deps) {
  const stalled = await deps.db
    .selectFrom("webhookEvents")
    .select("id")
    .where("processedAt", "is", null)
    .where("receivedAt", "<", after(deps.clock.now(), -stalledMinutes * minuteMs))
    .orderBy("receivedAt", "desc")
    .orderBy("id")
    .limit(sweepBatch)
    .execute();
  await sweepEach(deps, stalled, (event) => processEvent.run(deps, event));
}

export const forgetOldEvents = ({ db, clock }: Deps) =>
  db
    .deleteFrom("webhookEvents")
    .where("processedAt", "<", after(clock.now(), -keptDays * dayMs))
    .execute();

/** An event can be days old, so a transfer whose state can still change is asked about afresh. */
async function apply(deps: Deps, event: GatewayEvent) {
  const { payments, payouts } = deps;
  if (event.kind === "payment") {
    await settlePayment(deps, { ...event.payment, createdAt: new Date(event.payment.createdAt) });
  } else if (event.kind === "refund") {
    const { refund } = event;
    const gatewayRecord =
      refund.status === "pending"
        ? await payments.fetchRefund(refund.id).catch(unlessRefused)
        : refund;
    if (gatewayRecord) await noteRefund(deps, gatewayRecord);
  } else if (event.kind === "dispute") {
    const gatewayRecord = await payments.fetchDispute(event.dispute.id).catch(unlessRefused);
    if (gatewayRecord) await noteDispute(deps, gatewayRecord);
  } else if (event.kind === "payout") {
    const { payout } = event;
    const gatewayRecord = isUnsent(payout)
      ? payout
      : await payouts.fetchPayout(payout.id).catch(unlessRefused);
    if (gatewayRecord) await notePayout(deps, gatewayRecord);
  }
}
