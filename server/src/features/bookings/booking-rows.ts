import type { Party } from "@amrai/core/lifecycle";
import type { Updateable } from "kysely";
import type { Db, Tables, Tx } from "../../platform/database";
import type { Deps } from "../../platform/deps";
import { notFound } from "../../platform/errors";
import { statement } from "../../platform/statement";
import { lockProperty } from "../listings/lock-property";
import type { Booking } from "./tables";

/** What a booking's moves are decided on. */
export const bookingColumns = [
  "bookings.id",
  "bookings.reference",
  "bookings.propertyId",
  "bookings.propertyName",
  "bookings.ownerId",
  "bookings.guestId",
  "bookings.status",
  "bookings.checkIn",
  "bookings.checkOut",
  "bookings.startsAt",
  "bookings.endsAt",
  "bookings.guests",
  "bookings.policy",
  "bookings.instantBook",
  "bookings.serviceFee",
  "bookings.total",
  "bookings.ownerPayout",
  "bookings.orderId",
  "bookings.paymentId",
  "bookings.expiresAt",
  "bookings.earnedAt",
  "bookings.createdAt",
] as const;

type Unqualified<Column> = Column extends `bookings.${infer Name}` ? Name : never;
export type LockedBooking = Pick<Booking, Unqualified<(typeof bookingColumns)[number]>>;

/** Names a booking. With a party's id, anyone else's booking is not found. */
export type BookingKey = { id: string } & Partial<Record<`${Party}Id`, string>>;

export function ensureVisible<Found extends Pick<Booking, "guestId" | "ownerId">>(
  booking: Found | undefined,
  { guestId = booking?.guestId, ownerId = booking?.ownerId }: BookingKey,
): Found {
  if (!booking || booking.guestId !== guestId || booking.ownerId !== ownerId)
    throw notFound("booking");
  return booking;
}

export async function findBooking(db: Db, key: BookingKey): Promise<LockedBooking> {
  return ensureVisible((await selectBooking(db, key))[0], key);
}

/** A booking's lock is its property's, since every change to either takes that first. */
export async function lockBooking(tx: Tx, key: BookingKey): Promise<LockedBooking> {
  await lockProperty(tx, (await findBooking(tx, key)).propertyId);
  return findBooking(tx, key);
}

/** One transaction on one locked booking, with the time read after the lock. */
export function withBooking<Result>(
  { db, clock }: Deps,
  key: BookingKey,
  work: (tx: Tx, booking: LockedBooking, now: Date) => Promise<Result>,
) {
  return db.transaction().execute(async (tx) => work(tx, await lockBooking(tx, key), clock.now()));
}

export async function updateBooking(db: Db, id: string, changes: Updateable<Tables["bookings"]>) {
  await db.updateTable("bookings").set(changes).where("id", "=", id).execute();
}

const selectBooking = statement<{ id: string }>()((db, arg) =>
  db.selectFrom("bookings").select(bookingColumns).where("id", "=", arg("id")),
);
