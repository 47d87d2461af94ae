import type { Screens } from "../../navigation/declaration";
import { unbuilt } from "../../navigation/unbuilt";

export const ownBookingsScreens: Screens<{
  NewOwnBooking: { propertyId?: string; checkIn?: string; checkOut?: string };
  OwnBooking: { id: string };
}> = {
  NewOwnBooking: {
    path: "host/own-bookings/new",
    title: "Add a booking",
    access: "account",
    load: unbuilt,
  },
  OwnBooking: {
    path: "host/own-bookings/:id",
    title: "Your booking",
    access: "account",
    load: unbuilt,
  },
};
