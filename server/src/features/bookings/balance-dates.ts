import { nextReminder } from "@amrai/core/balance";
import { deadlineOf, reckon } from "@amrai/core/bill";
import type { Bill } from "@amrai/core/bill";
import { after, hourMs } from "@amrai/core/dates";

export const noBalance = { balanceDueAt: null, balanceReminderAt: null };

/** A guest who could not pay, through no fault of their own, gets at least this long once they can. */
export const graceEnd = (now: Date) => after(now, hourMs);

/** The columns that the sweeps read, for a bill that has just been sold or given new dates. */
export function balanceDates(bill: Bill, now: Date) {
  if (reckon(bill, now).due === 0) return noBalance;
  return balanceDueBy(new Date(Math.max(+deadlineOf(bill), +graceEnd(now))), now);
}

export const balanceDueBy = (balanceDueAt: Date, now: Date) => ({
  balanceDueAt,
  balanceReminderAt: nextReminder(balanceDueAt, now),
});
