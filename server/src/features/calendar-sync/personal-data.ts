import type { PersonalData } from "../../platform/feature";
import { vacate } from "../calendar/occupancy";
import { allSources, wordSource } from "./sources";

export const calendarSyncData: PersonalData = {
  collect: async ({ db }, userId) => ({
    importedCalendars: (await allSources(db).where("p.ownerId", "=", userId).execute()).map(
      wordSource,
    ),
  }),
  async erase(tx, userId) {
    const theirs = tx.selectFrom("properties").select("id").where("ownerId", "=", userId);
    await tx.deleteFrom("calendarExports").where("propertyId", "in", theirs).execute();
    const erased = await tx
      .deleteFrom("calendarSources")
      .where("propertyId", "in", theirs)
      .returning("id")
      .execute();
    for (const { id } of erased) await vacate(tx, id);
  },
};
