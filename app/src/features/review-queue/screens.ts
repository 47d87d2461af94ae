import type { Screens } from "../../navigation/declaration";

export const reviewQueueScreens: Screens<{
  ReviewQueue: { tab?: string; open?: string };
}> = {
  ReviewQueue: {
    path: "staff/reviews",
    title: "Staff desk",
    access: "reviewer",
    load: async () => (await import("../later")).DeskAtReviews,
  },
};
