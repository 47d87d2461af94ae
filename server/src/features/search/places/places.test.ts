import { searchProperties, suggestPlaces } from "@amrai/core/contract/search";
import { beforeAll, expect, test } from "vitest";
import { publishListing, verifiedOwner } from "../../../../../test/support/listings";
import { useMarketplace } from "../../../../../test/support/marketplace";
import { cities } from "./cities";
import { otherNames } from "./other-names";

const market = useMarketplace();

const listings = [
  ["Mango Grove", "Moinabad", "Ranga Reddy", "Telangana", "501504", 17.33, 78.28],
  ["Lake House", "Shamirpet", "Medchal", "Telangana", "500078", 17.66, 78.57],
  ["Mist Villa", "Lonavla", "Pune", "Maharashtra", "410401", 18.75, 73.41],
  ["River Bend", "Karjat", "Raigad", "Maharashtra", "410201", 18.92, 73.33],
  ["Palm Court", "Alibaug", "Raigad", "Maharashtra", "402201", 18.65, 72.88],
  ["आम का बगीचा", "Sohna", "Gurugram", "Haryana", "122103", 28.25, 77.07],
  ["D'Souza’s Café Estate", "Devanahalli", "Bengaluru Rural", "Karnataka", "562110", 13.25, 77.71],
  ["Mango Acres", "Rampur", "Rampur", "Uttar Pradesh", "244901", 28.8, 79.03],
  ["Apple Ridge", "Rampur", "Shimla", "Himachal Pradesh", "172001", 31.45, 77.63],
] as const;

beforeAll(async () => {
  const owner = await verifiedOwner(market);
  for (const [name, town, district, state, pin, approxLat, approxLng] of listings) {
    await publishListing(market, owner, { name, town, district, state, pin, approxLat, approxLng });
  }
  await publishListing(market, owner, { name: "Mango Draft", town: "Moira", status: "in_review" });
});

const search = (query: object) => market.anyone.call(searchProperties, { query });

const suggest = async (text: string) =>
  (await market.anyone.call(suggestPlaces, { query: { text } })).items.map(
    ({ kind, place, count }) => `${kind} ${place}: ${count}`,
  );

test("a city finds the villages around it, and says how far each is", async () => {
  const { items, placeName } = await search({ place: "Hyderabad", sort: "distance" });
  expect(placeName).toBe("Hyderabad");
  expect(items).toMatchObject([
    { town: "Moinabad", distance: { km: 23, from: "Hyderabad" } },
    { town: "Shamirpet", distance: { km: 32, from: "Hyderabad" } },
  ]);
});

const scriptOf = {
  "Andhra Pradesh": "Telugu",
  Assam: "Bengali",
  Gujarat: "Gujarati",
  Karnataka: "Kannada",
  Kerala: "Malayalam",
  Odisha: "Oriya",
  Puducherry: "Tamil",
  Punjab: "Gurmukhi",
  "Tamil Nadu": "Tamil",
  Telangana: "Telugu",
  "West Bengal": "Bengali",
};

test("every city is found by its name in Hindi, and in its own state's script", async () => {
  expect((await search({ place: "અમદાવાદ" })).placeName).toBe("Ahmedabad");
  for (const { name, state } of cities) {
    for (const script of new Set(["Devanagari", scriptOf[state] ?? "Devanagari"])) {
      const place = otherNames[name]?.find((other) => RegExp(`\\p{sc=${script}}`, "u").test(other));
      expect((await search({ place })).placeName, `${name} in ${script}`).toBe(name);
    }
  }
});

