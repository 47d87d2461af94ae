import type { Booking } from "@amrai/core/contract/bookings";
import { NavigationContainerRefContext, StackActions } from "@react-navigation/native";
import { use } from "react";
import { Platform } from "react-native";
import { useNav } from "../../navigation/use-nav";
import { rememberBooking } from "./queries";

/**
 * Ends checkout on the trip's page. Back then leads to Trips, and never to the pages that would
 * now say that these dates are taken.
 */
export function useOpenTrip() {
  const nav = useNav();
  const root = use(NavigationContainerRefContext);
  return (booking: Booking) => {
    rememberBooking(booking);
    const tab = booking.status === "requested" ? "requests" : undefined;
    if (Platform.OS !== "web" || !root) {
      nav.go("Trips", { tab });
      return nav.go("Trip", { id: booking.id });
    }

    // In a browser Trips takes the farmhouse's place, so that a second Back stays in the app.
    if (root.getRootState()?.routes.at(-2)?.name === "Property") root.dispatch(StackActions.pop());
    root.dispatch(StackActions.replace("guest", { screen: "Trips", params: { tab } }));
    // Its history gets an entry only for a screen that has been drawn.
    const stopWaiting = root.addListener("state", () => {
      stopWaiting();
      // Not translated: a screen's name.
      setTimeout(() => root.dispatch(StackActions.push("Trip", { id: booking.id })));
    });
  };
}
