import * as routes from "@amrai/core/contract/reviews";
import { useApiQuery, usePagedQuery } from "../../api/queries";

export const useReviews = (id: string) => usePagedQuery(routes.listReviews, { params: { id } });

export const useOwnReview = (id: string) => useApiQuery(routes.getOwnReview, { params: { id } });

export const useReviewOfBooking = (id: string) =>
  useApiQuery(routes.getReviewOfBooking, { params: { id } });
