import { formatRupees } from "@amrai/core/money";
import type { Tx } from "../../platform/database";
import { notify } from "../notifications/notify";
import type { Payout } from "./payout-rows";

/** Each title follows the amount. */
const notices = {
  payout_paid: {
    title: "sent to your bank",
    body: "Open the booking for the bank's reference.",
  },
  payout_failed: {
    title: "did not reach your bank",
    body: "The money is safe, and we will try again. Please check your bank details.",
  },
  payout_repeated: {
    title: "was sent to you twice",
    body: "We are sorry for the mistake. The extra amount will come out of your next payouts.",
  },
};

/** The booking's page shows only its own payout, so this one brings its reference along. */
const givenBack = (reference?: string | null) =>
  "We had kept this for a payout that was sent twice, but your bank returned that one." +
  (reference ? ` The bank's reference is ${reference}.` : "");

type Transfer = Pick<Payout, "ownerId" | "bookingId" | "amount"> & Partial<Payout>;

export function tellOwner(
  tx: Tx,
  type: keyof typeof notices,
  { ownerId, bookingId, amount, returnedRepeatId, bankReference }: Transfer,
  now: Date,
) {
  const notice = {
    type,
    title: `${formatRupees(amount)} ${notices[type].title}`,
    body:
      type === "payout_paid" && returnedRepeatId ? givenBack(bankReference) : notices[type].body,
    link: `/host/bookings/${bookingId}`,
  };
  return notify(tx, { ...notice, userId: ownerId, bookingId, topic: "hosting", email: true }, now);
}
