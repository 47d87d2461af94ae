import { t, translated } from "@amrai/core/translate";
import { isDeepStrictEqual } from "node:util";
import type { Bill } from "@amrai/core/bill";
import type { Offer } from "@amrai/core/contract/offers";
import { formatRupees } from "@amrai/core/money";
import type { Paise } from "@amrai/core/money";
import { atOwnPrice, leastOwnPrice } from "@amrai/core/own-price";
import type { StayRequest, Terms } from "@amrai/core/plan-stay";
import { sql } from "kysely";
import type { Db } from "../../platform/database";
import { conflict, invalid, notFound } from "../../platform/errors";
import { whoMay } from "../teams/who-may";

const endings = translated(() => ({
  used: t("This offer has already been used."),
  withdrawn: t("The owner has withdrawn this offer."),
  expired: t("This offer has expired. Ask the owner for a new one."),
}));

/** Of a row of `offers`. A booking that was paid and then cancelled has still used it. */
export const isOfferUsed = sql<boolean>`exists (
  select from bookings where offer_id = offers.id and sold_at is not null)`;

/** An offer also ends when its maker leaves the team, or they could book it at their own price. */
export const isOfferWithdrawn = sql<boolean>`(offers.withdrawn or not exists (
  select from ${whoMay("manage_bookings")}
  where member.user_id = offers.made_by and member.property_id = offers.property_id))`;

export function offerStatus(
  { used, withdrawn, expiresAt }: { used: boolean; withdrawn: boolean; expiresAt: Date },
  now: Date,
): Offer["status"] {
  if (used) return "used";
  if (withdrawn) return "withdrawn";
  return now < expiresAt ? "open" : "expired";
}

/** An offer is not bound by stay rules, and needs no further acceptance. */
export const asOffered = <Listed extends Terms>(terms: Listed) => ({
  ...terms,
  stayRules: null,
  instantBook: true,
});

/** The offer that a quote or a hold names, if it names one. It must be open, and for this very stay. */
export async function offerFor(
  db: Db,
  propertyId: string,
  { offer: token, ...request }: StayRequest & { offer?: string },
  now: Date,
) {
  if (token === undefined) return undefined;
  const offer = await db
    .selectFrom("offers")
    .select(["id", "guestId", "request", "lines", "expiresAt"])
    .select([isOfferUsed.as("used"), isOfferWithdrawn.as("withdrawn")])
    .where((eb) => eb.and({ token, propertyId }))
    .executeTakeFirstOrThrow(() => notFound("offer"));
  const status = offerStatus(offer, now);
  if (status !== "open") throw conflict(`offer_${status}`, endings[status]);
  if (!isDeepStrictEqual(essenceOf(request), essenceOf(offer.request))) {
    throw conflict("not_as_offered", t("This offer is for other dates, guests or add-ons."));
  }
  return offer;
}

/** A bill's lines as they are, unless its owner has named a price. */
export function linesAtOwnPrice({ lines, terms }: Pick<Bill, "lines" | "terms">, price?: Paise) {
  if (price === undefined) return lines;
  const least = leastOwnPrice(lines);
  if (price >= least) return atOwnPrice(lines, price, terms.serviceFeePercent);
  throw invalid(
    "price",
    t("Enter {amount} or more, since the price includes cleaning and add-ons.", {
      amount: formatRupees(least),
    }),
  );
}

function essenceOf({
  checkIn,
  checkOut,
  slotId,
  guests,
  visitors = 0,
  addOnIds = [],
}: StayRequest) {
  return [checkIn, slotId ?? checkOut, guests, visitors, [...addOnIds].sort()];
}
