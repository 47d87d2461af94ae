import { formatRupees } from "@amrai/core/money";
import type { Paise } from "@amrai/core/money";
import { t } from "@amrai/core/translate";
import type { Db, Tx } from "../../platform/database";
import type { Deps } from "../../platform/deps";
import type { GatewayDispute } from "../../ports/payments";
import { findBooking } from "../bookings/booking-rows";
import { sentences, stayFacts, whatItIsFor } from "../bookings/notice-facts";
import type { StayFacts } from "../bookings/notice-facts";
import { tell } from "../bookings/notices";
import { noticeWords } from "../notifications/wording";
import { wakeRefunds } from "../payments/pursue-refund";
import { lockPayment, recordOutsideRefund } from "../payments/outside-refunds";
import { refunds } from "../payments/refunds";
import { wakePayouts } from "../payouts/pursue-payout";
import { transferOf } from "../transfers/take-in";
import type { GatewayRecord } from "../transfers/transfer-kind";

const isOpen = (status?: GatewayDispute["status"]) =>
  status === "open" || status === "under_review";

/** Takes in each dispute that is new or has changed, in case its webhook never came. */
export async function lookAtDisputes(deps: Deps) {
  for await (const dispute of deps.payments.disputes()) {
    const known = await findDispute(deps.db, dispute.id);
    const isSame =
      known?.status === dispute.status && known.respondBy.getTime() === dispute.respondBy.getTime();
    if (!isSame) await noteDispute(deps, dispute);
  }
}

/**
 * Takes in what Razorpay has just said of a dispute. While it is open, its row holds the booking's
 * payout and the payment's refunds. What a lost one takes from us counts as refunded.
 */
export function noteDispute({ db, clock }: Deps, dispute: GatewayDispute) {
  const { amountDeducted, ...facts } = dispute;
  return db.transaction().execute(async (tx) => {
    const payment = await lockPayment(tx, dispute.paymentId);
    if (!payment) return;
    const { bookingId } = payment;
    const now = clock.now();
    const wasOpen = isOpen((await findDispute(tx, dispute.id))?.status);
    await tx
      .insertInto("disputes")
      .values({ ...facts, bookingId })
      .onConflict((clash) => clash.column("id").doUpdateSet(facts))
      .execute();

    const record = deductionOf(dispute.id, amountDeducted);
    if (
      dispute.status === "lost" &&
      amountDeducted > 0 &&
      !(await transferOf(refunds, tx, record))
    ) {
      await recordOutsideRefund(refunds, tx, { payment, record, cause: "dispute" }, now);
    }
    if (wasOpen && !isOpen(dispute.status)) {
      await wakeRefunds(tx, payment.id, now);
      if (bookingId) await wakePayouts(tx, { id: bookingId }, now);
    } else if (bookingId && !wasOpen && isOpen(dispute.status)) {
      await tellOwner(tx, bookingId, dispute, now);
    }
  });
}

const findDispute = (db: Db, id: string) =>
  db.selectFrom("disputes").select(["status", "respondBy"]).where("id", "=", id).executeTakeFirst();

const deductionOf = (id: string, amount: number): GatewayRecord => ({
  id,
  amount,
  status: "paid",
  receipt: null,
  bankReference: null,
  trouble: null,
  failure: null,
});

async function tellOwner(tx: Tx, id: string, { amount }: GatewayDispute, now: Date) {
  const booking = await findBooking(tx, { id });
  if (!booking.soldAt || booking.cancellationFee === 0) return;
  const words = paymentDisputed({ stay: stayFacts(booking, now), amount });
  await tell(tx, booking, "owner", { ...words, type: "payment_disputed", to: "see_earnings" }, now);
}

const paymentDisputed = noticeWords(
  "payment_disputed",
  ({ stay, amount }: { stay: StayFacts; amount: Paise }) => ({
    title: t("A guest has disputed {amount} with their bank", { amount: formatRupees(amount) }),
    body: sentences(
      whatItIsFor(stay),
      t("We will answer the bank. If its payout has not left, it waits for the bank's decision."),
    ),
  }),
);
