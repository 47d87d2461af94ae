import type { Party } from "@amrai/core/lifecycle";
import type { Paise } from "@amrai/core/money";
import { sql } from "kysely";
import type { Updateable } from "kysely";
import type { Db, Tables, Tx } from "../../platform/database";
import type { Deps } from "../../platform/deps";
import { notFound } from "../../platform/errors";
import type { Viewer } from "../../platform/http/endpoint";
import { command, statement, updateRow } from "../../platform/statement";
import { settledCharges } from "../payments/charges";
import type { Booking } from "./tables";

/** A booking with its `Bill`: what its moves are decided on, as `withBooking` hands it over. */
export type LockedBooking = Awaited<ReturnType<typeof selectBooking>>[number];

/** Names a booking. With a guest's id, anyone else's booking is not found. */
export interface BookingKey {
  id: string;
  guestId?: string;
}

export interface BookingCall {
  params: { id: string };
  viewer: Viewer;
}

/** A host's permission has been checked before their route runs. */
export const keyFor = (party: Party, { params: { id }, viewer }: BookingCall): BookingKey =>
  party === "guest" ? { id, guestId: viewer.id } : { id };

export function ensureVisible<Found extends Pick<Booking, "guestId">>(
  booking: Found | undefined,
  { guestId = booking?.guestId }: BookingKey,
): Found {
  if (!booking || booking.guestId !== guestId) throw notFound("booking");
  return booking;
}

export async function findBooking(db: Db, key: BookingKey): Promise<LockedBooking> {
  return ensureVisible((await selectBooking(db, key))[0], key);
}

/** One transaction on one locked booking, with the time read after the lock. */
export function withBooking<Result>(
  { db, clock }: Deps,
  key: BookingKey,
  work: (tx: Tx, booking: LockedBooking, now: Date) => Promise<Result>,
) {
  return db.transaction().execute(async (tx) => work(tx, await lockBooking(tx, key), clock.now()));
}

/** A booking's lock is its property's, since every change to either takes that first. */
async function lockBooking(tx: Tx, key: BookingKey): Promise<LockedBooking> {
  await lockPropertyOf(tx, key);
  return findBooking(tx, key);
}

const lockPropertyOf = command<{ id: string }>((db, arg) => {
  const itsProperty = db.selectFrom("bookings").select("propertyId").where("id", "=", arg("id"));
  return db.selectFrom("properties").select("id").where("id", "=", itsProperty).forNoKeyUpdate();
});

export const updateBooking = (db: Db, id: string, changes: Updateable<Tables["bookings"]>) =>
  updateRow(db, "bookings", id, changes);

/** Of a row of `bookings`, as a lateral join: the money that its bill has received and returned. */
const moneyOnBill = (db: Db) =>
  settledCharges(db)
    .select([
      sql<Paise>`coalesce(sum(payments.amount - excess), 0)`.as("paid"),
      sql<Paise>`coalesce(sum(payments.refunded - excess), 0)`.as("returned"),
    ])
    .where("charges.bookingId", "=", sql<string>`bookings.id`)
    .as("money");

// prettier-ignore
const columns = [
  "bookings.id", "bookings.reference", "bookings.propertyId", "bookings.propertyName",
  "bookings.ownerId", "bookings.guestId", "bookings.status", "bookings.guests",
  "bookings.checkIn", "bookings.checkOut", "bookings.startsAt", "bookings.endsAt",
  "bookings.instantBook", "bookings.terms", "bookings.absorbed", "bookings.cancellationFee",
  "bookings.soldAt", "bookings.expiresAt", "bookings.earnedAt", "bookings.createdAt",
  "bookings.slotName", "bookings.visitors", "bookings.revision", "bookings.changeRefunds",
  "bookings.leastKept", "bookings.balanceDueAt", "bookings.tax",
  "bill.lines", "money.paid", "money.returned",
] as const;

export const bookingsWithBills = (db: Db) =>
  db
    .selectFrom("bookings")
    .innerJoin("billRevisions as bill", (join) =>
      join
        .onRef("bill.bookingId", "=", "bookings.id")
        .onRef("bill.revision", "=", "bookings.revision"),
    )
    .crossJoinLateral(moneyOnBill(db))
    .select(columns);

const selectBooking = statement<{ id: string }>()((db, arg) =>
  bookingsWithBills(db).where("bookings.id", "=", arg("id")),
);
