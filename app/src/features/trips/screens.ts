import type { TripTab } from "@amrai/core/contract/bookings";
import type { Screens } from "../../navigation/declaration";

export const tripsScreens: Screens<{
  Trips: { tab?: TripTab };
  Trip: { id: string };
}> = {
  Trips: {
    path: "trips",
    title: "Trips",
    access: "account",
    load: async () => (await import("../later")).TripsScreen,
  },
  Trip: {
    path: "trips/:id",
    title: "Your trip",
    access: "account",
    load: async () => (await import("../later")).TripScreen,
  },
};
