import { sql } from "kysely";
import type { Deps } from "../../platform/deps";
import { Refusal } from "../../platform/errors";
import { enqueued } from "../../platform/jobs";
import type { Job } from "../../platform/jobs";
import { command } from "../../platform/statement";
import { noteProof } from "../bookings/proof-of-payment";
import { hasMoney } from "../bookings/settle-payment";
import { processCapture, processEvent } from "./process-event";
import type { GatewayEvent } from "./tables";

/** Leaves the work to a job: Razorpay switches off a webhook that is slow or keeps failing. */
export async function receiveEvent(deps: Deps, event: GatewayEvent | null) {
  const { db, clock } = deps;
  // Not translated: for Razorpay.
  if (!event) throw new Refusal(400, "bad_signature", "The signature does not match this body.");
  if (event.kind === "other") return { received: true };
  if (event.kind === "payment" && hasMoney(event.payment))
    await noteProof(deps, event.payment.orderId);

  await storeFor(event)(db, { id: idOf(event), event: JSON.stringify(event), now: clock.now() });
  return { received: true };
}

function storeFor(event: GatewayEvent) {
  const status = event.kind === "payment" && event.payment.status;
  if (status === "captured") return storeCapture;
  return status === "authorized" ? storeAuthorisation : storeOther;
}

/** An event that is stored already gets no second job. */
const storeWith = (job: Job<{ id: string }>) =>
  command<{ id: string; event: string; now: Date }>(
    (_, arg) => sql`
      with stored as (
        insert into webhook_events (id, event, received_at)
        values (${arg("id")}, ${arg("event")}, ${arg("now")})
        on conflict do nothing returning id)
      select ${enqueued(job, sql`to_json(stored)`)} from stored`,
  );

const storeCapture = storeWith(processCapture);
const storeOther = storeWith(processEvent);

/**
 * Razorpay captures nearly every payment by itself, a moment after it is authorised. Asking it to
 * at once would spend two calls of its small allowance on each booking, only to hear that it has.
 */
const storeAuthorisation = storeWith({ ...processEvent, delaySeconds: 2 });

/** `payment.captured` and `order.paid` say the same thing, so the second is a repeat. */
const idOf = (event: GatewayEvent) =>
  event.kind === "payment" ? `${event.payment.id} ${event.payment.status}` : event.id;
