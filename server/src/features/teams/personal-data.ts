import type { PersonalData } from "../../platform/feature";
import { leaveTeam, membershipsOf } from "./members";

export const teamsData: PersonalData = {
  async collect({ db }, userId) {
    const memberships = await membershipsOf(db, userId);
    return {
      teams: memberships.map(({ propertyName, role, joinedAt }) => ({
        propertyName,
        role,
        joinedAt,
      })),
    };
  },
  async erase(tx, userId, { clock }) {
    const joined = tx.selectFrom("members").select("propertyId").where("userId", "=", userId);
    for (const { propertyId } of await joined.execute()) {
      await leaveTeam(tx, propertyId, userId, clock.now());
    }
    // Invitations go first, since deleting one waits for whoever is accepting it.
    const owned = tx.selectFrom("properties").select("id").where("ownerId", "=", userId);
    await tx.deleteFrom("invitations").where("propertyId", "in", owned).execute();
    await tx.deleteFrom("members").where("propertyId", "in", owned).execute();
  },
};
