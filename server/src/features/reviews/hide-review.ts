import type { Tx } from "../../platform/database";
import { lockReview } from "./lock-review";
import { recountRating } from "./recount-rating";

/** A hidden review is off the page and out of the average. Gives nothing if it was already so. */
export async function setReviewHidden(tx: Tx, id: string, hidden: boolean) {
  const review = await lockReview(tx, id);
  const changed = await tx
    .updateTable("reviews")
    .set({ hidden })
    .where("id", "=", id)
    .where("hidden", "<>", hidden)
    .returning("id")
    .executeTakeFirst();
  await recountRating(tx, review.propertyId);
  return changed && review;
}

/** The review stays as it is. Gives nothing if there was no reply to hide, or to show again. */
export async function setReplyHidden(tx: Tx, id: string, hidden: boolean) {
  const review = await lockReview(tx, id);
  const changed = await tx
    .updateTable("reviews")
    .set((eb) => ({ reply: eb.ref("hiddenReply"), hiddenReply: eb.ref("reply") }))
    .where("id", "=", id)
    .where(hidden ? "reply" : "hiddenReply", "is not", null)
    .returning("id")
    .executeTakeFirst();
  return changed && review;
}
