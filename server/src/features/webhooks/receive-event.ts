import type { Deps } from "../../platform/deps";
import { Refusal } from "../../platform/errors";
import { noteProof } from "../bookings/proof-of-payment";
import { hasMoney } from "../bookings/settle-payment";
import { queueEvent } from "./process-event";
import type { GatewayEvent } from "./tables";

/** Leaves the work to a job: Razorpay switches off a webhook that is slow or keeps failing. */
export async function receiveEvent(deps: Deps, event: GatewayEvent | null) {
  const { db, clock } = deps;
  if (!event) throw new Refusal(400, "bad_signature", "The signature does not match this body.");
  if (event.kind === "other") return { received: true };
  if (event.kind === "payment" && hasMoney(event.payment))
    await noteProof(deps, event.payment.orderId);

  await db.transaction().execute(async (tx) => {
    const isNew = await tx
      .insertInto("webhookEvents")
      .values({ id: event.id, event: JSON.stringify(event), receivedAt: clock.now() })
      .onConflict((clash) => clash.doNothing())
      .returning("id")
      .executeTakeFirst();
    if (isNew) await queueEvent(tx, event);
  });
  return { received: true };
}
