import { getMe } from "@amrai/core/contract/accounts";
import { wizardSteps } from "@amrai/core/listing-fields";
import { screen } from "@testing-library/react-native";
import { withRealServer } from "../../test/real-server";
import { openApp } from "../../test/render-screen";
import { refresh } from "../api/queries";
import { screenNames, screens } from "../navigation/screens";

const { records, settle, upgradeServer } = withRealServer();

/** By the part of an address before it, the records that a param is filled with, each in turn. */
const recordsAfter: Record<string, string[]> = {
  stays: ["property"],
  trips: ["confirmed", "shared", "requested", "held", "reviewed", "unreviewed"],
  receipts: ["receiptLink"],
  shortlists: ["shortlistLink"],
  "trip-pages": ["tripLink", "sharedLink"],
  messages: ["thread", "problemThread"],
  offers: ["offerLink"],
  problems: ["problemThread"],
  threads: ["thread"],
  invitations: ["invitationLink"],
  "sign-in": ["email", "mobile"],
  bookings: ["confirmed", "shared", "requested", "reviewed"],
  listings: ["property", "draft"],
  edit: [...wizardSteps],
  "own-bookings": ["ownBooking"],
};

/** Screens that take only some of those, or that show more with a query. */
const ownAddresses: Record<string, string[]> = {
  Checkout: ["stays/{property}/checkout?checkIn=2027-06-07&checkOut=2027-06-10&guests=4"],
  ChangeTrip: ["trips/{confirmed}/change"],
  ChangeBooking: ["host/bookings/{confirmed}/change"],
  TripProblem: ["trips/{confirmed}/problem"],
  BookingProblem: ["host/bookings/{confirmed}/problem"],
  MakeOffer: ["host/listings/{property}/offers/new?checkIn=2027-09-07&checkOut=2027-09-09"],
  ReviewQueue: [
    "staff/reviews",
    "staff/reviews?open={property}",
    "staff/reviews?tab=kyc&open={applicant}",
  ],
  StaffDesk: [
    "staff",
    "staff?part=log",
    "staff?part=search&listing={property}",
    ...["confirmed", "shared", "held", "reviewed"].map((booking) => `staff?open={${booking}}`),
  ],
  TripGroup: ["trips/{confirmed}/group", "trips/{shared}/group"],
  WriteReview: ["trips/{unreviewed}/review"],
};

const addresses = screenNames.flatMap((name) => ownAddresses[name] ?? filled(screens[name].path));

test.each(addresses)("/%s opens from its address, and draws the real replies", async (address) => {
  const role = { host: "owner", staff: "reviewer" }[address.split(/\W/)[0]!] ?? "guest";
  const token = records.tokens[role];
  const headers = { authorization: `Bearer ${token}` };
  const user = JSON.parse(await (await fetch(records.url + getMe.path, { headers })).text());
  const path = address.replace(
    /\{(\w+)\}/g,
    (_, name) => records[name] ?? records.users[name] ?? name,
  );
  await openApp(`/${path}`, { user, token });

  expect(await settle()).toEqual([]);
  expect(screen.getAllByRole("heading")).not.toEqual([]);
  expect(screen.queryAllByLabelText("Loading")).toHaveLength(0);
  expect(screen.queryByText(/ran into a problem|leads nowhere|didn't load/)).toBeNull();

  // An installed app outlives the server that it was built with.
  upgradeServer();
  void refresh();
  await settle();
  expect(
    screen.queryAllByText(/ran into a problem|undefined/).map(({ props }) => props.children),
  ).toEqual([]);
});

function filled(path: string): string[] {
  const [param, before] = /([\w-]+)\/:\w+/.exec(path) ?? [];
  if (!param) return [path];
  return recordsAfter[before!]!.flatMap((name) =>
    filled(path.replace(param, `${before}/{${name}}`)),
  );
}
