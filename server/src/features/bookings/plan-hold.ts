import { hash } from "node:crypto";
import { isDeepStrictEqual } from "node:util";
import type { createBooking } from "@amrai/core/contract/bookings";
import type { RequestOf } from "@amrai/core/contract/route";
import { maxLiveHolds } from "@amrai/core/lifecycle";
import { occasionNames } from "@amrai/core/occasions";
import { sql } from "kysely";
import type { Db } from "../../platform/database";
import type { Deps } from "../../platform/deps";
import { conflict, forbidden, invalid, notFound, Refusal, signedOut } from "../../platform/errors";
import { sharedRead } from "../../platform/shared-statement";
import { enquiryFor, enquiryTypes, paymentObstacle, priceIfFree, selectTerms } from "./quote-stay";
import type { Enquiry, DatedTerms } from "./quote-stay";

type HoldRequest = RequestOf<typeof createBooking>["body"];

export interface Wish {
  guestId: string;
  request: HoldRequest;
  idempotencyKey?: string;
}

export type HoldPlan = Exclude<Awaited<ReturnType<typeof planHold>>, { repeatOf: string }>;

/** Decides on one reading of the listing, its calendar and the guest's holds, and writes nothing. */
export async function planHold({ clock, settings }: Deps, db: Db, wish: Wish) {
  const { guestId, request, idempotencyKey } = wish;
  const now = clock.now();
  const [found] = await readSituation(db, {
    guestId,
    idempotencyKey,
    ...enquiryFor(request.propertyId, request, now),
  });
  if (!found) throw notFound("property");
  const { propertyVersion, guestVersion, repeat } = found;
  if (!guestVersion) throw signedOut();

  const requestDigest = idempotencyKey && digestOf(request);
  if (repeat) {
    if (repeat.digest === requestDigest) return { repeatOf: repeat.id };
    throw conflict("key_reused", "This Idempotency-Key was used for a different booking.");
  }

  const { stay, price } = priceIfFree(found, request, now);
  if (found.ownerId === guestId) throw forbidden("You can't book your own property.");
  ensureTermsAsShown(found, request);
  ensurePartyWelcome(found, request);
  const obstacle = paymentObstacle(price.total, settings);
  if (obstacle) throw new Refusal(400, "over_payment_limit", obstacle);
  if (price.total !== request.expectedTotal) {
    throw conflict("price_changed", "The price has changed. Check the new total before you pay.");
  }
  if (found.liveHolds >= maxLiveHolds) {
    const advice = "Finish paying for one under Trips, or let it lapse.";
    throw conflict("too_many_holds", `You already hold ${maxLiveHolds} stays. ${advice}`);
  }
  return { wish, stay, price, requestDigest, propertyVersion, guestVersion, now };
}

function ensureTermsAsShown(
  { policy, instantBook, rules, partyRules }: DatedTerms & { rules: string },
  { expectedTerms }: HoldRequest,
) {
  if (!expectedTerms) return;
  const changed = [
    policy !== expectedTerms.policy && "the cancellation policy",
    !isDeepStrictEqual(partyRules, expectedTerms.partyRules) && "the party rules",
    rules !== expectedTerms.rules && "the house rules",
    instantBook !== expectedTerms.instantBook && "how bookings are confirmed",
  ]
    .filter(Boolean)
    .join(" and ");
  if (!changed) return;
  throw conflict(
    "terms_changed",
    `The owner has just changed ${changed}. Look again before you pay.`,
  );
}

function ensurePartyWelcome({ partyRules }: DatedTerms, request: HoldRequest) {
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
  return hash("sha256", JSON.stringify(request, Object.keys(request).sort()), "base64");
}

const readSituation = sharedRead<Enquiry & Omit<Wish, "request">>({
  ...enquiryTypes,
  guestId: "uuid",
  idempotencyKey: "text",
})((db, arg) => {
  const [guestId, now] = [arg("guestId"), arg("now")];
  return selectTerms(db, arg).select([
    "rules",
    sql<string>`xmin`.as("propertyVersion"),
    sql<string | null>`(select xmin from users where id = ${guestId} and deleted_at is null)`.as(
      "guestVersion",
    ),
    sql<number>`(
      select count(*) from bookings
      where guest_id = ${guestId} and starts_at > ${now} and status = 'pending_payment' and expires_at > ${now}
    )`.as("liveHolds"),
    sql<{ id: string; digest: string } | null>`(
      select json_build_object('id', id, 'digest', request_digest) from bookings
      where guest_id = ${guestId} and idempotency_key = ${arg("idempotencyKey")}
    )`.as("repeat"),
  ]);
});
