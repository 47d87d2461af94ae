import { t } from "@amrai/core/translate";
import { hash } from "node:crypto";
import { isDeepStrictEqual } from "node:util";
import { reckon } from "@amrai/core/bill";
import type { createBooking } from "@amrai/core/contract/bookings";
import { addressNeeded } from "@amrai/core/contract/invoices";
import type { RequestOf } from "@amrai/core/contract/route";
import { maxLiveHolds, maxUnpaidHolds } from "@amrai/core/lifecycle";
import { maskContacts } from "@amrai/core/mask-contacts";
import { occasionNames } from "@amrai/core/occasions";
import { formatList } from "@amrai/core/wording";
import { sql } from "kysely";
import { jsonObjectFrom } from "kysely/helpers/postgres";
import type { Db } from "../../platform/database";
import type { Deps } from "../../platform/deps";
import { conflict, forbidden, invalid, notFound, Refusal } from "../../platform/errors";
import { statement } from "../../platform/statement";
import { isInTeam } from "../teams/who-may";
import { asOffered, offerFor } from "./offered-terms";
import {
  advanceFor,
  enquiryFor,
  invoiceFor,
  paymentObstacle,
  priceIfFree,
  selectTerms,
} from "./quote-stay";
import type { Enquiry, DatedTerms } from "./quote-stay";

type Checkout = RequestOf<typeof createBooking>["body"];

export interface HoldRequest {
  guestId: string;
  checkout: Checkout;
  idempotencyKey?: string;
}

export type HoldPlan = Exclude<Awaited<ReturnType<typeof planHold>>, { repeatOf: string }>;

/** Decides on one reading of the listing, its calendar and the guest's holds, and writes nothing. */
export async function planHold({ clock, settings }: Deps, db: Db, request: HoldRequest) {
  const { guestId, checkout, idempotencyKey } = request;
  const now = clock.now();
  const enquiry = enquiryFor(checkout.propertyId, checkout, now);
  const [listed] = await selectListingAndHolds(db, { guestId, idempotencyKey, ...enquiry });
  if (!listed) throw notFound("property");
  const { repeat, liveHolds, unpaidHere, inTeam } = listed;

  const requestDigest = idempotencyKey ? digestOf(checkout) : null;
  if (repeat) {
    // A booking from the first release has a key, and no digest to compare.
    if ([requestDigest, null].includes(repeat.requestDigest)) return { repeatOf: repeat.id };
    throw conflict("key_reused", t("This Idempotency-Key was used for a different booking."));
  }

  const offer = await offerFor(db, listed.id, checkout, now);
  if (offer?.guestId && offer.guestId !== guestId) {
    throw forbidden(t("This offer was made to someone else."));
  }
  const listing = offer ? asOffered(listed) : listed;
  const { stay, bill } = priceIfFree(listing, checkout, now, offer?.lines);
  const { total, due } = reckon(bill, now);
  if (inTeam) throw forbidden(t("You can't book your own property, or one whose team you are in."));
  ensureTermsAsShown(listing, checkout);
  ensurePartyWelcome(listing, checkout);
  const obstacle = paymentObstacle(due, settings);
  if (obstacle) throw new Refusal(400, "over_payment_limit", obstacle);
  if (total !== checkout.expectedTotal) {
    throw conflict(
      "price_changed",
      t("The price has changed. Check the new total before you pay."),
    );
  }
  // A program that knows nothing of invoices sends no billing details, and can still book.
  if (
    checkout.billing &&
    !checkout.billing.address &&
    invoiceFor({ ...stay, ...bill }, settings, now)?.needsAddress
  ) {
    throw invalid("billing.address", addressNeeded());
  }
  ensureRoomToHold(liveHolds, unpaidHere);
  const payNow = checkout.payNow === "advance" ? advanceFor(listing, bill, now)?.amount : due;
  if (!payNow)
    throw conflict("no_advance", t("This stay can now be booked only by paying in full."));
  return { listing, stay, bill, payNow, requestDigest, offerId: offer?.id, now };
}

