import { after, minuteMs } from "@amrai/core/dates";
import { isOpen } from "@amrai/core/lifecycle";
import type { Deps } from "../../platform/deps";
import { invalid } from "../../platform/errors";
import { sweepBatch, sweepEach } from "../../platform/jobs";
import { countAgainstLimit } from "../../platform/rate-limits";
import type { RateLimit } from "../../platform/rate-limits";
import { updateCharge } from "../payments/charges";
import { unlessRefused, unlessUnanswered } from "../payments/gateway-failures";
import { withBooking } from "./booking-rows";
import type { BookingKey } from "./booking-rows";
import { lapseIfDue } from "./end-hold";
import { makeMove } from "./make-move";
import { nextOrderCheck } from "./order-checks";
import { readBooking } from "./read-booking";
import { settlePayment } from "./settle-payment";

const recheckMinutes = 5;
/** After so many, a sweep stops asking: each can take a whole timeout, and other work is waiting. */
const mostUnanswered = 8;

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
    const answer = await settleOrder(deps, orderId).catch(unlessUnanswered);
    await withBooking(deps, key, async (tx, booking, now) => {
      if (answer === "quiet" && isOpen("release", booking, now)) {
        await makeMove(tx, booking, "release", { now, reason: "The payment was not completed." });
      } else {
        await lapseIfDue(tx, booking, now);
      }
    });
  }
  return readBooking(deps, key);
}

/** Finds the payments that no app and no webhook reported, and ends the holds that had none. */
export async function checkDueOrders(deps: Deps) {
  const due = await deps.db
    .selectFrom("charges")
    .innerJoin("bookings", "bookings.id", "charges.bookingId")
    .select(["charges.id", "bookingId", "orderId", "status", "dueAt", "paymentId"])
    .select("charges.createdAt")
    .where("checkOrderAt", "<=", deps.clock.now())
    .orderBy("checkOrderAt")
    .orderBy("charges.createdAt")
    .limit(sweepBatch)
    .execute();

  let unanswered = 0;
  await sweepEach(deps, due, async (charge) => {
    const { id, bookingId, orderId, status, dueAt } = charge;
    // The time of asking, so that a hold never lapses on an answer from before its deadline.
    const now = deps.clock.now();
    const answer =
      unanswered < mostUnanswered
        ? await settleOrder(deps, orderId).catch(unlessUnanswered)
        : undefined;
    if (!answer) unanswered += 1;
    if (status === "pending_payment" && dueAt <= now) {
      await withBooking(deps, { id: bookingId }, lapseIfDue);
    }
    const planned = nextOrderCheck(charge, now);
    const soon = after(now, recheckMinutes * minuteMs);
    const keepsPlan = answer !== undefined || (planned !== null && planned < soon);
    await updateCharge(deps.db, id, { checkOrderAt: keepsPlan ? planned : soon });
  });
}

async function settleOrder(deps: Deps, orderId: string) {
  const payments = (await deps.payments.orderPayments(orderId).catch(unlessRefused)) ?? [];
  const oldestFirst = payments.toSorted((a, b) => a.createdAt.getTime() - b.createdAt.getTime());
  for (const payment of oldestFirst) await settlePayment(deps, payment);
  return payments.some(({ status }) => status === "under_way") ? "under_way" : "quiet";
}
