import type { Deps } from "../../platform/deps";
import { Refusal } from "../../platform/errors";
import { insertIfNew } from "../../platform/statement";
import { noteProof } from "../bookings/proof-of-payment";
import { hasMoney } from "../bookings/settle-payment";
import { queueEvent } from "./process-event";
import type { GatewayEvent } from "./tables";

/** Leaves the work to a job: Razorpay switches off a webhook that is slow or keeps failing. */
export async function receiveEvent(deps: Deps, event: GatewayEvent | null) {
  const { db, clock } = deps;
  // Not translated: for Razorpay.
  if (!event) throw new Refusal(400, "bad_signature", "The signature does not match this body.");
  if (event.kind === "other") return { received: true };
  if (event.kind === "payment" && hasMoney(event.payment))
    await noteProof(deps, event.payment.orderId);

  const id = idOf(event);
  const row = { id, event: JSON.stringify(event), receivedAt: clock.now() };
  const isNew = await insertIfNew(db, "webhookEvents", row);
  // These need no transaction, since `processStalledEvents` finds an event that is left with no job.
  if (isNew) await queueEvent(db, { ...event, id });
  return { received: true };
}

/** `payment.captured` and `order.paid` say the same thing, so the second is a repeat. */
const idOf = (event: GatewayEvent) =>
  event.kind === "payment" ? `${event.payment.id} ${event.payment.status}` : event.id;
