import type { Search } from "@amrai/core/contract/search";
import type { Screens } from "../../navigation/declaration";

export const exploreScreens: Screens<{
  Explore: Search & { view?: "map" };
}> = {
  Explore: {
    path: "explore",
    title: "Explore",
    access: "anyone",
    // The screen reads its params through the search's own schema, so none needs parsing here.
    load: async () => (await import("./explore-screen")).ExploreScreen,
  },
};
