import type { Screens } from "../../navigation/declaration";
import { unbuilt } from "../../navigation/unbuilt";

export const groupsScreens: Screens<{
  Shortlists: object;
  Shortlist: { token: string };
  TripGroup: { id: string };
  TripPage: { token: string };
}> = {
  Shortlists: {
    path: "shortlists",
    title: "Shortlists",
    access: "account",
    load: unbuilt,
  },
  Shortlist: {
    path: "shortlists/:token",
    title: "Shortlist",
    access: "anyone",
    load: unbuilt,
  },
  TripGroup: {
    path: "trips/:id/group",
    title: "Your group",
    access: "account",
    load: unbuilt,
  },
  TripPage: {
    path: "trip-pages/:token",
    title: "Trip page",
    access: "anyone",
    load: unbuilt,
  },
};
