import type { Tx } from "../../../platform/database";
import { moveStay } from "../../calendar/occupancy";
import type { Charge } from "../../payments/charges";
import { findBooking, updateBooking } from "../booking-rows";
import type { LockedBooking } from "../booking-rows";
import { reviseBill } from "../revise-bill";
import { takePayment } from "../take-payment";
import { tellCaretakers } from "../tell-caretakers";
import { announceChange } from "./change-notices";
import { updateChange } from "./change-rows";
import type { Change } from "./change-rows";

interface Agreement {
  /** When the guest agreed to it, which fixes what the booking keeps from then on. */
  agreedAt: Date;
  paid?: Charge & { paymentId: string };
}

/** Puts a change into effect on a locked booking. Its new time is held, or has been found free. */
export async function makeChange(
  tx: Tx,
  before: LockedBooking,
  change: Pick<Change, "id" | "before" | "after">,
  { agreedAt, paid }: Agreement,
  now: Date,
) {
  const { id, propertyId } = before;
  const { lines, ...stay } = change.after;
  const hasMoved = +stay.startsAt !== +before.startsAt;

  await updateChange(tx, change.id, { status: "made", endedAt: now });
  await updateBooking(tx, id, { ...stay, ...(hasMoved && { reminded: false }) });
  await moveStay(tx, { propertyId, sourceId: id, from: before, to: stay }, now);
  const refund = await reviseBill(tx, before, { lines, startsAt: stay.startsAt, agreedAt }, now);

  const revised = await findBooking(tx, { id });
  const booking = paid ? await takePayment(tx, revised, paid, now) : revised;
  await announceChange(tx, booking, { ...change, refund }, now);
  await tellCaretakers(tx, { ...booking, formerCheckIn: before.checkIn }, "stay_changed", now);
  return { id: change.id, status: "made" as const, orderId: null };
}
