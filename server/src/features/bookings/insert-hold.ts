import { randomInt } from "node:crypto";
import { after, minuteMs } from "@amrai/core/dates";
import { holdMinutes } from "@amrai/core/lifecycle";
import { sql } from "kysely";
import type { Db } from "../../platform/database";
import { sharedStatement } from "../../platform/shared-statement";
import { occupying } from "../calendar/occupancy";
import { nextOrderCheck } from "./order-checks";
import type { HoldPlan } from "./plan-hold";
import type { BookingRow } from "./read-booking";

export interface Order {
  id: string;
  bookingId: string;
}

/** Takes both locks and writes the hold, but only if neither row was written since the plan's reading. */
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
const given = {
  id: "uuid", reference: "text", propertyId: "uuid", guestId: "uuid", status: "text",
  checkIn: "date", checkOut: "date", startsAt: "timestamptz", endsAt: "timestamptz", slotName: "text",
  guests: "int", visitors: "int", occasion: "text", contactPhone: "text", note: "text",
  breakdown: "jsonb", serviceFee: "int", total: "int", ownerPayout: "int",
  idempotencyKey: "text", requestDigest: "text", orderId: "text",
  expiresAt: "timestamptz", checkOrderAt: "timestamptz", createdAt: "timestamptz",
};
const versions = { propertyVersion: "xid", guestVersion: "xid" };

// prettier-ignore
const keptFromListing = [
  "ownerId", "town", "address", "lat", "lng", "rules", "partyRules", "policy", "instantBook",
] as const;

type FromListing = Pick<
  BookingRow,
  (typeof keptFromListing)[number] | "propertyName" | "coverPhotoId" | "coverPlaceholder"
>;

type Sent = Pick<ReturnType<typeof describeHold>, keyof typeof given | keyof typeof versions>;

const insertIfUnchanged = sharedStatement<Sent, FromListing>(
  { ...given, ...versions },
  (_, callers) => {
    const named = (columns: string[]) => sql.join(columns.map((column) => sql.ref(column)));
    const kept = named([...keptFromListing, "propertyName"]);
    const values = Object.keys(given).map((name) => sql.raw(`"${name}"`));
    const listing = named(keptFromListing.map((column) => `properties.${column}`));

    return sql`
      with wish as (select * from ${callers}), property as (
        ${lockIfUnchanged("properties", "wish", "property")}
        returning wish.*, ${listing}, name as property_name, cover_photo_id, cover_placeholder
      ), granted as (
        ${lockIfUnchanged("users", "property", "guest")} returning property.*
      ), hold as (
        insert into bookings (${named(Object.keys(given))}, ${kept})
        select ${sql.join(values)}, ${kept} from granted
        returning property_id, 'hold' as kind, id as source_id, starts_at, ends_at, expires_at, created_at
      ), ${occupying("hold", sql`next.created_at`)}
      select ordinality, ${kept}, cover_photo_id, cover_placeholder from granted`;
  },
);

/**
 * Locks as `lockProperty` does, for each row of `wishes`, but waits for nobody, so two batches
 * can't deadlock. A row is written only once, so of two wishes for it only one goes on.
 */
function lockIfUnchanged(table: string, wishes: string, party: "property" | "guest") {
  return sql.raw(`
    update ${table} set created_at = created_at from ${wishes}
    where ${table}.id = (
      select id from ${table}
      where id = "${party}Id" and xmin = "${party}Version" for no key update skip locked
    )`);
}