test.each([
  ["lonavla", "Mist Villa"],
  ["Lonawala", "Mist Villa"],
  ["krajat", "River Bend"],
  ["Alibag", "Palm Court"],
  ["Bangalore", "D'Souza’s Café Estate"],
  ["banglore", "D'Souza’s Café Estate"],
  ["Gurgaon", "आम का बगीचा"],
  ["dehli", "आम का बगीचा"],
  ["दिल्ली", "आम का बगीचा"],
  ["Bombay", "Mist Villa, Palm Court, River Bend"],
  ["farmhouse near hydrabad", "Lake House, Mango Grove"],
  ["Farm House in Hyderabad", "Lake House, Mango Grove"],
  ["moinabad farm-stays", "Mango Grove"],
  ["villas in Hyderabad", "Lake House, Mango Grove"],
  ["mist villa", "Mist Villa"],
  ["Ranga Reddy dist.", "Mango Grove"],
  ["  MOINABAD ,telangana, India", "Mango Grove"],
  ["shamir", "Lake House"],
  ["rangareddy", "Mango Grove"],
  ["Raigad district", "Palm Court, River Bend"],
  ["Telangana", "Lake House, Mango Grove"],
  ["501 504", "Mango Grove"],
  ["Rampur", "Apple Ridge, Mango Acres"],
  ["Rampur, UP", "Mango Acres"],
  ["mango", "Mango Acres, Mango Grove"],
  ["mango hyderabad", "Mango Grove"],
  ["grove mnago", "Mango Grove"],
  ["mango acr", "Mango Acres"],
  ["dsouzas cafe", "D'Souza’s Café Estate"],
  ["बगीचा", "आम का बगीचा"],
  ["501505", ""],
  ["Moira", ""],
  ["Karjat, Telangana", ""],
  ["%'; --", ""],
])("%j finds %j", async (place, names) => {
  const { items } = await search({ place });
  expect(
    items
      .map(({ name }) => name)
      .sort()
      .join(", "),
  ).toBe(names);
});

test("a city with no listing is told apart from a name that means nothing", async () => {
  const empty = { items: [], placeHasListings: false };
  expect(await search({ place: "madras" })).toMatchObject({ ...empty, placeName: "Chennai" });
  expect(await search({ place: "Atlantis" })).toMatchObject({ ...empty, placeName: null });
});

test("the map's bounds keep what is in view, and no card gives the exact position", async () => {
  const { items } = await search({ bounds: "78,17,78.4,17.5" });
  expect(items).toMatchObject([{ name: "Mango Grove", approxLat: 17.33, approxLng: 78.28 }]);
  expect(JSON.stringify(items)).not.toMatch(/17\.32641|Survey|9848012345/);
});

test("suggestions come with counts, largest first, and forgive a typo", async () => {
  expect(await suggest("m")).toEqual([
    expect.stringMatching(/(state Maharashtra|city Mumbai): 3/),
    expect.stringMatching(/(state Maharashtra|city Mumbai): 3/),
    expect.stringMatching(/(town Moinabad|district Medchal): 1/),
    expect.stringMatching(/(town Moinabad|district Medchal): 1/),
  ]);
  expect(await suggest("hyder")).toEqual(["city Hyderabad: 2"]);
  expect(await suggest("bomb")).toEqual(["city Mumbai: 3"]);
  expect(await suggest("krajat")).toEqual(["city Karjat: 1"]);
  expect(await suggest("5015")).toEqual(["pin 501504: 1"]);
  expect(await suggest("mango g")).toEqual(["property Mango Grove: 1"]);
  expect((await suggest("rampur")).sort()).toEqual([
    "town Rampur, Himachal Pradesh: 1",
    "town Rampur, Uttar Pradesh: 1",
  ]);
});

test("before anything is typed, the largest cities are suggested without their suburbs", async () => {
  expect(await suggest("")).toEqual([
    "city Mumbai: 3",
    "city Hyderabad: 2",
    "city Pune: 2",
    "city Delhi: 1",
    "city Bengaluru: 1",
    "city Lonavala: 1",
  ]);
});

test("a place is suggested once its first listing is approved, and no longer once it is paused", async () => {
  const setStatus = (status: "approved" | "paused") =>
    market.db.updateTable("properties").set({ status }).where("town", "=", "Moira").execute();
  await setStatus("approved");
  expect(await suggest("moir")).toEqual(["town Moira: 1"]);
  await setStatus("paused");
  expect(await suggest("moir")).toEqual([]);
});

test("a town's misspelling is forgotten once its owner corrects it", async () => {
  const setTown = (town: string) =>
    market.db.updateTable("properties").set({ town }).where("name", "=", "Lake House").execute();
  for (const town of ["Shamirpat", "SHAMIRPET", "Shamirpet"]) {
    await setTown(town);
    expect(await search({ place: "Shamirpat" })).toMatchObject({
      placeName: town,
      items: [{ name: "Lake House" }],
    });
  }
});
