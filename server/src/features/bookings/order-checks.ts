import { after, minuteMs } from "@amrai/core/dates";
import { holdMinutes, revivalMinutes } from "@amrai/core/lifecycle";
import type { Tables } from "../../platform/database";

const day = 24 * 60;

/** In minutes from the start of the hold, for as long as a payment could still buy the stay. */
const whilePayable = [1, 2, 4, 7, 10, holdMinutes, 22, 30, holdMinutes + revivalMinutes - 2];

/** A failed payment can turn into money for three days, and a paid order can be paid again. */
const afterwards = [60, 6 * 60, day, 2 * day, 4 * day];

/** When to next ask Razorpay about a charge's order, in case its webhooks are lost. */
export function nextOrderCheck(
  { createdAt, paymentId }: Pick<Tables["charges"], "createdAt" | "paymentId">,
  now: Date,
): Date | null {
  const age = (now.getTime() - createdAt.getTime()) / minuteMs;
  const next = (paymentId ? afterwards : [...whilePayable, ...afterwards]).find((at) => at > age);
  return next === undefined ? null : after(createdAt, next * minuteMs);
}
