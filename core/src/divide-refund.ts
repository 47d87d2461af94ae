import { rupees, sum } from "./money";
import type { Paise } from "./money";

/** Razorpay's smallest refund. */
export const leastRefund = rupees(1);

interface Payment {
  id: string;
  payerId: string;
  /** What has not yet been returned of it. */
  inHand: Paise;
}

type Part = Payment & { amount: Paise };

/**
 * Says which payments a refund goes back to: among payers in proportion to what we have of each
 * one's money, and for one payer newest first. The payments come oldest first.
 */
export function divideRefund(refund: Paise, payments: readonly Payment[]) {
  const inHand = inHandOf(payments);
  if (refund > inHand) throw new RangeError("A refund is larger than the money in hand.");
  if (refund === 0) return [];

  const parts: Part[] = [];
  for (const payerId of new Set(payments.map((payment) => payment.payerId))) {
    const theirs = payments.filter((payment) => payment.payerId === payerId);
    // Rounding the running total, and not each share, makes the shares add up to the paisa.
    const soFar = Math.round((refund * inHandOf([...parts, ...theirs])) / inHand);
    let share = soFar - sum(parts.map(({ amount }) => amount));
    for (const payment of theirs.reverse()) {
      const amount = Math.min(share, payment.inHand);
      parts.push({ ...payment, amount });
      share -= amount;
    }
  }
  joinSmallParts(parts);
  return parts.flatMap(({ id, amount }) => (amount > 0 ? [{ paymentId: id, amount }] : []));
}

/** A part that is too small to send joins the largest one whose payment has room for it. */
function joinSmallParts(parts: Part[]) {
  const largestFirst = [...parts].sort((a, b) => b.amount - a.amount);
  for (const small of parts) {
    if (small.amount >= leastRefund) continue;
    const larger = largestFirst.find(
      (part) => part !== small && part.amount > 0 && part.amount + small.amount <= part.inHand,
    );
    if (!larger) continue;
    larger.amount += small.amount;
    small.amount = 0;
  }
}

const inHandOf = (payments: readonly Payment[]) => sum(payments.map(({ inHand }) => inHand));
