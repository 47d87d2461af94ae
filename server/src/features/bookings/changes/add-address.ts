import { t } from "@amrai/core/translate";
import type { Deps } from "../../../platform/deps";
import { conflict } from "../../../platform/errors";
import { addGuestsAddress } from "../../tax/parties";
import { updateBooking, withBooking } from "../booking-rows";
import type { BookingKey } from "../booking-rows";

/** For a guest who gave no address at checkout, and whose change now needs one for its invoice. */
export const addAddress = (deps: Deps, key: BookingKey, address: string) =>
  withBooking(deps, key, async (tx, { id, tax }, now) => {
    if (!tax) throw conflict("not_invoiced", t("This booking has no invoices."));
    await addGuestsAddress(deps, tx, { bookingId: id, address }, now);
    await updateBooking(tx, id, { tax: JSON.stringify({ ...tax, guestHasAddress: true }) });
  });
