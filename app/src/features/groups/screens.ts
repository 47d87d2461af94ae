import type { Screens } from "../../navigation/declaration";

export const groupsScreens: Screens<{
  Shortlists: object;
  PlanShortlist: { id?: string };
  Shortlist: { token: string };
  TripGroup: { id: string };
  TripPage: { token: string };
}> = {
  Shortlists: {
    path: "shortlists",
    title: "Decide together",
    access: "account",
    load: async () => (await import("../later")).ShortlistsScreen,
  },
  PlanShortlist: {
    path: "plan-shortlist",
    title: "Your shortlist",
    access: "account",
    load: async () => (await import("../later")).PlanScreen,
  },
  Shortlist: {
    path: "shortlists/:token",
    title: "Shortlist",
    access: "anyone",
    load: async () => (await import("../later")).VotingScreen,
  },
  TripGroup: {
    path: "trips/:id/group",
    title: "Your group",
    access: "account",
    load: async () => (await import("../later")).GroupScreen,
  },
  TripPage: {
    path: "trip-pages/:token",
    title: "Trip page",
    access: "anyone",
    load: async () => (await import("../later")).TripPageScreen,
  },
};
