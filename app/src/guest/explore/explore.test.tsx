import { getProperty } from "@amrai/core/contract/property-page";
import { searchProperties, suggestPlaces } from "@amrai/core/contract/search";
import type { PropertyCard } from "@amrai/core/contract/search";
import { listSavedIds, listWishlist, saveProperty } from "@amrai/core/contract/wishlist";
import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { ScrollView } from "react-native";
import { renderScreen } from "../../../test/render-screen";
import { refusal, reply } from "../../../test/stand-in-api";
import { property } from "../../../test/stays";
import { PhotoImage } from "../../ui/photo-image";

const card: PropertyCard = {
  id: "mango",
  name: "Mango Grove",
  type: "farmhouse",
  town: "Moinabad",
  state: "Telangana",
  cover: null,
  bedrooms: 4,
  maxGuests: 20,
  instantBook: true,
  ratingAvg: 4.8,
  ratingCount: 12,
  fromPrice: 800_000,
  approxLat: 17.33,
  approxLng: 78.27,
  distance: { km: 23, from: "Hyderabad" },
  stay: null,
};

const page = {
  items: [card],
  nextCursor: null,
  placeName: "Hyderabad",
  placeHasListings: true,
  stayRuleNote: null,
};
const found = reply(searchProperties, page);

const press = async (text: string) => fireEvent.press(await screen.findByText(text));

test("Explore searches from its sheet, and opens the filters and the map", async () => {
  const city = { name: "Hyderabad", place: "Hyderabad", region: "Telangana", propertyId: null };
  const suggested = reply(suggestPlaces, { items: [{ ...city, kind: "city", count: 9 }] });
  const { requests } = await renderScreen("/explore", {
    replies: [found, suggested],
    user: null,
    now: "2027-02-01T06:00:00Z",
  });
  await screen.findByText("Moinabad · 23 km from Hyderabad");

  await press("Where to?");
  await press("9 places nearby");
  fireEvent.press(screen.getByTestId("day-2027-02-12"));
  await press("Search");
  const query = { place: "Hyderabad", checkIn: "2027-02-12", checkOut: "2027-02-13" };
  await waitFor(() => expect(requests.at(-1)?.query).toEqual(query));

  await press("Show map");
  await screen.findByLabelText("Map of farmhouses and their prices");
  fireEvent.press(screen.getByLabelText("Filters"));
  await screen.findByText("For your whole group, fees included.");
});

test("a place's link opens its search, whose cards load more photos only when swiped", async () => {
  const photos = [...property.photos, { ...property.photos[0], id: "pool", cardUrl: "/pool" }];
  const replies = [found, reply(getProperty, { ...property, photos })];
  const { requests } = await renderScreen("/farmhouses/navi-mumbai/day-out?utm=x", {
    replies,
    user: null,
  });
  const link = await screen.findByRole("link");
  const asked = () => requests.map(({ query }) => query);
  expect(asked()).toContainEqual({ place: "Navi Mumbai", kind: "day" });
  expect(link.findAllByType(PhotoImage)).toHaveLength(0);

  fireEvent.scroll(link.findByType(ScrollView), { nativeEvent: { contentOffset: { x: 1 } } });
  await waitFor(() => expect(link.findByType(PhotoImage).props.address).toContain("/pool"));
});

test("an empty page that has a next one is not taken for the end", async () => {
  const pages = reply(searchProperties, ({ query }) =>
    query.cursor ? page : { ...page, items: [], nextCursor: "more" },
  );
  await renderScreen("/explore", { replies: [pages], user: null });
  expect(await screen.findByText("Mango Grove")).toBeOnTheScreen();
});

test("a heart fills at once, and empties again if saving fails", async () => {
  const replies = [found, reply(listSavedIds, { ids: [] }), refusal(saveProperty, 503)];
  await renderScreen("/explore", { replies });
  const heart = await screen.findByLabelText("Save Mango Grove");
  fireEvent.press(heart);
  expect(heart).toBeChecked();
  await screen.findByText(/Your wishlist wasn't changed/);
  expect(heart).not.toBeChecked();
});

test("Wishlist marks a place that its owner has paused", async () => {
  const saved = reply(listWishlist, { items: [{ ...card, onSale: false }], nextCursor: null });
  await renderScreen("/wishlist", { replies: [saved, reply(listSavedIds, { ids: [card.id] })] });
  expect(await screen.findByText("Not taking bookings")).toBeOnTheScreen();
});
