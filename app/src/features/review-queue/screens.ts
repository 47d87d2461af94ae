import type { Screens } from "../../navigation/declaration";

export const reviewQueueScreens: Screens<{
  ReviewQueue: { tab?: string; open?: string };
}> = {
  ReviewQueue: {
    path: "staff/reviews",
    title: "Review queue",
    access: "reviewer",
    load: async () => (await import("./review-queue-screen")).ReviewQueueScreen,
  },
};
