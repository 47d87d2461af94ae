import type { Booking } from "@amrai/core/contract/bookings";
import { NavigationContainerRefContext, StackActions } from "@react-navigation/native";
import { use } from "react";
import { Platform } from "react-native";
import { rememberBooking } from "../trips/queries";

/**
 * Ends checkout on the trip's page. Back then leads to Trips and on to where the guest found the
 * farmhouse, past the pages that would now say that these dates are taken.
 */
export function useOpenTrip() {
  const root = use(NavigationContainerRefContext);
  return (booking: Booking) => {
    rememberBooking(booking);
    if (!root) return;
    const tab = booking.status === "requested" ? "requests" : undefined;
    if (root.getRootState()?.routes.at(-2)?.name === "Property") root.dispatch(StackActions.pop());
    root.dispatch(StackActions.replace("guest", { screen: "Trips", params: { tab } }));

    const showTrip = () => root.dispatch(StackActions.push("Trip", { id: booking.id }));
    if (Platform.OS !== "web") return showTrip();
    // A browser's history gets an entry only for a screen that has been drawn.
    const stopWaiting = root.addListener("state", () => {
      stopWaiting();
      setTimeout(showTrip);
    });
  };
}
