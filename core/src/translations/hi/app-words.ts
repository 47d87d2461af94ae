import app from "./app.json";
import core from "./core.json";
import guestFinding from "./guest-finding.json";
import guestTrips from "./guest-trips.json";
import hostingBookings from "./hosting-bookings.json";
import hostingListings from "./hosting-listings.json";
import shared from "./shared.json";

export const catalogues = [
  app,
  core,
  guestFinding,
  guestTrips,
  hostingBookings,
  hostingListings,
  shared,
];
