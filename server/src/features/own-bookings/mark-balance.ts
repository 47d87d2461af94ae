import type { Deps } from "../../platform/deps";
import { readOwnBooking } from "./read-own-booking";

export async function markBalance({ db }: Deps, id: string, paid: boolean) {
  await db
    .updateTable("ownBookings")
    .set((eb) => ({ collected: paid ? eb("amount", "-", eb.ref("advance")) : 0 }))
    .where("id", "=", id)
    .execute();
  return readOwnBooking(db, id);
}
