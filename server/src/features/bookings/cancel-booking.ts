import { reckon } from "@amrai/core/bill";
import { formatRupees } from "@amrai/core/money";
import type { Paise } from "@amrai/core/money";
import { t } from "@amrai/core/translate";
import type { Deps } from "../../platform/deps";
import { conflict } from "../../platform/errors";
import { hasOldPayment } from "../payments/refund-age";
import { findBooking, withBooking } from "./booking-rows";
import type { BookingKey, LockedBooking } from "./booking-rows";
import { ensureOpen, makeMove, refundFor } from "./make-move";
import { readBooking } from "./read-booking";

export async function previewRefund({ db, clock }: Deps, key: BookingKey) {
  const booking = await findBooking(db, key);
  const now = clock.now();
  const { refundAmount } = planCancellation(booking, now);
  const { inHand, total, serviceFee } = reckon(booking, now);
  const mayBeByHand = refundAmount > 0 && (await hasOldPayment(db, booking.id, now));
  return {
    refundAmount,
    keptAmount: inHand - refundAmount,
    inHand,
    total,
    serviceFee,
    mayBeByHand,
  };
}

export async function cancelAsGuest(deps: Deps, key: BookingKey, expectedRefund: Paise) {
  await withBooking(deps, key, async (tx, booking, now) => {
    const { move, refundAmount } = planCancellation(booking, now);
    if (refundAmount !== expectedRefund) {
      throw conflict(
        "refund_changed",
        t("The refund is now {amount}. Nothing was cancelled.", {
          amount: formatRupees(refundAmount),
        }),
      );
    }
    await makeMove(tx, booking, move, { now });
  });
  return readBooking(deps, key);
}

function planCancellation(booking: LockedBooking, now: Date) {
  const move = booking.status === "requested" ? "withdraw" : "guestCancel";
  ensureOpen(move, booking, now);
  return { move, refundAmount: refundFor(move, booking, now) } as const;
}
