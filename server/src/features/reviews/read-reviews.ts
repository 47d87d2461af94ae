import type { Deps } from "../../platform/deps";
import { onePage, pageStart, toPage } from "../../platform/paging";
import type { PageQuery, PageStart } from "../../platform/paging";
import { statement } from "../../platform/statement";
import { findBooking } from "../bookings/booking-rows";
import type { BookingKey } from "../bookings/booking-rows";
import { reviewWithoutContacts } from "../listings/without-contacts";

/** A property that is not on sale shows none. */
export async function listReviews({ db }: Deps, propertyId: string, query: PageQuery) {
  const start = pageStart(query, "desc");
  return toPage(
    await selectPage(db, { propertyId, ...start }),
    start,
    "createdAt",
    reviewWithoutContacts,
  );
}

export async function readReviewOfBooking({ db }: Deps, key: BookingKey) {
  const booking = await findBooking(db, key);
  const review = await db
    .selectFrom("reviews")
    .select(publicColumns)
    .select(["hidden", "hiddenReply"])
    .where("bookingId", "=", booking.id)
    .executeTakeFirst();
  if (!review) return { review: null };
  if (review.hidden) return { review: null, hidden: true };
  return review.hiddenReply === null ? { review } : { review, replyHidden: true };
}

export const publicColumns = [
  "reviews.id",
  "reviews.guestName",
  "reviews.stars",
  "reviews.text",
  "reviews.reply",
  "reviews.createdAt",
] as const;

const selectPage = statement<PageStart & { propertyId: string }>()((db, arg) =>
  db
    .selectFrom("reviews")
    .innerJoin("properties", "properties.id", "reviews.propertyId")
    .select(publicColumns)
    .where("propertyId", "=", arg("propertyId"))
    .where("status", "=", "approved")
    .where("hidden", "is", false)
    .$call(onePage(arg, "desc", "reviews.createdAt", "reviews.id")),
);
