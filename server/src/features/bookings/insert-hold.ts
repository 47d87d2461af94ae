import { randomInt, randomUUID } from "node:crypto";
import { after, minuteMs } from "@amrai/core/dates";
import { holdMinutes } from "@amrai/core/lifecycle";
import type { Price } from "@amrai/core/pricing";
import type { Stay } from "@amrai/core/stay";
import { sql } from "kysely";
import type { Insertable } from "kysely";
import type { Tables, Tx } from "../../platform/database";
import { statement } from "../../platform/statement";
import { occupy } from "../calendar/occupancy";
import type { HoldRequest } from "./hold-stay";
import { nextOrderCheck } from "./order-checks";

interface Hold {
  request: HoldRequest;
  stay: Stay;
  price: Price;
  guestId: string;
  idempotencyKey?: string;
  requestDigest?: string;
}

export async function insertHold(tx: Tx, { request, stay, price, ...holder }: Hold, now: Date) {
  const { serviceFee, total, ownerPayout, ...breakdown } = price;
  const booking = {
    ...request,
    ...stay,
    ...holder,
    id: randomUUID(),
    reference: newReference(),
    status: "pending_payment" as const,
    slotName: stay.slot?.name,
    breakdown: JSON.stringify(breakdown),
    serviceFee,
    total,
    ownerPayout,
    expiresAt: after(now, holdMinutes * minuteMs),
    checkOrderAt: nextOrderCheck({ createdAt: now, paymentId: null }, now),
    createdAt: now,
  };
  await insertWithTerms(tx, booking);
  await occupy(tx, { ...booking, kind: "hold", sourceId: booking.id }, now);
  return { id: booking.id, total, orderId: null };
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
  "total", "ownerPayout", "idempotencyKey", "requestDigest", "expiresAt", "checkOrderAt", "createdAt",
] as const;

// prettier-ignore
const keptFromListing = [
  "ownerId", "town", "address", "lat", "lng", "rules", "partyRules", "policy", "instantBook",
] as const;

type Given = Pick<Insertable<Tables["bookings"]>, (typeof given)[number]>;

const insertWithTerms = statement<Given>()((db, arg) =>
  db
    .insertInto("bookings")
    .columns([...given, ...keptFromListing, "propertyName"])
    .expression(
      db
        .selectFrom("properties")
        .select(given.map((column) => sql`${arg(column)}`.as(column)))
        .select([...keptFromListing, "name"])
        .where("id", "=", arg("propertyId")),
    ),
);
