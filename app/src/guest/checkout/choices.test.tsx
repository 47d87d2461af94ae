import * as api from "@amrai/core/contract/bookings";
import { getPaymentAvailability } from "@amrai/core/contract/payments";
import { getAvailability, getProperty } from "@amrai/core/contract/property-page";
import { searchProperties, suggestPlaces } from "@amrai/core/contract/search";
import { listWishlist } from "@amrai/core/contract/wishlist";
import { rupees } from "@amrai/core/money";
import { fireEventAsync, screen, waitFor } from "@testing-library/react-native";
import { renderScreen } from "../../../test/render-screen";
import { refusal, reply } from "../../../test/stand-in-api";
import type { Reply } from "../../../test/stand-in-api";
import * as sample from "../../../test/stays";
import { queryClient } from "../../api/query-client";

const slot = (name: string, price: number, maxGuests: number) => ({
  ...{ id: name, name, startTime: "18:00", endTime: "23:00", baseGuests: 10, maxGuests },
  ...{ weekdayPrice: rupees(price), weekendPrice: rupees(price) },
});
const venue = {
  ...sample.property,
  maxGuests: 16,
  maxVisitors: 20,
  slots: [slot("Gala", 9000, 90), slot("Evening", 6000, 60), slot("Tea", 2000, 12)],
  addOns: [{ id: "bonfire", name: "Bonfire", price: rupees(500), per: "booking" as const }],
};
const saved: any = { ...venue, cover: null, fromPrice: venue.weekdayPrice, onSale: true };
const pageOf = (...items: any[]): any => ({ items, nextCursor: null, stayRuleNote: null });
const taken = refusal(api.getQuote, 409, { code: "taken", message: "It is no longer free." });

/** Gives a check of what the app last asked the price of. */
async function open(path: string, replies: Reply[] = []) {
  const { requests } = await renderScreen(path, {
    now: sample.now,
    replies: [
      ...replies,
      reply(getProperty, venue),
      reply(getAvailability, sample.availability),
      reply(api.getQuote, sample.quote),
      reply(api.getBooking, sample.hold),
      reply(getPaymentAvailability, { available: true }),
      reply(searchProperties, pageOf({ ...saved, stay: null })),
      reply(listWishlist, pageOf({ ...saved, name: "A saved place" })),
    ],
  });
  const quotes = () => requests.filter(({ route }) => route === api.getQuote);
  return (query: object) => waitFor(() => expect(quotes().at(-1)?.query).toEqual(query));
}

const press = async (text: string) => fireEventAsync.press(await screen.findByText(text));
const choose = async (name: string) =>
  fireEventAsync.press(await screen.findByRole("radio", { name }));
const [checkIn, checkOut] = ["2027-02-11", "2027-02-14"];

test("a party of 30 stays 30 through every kind of stay", async () => {
  const expectQuote = await open(
    `/stays/farm?checkIn=${checkIn}&checkOut=${checkOut}&guests=30&slotId=Evening`,
  );
  await choose("Overnight");
  await screen.findByText("This place sleeps 16, and there are 30 of you.");
  await press("16 overnight, 14 for the day");
  await expectQuote({ checkIn, checkOut, guests: "16", visitors: "14" });
  await choose("Evening");
  await expectQuote({ checkIn, slotId: "Evening", guests: "30" });
});

test("a search for a day out opens a place at its cheapest slot with room", async () => {
  await open("/explore?kind=day&guests=30");
  await press(venue.name);
  expect(await screen.findByText("Evening · Add dates")).toBeOnTheScreen();
});

test("a place chosen by name in a search for a day out opens with its date and a slot", async () => {
  const named = {
    kind: "property",
    name: "A named place",
    region: venue.town,
    propertyId: venue.id,
  };
  const expectQuote = await open(`/explore?kind=day&checkIn=${checkIn}&guests=30`, [
    reply(suggestPlaces, pageOf(named)),
  ]);
  await press("Where to?");
  await press(named.name);
  await expectQuote({ checkIn, slotId: "Evening", guests: "30" });
});

test.each([
  [`checkOut=${checkOut}`, { checkOut }],
  ["kind=day", { slotId: "Evening" }],
])("a saved place opens with the dates and party of a search with %s", async (search, stay) => {
  const expectQuote = await open(`/explore?checkIn=${checkIn}&guests=14&${search}`);
  await screen.findByText(venue.name);
  await press("Wishlist");
  await press("A saved place");
  await expectQuote({ checkIn, guests: "14", ...stay });
});

test("Back from checkout keeps the guests and add-ons that were chosen there", async () => {
  const expectQuote = await open(`/stays/farm?${sample.chosenStay}`);
  await screen.findByText("₹34,650.00 total");
  for (const label of ["Book now", "Add-ons"]) await press(label);
  await fireEventAsync.press(screen.getByRole("checkbox", { name: /Bonfire/ }));
  await press("10 guests");
  await fireEventAsync.press(await screen.findByLabelText("Increase guests"));
  await press("Done");
  await fireEventAsync.press(await screen.findByLabelText("Back"));
  await expectQuote({ checkIn, checkOut, guests: "11" });

  await press("Book now");
  expect(await screen.findByRole("checkbox", { name: /Bonfire/ })).toBeChecked();
});

test.each(["", `?${sample.chosenStay}`, `/checkout?${sample.chosenStay}`])(
  "a guest's own hold is offered to pay for at /stays/farm%s",
  async (rest) => {
    await open(`/stays/farm${rest}`, [taken, reply(api.listTrips, pageOf(sample.hold))]);
    await screen.findAllByText("Held for you");
    expect(screen.queryByText("It is no longer free.")).toBeNull();
    await press("Finish paying");
    expect(await screen.findByText("Pay ₹34,650.00")).toBeOnTheScreen();
  },
);

test.each([
  ["You've booked these dates", sample.confirmed],
  ["It is no longer free.", { ...sample.hold, checkIn: checkOut, checkOut: "2027-02-15" }],
  ["It is no longer free.", { ...sample.hold, propertyId: "elsewhere" }],
])("taken dates read “%s” by whose they are", async (words, trip) => {
  const trips = jest.fn(() => pageOf(trip));
  await open(`/stays/farm?${sample.chosenStay}`, [taken, reply(api.listTrips, trips)]);
  await waitFor(() => expect(trips).toHaveBeenCalledTimes(2));
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));
  expect(await screen.findAllByText(words)).not.toEqual([]);
});
