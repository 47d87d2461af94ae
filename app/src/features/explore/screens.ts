import type { Screens } from "../../navigation/declaration";
import { unbuilt } from "../../navigation/unbuilt";

export const exploreScreens: Screens<{
  Explore: { place?: string; checkIn?: string; checkOut?: string; guests?: number };
}> = {
  Explore: {
    path: "explore",
    title: "Explore",
    access: "anyone",
    parse: { guests: Number },
    load: unbuilt,
  },
};
