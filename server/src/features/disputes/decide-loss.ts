import { formatRupees } from "@amrai/core/money";
import type { Paise } from "@amrai/core/money";
import { t } from "@amrai/core/translate";
import type { Deps } from "../../platform/deps";
import { conflict, notFound } from "../../platform/errors";
import { logOnBooking } from "../audit/log-staff-action";
import type { StaffRequest } from "../audit/log-staff-action";
import { updateBooking, withBooking } from "../bookings/booking-rows";
import { openChangeOf } from "../bookings/changes/change-rows";
import { dropOpenChange } from "../bookings/changes/end-change";
import { sentences, stayFacts, whatItIsFor } from "../bookings/notice-facts";
import type { StayFacts } from "../bookings/notice-facts";
import { tell } from "../bookings/notices";
import { reviseShares } from "../bookings/share-out";
import { noticeWords } from "../notifications/wording";
import { markRefundExplained } from "../payments/pursue-refund";
import { wakePayouts } from "../payouts/pursue-payout";

/** The owner's share falls as it would after any refund. */
export const shareLoss = (deps: Deps, request: StaffRequest) => decideLoss(deps, request, "shared");

/** The owner earns as if the money had stayed. */
export const absorbLoss = (deps: Deps, request: StaffRequest) =>
  decideLoss(deps, request, "absorbed");

/** Says who bears a lost dispute or a refund from Razorpay's dashboard, which ends its holds. */
// Not translated: for staff.
async function decideLoss(deps: Deps, { id, ...who }: StaffRequest, how: "shared" | "absorbed") {
  const findLoss = (db = deps.db) =>
    db
      .selectFrom("refunds")
      .innerJoin("payments", "payments.id", "refunds.paymentId")
      .leftJoin("charges", "charges.paymentId", "payments.id")
      .select(["payments.bookingId", "refunds.paymentId", "unexplained"])
      .select((eb) => eb("charges.id", "is not", null).as("isOnBill"))
      .where("refunds.id", "=", id)
      .executeTakeFirst();
  const bookingId = (await findLoss())?.bookingId;
  if (!bookingId) throw notFound("refund");

  await withBooking(deps, { id: bookingId }, async (tx, booking, now) => {
    const { unexplained: lost = 0, paymentId, isOnBill } = (await findLoss(tx)) ?? {};
    const loss = formatRupees(lost);
    const action =
      how === "shared"
        ? `Shared a loss of ${loss} with the owner`
        : `Let Amrai bear a loss of ${loss}`;
    await logOnBooking(tx, { ...who, action, subjectId: bookingId }, now);
    if (lost === 0) throw conflict("decided", "There is nothing left to decide about this refund.");

    if (!isOnBill) {
      // The money was for a change that has not been made, so it was still the guest's and nobody
      // has lost it. The change can't go ahead without it.
      const change = await openChangeOf(tx, bookingId);
      if (change?.paymentId === paymentId) await dropOpenChange(tx, booking, now);
    } else if (how === "absorbed") {
      await updateBooking(tx, bookingId, { absorbed: booking.absorbed + lost });
    }
    await markRefundExplained(tx, id, now);
    const share = await reviseShares(tx, bookingId, now);
    await wakePayouts(tx, { id: bookingId }, now);

    const notice = {
      type: "loss_decided",
      to: "see_earnings" as const,
      ...lossDecided({
        stay: stayFacts(booking, now),
        lost,
        share,
        isAbsorbed: how === "absorbed",
      }),
    };
    if (isOnBill && booking.cancellationFee !== 0) await tell(tx, booking, "owner", notice, now);
  });
}

const lossDecided = noticeWords(
  "loss_decided",
  (facts: { stay: StayFacts; lost: Paise; share: Paise; isAbsorbed: boolean }) => ({
    title: t("{amount} went back to a guest", { amount: formatRupees(facts.lost) }),
    body: sentences(
      whatItIsFor(facts.stay),
      facts.isAbsorbed && t("Amrai bears that loss."),
      t("Your share is {amount}.", { amount: formatRupees(facts.share) }),
    ),
  }),
);
