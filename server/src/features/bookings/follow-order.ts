import { canPay } from "@amrai/core/lifecycle";
import type { Deps } from "../../platform/deps";
import { invalid } from "../../platform/errors";
import { countAgainstLimit } from "../../platform/rate-limits";
import type { RateLimit } from "../../platform/rate-limits";
import { noteAttempts } from "../payments/charges";
import { unlessUnanswered } from "../payments/gateway-failures";
import { withBooking } from "./booking-rows";
import type { BookingKey } from "./booking-rows";
import { lapseIfDue } from "./end-hold";
import { makeMove } from "./make-move";
import { noteProof } from "./proof-of-payment";
import { readBooking } from "./read-booking";
import { settleOrder, settlePayment } from "./settle-payment";

/** Each report costs a call to Razorpay, whose own limits we all share. */
const reports: RateLimit = {
  name: "payment-reports",
  most: 60,
  minutes: 1,
  message: "We are still checking your payment. Try again in a minute.",
};

/** The sheet says that it succeeded. Only Razorpay's own answer decides whether money arrived. */
export async function confirmPayment(
  deps: Deps,
  key: BookingKey,
  proof: { paymentId: string; signature: string },
) {
  const { orderId } = await readBooking(deps, key);
  if (!deps.payments.verifyCheckoutSignature({ ...proof, orderId })) {
    throw invalid("signature", "We couldn't verify that payment.");
  }
  await noteProof(deps, orderId);
  await countAgainstLimit(deps, reports, key.id);
  await deps.payments
    .fetchPayment(proof.paymentId)
    .then((payment) => settlePayment(deps, payment))
    .catch(unlessUnanswered);
  return readBooking(deps, key);
}

/** The sheet closed. If a payment may still come, the hold keeps to its deadline. */
export async function releaseIfUnpaid(deps: Deps, key: BookingKey) {
  const { orderId, status } = await readBooking(deps, key);
  await countAgainstLimit(deps, reports, key.id);
  if (status === "pending_payment") {
    const order = await settleOrder(deps, orderId).catch(unlessUnanswered);
    // While Razorpay can't say, the guest may have paid.
    if (order?.wasAttempted ?? true) await noteAttempts(deps.db, [orderId]);
    await withBooking(deps, key, async (tx, booking, now) => {
      if (order && !order.isUnderWay && canPay(booking, now)) {
        await makeMove(tx, booking, "release", { now, reason: "The payment was not completed." });
      } else {
        await lapseIfDue(tx, booking, now);
      }
    });
  }
  return readBooking(deps, key);
}
