import { deadlineOf, reckon } from "./bill";
import type { Bill } from "./bill";
import { after, hourMs } from "./dates";
import { rupees } from "./money";
import type { Paise } from "./money";
import { refundStepsOf } from "./show-bill";

/** A balance can be left only while the policy's first deadline is at least this far off. */
export const balanceNoticeHours = 72;
const reminderHours = [72, 24, 3];

/** What most banks let one UPI payment carry. */
export const upiLimit = rupees(1_00_000);
/** Razorpay's smallest payment. */
export const leastPayment = rupees(1);

export const hasTimeForBalance = (bill: Bill, now: Date): boolean =>
  after(now, balanceNoticeHours * hourMs) <= deadlineOf(bill);

/** A quarter of the total, or what is kept if that is more, so that the owner risks nothing. */
export function leastAdvance(bill: Bill, now: Date): Paise {
  const { total, kept } = reckon(bill, now);
  return Math.max(rupees(Math.ceil(total / rupees(4))), kept);
}

/** The advance that an unpaid bill can be bought with, if any. */
export function advanceOn(bill: Bill, now: Date) {
  if (!hasTimeForBalance(bill, now)) return null;
  const partPaid = { ...bill, paid: leastAdvance(bill, now) };
  const { due, refundable } = reckon(partPaid, now);
  return {
    amount: partPaid.paid,
    balance: due,
    dueAt: deadlineOf(bill),
    refundIfUnpaid: refundable,
    refundSteps: refundStepsOf(partPaid, now),
  };
}

/** What to ask of someone who would pay `wanted` of what is due. It leaves nothing too small to pay. */
export function amountToAsk(due: Paise, wanted = due): Paise {
  if (Math.min(due, wanted) <= 0) return 0;
  return Math.max(leastPayment, due - wanted < leastPayment ? due : wanted);
}

export const nextReminder = (dueAt: Date, now: Date): Date | null =>
  reminderHours.map((hours) => after(dueAt, -hours * hourMs)).find((at) => at > now) ?? null;

/**
 * What a cancellation would return to someone who now pays `amount` of the balance. By the later
 * deadlines the whole bill is paid. Until then it is the least that they would get.
 */
export function refundStepsOfShare(bill: Bill, amount: Paise, now: Date) {
  const { refundSteps, due } = reckon(bill, now);
  return refundSteps.map((step, index) => {
    const then = reckon({ ...bill, paid: bill.paid + (index === 0 ? amount : due) }, step.until);
    return { ...step, amount: Math.floor((amount * then.refundable) / then.inHand) };
  });
}
