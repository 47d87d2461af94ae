import { createHash } from "node:crypto";
import type { createBooking } from "@amrai/core/contract/bookings";
import type { RequestOf } from "@amrai/core/contract/route";
import { maxLiveHolds } from "@amrai/core/lifecycle";
import { occasionNames } from "@amrai/core/occasions";
import type { Tx } from "../../platform/database";
import type { Deps } from "../../platform/deps";
import { conflict, forbidden, invalid, Refusal, signedOut } from "../../platform/errors";
import { statement } from "../../platform/statement";
import { lockProperty } from "../listings/lock-property";
import type { LockedProperty } from "../listings/lock-property";
import { lockGuest } from "./booking-rows";
import { insertHold } from "./insert-hold";
import { openOrder } from "./open-order";
import { paymentObstacle, priceIfFree } from "./quote-stay";
import { readBooking } from "./read-booking";

export type HoldRequest = RequestOf<typeof createBooking>["body"];

export async function holdStay(deps: Deps, guestId: string, request: HoldRequest, key?: string) {
  const hold = await deps.db
    .transaction()
    .execute((tx) => takeNights(deps, tx, guestId, request, key));
  if (!hold.orderId) await openOrder(deps, hold);
  return readBooking(deps, { id: hold.id });
}

async function takeNights(
  { clock, settings }: Deps,
  tx: Tx,
  guestId: string,
  request: HoldRequest,
  idempotencyKey?: string,
) {
  const property = await lockProperty(tx, request.propertyId);
  if (!(await lockGuest(tx, guestId))) throw signedOut();
  const now = clock.now();

  const requestDigest = idempotencyKey && digestOf(request);
  const earlier = await holdsAndRepeat(tx, {
    guestId,
    idempotencyKey: idempotencyKey ?? null,
    now,
  });
  const repeat = earlier.find((booking) => booking.idempotencyKey === idempotencyKey);
  if (repeat) {
    if (repeat.requestDigest === requestDigest) return repeat;
    throw conflict("key_reused", "This Idempotency-Key was used for a different booking.");
  }

  const { stay, price } = await priceIfFree(tx, property, request, now);
  if (property.ownerId === guestId) throw forbidden("You can't book your own property.");
  ensurePartyWelcome(property, request);
  const obstacle = paymentObstacle(price.total, settings);
  if (obstacle) throw new Refusal(400, "over_payment_limit", obstacle);
  if (price.total !== request.expectedTotal) {
    throw conflict("price_changed", "The price has changed. Check the new total before you pay.");
  }
  if (earlier.length >= maxLiveHolds) {
    const advice = "Finish paying for one under Trips, or let it lapse.";
    throw conflict("too_many_holds", `You already hold ${maxLiveHolds} stays. ${advice}`);
  }
  return insertHold(tx, { request, stay, price, guestId, idempotencyKey, requestDigest }, now);
}

function ensurePartyWelcome({ partyRules }: LockedProperty, request: HoldRequest) {
  if (!partyRules) return;
  const { occasion, slotId, visitors, acceptsRules } = request;
  if (occasion && !partyRules.occasions.includes(occasion)) {
    throw invalid("occasion", `This place doesn't host this occasion: ${occasionNames[occasion]}.`);
  }
  if ((occasion ?? slotId ?? visitors) && !acceptsRules) {
    throw invalid("acceptsRules", "Accept the party rules to book.");
  }
}

function digestOf(request: HoldRequest) {
  return createHash("sha256")
    .update(JSON.stringify(request, Object.keys(request).sort()))
    .digest("base64");
}

const holdsAndRepeat = statement<{ guestId: string; idempotencyKey: string | null; now: Date }>()((
  db,
  arg,
) => {
  const own = db
    .selectFrom("bookings")
    .select(["id", "total", "orderId", "idempotencyKey", "requestDigest"])
    .where("guestId", "=", arg("guestId"));
  return own
    .where("startsAt", ">", arg("now"))
    .where("status", "=", "pending_payment")
    .where("expiresAt", ">", arg("now"))
    .unionAll(own.where("idempotencyKey", "=", arg("idempotencyKey")));
});
