import type { PersonalData } from "../../platform/feature";
import { vacate } from "../calendar/occupancy";
import { allOwnBookings } from "./read-own-booking";

export const ownBookingsData: PersonalData = {
  collect: async ({ db }, userId) => ({
    ownBookings: await allOwnBookings(db)
      .where("b.ownerId", "=", userId)
      .orderBy("startsAt")
      .execute(),
  }),
  // None of their money passed through us, so our accounts need no trace of them.
  async erase(tx, userId) {
    const erased = await tx
      .deleteFrom("ownBookings")
      .where("ownerId", "=", userId)
      .returning("id")
      .execute();
    for (const { id } of erased) await vacate(tx, id);
  },
};
