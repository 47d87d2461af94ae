import type { Db } from "../../platform/database";

export async function setRating(
  db: Db,
  propertyId: string,
  { ratingAvg, ratingCount }: { ratingAvg: number; ratingCount: number },
) {
  await db
    .updateTable("properties")
    .set({ ratingAvg, ratingCount })
    .where("id", "=", propertyId)
    .execute();
}
