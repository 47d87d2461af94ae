import type { Booking as Reply } from "@amrai/core/contract/bookings";
import { addDays, dateInIndia } from "@amrai/core/dates";
import { isOpen, isReviewable, moves } from "@amrai/core/lifecycle";
import { sum } from "@amrai/core/money";
import { refundCauses, refundStepsAhead } from "@amrai/core/refunds";
import { jsonArrayFrom } from "kysely/helpers/postgres";
import type { Deps } from "../../platform/deps";
import type { Unsent } from "../../platform/http/endpoint";
import { statement } from "../../platform/statement";
import { coverOf } from "../listings/cover";
import { ensureVisible, bookingColumns } from "./booking-rows";
import type { BookingKey } from "./booking-rows";

/** Razorpay's "5 to 10 working days". */
const refundArrivalDays = 14;

export type BookingRow = Awaited<ReturnType<typeof selectBooking>>[number];

/** A booking as its guest sees it. The owner's and the staff's pages start from the same. */
export async function readBooking(deps: Deps, key: BookingKey) {
  return presentBooking(deps, ensureVisible((await selectBooking(deps.db, key))[0], key));
}

export function presentBooking({ clock, payments }: Deps, row: BookingRow) {
  const now = clock.now();
  const showsArrival = ["confirmed", "completed"].includes(row.status) && row.address !== "";
  // Spreading this many fields is several times slower than assigning them.
  const own: Omit<BookingRow, keyof ReturnType<typeof moneyOf>> = row;
  return Object.assign(own, row.breakdown, moneyOf(row), {
    cover: coverOf(row),
    paymentKeyId: payments.keyId,
    refundSteps: refundStepsAhead(row, now),
    arrival: showsArrival ? row : null,
    actions: actionsOf(row, now),
    timeline: row.moves.map(({ move, reason, at }) => ({
      move,
      reason,
      status: moves[move].to,
      at: new Date(at),
    })),
  }) satisfies Unsent<Reply>;
}

/** `paymentId` and the refund's figures are those of the booking's own payment, not of a repeat. */
function moneyOf(row: BookingRow) {
  const paymentId = row.paymentId ?? row.payments[0]?.id ?? null;
  const own = row.refunds.filter((refund) => refund.payment === paymentId);
  const worst = (["failed", "pending", "done"] as const).find((status) =>
    own.some((refund) => refund.status === status),
  );
  return {
    paymentId,
    sold: row.paymentId !== null,
    refundAmount: sum(own.map((refund) => refund.amount)),
    refundStatus: worst ?? ("none" as const),
    payments: row.payments.map((paid) => ({ ...paid, capturedAt: new Date(paid.at) })),
    refunds: row.refunds.map((refund) => ({
      ...refund,
      why: refundCauses[refund.cause],
      bankReference: refund.reference,
      createdAt: new Date(refund.at),
      expectedBy:
        refund.status === "failed"
          ? null
          : addDays(dateInIndia(new Date(refund.done ?? refund.at)), refundArrivalDays),
    })),
  };
}

function actionsOf(row: BookingRow, now: Date) {
  const actions: Reply["actions"] = [];
  if (isOpen("release", row, now)) actions.push("pay");
  if (isOpen("withdraw", row, now)) actions.push("withdraw");
  if (isOpen("guestCancel", row, now)) actions.push("cancel");
  if (!row.reviewed && isReviewable(row, now)) actions.push("review");
  return actions;
}

// Keys inside JSON are not turned back into camel case, so each is one word.
const selectBooking = statement<{ id: string }>()((db, arg) =>
  db
    .selectFrom("bookings")
    .innerJoin("properties", "properties.id", "bookings.propertyId")
    .innerJoin("users as host", "host.id", "bookings.ownerId")
    .select(bookingColumns)
    .select(["slotName", "visitors", "occasion", "note", "breakdown", "cancelledBy"])
    .select(["bookings.contactPhone", "bookings.rules", "bookings.partyRules"])
    .select(["bookings.town", "bookings.address", "bookings.lat", "bookings.lng"])
    .select(["coverPhotoId", "coverPlaceholder", "directions", "properties.contactPhone as phone"])
    .select((eb) => [
      "host.name as hostName",
      eb
        .exists(eb.selectFrom("reviews").select("id").whereRef("bookingId", "=", "bookings.id"))
        .as("reviewed"),
      jsonArrayFrom(
        eb
          .selectFrom("bookingMoves as m")
          .select(["m.move", "m.reason", "m.madeAt as at"])
          .whereRef("m.bookingId", "=", "bookings.id")
          .orderBy("m.id"),
      ).as("moves"),
      jsonArrayFrom(
        eb
          .selectFrom("payments as p")
          .select(["p.id", "p.amount", "p.method", "p.capturedAt as at"])
          .whereRef("p.bookingId", "=", "bookings.id")
          .orderBy("p.capturedAt"),
      ).as("payments"),
      jsonArrayFrom(
        eb
          .selectFrom("refunds as r")
          .innerJoin("payments as p", "p.id", "r.paymentId")
          .select(["r.id", "r.paymentId as payment", "r.amount", "r.status", "r.cause"])
          .select(["r.bankReference as reference", "r.createdAt as at", "r.doneAt as done"])
          .whereRef("p.bookingId", "=", "bookings.id")
          .orderBy("r.createdAt"),
      ).as("refunds"),
    ])
    .where("bookings.id", "=", arg("id")),
);
