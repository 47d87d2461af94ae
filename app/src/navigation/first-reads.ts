import { getBooking, listTrips } from "@amrai/core/contract/bookings";
import { getToday } from "@amrai/core/contract/diary";
import {
  getDashboard,
  getHostBooking,
  listHostBookings,
  listRequests,
} from "@amrai/core/contract/earnings";
import { getProperty } from "@amrai/core/contract/property-page";
import { listWishlist } from "@amrai/core/contract/wishlist";
import { readAhead, readPageAhead } from "../api/queries";
import { serverToday } from "../api/server-clock";
import { isSignedIn, useSession } from "../api/session";
import type { ScreenName, ScreenParams } from "./params";
import { screens } from "./screens";

const firstReads: { [Name in ScreenName]?: (params: ScreenParams[Name]) => void } = {
  Property: ({ id }) => readAhead(getProperty, { params: { id } }),
  Wishlist: () => readPageAhead(listWishlist, { query: {} }),
  Trips: ({ tab = "upcoming" }) => readPageAhead(listTrips, { query: { tab } }),
  Trip: ({ id }) => readAhead(getBooking, { params: { id } }),
  Dashboard: () => readAhead(getDashboard, {}),
  Today: ({ day }) => day ?? readAhead(getToday, { query: { date: serverToday() } }),
  HostRequests: () => readPageAhead(listRequests, { query: {} }),
  HostBookings: ({ tab }) => tab ?? readPageAhead(listHostBookings, { query: { tab: "upcoming" } }),
  HostBooking: ({ id }) => readAhead(getHostBooking, { params: { id } }),
};

/** Asks for what a screen cannot draw without, so that it travels while the screen opens. */
export function startFirstRead(name: ScreenName, params: object = {}): void {
  if (screens[name].access !== "anyone" && !isSignedIn(useSession.getState())) return;
  firstReads[name]?.(params as never);
}
