import type { Screens } from "../../navigation/declaration";
import { unbuilt } from "../../navigation/unbuilt";

export const reviewsScreens: Screens<{
  Reviews: { id: string };
  WriteReview: { id: string };
}> = {
  Reviews: {
    path: "stays/:id/reviews",
    title: "Reviews",
    access: "anyone",
    load: unbuilt,
  },
  WriteReview: {
    path: "trips/:id/review",
    title: "Write a review",
    access: "account",
    load: unbuilt,
  },
};
