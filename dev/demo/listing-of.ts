import { randomUUID } from "node:crypto";
import type { ListingEdit } from "@amrai/core/contract/listings";
import { amenities } from "@amrai/core/listing";
import type { Amenity } from "@amrai/core/listing";
import { rupees } from "@amrai/core/money";
import { occasions } from "@amrai/core/occasions";
import type { AddOn } from "@amrai/core/stay";
import { seededDice } from "../pictures/dice";
import type { Dice } from "../pictures/dice";
import type { Farm } from "./farms/farm";
import { demoPhone } from "./people";

const everywhere: Amenity[] = ["lawn", "parking", "caretaker", "hot_water", "kitchen", "wifi"];

export function listingOf(farm: Farm) {
  const dice = seededDice(`listing of ${farm.name}`);
  const { name, type, bedrooms } = farm;
  const [town, district, state, pin, lat, lng] = farm.place;
  const baseGuests = bedrooms * 2 + 2;
  const sleeping = `The whole place is yours. ${bedrooms} bedrooms and a day bed sleep ${baseGuests}, and we lay out mattresses for more. Our caretaker lives by the gate.`;
  return {
    name,
    type,
    town,
    district,
    state,
    pin,
    lat,
    lng,
    bedrooms,
    baseGuests,
    description: `${farm.about}\n\n${sleeping}`,
    address: `Survey ${dice.whole(12, 340)}, ${dice.pick(["Temple Road", "Canal Road", "Old Mill Lane", "School Road"])}`,
    directions: `From ${town} bus stand, follow the main road for ${dice.whole(2, 4)} km and turn ${dice.pick(["left", "right"])} at the ${dice.pick(["water tank", "banyan tree", "petrol pump"])}. Ours is the ${dice.pick(["green", "blue", "wooden"])} gate.`,
    contactPhone: demoPhone,
    bathrooms: bedrooms,
    maxGuests: bedrooms * 4,
    amenities: amenitiesOf(farm, dice),
    rules:
      "Every adult shows an ID on arrival.\nNo smoking indoors.\nPlease leave the kitchen as you found it.",
    weekdayPrice: share(farm, 1),
    weekendPrice: share(farm, 1.5),
    cleaningFee: rupees(bedrooms * 250),
    extraGuestFee: share(farm, 1 / 16),
    instantBook: !farm.onRequest,
    policy: bedrooms < 4 ? "flexible" : bedrooms < 6 ? "moderate" : "strict",
    ...(bedrooms >= 4 && seasonsAt(farm)),
    ...(bedrooms < 4 && !farm.hostsParties && { checkInTime: "14:00", checkOutTime: "11:00" }),
    ...(farm.hostsParties && celebrationsAt(farm, dice)),
  } satisfies ListingEdit;
}

function seasonsAt(farm: Farm) {
  const year = new Date().getFullYear();
  const season = (name: string, from: string, to: string, multiple: number) => ({
    ...{ id: randomUUID(), name, from, to, minNights: 1, closed: false, slots: [] },
    price: share(farm, multiple),
    weekendPrice: share(farm, multiple * 1.4),
  });
  return {
    seasons: [
      season("Summer holidays", `${year}-04-20`, `${year}-06-10`, 1.25),
      season("Christmas and New Year", `${year}-12-23`, `${year + 1}-01-01`, 2),
    ],
    discounts: [
      { minNights: 3, percent: 10 },
      { minNights: 7, percent: 20 },
    ],
  };
}

function amenitiesOf({ look: [, , cover], about }: Farm, dice: Dice) {
  const promised = (amenity: Amenity) =>
    amenity === cover || about.includes(amenity.replace("_", "-"));
  return amenities.filter(
    (amenity) => everywhere.includes(amenity) || promised(amenity) || dice.chance(0.5),
  );
}

function celebrationsAt(farm: Farm, dice: Dice) {
  const slot = (name: string, startTime: string, endTime: string, price: number) => ({
    id: randomUUID(),
    name,
    startTime,
    endTime,
    weekdayPrice: share(farm, price),
    weekendPrice: share(farm, price * 1.4),
    baseGuests: farm.bedrooms * 5,
    maxGuests: farm.bedrooms * 15,
  });
  const addOns = [
    {
      name: "Lunch buffet",
      price: rupees(dice.pick([450, 550, 650])),
      per: "guest",
      goesWith: ["overnight", "day"],
      description: "Two starters, biryani, two curries, dal, rotis, salad and a sweet.",
    },
    {
      name: "All meals",
      price: rupees(dice.pick([1100, 1400])),
      per: "guest_day",
      goesWith: ["overnight"],
      description: "Breakfast, lunch, evening tea and dinner, cooked at the farm.",
    },
    {
      name: "Flower and balloon decoration",
      price: rupees(dice.pick([3500, 6000])),
      per: "booking",
    },
    { name: "Bonfire", price: rupees(1200), per: "booking", goesWith: ["overnight", "evening"] },
  ] satisfies Omit<AddOn, "id">[];
  return {
    slots: [slot("Day", "10:00", "18:00", 0.8), slot("Evening", "19:00", "08:00", 1.1)],
    addOns: addOns.map((addOn) => ({ id: randomUUID(), ...addOn })),
    maxVisitors: farm.bedrooms * 10,
    visitorFee: rupees(dice.pick([250, 300, 400])),
    partyRules: {
      occasions: occasions.filter((occasion) => occasion !== "wedding" || farm.type === "estate"),
      musicUntil: dice.pick(["22:00", "21:30"]),
      alcohol: dice.chance(0.65),
      nonVegetarian: dice.chance(0.85),
      outsideCaterers: farm.type === "estate" || dice.chance(0.6),
      pets: dice.chance(0.5),
      deposit: rupees(dice.pick([0, 5000, 10_000])),
    },
  };
}

/** A multiple of the nightly price, to the nearest hundred rupees. */
function share({ rupeesANight }: Farm, multiple: number) {
  return rupees(Math.round((rupeesANight * multiple) / 100) * 100);
}
