import type { Tx } from "../../platform/database";
import { lockReview } from "./lock-review";
import { recountRating } from "./recount-rating";

/** Takes a review off the page and out of the average. Returns whom it concerns, for the log. */
export async function hideReview(tx: Tx, id: string) {
  const review = await lockReview(tx, id);
  await tx.updateTable("reviews").set({ hidden: true }).where("id", "=", id).execute();
  await recountRating(tx, review.propertyId);
  return review;
}
