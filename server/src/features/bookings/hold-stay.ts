import { randomInt, randomUUID } from "node:crypto";
import { reckon } from "@amrai/core/bill";
import { after, minuteMs } from "@amrai/core/dates";
import { holdMinutes } from "@amrai/core/lifecycle";
import type { Tx } from "../../platform/database";
import type { Deps } from "../../platform/deps";
import { countAgainstLimit } from "../../platform/rate-limits";
import { insertRow } from "../../platform/statement";
import { lockAccount } from "../accounts/lock-account";
import { occupy } from "../calendar/occupancy";
import { lockPropertyOnly } from "../listings/lock-property";
import { addCharge, openOrder } from "../payments/charges";
import { noteBilling } from "../tax/parties";
import { amountChanged, orders } from "./ask-for-payment";
import { planHold } from "./plan-hold";
import type { HoldPlan, HoldRequest } from "./plan-hold";
import { readBooking, showBooking } from "./read-booking";
import type { BookingRow } from "./read-booking";

export async function holdStay(deps: Deps, request: HoldRequest) {
  // A first look, with no lock, so that a request which will be refused opens no order.
  const draft = await planHold(deps, deps.db, request);
  if (draft.repeatOf !== undefined) return readBooking(deps, { id: draft.repeatOf });

  await countAgainstLimit(deps, orders, request.guestId);
  const id = randomUUID();
  const orderId = await openOrder(deps, { amount: draft.payNow, receipt: id });

  const held = await deps.db.transaction().execute(async (tx) => {
    await lockPropertyOnly(tx, { id: request.checkout.propertyId });
    await lockAccount(tx, request.guestId);
    // This plan is the one that counts, and the order must fit it.
    const plan = await planHold(deps, tx, request);
    if (plan.repeatOf !== undefined) return { repeatOf: plan.repeatOf };
    if (plan.payNow !== draft.payNow) throw amountChanged();
    const row = await writeHold(tx, { id, orderId, ...request, ...plan });
    const { billing } = request.checkout;
    if (billing)
      await noteBilling(deps, tx, { bookingId: id, userId: request.guestId, billing }, plan.now);
    return { row };
  });
  return held.row
    ? showBooking(deps, held.row, held.row.createdAt)
    : readBooking(deps, { id: held.repeatOf });
}

type Hold = HoldRequest & HoldPlan & { id: string; orderId: string };

/** Gives the row that reading the new booking would. */
async function writeHold(tx: Tx, hold: Hold): Promise<BookingRow> {
  const { id: bookingId, listing, bill, now } = hold;
  const booking = bookingRow(hold);
  const { propertyId, startsAt, endsAt, expiresAt } = booking;

  await insertRow(tx, "bookings", booking);
  const lines = JSON.stringify(bill.lines);
  await insertRow(tx, "billRevisions", { bookingId, revision: 1, lines, createdAt: now });
  await addCharge(tx, {
    bookingId,
    purpose: "booking",
    payerId: hold.guestId,
    amount: hold.payNow,
    dueAt: expiresAt,
    orderId: hold.orderId,
    createdAt: now,
  });
  const period = { propertyId, startsAt, endsAt };
  await occupy(tx, { kind: "hold", sourceId: bookingId, expiresAt, ...period }, now);

  return {
    orderId: hold.orderId,
    orderAmount: hold.payNow,
    ...nothingYet,
    ...booking,
    ...bill,
    lines: [...bill.lines],
    partyRules: listing.partyRules,
    listingStatus: listing.status,
    coverPhotoId: listing.coverPhotoId,
    coverPlaceholder: listing.coverPlaceholder,
  };
}

/** A new hold has no history, and its guest is not yet told of the host or the way there. */
// prettier-ignore
const nothingYet = {
  revision: 1, moves: [], changes: [], payments: [], refunds: [], reviewed: false,
  paymentId: null, confirmingPayment: false, awaitedUntil: null, tax: null, cancelledBy: null,
  soldAt: null, earnedAt: null, balanceDueAt: null, abandonedAt: null,
  hostName: "", directions: "", phone: "",
};

function bookingRow(hold: Hold) {
  const { checkout, listing, stay, bill, now } = hold;
  const { total, ownerPayout } = reckon(bill, now);
  return {
    id: hold.id,
    reference: newReference(),
    propertyId: listing.id,
    ownerId: listing.ownerId,
    guestId: hold.guestId,
    status: "pending_payment" as const,
    checkIn: stay.checkIn,
    checkOut: stay.checkOut,
    startsAt: stay.startsAt,
    endsAt: stay.endsAt,
    slotName: stay.slot?.name ?? null,
    guests: stay.guests,
    visitors: stay.visitors,
    occasion: checkout.occasion ?? null,
    contactPhone: checkout.contactPhone,
    note: checkout.note ?? null,
    offerId: hold.offerId,

    propertyName: listing.name,
    town: listing.town,
    address: listing.address,
    lat: listing.lat,
    lng: listing.lng,
    rules: listing.rules,
    partyRules: listing.partyRules && JSON.stringify(listing.partyRules),
    policy: listing.policy,
    instantBook: listing.instantBook,
    terms: JSON.stringify(bill.terms),
    total,
    ownerPayout,

    idempotencyKey: hold.idempotencyKey ?? null,
    requestDigest: hold.requestDigest,
    expiresAt: after(now, holdMinutes * minuteMs),
    createdAt: now,
  };
}

/** Without letters and digits that are easily mixed up, and without vowels that could spell words. */
function newReference() {
  const alphabet = "23456789BCDFGHJKMNPQRSTVWXYZ";
  return Array.from({ length: 9 }, () => alphabet[randomInt(alphabet.length)]).join("");
}
