import type { Tx } from "../../platform/database";
import { lockReview } from "./lock-review";
import { recountRating } from "./recount-rating";

/** A hidden review is off the page and out of the average. Returns whom it concerns, for the log. */
export async function setReviewHidden(tx: Tx, id: string, hidden: boolean) {
  const review = await lockReview(tx, id);
  await tx.updateTable("reviews").set({ hidden }).where("id", "=", id).execute();
  await recountRating(tx, review.propertyId);
  return review;
}
