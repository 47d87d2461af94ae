import { canPay } from "@amrai/core/lifecycle";
import { t, translated } from "@amrai/core/translate";
import type { Deps } from "../../platform/deps";
import { invalid } from "../../platform/errors";
import { countAgainstLimit } from "../../platform/rate-limits";
import type { RateLimit } from "../../platform/rate-limits";
import { stockWords } from "../../platform/stock-words";
import { chargesOf, noteAttempts, unpaidCharges } from "../payments/charges";
import { unlessUnanswered } from "../payments/gateway-failures";
import { findBooking, withBooking } from "./booking-rows";
import type { BookingKey } from "./booking-rows";
import { endChange, lapseChangeIfDue } from "./changes/end-change";
import { lapseIfDue } from "./end-hold";
import { makeMove } from "./make-move";
import { noteProof } from "./proof-of-payment";
import { readBooking } from "./read-booking";
import { settleOrder, settlePayment } from "./settle-payment";

/** Each report costs a call to Razorpay, whose own limits we all share. */
const reports: RateLimit = translated(() => ({
  name: "payment-reports",
  most: 60,
  minutes: 1,
  message: t("We are still checking your payment. Try again in a minute."),
}));

export interface Proof {
  paymentId: string;
  signature: string;
}

export async function confirmPayment(deps: Deps, key: BookingKey, proof: Proof) {
  await takeInProof(deps, (await findBooking(deps.db, key)).id, proof);
  return readBooking(deps, key);
}

/** The sheet says that it succeeded. Only Razorpay's own answer decides whether money arrived. */
export async function takeInProof(deps: Deps, bookingId: string, proof: Proof) {
  const signed = (await chargesOf(deps.db, bookingId).execute()).find(({ orderId }) =>
    deps.payments.verifyCheckoutSignature({ ...proof, orderId }),
  );
  if (!signed) throw invalid("signature", t("We couldn't verify that payment."));
  await noteProof(deps, signed.orderId);
  await countAgainstLimit(deps, reports, bookingId);
  await deps.payments
    .fetchPayment(proof.paymentId)
    .then((payment) => settlePayment(deps, payment))
    .catch(unlessUnanswered);
}

/** The sheet closed. If a payment may still come, a hold or an unpaid change keeps to its deadline. */
export async function releaseIfUnpaid(deps: Deps, key: BookingKey) {
  const { id, status } = await findBooking(deps.db, key);
  await countAgainstLimit(deps, reports, id);
  const isHeld = status === "pending_payment";
  const charges = await (isHeld ? chargesOf(deps.db, id).execute() : unpaidCharges(deps.db, id));
  const charge = charges.find(({ payerId }) => payerId);
  if (charge && (isHeld || status === "confirmed")) {
    const order = await settleOrder(deps, charge.orderId).catch(unlessUnanswered);
    // While Razorpay can't say, the guest may have paid.
    if (order?.wasAttempted ?? true) await noteAttempts(deps.db, [charge.orderId]);
    const isUnpaid = order && !order.isUnderWay;
    await withBooking(deps, key, async (tx, booking, now) => {
      const change = charge.changeId && (await lapseChangeIfDue(tx, booking, now));
      // Proof of a payment can have come since Razorpay answered.
      const awaitsPayment = change && change.status === "awaiting_payment" && !change.isBeingPaid;
      if (isUnpaid && awaitsPayment && change.id === charge.changeId) {
        await endChange(tx, booking, change, { status: "withdrawn" }, now);
      } else if (isUnpaid && canPay(booking, now)) {
        await makeMove(tx, booking, "release", { now, reason: stockWords.paymentIncomplete });
      } else {
        await lapseIfDue(tx, booking, now);
      }
    });
  }
  return readBooking(deps, key);
}
