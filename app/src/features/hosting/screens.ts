import type { Screens } from "../../navigation/declaration";
import { unbuilt } from "../../navigation/unbuilt";

export const hostingScreens: Screens<{
  Dashboard: object;
  HostRequests: object;
  HostBookings: object;
  HostBooking: { id: string };
}> = {
  Dashboard: {
    path: "host",
    title: "Hosting",
    access: "account",
    load: unbuilt,
  },
  HostRequests: {
    path: "host/requests",
    title: "Requests",
    access: "account",
    load: unbuilt,
  },
  HostBookings: {
    path: "host/bookings",
    title: "Bookings",
    access: "account",
    load: unbuilt,
  },
  HostBooking: {
    path: "host/bookings/:id",
    title: "Booking",
    access: "account",
    load: unbuilt,
  },
};
