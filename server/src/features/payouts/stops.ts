import type { PayoutStop } from "@amrai/core/payouts";
import { sql } from "kysely";
import type { RawBuilder } from "kysely";
import { isOpenDispute } from "../payments/refund-obstacles";

export const hasUnexplainedRefund = (bookingId: unknown) => sql<boolean>`exists (
  select from refunds join payments on payments.id = refunds.payment_id
  where payments.booking_id = ${bookingId} and refunds.unexplained > 0)`;

/**
 * Every reason for which a payout is held, as a condition on a row of `payouts`. Each is read from
 * the record that causes it, so it also covers a payout that is scheduled later, and ends with its
 * cause. Whatever ends a cause calls `wakePayouts`; without that, the payout leaves within an hour.
 */
const conditions: Record<PayoutStop, RawBuilder<unknown>> = {
  suspension: sql`exists (
    select from bookings join properties on properties.id = bookings.property_id
    where bookings.id = payouts.booking_id and properties.status = 'suspended')`,
  dispute: sql`exists (
    select from disputes where disputes.booking_id = payouts.booking_id and ${isOpenDispute})`,
  unexplained_refund: hasUnexplainedRefund(sql`payouts.booking_id`),
  problem: sql`exists (
    select from problems where problems.booking_id = payouts.booking_id and holds_until is not null)`,
  staff: sql`payouts.held`,
};

/** The reasons for which a row of `payouts` would be held, if it has yet to leave. */
export const payoutStops = sql<PayoutStop[]>`array_remove(array[${sql.join(
  Object.entries(conditions).map(
    ([reason, applies]) => sql`case when ${applies} then ${sql.lit(reason)} end`,
  ),
)}], null)`;

export const isPayoutHeld = sql<boolean>`cardinality(${payoutStops}) > 0`;

/** Staff's decision may yet raise or lower what this owner has earned. */
export const hasUndecidedLoss = (ownerId: unknown) => sql<boolean>`exists (
  select from refunds join payments on payments.id = refunds.payment_id
  join bookings on bookings.id = payments.booking_id
  where refunds.unexplained > 0 and bookings.owner_id = ${ownerId})`;

/** The owner has no verified bank account, so RazorpayX can send them nothing. */
export const isUnbanked = sql<boolean>`not exists (
  select from kyc where kyc.user_id = payouts.owner_id and kyc.status = 'verified')`;

// Not translated: for staff.
export const unbankedText = "Nothing is sent until staff have approved the owner's bank account.";
