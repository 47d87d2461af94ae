import { id, instant, paragraphs } from "../fields";
import { boolean, integer, nullable, object, optional, string, worded } from "../schema";
import type { Infer } from "../schema";
import { t, translated } from "../translate";
import { byId, page, pageQuery, route } from "./route";

export const reviewLength = { min: 20, max: 1000 };

export const review = object({
  id,
  /** The guest's first name. Empty, as is the text, once they have deleted their account. */
  guestName: string(),
  stars: integer(1, 5),
  text: string(),
  /** The owner's one public reply. */
  reply: nullable(string()),
  createdAt: instant,
});
export type Review = Infer<typeof review>;

export const listReviews = route({
  method: "GET",
  path: "/v1/properties/:id/reviews",
  summary: "List a property's reviews, newest first",
  access: "anyone",
  params: byId,
  query: object(pageQuery),
  reply: page(review),
});

export const writeReview = route({
  method: "POST",
  path: "/v1/bookings/:id/review",
  summary: "Review your completed stay, once, within 30 days",
  access: "guest",
  params: byId,
  body: object({
    stars: translated(() =>
      worded(integer(1, 5), { "any.required": t("Choose from one to five stars.") }),
    ),
    text: paragraphs(reviewLength.min, reviewLength.max),
  }),
  status: 201,
  reply: review,
});

const reviewIfAny = object({
  review: nullable(review),
  /** Staff have hidden the review, so `review` is null. */
  hidden: optional(boolean),
  /** Staff have hidden the owner's reply, and there can be no other. */
  replyHidden: optional(boolean),
});

export const getOwnReview = route({
  method: "GET",
  path: "/v1/bookings/:id/review",
  summary: "Read what you wrote about your stay, if you have, with the owner's reply",
  access: "guest",
  params: byId,
  reply: reviewIfAny,
});

export const getReviewOfBooking = route({
  method: "GET",
  path: "/v1/host/bookings/:id/review",
  summary: "Read what your guest wrote about a stay, if they have",
  access: "manage_bookings",
  params: byId,
  reply: reviewIfAny,
});

export const replyToReview = route({
  method: "POST",
  path: "/v1/host/reviews/:id/reply",
  summary: "Reply in public to a review of your property, once",
  access: "manage_bookings",
  params: byId,
  body: object({ text: paragraphs(2, reviewLength.max) }),
  reply: review,
});
