import { reckon } from "@amrai/core/bill";
import type { Bill } from "@amrai/core/bill";
import { reckonChange } from "@amrai/core/changes";
import type { Paise } from "@amrai/core/money";
import type { Tx } from "../../platform/database";
import { balanceDates } from "./balance-dates";
import { updateBooking } from "./booking-rows";
import type { LockedBooking } from "./booking-rows";
import { invoiceBill } from "./invoice-bill";
import { refundPayers } from "./refund-payers";

/**
 * Gives a locked booking's bill new lines, and refunds what was paid beyond them. Nothing else
 * revises a bill. It gives the refund.
 */
export async function reviseBill(
  tx: Tx,
  booking: LockedBooking,
  change: Pick<Bill, "lines" | "startsAt"> & { agreedAt: Date },
  now: Date,
): Promise<Paise> {
  const { bill, refund } = reckonChange(booking, change, change.agreedAt);
  const { total, ownerPayout, due } = reckon(bill, now);
  const revision = booking.revision + 1;
  const keepsDeadline = due > 0 && booking.balanceDueAt && +bill.startsAt === +booking.startsAt;

  await tx
    .insertInto("billRevisions")
    .values({ bookingId: booking.id, revision, lines: JSON.stringify(bill.lines), createdAt: now })
    .execute();
  await updateBooking(tx, booking.id, {
    revision,
    total,
    ownerPayout,
    changeRefunds: bill.changeRefunds,
    leastKept: JSON.stringify(bill.leastKept),
    ...(!keepsDeadline && balanceDates(bill, now)),
  });
  await refundPayers(tx, booking, { amount: refund, cause: "change" }, now);
  await invoiceBill(tx, booking, now);
  return refund;
}
