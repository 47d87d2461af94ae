import { t } from "@amrai/core/translate";
import { isDeepStrictEqual } from "node:util";
import { linesOf } from "@amrai/core/bill-lines";
import {
  canOnlyAdd,
  earlierStart,
  needsOwner,
  onlyAdds,
  suitsStayUnderWay,
} from "@amrai/core/changes";
import type { ChangeQuote } from "@amrai/core/contract/changes";
import { dateInIndia } from "@amrai/core/dates";
import { isTooLateToHold } from "@amrai/core/lifecycle";
import type { Party } from "@amrai/core/lifecycle";
import type { Paise } from "@amrai/core/money";
import { stayPriceOf } from "@amrai/core/own-price";
import { planChangedStay } from "@amrai/core/plan-change";
import type { StayRequest } from "@amrai/core/plan-stay";
import { isSameDay, priceChange } from "@amrai/core/price-change";
import type { SoldStay } from "@amrai/core/price-change";
import { isClosed } from "@amrai/core/seasons";
import { showChange } from "@amrai/core/show-change";
import type { Db } from "../../../platform/database";
import type { Deps } from "../../../platform/deps";
import { conflict, invalid, notFound } from "../../../platform/errors";
import { withoutContacts } from "../../listings/without-contacts";
import { findBooking } from "../booking-rows";
import type { BookingKey, LockedBooking } from "../booking-rows";
import { linesAtOwnPrice } from "../offered-terms";
import { enquiryFor, readTerms } from "../quote-stay";
import { newTimeOf, stayOf } from "./change-rows";
import { isTakenByOthers } from "./new-time";

export type Agreed = Pick<ChangeQuote, "payNow" | "refund" | "kept">;

interface Proposal extends StayRequest {
  by: Party;
  price?: Paise;
}

export async function quoteChange({ db, clock }: Deps, key: BookingKey, proposal: Proposal) {
  return (await planChange(db, await findBooking(db, key), proposal, clock.now())).quote;
}

/** A change's quote and its proposal both come from here, so that they cannot disagree. */
export async function planChange(db: Db, booking: LockedBooking, proposal: Proposal, now: Date) {
  ensureChangeable(booking, now);
  const [terms] = await readTerms(db, enquiryFor(booking.propertyId, proposal, now));
  if (!terms) throw notFound("property");
  const listing = withoutContacts(terms);
  ensureNotSuspended(listing);

  const stay = planChangedStay(listing, booking, proposal, dateInIndia(now));
  if ("field" in stay) throw invalid(stay.field, stay.message);
  const listed = priceChange(booking, listing, stay, new Map(listing.prices));
  ensureMayName(booking, proposal, now);
  const lines = linesAtOwnPrice({ ...booking, lines: listed }, proposal.price);
  const before = stayOf(booking);
  const after = stayOf({ ...stay, slotName: stay.slot?.name ?? null, lines });
  if (onlyAdds(before, after) && onlyAdds(after, before)) {
    throw conflict("no_change", t("That is what is booked already."));
  }

  const isInstant = proposal.by === "guest" && listing.instantBook && listing.status === "approved";
  const shown = showChange(booking, after, now);
  // Adding to a stay can lift it to the higher rate of GST, and so leave its owner with less.
  const costsOwner = shown.afterGst ? shown.afterGst.after < shown.afterGst.before : false;
  const needsAnswer = !isInstant || costsOwner || needsOwner(before, after, now);
  ensureInTime(before, after, needsAnswer, now);
  const soldDays = linesOf(before.lines, "night", "slot");
  const days = linesOf(lines, "night", "slot").filter(
    (day) => !soldDays.some((sold) => isSameDay(sold, day)),
  );
  if (
    isClosed(listing.seasons, { days, slot: stay.slot }) ||
    (await isTakenByOthers(db, booking, newTimeOf({ before, after }), now))
  ) {
    throw conflict("taken", t("These dates are no longer free."));
  }
  const listedPrice = stayPriceOf(listed);
  return { before, after, quote: { ...shown, needsAnswer, listedPrice } };
}

/** An overdue booking is as good as cancelled, however late the sweep is. */
export const isChangeable = ({ status, endsAt, balanceDueAt }: LockedBooking, now: Date): boolean =>
  status === "confirmed" && now < endsAt && now < (balanceDueAt ?? endsAt);

export function ensureChangeable(booking: LockedBooking, now: Date) {
  if (isChangeable(booking, now)) return;
  throw conflict(
    "wrong_status",
    t("Only a confirmed booking can be changed, until its check-out."),
  );
}

export function ensureNotSuspended({ status }: { status: string }) {
  if (status !== "suspended") return;
  throw conflict(
    "listing_suspended",
    t("Bookings at this place can't be changed right now. Please contact support."),
  );
}

export function ensureAsAgreed({ payNow, refund, kept }: Agreed, expected?: Agreed) {
  if (expected && !isDeepStrictEqual({ ...expected }, { payNow, refund, kept }))
    throw figuresMoved();
}

export const figuresMoved = () =>
  conflict("price_changed", t("The figures have just changed. Look again before you go on."));

function ensureMayName(booking: LockedBooking, { by, price }: Proposal, now: Date) {
  if (price === undefined) return;
  if (by === "guest") throw invalid("price", t("Only the owner can name a price."));
  if (canOnlyAdd(booking, now) && price < stayPriceOf(booking.lines)) {
    throw invalid("price", t("From check-in, a change can't make the stay cheaper."));
  }
}

function ensureInTime(before: SoldStay, after: SoldStay, needsAnswer: boolean, now: Date) {
  if (suitsStayUnderWay(before, after)) return;
  if (canOnlyAdd(before, now)) {
    throw conflict(
      "too_late",
      t("It is too late to move this stay or take from it. You can still add to it."),
    );
  }
  if (isTooLateToHold({ instantBook: !needsAnswer, startsAt: earlierStart(before, after) }, now)) {
    throw conflict("too_late", t("Check-in is too close for this change."));
  }
}
