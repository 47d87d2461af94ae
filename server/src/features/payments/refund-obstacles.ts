import { sql } from "kysely";

export const refundObstacles = {
  dispute: "Nothing is sent while the payment is disputed, since the bank may return it itself.",
  unexplained_refund: "Nothing is sent until staff have explained another refund of this payment.",
};

export const isOpenDispute = sql<boolean>`disputes.status in ('open', 'under_review')`;

/** Why no further refund of a payment may leave for now, or null. */
export const whyRefundsWait = (paymentId: unknown) => sql<keyof typeof refundObstacles | null>`case
  when exists (select from disputes where disputes.payment_id = ${paymentId} and ${isOpenDispute})
    then 'dispute'
  when exists (
    select from refunds as other
    where other.payment_id = ${paymentId} and other.unexplained > 0 and other.cause = 'outside'
  ) then 'unexplained_refund'
end`;
