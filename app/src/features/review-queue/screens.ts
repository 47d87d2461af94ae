import type { Screens } from "../../navigation/declaration";
import { unbuilt } from "../../navigation/unbuilt";

export const reviewQueueScreens: Screens<{
  ReviewQueue: object;
}> = {
  ReviewQueue: {
    path: "staff/reviews",
    title: "Review queue",
    access: "reviewer",
    load: unbuilt,
  },
};
