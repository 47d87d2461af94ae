import type { Deps } from "../../platform/deps";
import { vacate } from "../calendar/occupancy";
import { lockOwnBooking, readOwnBooking } from "./read-own-booking";

export const cancel = ({ db }: Deps, id: string) =>
  db.transaction().execute(async (tx) => {
    await lockOwnBooking(tx, id);
    await vacate(tx, id);
    await tx.updateTable("ownBookings").set({ status: "cancelled" }).where("id", "=", id).execute();
    return readOwnBooking(tx, id);
  });
