import type { Screens } from "../../navigation/declaration";

export const reviewsScreens: Screens<{
  Reviews: { id: string };
  WriteReview: { id: string };
}> = {
  Reviews: {
    path: "stays/:id/reviews",
    title: "Reviews",
    access: "anyone",
    load: async () => (await import("../later")).ReviewsScreen,
  },
  WriteReview: {
    path: "trips/:id/review",
    title: "Write a review",
    access: "account",
    load: async () => (await import("../later")).WriteReviewScreen,
  },
};
