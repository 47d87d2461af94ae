import { reckon } from "@amrai/core/bill";
import { moves, openMoves } from "@amrai/core/lifecycle";
import type { Paise } from "@amrai/core/money";
import type { Bearer } from "@amrai/core/problems";
import { isTaxed } from "@amrai/core/tax/reckon-tax";
import { nothingWithheld, transferOf } from "@amrai/core/tax/withholding";
import type { Deps } from "../../platform/deps";
import { findBooking } from "../bookings/booking-rows";
import { feeFor } from "../bookings/make-move";
import { isUnsent } from "../payouts/payout-rows";
import { withheldFrom } from "../tax/withhold";

export async function previewRefund(
  { db, clock }: Deps,
  id: string,
  amount: Paise,
  bearer?: Bearer,
) {
  const booking = await findBooking(db, { id });
  const now = clock.now();
  const [cancellation] = bearer ? [] : openMoves("staff", booking, now);
  const cancellationFee = cancellation
    ? feeFor(moves[cancellation], booking, amount, now)
    : booking.cancellationFee;
  const absorbed = booking.absorbed + (bearer === "amrai" ? amount : 0);
  const refunded = { ...booking, cancellationFee, absorbed, returned: booking.returned + amount };
  const { ownerPayout } = reckon(refunded, now);
  const withheld = isTaxed(refunded) ? await withheldFrom(db, refunded, now) : nothingWithheld;

  const payout = await db
    .selectFrom("payouts")
    .select(["share", "amount", "status"])
    .where("bookingId", "=", id)
    .where("extra", "=", 0)
    .executeTakeFirst();
  const alreadyTheirs = payout ? payout.share - (isUnsent(payout) ? payout.amount : 0) : 0;
  return { ownerPayout, ownerOwes: Math.max(0, alreadyTheirs - transferOf(ownerPayout, withheld)) };
}
