import { randomInt } from "node:crypto";
import { after, minuteMs } from "@amrai/core/dates";
import { holdMinutes } from "@amrai/core/lifecycle";
import { sql } from "kysely";
import type { Db } from "../../platform/database";
import { statement } from "../../platform/statement";
import { occupying } from "../calendar/occupancy";
import { lockingProperties } from "../listings/lock-property";
import { nextOrderCheck } from "./order-checks";
import type { HoldPlan } from "./plan-hold";
import type { BookingRow } from "./read-booking";

export interface Order {
  id: string;
  bookingId: string;
}

/** Takes both locks and writes the hold, but only if nobody has taken either since the plan's reading. */
export async function insertHold(
  db: Db,
  plan: HoldPlan,
  order: Order,
): Promise<BookingRow | undefined> {
  const hold = describeHold(plan, order);
  const [listing] = await insertIfUnchanged(db, hold);
  return listing && Object.assign(hold, listing, nothingYet);
}

const nothingYet = {
  moves: [],
  payments: [],
  refunds: [],
  reviewed: false,
  directions: "",
  phone: "",
  hostName: "",
};

function describeHold(plan: HoldPlan, order: Order) {
  const { wish, stay, price, now } = plan;
  const { serviceFee, total, ownerPayout, ...breakdown } = price;
  return {
    id: order.bookingId,
    reference: newReference(),
    propertyId: wish.request.propertyId,
    guestId: wish.guestId,
    status: "pending_payment" as const,
    checkIn: stay.checkIn,
    checkOut: stay.checkOut,
    startsAt: stay.startsAt,
    endsAt: stay.endsAt,
    slotName: stay.slot?.name ?? null,
    guests: stay.guests,
    visitors: stay.visitors,
    occasion: wish.request.occasion ?? null,
    contactPhone: wish.request.contactPhone,
    note: wish.request.note ?? null,
    breakdown,
    serviceFee,
    total,
    ownerPayout,
    idempotencyKey: wish.idempotencyKey,
    requestDigest: plan.requestDigest,
    orderId: order.id,
    paymentId: null,
    cancelledBy: null,
    earnedAt: null,
    expiresAt: after(now, holdMinutes * minuteMs),
    checkOrderAt: nextOrderCheck({ createdAt: now, paymentId: null }, now),
    createdAt: now,
    propertyVersion: plan.propertyVersion,
    guestVersion: plan.guestVersion,
  };
}

/** Without letters and digits that are easily mixed up, and without vowels that could spell words. */
function newReference() {
  const alphabet = "23456789BCDFGHJKMNPQRSTVWXYZ";
  return Array.from({ length: 9 }, () => alphabet[randomInt(alphabet.length)]).join("");
}

// prettier-ignore
const given = [
  "id", "reference", "propertyId", "guestId", "status", "checkIn", "checkOut", "startsAt", "endsAt",
  "slotName", "guests", "visitors", "occasion", "contactPhone", "note", "breakdown", "serviceFee",
  "total", "ownerPayout", "idempotencyKey", "requestDigest", "orderId", "expiresAt", "checkOrderAt",
  "createdAt",
] as const;

// prettier-ignore
const keptFromListing = [
  "ownerId", "town", "address", "lat", "lng", "rules", "partyRules", "policy", "instantBook",
] as const;

type FromListing = Pick<
  BookingRow,
  (typeof keptFromListing)[number] | "propertyName" | "coverPhotoId" | "coverPlaceholder"
>;

const insertIfUnchanged = statement<ReturnType<typeof describeHold>>()((db, arg) => {
  const property = lockingProperties(db)
    .where("id", "=", arg("propertyId"))
    .where(sql`xmin`, "=", sql`${arg("propertyVersion")}::xid`)
    .returning([...keptFromListing, "name as propertyName", "coverPhotoId", "coverPlaceholder"]);
  const kept = sql.join([...keptFromListing, "propertyName"].map((column) => sql.ref(column)));

  return sql<FromListing>`
    with property as (${property}), guest as (
      update users set created_at = created_at from property
      where id = ${arg("guestId")} and users.xmin = ${arg("guestVersion")}::xid returning id
    ), hold as (
      insert into bookings (${sql.join(given.map((column) => sql.ref(column)))}, ${kept})
      select ${sql.join(given.map(arg))}, ${kept} from property, guest
      returning property_id, 'hold' as kind, id as source_id, starts_at, ends_at, expires_at
    ), ${occupying("hold", arg("createdAt"))}
    select ${kept}, cover_photo_id, cover_placeholder from property, hold`;
});
