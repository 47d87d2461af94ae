import * as api from "@amrai/core/contract/reviews";
import type { Feature } from "../../platform/feature";
import { serve } from "../../platform/http/endpoint";
import { listReviews, readReviewOfBooking } from "./read-reviews";
import { replyToReview } from "./reply-to-review";
import { writeReview } from "./write-review";

export const reviews: Feature = {
  routes: [
    serve(api.listReviews, (deps, { params, query }) => listReviews(deps, params.id, query)),
    serve(api.writeReview, (deps, { viewer, params, body }) =>
      writeReview(deps, { id: params.id, guestId: viewer.id }, body),
    ),
    serve(api.getOwnReview, (deps, { viewer, params }) =>
      readReviewOfBooking(deps, { id: params.id, guestId: viewer.id }),
    ),
    serve(api.getReviewOfBooking, (deps, { params }) => readReviewOfBooking(deps, params)),
    serve(api.replyToReview, (deps, { params, body }) => replyToReview(deps, params.id, body.text)),
  ],
};
