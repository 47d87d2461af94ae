import type { Tx } from "../../platform/database";
import { setRating } from "../listings/set-rating";

/** The caller holds the property's lock, so two reviews at once are both counted. */
export async function recountRating(tx: Tx, propertyId: string) {
  const { average, ratingCount } = await tx
    .selectFrom("reviews")
    .select(({ fn }) => [
      fn.avg<number | null>("stars").as("average"),
      fn.countAll<number>().as("ratingCount"),
    ])
    .where("propertyId", "=", propertyId)
    .where("hidden", "is", false)
    .executeTakeFirstOrThrow();
  await setRating(tx, propertyId, { ratingAvg: average ?? 0, ratingCount });
}
