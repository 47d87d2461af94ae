import { totalOf } from "./bill-lines";
import type { Line } from "./bill-lines";
import { after, dateInIndia, hourMs, instantAt } from "./dates";
import type { Paise } from "./money";
import { ownerSharePercent, serviceFeePercent } from "./pricing";
import { refundTiers } from "./refunds";
import type { Policy, RefundTier } from "./refunds";
import { usualTimes } from "./stay";

/** What a booking was sold with, as figures, so that a later change of our rules passes it by. */
export interface BillTerms {
  refundTiers: readonly RefundTier[];
  serviceFeePercent: number;
  ownerSharePercent: number;
}

/** What a cancellation would not give back, of the owner's lines and of ours. */
export interface Kept {
  stay: Paise;
  serviceFee: Paise;
}

/** The facts about a booking's money. Every other figure comes from `reckon`. */
export interface Bill {
  lines: readonly Line[];
  terms: BillTerms;
  startsAt: Date;
  /** The payments that settled its charges. One that we did not ask for is no part of a bill. */
  paid: Paise;
  /** How much of that has gone back or is on its way back, by a refund or in any other way. */
  returned: Paise;
  /** The part of `returned` that the platform bears alone. */
  absorbed: Paise;
  /** The part of `returned` that went back because a change made the stay cheaper. */
  changeRefunds: Paise;
  /** What was kept when the guest last agreed to a change. New dates never bring it lower. */
  leastKept: Kept;
  /** What the guest was left to bear when the booking was called off. Null while it stands. */
  cancellationFee: Paise | null;
}

/** An unpaid bill on today's terms. */
export const newBill = (lines: readonly Line[], policy: Policy, startsAt: Date): Bill => ({
  lines,
  terms: { refundTiers: refundTiers[policy], serviceFeePercent, ownerSharePercent },
  startsAt,
  paid: 0,
  returned: 0,
  absorbed: 0,
  changeRefunds: 0,
  leastKept: { stay: 0, serviceFee: 0 },
  cancellationFee: null,
});

/** The one calculation behind every quote, preview, refund, payout and statement. */
export function reckon(bill: Bill, now: Date) {
  const { lines, terms, paid, returned, absorbed, changeRefunds, leastKept, cancellationFee } =
    bill;
  const total = totalOf(lines);
  const stay = totalOf(lines.filter(({ payee }) => payee === "owner"));
  const serviceFee = total - stay;
  const inHand = paid - returned;
  const due = cancellationFee === null ? Math.max(0, total - paid + changeRefunds) : 0;

  const keptAfter = (percentBack: number): Kept => ({
    stay: Math.max(leastKept.stay, stay - Math.ceil((stay * percentBack) / 100)),
    serviceFee: percentBack === 100 ? leastKept.serviceFee : serviceFee,
  });
  const tiersAhead = terms.refundTiers.filter((tier) => now <= deadlineOf(bill, tier));
  const keptParts = keptAfter(tiersAhead[0]?.percent ?? 0);
  const kept = cancellationFee ?? keptParts.stay + keptParts.serviceFee;
  const refundSteps = tiersAhead
    .map((tier) => {
      const then = keptAfter(tier.percent);
      const percent = Math.floor(((stay - then.stay) * 100) / stay);
      return {
        until: deadlineOf(bill, tier),
        percent,
        amount: total - then.stay - then.serviceFee,
      };
    })
    // After a change, a deadline may return no more than the next one does.
    .filter((step, index, steps) => step.amount > (steps[index + 1]?.amount ?? 0));

  // Money that goes back comes out of the stay first, and out of the service fee last.
  const earned = Math.min(cancellationFee ?? total, inHand + due + absorbed);
  const earnedStay = Math.max(0, earned - serviceFee);
  const ownerPayout = ownersPart(earnedStay, terms.ownerSharePercent);

  return {
    total,
    stay,
    serviceFee,
    /** Paid, and not returned. */
    inHand,
    /** Still to be paid. */
    due,
    /** The refund deadlines that are still ahead, soonest first. */
    refundSteps,
    /** What the policy would not give back now. */
    kept,
    keptParts,
    /** What a guest who cancels now gets back. */
    refundable: Math.max(0, inHand - kept),
    /** The part of the stay on which the owner earns, once what is due has been paid. */
    earnedStay,
    ownerPayout,
    /** Below zero where the platform has absorbed more than it made. */
    platformShare: inHand + due - ownerPayout,
  };
}

/** The policy's first deadline, unless another of its tiers is named. */
export const deadlineOf = (bill: Bill, tier = bill.terms.refundTiers[0]): Date =>
  after(countedFrom(bill), -(tier?.hoursAhead ?? 0) * hourMs);

/** Nights count from noon, whatever their owner's check-in time. A slot counts from its start. */
const countedFrom = ({ lines, startsAt }: Bill) =>
  lines.some(({ kind }) => kind === "night")
    ? instantAt(dateInIndia(startsAt), usualTimes.checkInTime)
    : startsAt;

export const ownersPart = (stay: Paise, percent: number): Paise =>
  Math.floor((stay * percent) / 100);
