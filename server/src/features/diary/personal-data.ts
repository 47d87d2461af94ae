import type { PersonalData } from "../../platform/feature";

export const diaryData: PersonalData = {
  collect: async ({ db }, userId) => ({
    notedAtTheGate: await db
      .selectFrom("stayTicks")
      .select(["stayId as bookingId", "tick", "madeAt"])
      .where("actorId", "=", userId)
      .orderBy("madeAt")
      .execute(),
  }),
  // A tick holds no words, and stays in its booking's history as a former member's.
  erase: () => Promise.resolve(),
};
