import { reckon } from "@amrai/core/bill";
import { leastRefund } from "@amrai/core/divide-refund";
import { openMoves } from "@amrai/core/lifecycle";
import { formatRupees } from "@amrai/core/money";
import type { Paise } from "@amrai/core/money";
import type { Bearer } from "@amrai/core/problems";
import { t } from "@amrai/core/translate";
import type { Tx } from "../../platform/database";
import type { Deps } from "../../platform/deps";
import { conflict, invalid } from "../../platform/errors";
import { logOnBooking } from "../audit/log-staff-action";
import type { StaffRequest } from "../audit/log-staff-action";
import { noticeWords } from "../notifications/wording";
import { updateBooking, withBooking } from "./booking-rows";
import type { LockedBooking } from "./booking-rows";
import { makeMove } from "./make-move";
import { stayFacts, whatItIsFor } from "./notice-facts";
import type { StayFacts } from "./notice-facts";
import { tell } from "./notices";
import { refundPayers } from "./refund-payers";
import { reviseShares } from "./share-out";

interface StaffRefund extends StaffRequest {
  amount: Paise;
  /** What the desk showed as already refunded, so that a second tap does not refund again. */
  expectedRefunded: Paise;
}

/** Cancels a live booking with the chosen refund, or refunds more of one that has ended. */
// Not translated: for staff.
export function refundByStaff(
  deps: Deps,
  { id, staffId, reason, amount, expectedRefunded }: StaffRefund,
) {
  return withBooking(deps, { id }, async (tx, booking, now) => {
    const [cancellation] = openMoves("staff", booking, now);
    const action = `${cancellation ? "Cancelled with a refund of" : "Ordered a refund of"} ${formatRupees(amount)}`;
    await logOnBooking(tx, { staffId, action, subjectId: id, reason }, now);

    if (!booking.soldAt) throw conflict("not_paid", "This booking was never paid.");
    ensureRefundsSeen(booking, expectedRefunded);
    ensureRefundable(booking, amount, reckon(booking, now).inHand);

    if (cancellation) {
      await makeMove(tx, booking, cancellation, {
        now,
        actorId: staffId,
        reason,
        chosenRefund: amount,
      });
    } else {
      await refundMore(tx, booking, amount, now);
    }
  });
}

/** Refunds some of a locked booking, which stands. What Amrai bears leaves the owner's share whole. */
// Not translated: for staff.
export async function refundPart(
  tx: Tx,
  booking: LockedBooking,
  { amount, bearer, expectedRefunded }: { amount: Paise; bearer: Bearer; expectedRefunded: Paise },
  now: Date,
) {
  if (booking.status === "requested") {
    throw conflict("wrong_status", "A request is refunded in full, by cancelling it.");
  }
  ensureRefundsSeen(booking, expectedRefunded);
  ensureRefundable(booking, amount, reckon(booking, now).inHand);
  if (bearer === "amrai") {
    await updateBooking(tx, booking.id, { absorbed: booking.absorbed + amount });
  }
  await refundMore(tx, booking, amount, now);
}

// Not translated: for staff.
function ensureRefundsSeen(booking: LockedBooking, expectedRefunded: Paise) {
  if (booking.returned !== expectedRefunded) {
    throw conflict(
      "refund_changed",
      `Refunds now come to ${formatRupees(booking.returned)}. Look again first.`,
    );
  }
}

// Not translated: for staff.
function ensureRefundable({ status }: LockedBooking, amount: Paise, left: Paise) {
  if (amount > left) throw invalid("amount", `At most ${formatRupees(left)} is left to refund.`);
  if (status === "requested" && amount < left) {
    throw invalid("amount", "A request that was never accepted is refunded in full.");
  }
  if (amount < leastRefund && !(amount === 0 && status === "confirmed")) {
    throw invalid("amount", `A refund is at least ${formatRupees(leastRefund)}.`);
  }
}

async function refundMore(tx: Tx, booking: LockedBooking, amount: Paise, now: Date) {
  await refundPayers(tx, booking, { amount, cause: "staff" }, now);
  const share = await reviseShares(tx, booking.id, now);

  const stay = stayFacts(booking, now);
  const type = "refund_by_staff";
  await tell(tx, booking, "guest", { ...refundedByStaff({ stay, amount }), type }, now);
  await tell(tx, booking, "owner", { ...guestRefunded({ stay, amount, share }), type }, now);
}

const refundedByStaff = noticeWords(
  "refunded_by_staff",
  ({ stay, amount }: { stay: StayFacts; amount: Paise }) => ({
    title: t("We are refunding {amount}", { amount: formatRupees(amount) }),
    body: whatItIsFor(stay),
  }),
);

const guestRefunded = noticeWords(
  "guest_refunded",
  ({ stay, amount, share }: { stay: StayFacts; amount: Paise; share: Paise }) => ({
    title: t("We are refunding a guest {amount}", { amount: formatRupees(amount) }),
    body: whatItIsFor(stay),
    earnings: t("Your share is now {amount}.", { amount: formatRupees(share) }),
  }),
);
