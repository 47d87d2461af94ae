import type { Screens } from "../../navigation/declaration";

export const hostingScreens: Screens<{
  Dashboard: object;
  HostRequests: object;
  HostBookings: { tab?: string; propertyId?: string; payout?: string };
  HostBooking: { id: string };
}> = {
  Dashboard: {
    path: "host",
    title: "Hosting",
    access: "account",
    load: async () => (await import("../later")).DashboardScreen,
  },
  HostRequests: {
    path: "host/requests",
    title: "Requests",
    access: "account",
    load: async () => (await import("../later")).RequestsScreen,
  },
  HostBookings: {
    path: "host/bookings",
    title: "Bookings",
    access: "account",
    load: async () => (await import("../later")).HistoryScreen,
  },
  HostBooking: {
    path: "host/bookings/:id",
    title: "Booking",
    access: "account",
    load: async () => (await import("../later")).HostBookingScreen,
  },
};