function ensureRoomToHold(liveHolds: number, unpaidHere: number) {
  if (liveHolds >= maxLiveHolds) {
    throw conflict(
      "too_many_holds",
      t("You already hold {count} stays. Finish paying for one under Trips, or let it lapse.", {
        count: maxLiveHolds,
      }),
    );
  }
  // Otherwise one guest could keep an owner's nights off sale for ever, at no cost.
  if (unpaidHere >= maxUnpaidHolds) {
    throw conflict(
      "too_many_unpaid",
      t("You have begun {count} bookings here in 24 hours without paying. Try again tomorrow.", {
        count: maxUnpaidHolds,
      }),
    );
  }
}

function ensureTermsAsShown(
  { policy, instantBook, rules, partyRules }: DatedTerms & { rules: string },
  { expectedTerms }: Checkout,
) {
  if (!expectedTerms) return;
  const changed = [
    policy !== expectedTerms.policy && t("the cancellation policy"),
    !isDeepStrictEqual(partyRules, expectedTerms.partyRules) && t("the party rules"),
    maskContacts(rules) !== expectedTerms.rules && t("the house rules"),
    instantBook !== expectedTerms.instantBook && t("how bookings are confirmed"),
  ].filter((name) => name !== false);
  if (changed.length === 0) return;
  const terms = changed.reduce((others, last) => formatList([others, last]));
  throw conflict(
    "terms_changed",
    t("The owner has just changed {terms}. Look again before you pay.", { terms }),
  );
}

function ensurePartyWelcome({ partyRules }: DatedTerms, checkout: Checkout) {
  if (!partyRules) return;
  const { occasion, slotId, visitors, acceptsRules } = checkout;
  if (occasion && !partyRules.occasions.includes(occasion)) {
    throw invalid(
      "occasion",
      t("This place doesn't host this occasion: {occasion}.", {
        occasion: occasionNames[occasion],
      }),
    );
  }
  if ((occasion ?? slotId ?? visitors) && !acceptsRules) {
    throw invalid("acceptsRules", t("Accept the party rules to book."));
  }
}

/** Keys are sorted at every depth, so that the order in which a program sends them is no change. */
function digestOf(checkout: Checkout) {
  const withSortedKeys = (_: string, value: unknown) =>
    value && typeof value === "object" && !Array.isArray(value)
      ? Object.fromEntries(Object.entries(value).sort(([a], [b]) => (a < b ? -1 : 1)))
      : value;
  return hash("sha256", JSON.stringify(checkout, withSortedKeys), "base64");
}

// One statement, so that a second tap can't miss the first one's hold and then find its nights taken.
const selectListingAndHolds = statement<Enquiry & Omit<HoldRequest, "checkout">>()((db, arg) => {
  const theirs = db.selectFrom("bookings").where("guestId", "=", arg("guestId"));
  const repeat = theirs
    .select(["id", "requestDigest"])
    .where("idempotencyKey", "=", arg("idempotencyKey"));
  const dayAgo = sql<Date>`${arg("now")}::timestamptz - interval '24 hours'`;
  const unpaid = theirs
    .select([
      sql<number>`count(*) filter (where status = 'pending_payment' and expires_at > ${arg("now")})`.as(
        "liveHolds",
      ),
      sql<number>`count(*) filter (where property_id = ${arg("propertyId")})`.as("unpaidHere"),
    ])
    .where("soldAt", "is", null)
    .where("createdAt", ">", dayAgo)
    // A stay starts after it is booked, so this only lets the guest's index pass over old trips.
    .where("startsAt", ">", dayAgo);
  return selectTerms(db, arg)
    .crossJoin(unpaid.as("unpaid"))
    .select(["town", "address", "lat", "lng", "rules", "coverPhotoId", "coverPlaceholder"])
    .select(["liveHolds", "unpaidHere"])
    .select(isInTeam(arg("guestId"), arg("propertyId")).as("inTeam"))
    .select(jsonObjectFrom(repeat).as("repeat"));
});
