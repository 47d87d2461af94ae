import type { Deps } from "../../platform/deps";
import { Refusal } from "../../platform/errors";
import { queueEvent } from "./process-event";
import type { GatewayEvent } from "./tables";

/** Only stores it: Razorpay switches off a webhook that is slow or keeps failing. */
export async function receiveEvent({ db, clock }: Deps, event: GatewayEvent | null) {
  if (!event) throw new Refusal(400, "bad_signature", "The signature does not match this body.");
  if (event.kind === "other") return { received: true };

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
