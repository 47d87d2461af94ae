import type { Tx } from "../../platform/database";
import { notFound } from "../../platform/errors";
import { lockProperty } from "../listings/lock-property";

export type LockedReview = Awaited<ReturnType<typeof lockReview>>;

/** A review's lock is its property's. Only what never changes is returned. */
export async function lockReview(tx: Tx, id: string) {
  const review = await tx
    .selectFrom("reviews")
    .innerJoin("bookings", "bookings.id", "reviews.bookingId")
    .select(["bookingId", "reviews.propertyId", "reviews.guestId", "ownerId", "propertyName"])
    .where("reviews.id", "=", id)
    .executeTakeFirst();
  if (!review) throw notFound("review");
  await lockProperty(tx, review.propertyId);
  return review;
}
