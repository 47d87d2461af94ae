import { amountToAsk, hasTimeForBalance, leastAdvance } from "./balance";
import { reckon } from "./bill";
import type { Bill } from "./bill";
import { linesOf, totalOf } from "./bill-lines";
import { after, dayMs, hourMs } from "./dates";
import { leastRefund } from "./divide-refund";
import { requestCutOffHours, requestDeadline } from "./lifecycle";
import type { Paise } from "./money";
import { isSameDay } from "./price-change";
import type { SoldStay } from "./price-change";

export const openChangeStatuses = ["awaiting_payment", "awaiting_owner", "awaiting_guest"] as const;
/** A `dropped` change lost its nights, or its booking ended first. */
export const changeEndings = ["made", "rejected", "withdrawn", "expired", "dropped"] as const;
export type ChangeEnding = (typeof changeEndings)[number];
export type ChangeStatus = (typeof openChangeStatuses)[number] | ChangeEnding;

/** How many changes each side may propose to one booking, in 24 hours and in all. */
export const changeLimits = { daily: 10, inAll: 40 };

/** Whether nothing of the one stay is missing from the other. */
export function onlyAdds(before: SoldStay, changed: SoldStay): boolean {
  const days = linesOf(changed.lines, "night", "slot");
  const addOnIds = linesOf(changed.lines, "add_on").map(({ id }) => id);
  return (
    changed.guests >= before.guests &&
    changed.visitors >= before.visitors &&
    linesOf(before.lines, "add_on").every(({ id }) => addOnIds.includes(id)) &&
    linesOf(before.lines, "night", "slot").every((day) => days.some((it) => isSameDay(it, day)))
  );
}

/** Whether a guest's change must wait for the owner even at an instant-book listing. */
export function needsOwner(before: SoldStay, changed: SoldStay, now: Date): boolean {
  const addOnsOf = ({ lines }: SoldStay) => totalOf(linesOf(lines, "add_on"));
  const isShortNotice = after(now, dayMs) > changed.startsAt;
  return !onlyAdds(before, changed) || (isShortNotice && addOnsOf(changed) > addOnsOf(before));
}

/** From the last moment for a request, the guests are as good as there, and a change can only add. */
export const canOnlyAdd = ({ startsAt }: { startsAt: Date }, now: Date): boolean =>
  now >= after(startsAt, -requestCutOffHours * hourMs);

/** A change that leaves the start alone and only adds can be made until check-out. */
export const suitsStayUnderWay = (before: SoldStay, changed: SoldStay): boolean =>
  +before.startsAt === +changed.startsAt && onlyAdds(before, changed);

export const earlierStart = (before: SoldStay, changed: SoldStay): Date =>
  before.startsAt < changed.startsAt ? before.startsAt : changed.startsAt;

export const answerDeadline = (before: SoldStay, changed: SoldStay, now: Date): Date =>
  canOnlyAdd(before, now) && suitsStayUnderWay(before, changed)
    ? before.endsAt
    : requestDeadline(earlierStart(before, changed), now);

/** The bill once a change is made, and the money that it moves. `bill` has the refund in it. */
export function reckonChange(
  before: Bill,
  { lines, startsAt }: Pick<Bill, "lines" | "startsAt">,
  agreedAt: Date,
): { bill: Bill; payNow: Paise; refund: Paise } {
  const { keptParts, inHand } = reckon(before, agreedAt);
  const { total, stay, serviceFee } = reckon({ ...before, lines }, agreedAt);
  const refund = inHand - total < leastRefund ? 0 : inHand - total;
  const bill = {
    ...before,
    lines,
    startsAt,
    returned: before.returned + refund,
    changeRefunds: before.changeRefunds + refund,
    leastKept: {
      stay: Math.min(keptParts.stay, stay),
      serviceFee: Math.min(keptParts.serviceFee, serviceFee),
    },
  };
  const { due } = reckon(bill, agreedAt);
  return { bill, payNow: amountToAsk(due, due - mostToLeave(before, bill, agreedAt)), refund };
}

/** The largest balance that a change may leave. */
function mostToLeave(before: Bill, changed: Bill, now: Date): Paise {
  const balance = reckon(before, now).due;
  if (balance === 0) return 0;
  if (hasTimeForBalance(changed, now)) return totalOf(changed.lines) - leastAdvance(changed, now);
  return +changed.startsAt === +before.startsAt ? balance : 0;
}
