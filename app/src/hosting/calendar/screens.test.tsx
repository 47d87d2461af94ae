import { blockNights, getHostCalendar } from "@amrai/core/contract/calendar";
import { getCalendarSync } from "@amrai/core/contract/calendar-sync";
import { getTimeline, getToday } from "@amrai/core/contract/diary";
import { listOwnListings } from "@amrai/core/contract/listings";
import { getOwnBooking } from "@amrai/core/contract/own-bookings";
import { eachNight } from "@amrai/core/nights";
import { noStayRules } from "@amrai/core/stay-rules";
import { fireEvent, screen } from "@testing-library/react-native";
import { renderScreen } from "../../../test/render-screen";
import { refusal, reply } from "../../../test/stand-in-api";

const now = "2027-02-12T04:30:00.000Z";
const name = "Mango Grove Farm";
const hours = {
  startsAt: "2027-02-12T06:30:00.000Z",
  endsAt: "2027-02-14T04:30:00.000Z",
  slotName: null,
} as const;
const entry = {
  ...hours,
  kind: "own",
  sourceId: "b",
  name: "Kiran Shah",
  from: "2027-02-12",
  to: "2027-02-13",
} as const;
const block = {
  kind: "blocked",
  sourceId: null,
  name: null,
  slotName: null,
  from: "2027-02-22",
  to: "2027-02-24",
  startsAt: "2027-02-22T06:30:00.000Z",
  endsAt: "2027-02-25T04:30:00.000Z",
} as const;
const stay = {
  ...hours,
  id: "b",
  kind: "own",
  propertyName: name,
  guestName: "Kiran Shah",
  guestPhone: "+919876543210",
  guests: null,
  checkIn: "2027-02-12",
  checkOut: "2027-02-14",
  balanceDue: 1_500_000,
} as const;
const nights = eachNight({ from: "2027-02-01", to: "2027-02-28" }).map((date) => ({
  date,
  price: 800_000,
  customPrice: false,
}));
const source = {
  id: "s",
  name: "Airbnb",
  site: "airbnb.test",
  nights: 4,
  skipped: [],
  failure: "No answer.",
};
const money = { amount: 2_000_000, advance: 500_000, collected: 0 };
const ownBooking = { ...stay, ...money, propertyId: "p", slotId: null, note: null };

const replies = [
  reply(getHostCalendar, {
    name,
    today: "2027-02-12",
    nights,
    entries: [entry, block],
    slots: [],
    stayRules: noStayRules,
    seasons: [],
  }),
  reply(getCalendarSync, {
    name,
    exportPath: null,
    sources: [{ ...source, syncedAt: "2027-02-12T01:00:00.000Z" }],
  }),
  reply(getTimeline, {
    items: [
      { id: "p", name, entries: [entry] },
      { id: "q", name: "Lake House", entries: [] },
    ],
    nextCursor: null,
  }),
  reply(listOwnListings, {
    items: [
      { id: "p", name, town: "Moinabad", status: "approved" },
      { id: "q", name: "Lake House", town: "Karjat", status: "paused" },
    ],
    nextCursor: null,
  }),
  reply(getToday, {
    date: "2027-02-12",
    arrivals: [stay],
    departures: [],
    staying: [],
    balances: [stay],
    balanceTotal: 1_500_000,
  }),
  reply(getOwnBooking, { ...ownBooking, status: "confirmed" }),
  refusal(blockNights, 409, { message: "Already booked: the night of Sat 13 Feb." }),
];

test.each([
  ["/host/today", "12 noon · 2 nights"],
  ["/host/calendar", "Lake House"],
  ["/host/listings/p/calendar-sync", "Last good sync 3 hours ago"],
  ["/host/listings/p/stay-rules", "Weekend minimum"],
  ["/host/own-bookings/new", "Lake House"],
  ["/host/own-bookings/b", "₹15,000.00"],
  ["/host/own-bookings/b/edit", "Sun 14 Feb"],
])("%s shows %s", async (path, text) => {
  await renderScreen(path, { replies, now });
  expect(await screen.findByText(text)).toBeOnTheScreen();
});

test("a stay, a block and a selection all end on their last night", async () => {
  await renderScreen("/host/listings/p/calendar", { replies, now });
  expect(
    await screen.findByText(/Nights of Fri 12 and Sat 13 Feb Check-out Sun 14 Feb$/),
  ).toBeOnTheScreen();
  expect(screen.getByText("Nights of Mon 22 to Wed 24 Feb")).toBeOnTheScreen();

  fireEvent.press(screen.getByTestId("day-2027-02-16"));
  expect(screen.getByText("Night of Tue 16 Feb")).toBeOnTheScreen();
  fireEvent.press(screen.getByTestId("day-2027-02-18"));
  expect(screen.getByText("Nights of Tue 16 to Thu 18 Feb")).toBeOnTheScreen();
});

test("a new booking sent empty asks for both dates, the name and the amount at once", async () => {
  await renderScreen("/host/own-bookings/new?propertyId=p", { replies, now });
  fireEvent.press(await screen.findByText("Save booking"));
  expect(await screen.findAllByText("This is required.")).toHaveLength(4);
});

test("a cancelled booking shows what was paid, and no balance to settle", async () => {
  const cancelled = {
    ...ownBooking,
    status: "cancelled",
    collected: 1_500_000,
    balanceDue: 0,
  } as const;
  await renderScreen("/host/own-bookings/b", { replies: [reply(getOwnBooking, cancelled)], now });
  expect(await screen.findByText("Balance paid")).toBeOnTheScreen();
  expect(screen.queryByText(/Balance due|Mark balance/)).toBeNull();
});

test("two taps choose the nights to block, and a refusal stays in view", async () => {
  const { requests } = await renderScreen("/host/listings/p/calendar", { replies, now });
  fireEvent.press(await screen.findByLabelText("Sat 13 Feb, Your own booking, Kiran Shah"));
  fireEvent.press(screen.getByLabelText("Tue 16 Feb, ₹8,000.00"));
  fireEvent.press(screen.getByText("Block"));

  expect(await screen.findByText("Already booked: the night of Sat 13 Feb.")).toBeOnTheScreen();
  expect(requests.find(({ route }) => route === blockNights)?.body).toEqual({
    from: "2027-02-13",
    to: "2027-02-16",
  });
});

test("a slot's date offers to block the rest, and the night before it shows as blocked", async () => {
  const [from, to, nineAm] = ["2027-02-16", "2027-02-17", "2027-02-17T03:30:00.000Z"] as const;
  const entries = [
    { ...block, from, to: from, startsAt: "2027-02-16T06:30:00.000Z", endsAt: nineAm } as const,
    {
      ...entry,
      slotName: "Day",
      from,
      to,
      startsAt: nineAm,
      endsAt: "2027-02-17T12:30:00.000Z",
    } as const,
  ];
  const calendar = {
    name,
    today: "2027-02-12",
    nights,
    entries,
    slots: [],
    stayRules: noStayRules,
    seasons: [],
  };
  await renderScreen("/host/listings/p/calendar", {
    replies: [reply(getHostCalendar, calendar), ...replies.slice(1)],
    now,
  });

  fireEvent.press(
    await screen.findByLabelText("Wed 17 Feb, Partly taken, Your own booking, Kiran Shah"),
  );
  expect(screen.getByText("Block the rest")).toBeOnTheScreen();
  fireEvent.press(screen.getByLabelText("Tue 16 Feb, Your own booking, Kiran Shah, Blocked"));
  expect(screen.getByText("Unblock")).toBeOnTheScreen();
  expect(screen.queryByText("Block the rest")).toBeNull();
});
