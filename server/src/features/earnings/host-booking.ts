import { isOpen } from "@amrai/core/lifecycle";
import type { Paise } from "@amrai/core/money";
import { ownerSharePercent } from "@amrai/core/pricing";
import type { Deps } from "../../platform/deps";
import { notFound } from "../../platform/errors";
import { statement } from "../../platform/statement";
import { readBooking } from "../bookings/read-booking";
import { takenElsewhere } from "../bookings/taken-elsewhere";
import { isBookingsOwn, isUnsent } from "../payouts/payout-rows";
import { phoneConfirmed } from "./requests";

type GuestAndPayout = Awaited<ReturnType<typeof selectGuestAndPayout>>[number];

export async function hostBooking(deps: Deps, ownerId: string, id: string) {
  const booking = await readBooking(deps, { id, ownerId });
  const [more] = await selectGuestAndPayout(deps.db, { id });
  // A hold that was never paid is the guest's business alone.
  if (!more) throw notFound("booking");

  const now = deps.clock.now();
  return {
    ...booking,
    guestName: more.guestName,
    phoneConfirmed: more.phoneConfirmed,
    takenElsewhere: more.takenElsewhere,
    contactPhone: booking.arrival ? booking.contactPhone : null,
    earningLines: earningLines(booking),
    payout: more.status && { ...more, status: more.status, waitingFor: waitingFor(more) },
    actions: (["accept", "reject", "ownerCancel"] as const).filter((move) =>
      isOpen(move, booking, now),
    ),
  };
}

function earningLines(
  sale: Record<"total" | "serviceFee" | "refundAmount" | "ownerPayout", Paise>,
) {
  const stay = sale.total - sale.serviceFee;
  const refunded = Math.min(stay, sale.refundAmount);
  return [
    { label: "Your price for the stay", amount: stay },
    { label: "Refunded from that", amount: -refunded },
    { label: `Amrai's ${100 - ownerSharePercent}%`, amount: sale.ownerPayout + refunded - stay },
  ].filter((line) => line.amount !== 0);
}

function waitingFor({ status, held, kycStatus }: GuestAndPayout) {
  if (!status || !isUnsent({ status })) return null;
  if (held) return "staff" as const;
  return kycStatus === "verified" ? null : ("bank_details" as const);
}

const selectGuestAndPayout = statement<{ id: string }>()((db, arg) =>
  db
    .selectFrom("bookings")
    .innerJoin("users", "users.id", "bookings.guestId")
    .leftJoin("payouts", (join) =>
      join.onRef("payouts.bookingId", "=", "bookings.id").on(isBookingsOwn),
    )
    .leftJoin("kyc", "kyc.userId", "bookings.ownerId")
    .select(["users.name as guestName", phoneConfirmed, takenElsewhere, "kyc.status as kycStatus"])
    .select(["payouts.status", "amount", "deducted", "held", "bankReference", "paidAt"])
    .where("bookings.id", "=", arg("id"))
    .where("paymentId", "is not", null)
    .$narrowType<{ amount: Paise; deducted: Paise }>(),
);
