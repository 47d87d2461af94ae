import { formatRupees } from "@amrai/core/money";
import type { Paise } from "@amrai/core/money";
import { counted, formatInstant } from "@amrai/core/wording";
import { sql } from "kysely";
import type { Db } from "../../platform/database";
import { attentionSource } from "./attention-source";
import { actionsOn } from "./open-actions";

const isComing = sql<boolean>`bookings.status in ('requested', 'confirmed')`;

/** The last thing that staff did to a suspended listing was to suspend it. */
const suspended = (db: Db) =>
  db.selectFrom(
    db
      .selectFrom("properties")
      .select(["id", "name", "ownerId", "suspensionReason"])
      .select(
        sql<Date>`coalesce(
          (select max(created_at) from staff_actions where subject_id = properties.id::text),
          properties.created_at)`.as("suspendedAt"),
      )
      .where("status", "=", sql.lit("suspended"))
      .as("listing"),
  );

/** A suspended listing is listed for as long as a guest or a payout hangs on it. */
export const suspendedListings = attentionSource({
  select: (db) =>
    suspended(db)
      .crossJoinLateral(
        sql<{ stays: number; held: Paise }>`(
          select count(*) filter (where ${isComing}) as stays, coalesce(sum(payouts.amount), 0) as held
          from bookings left join payouts
            on booking_id = bookings.id and payouts.status in ('scheduled', 'failed', 'reversed')
          where property_id = listing.id)`.as("stakes"),
      )
      .select(["id", "name", "ownerId", "suspensionReason", "stays", "held"])
      .where((eb) => eb("stays", ">", 0).or("held", ">", 0)),
  orderBy: ["suspendedAt", "id"],
  present: ({ id, name, ownerId, suspensionReason, stays, held }) => ({
    kind: "suspension",
    title: "A suspended listing has stays or payouts",
    subject: name,
    propertyId: id,
    concerns: [ownerId],
    details: [
      ...(suspensionReason ? [`Suspended because: ${suspensionReason}`] : []),
      ...(stays > 0 ? [`It has ${counted(stays, "coming stay")}, each on this list.`] : []),
      `${held > 0 ? `Payouts of ${formatRupees(held)} are` : "Any payout will be"} held until the suspension is lifted.`,
    ],
    actions: actionsOn({ id }, "liftSuspension"),
  }),
});

export const staysAtSuspendedListings = attentionSource({
  select: (db) =>
    suspended(db)
      .innerJoin("bookings", "bookings.propertyId", "listing.id")
      .select(["bookings.id as bookingId", "total as amount", "status", "startsAt"])
      .where(isComing),
  orderBy: ["suspendedAt", "bookings.id"],
  present: ({ status, startsAt, ...stay }) => ({
    ...stay,
    kind: "suspension",
    title: "A guest is booked at a suspended listing",
    details: [
      `Check-in: ${formatInstant(startsAt)}.`,
      status === "requested"
        ? "The owner can't accept this request, so it will lapse with a full refund."
        : "The booking stands. Decide whether the stay is safe, or cancel it with a refund.",
    ],
    actions: [],
  }),
});
