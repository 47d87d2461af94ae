import type { Screens } from "../../navigation/declaration";

export const ownBookingsScreens: Screens<{
  NewOwnBooking: { propertyId?: string; checkIn?: string; checkOut?: string };
  OwnBooking: { id: string };
  EditOwnBooking: { id: string };
}> = {
  NewOwnBooking: {
    path: "host/own-bookings/new",
    title: "Add a booking",
    access: "account",
    load: async () => (await import("../later")).NewOwnBookingScreen,
  },
  OwnBooking: {
    path: "host/own-bookings/:id",
    title: "Your own booking",
    access: "account",
    load: async () => (await import("../later")).OwnBookingScreen,
  },
  EditOwnBooking: {
    path: "host/own-bookings/:id/edit",
    title: "Edit booking",
    access: "account",
    load: async () => (await import("../later")).EditOwnBookingScreen,
  },
};
