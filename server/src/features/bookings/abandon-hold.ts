import { isBeingConfirmed } from "@amrai/core/lifecycle";
import { t } from "@amrai/core/translate";
import type { Deps } from "../../platform/deps";
import { conflict } from "../../platform/errors";
import { stockWords } from "../../platform/stock-words";
import { abandonCharges } from "../payments/charges";
import { withBooking } from "./booking-rows";
import type { BookingKey } from "./booking-rows";
import { lapseIfDue } from "./end-hold";
import { makeMove } from "./make-move";
import { readBooking } from "./read-booking";

/** The guest no longer wants the stay, so a payment that arrives for it from now on goes back. */
export async function abandonHold(deps: Deps, key: BookingKey) {
  await withBooking(deps, key, async (tx, locked, now) => {
    if (locked.soldAt || isBeingConfirmed(locked)) {
      throw conflict(
        "already_paid",
        t(
          "Your payment has just arrived, so this booking stands. Its page shows what cancelling would refund.",
        ),
      );
    }
    await abandonCharges(tx, locked.id, now);
    const booking = await lapseIfDue(tx, locked, now);
    if (booking.status === "pending_payment") {
      await makeMove(tx, booking, "release", { now, reason: stockWords.unwanted });
    }
  });
  return readBooking(deps, key);
}
