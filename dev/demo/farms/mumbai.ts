import type { Farm } from "./farm";

export const mumbai: Farm[] = [
  {
    name: "Ulhas Riverside Farm",
    type: "farmhouse",
    place: ["Karjat", "Raigad", "Maharashtra", "410201", 18.92, 73.34],
    bedrooms: 4,
    rupeesANight: 10_000,
    look: ["tiled", "ghats", "house", "monsoon"],
    hostsParties: true,
    about:
      "Paddy on one side and the river on the other. In the rains you can count eleven waterfalls from the veranda without leaving the swing.",
  },
  {
    name: "Naral Wadi",
    type: "villa",
    place: ["Alibaug", "Raigad", "Maharashtra", "402201", 18.665, 72.878],
    bedrooms: 5,
    rupeesANight: 22_000,
    look: ["modern", "coast", "pool", "noon"],
    hostsParties: true,
    about:
      "A bright house in an old coconut wadi, five minutes on foot from Varsoli beach. Take the ferry to Mandwa and we will send a car.",
  },
  {
    name: "Kihim Shore Bungalow",
    type: "villa",
    place: ["Kihim", "Raigad", "Maharashtra", "402201", 18.727, 72.872],
    bedrooms: 4,
    rupeesANight: 15_000,
    look: ["bungalow", "coast", "house", "sunset"],
    onRequest: true,
    about:
      "A Parsi beach bungalow with planter's chairs, patterned floors and a gate onto the sand. The fish comes to the door each morning.",
  },
  {
    name: "Hapus House",
    type: "farmhouse",
    place: ["Kashid", "Raigad", "Maharashtra", "402401", 18.44, 72.91],
    bedrooms: 3,
    rupeesANight: 9500,
    look: ["tiled", "coast", "pool", "morning"],
    about:
      "Red laterite and Mangalore tiles in an Alphonso orchard above the bay. Sol kadhi and fried surmai are a phone call away.",
  },
  {
    name: "Matheran View Cottages",
    type: "cottage",
    place: ["Neral", "Raigad", "Maharashtra", "410101", 19.027, 73.31],
    bedrooms: 3,
    rupeesANight: 6000,
    look: ["cabins", "ghats", "house", "morning"],
    about:
      "Gabled cottages at the foot of Matheran, close enough to hear the toy train. A good base for walkers, and for dogs who come with them.",
  },
  {
    name: "Chikoo Orchard Stay",
    type: "farmhouse",
    place: ["Kelva", "Palghar", "Maharashtra", "401401", 19.615, 72.74],
    bedrooms: 3,
    rupeesANight: 5000,
    look: ["vaulted", "coast", "orchard", "noon"],
    about:
      "A quiet brick house under chikoo and mango trees, with Warli paintings by our neighbours. The casuarina beach is a short cycle ride away.",
  },
  {
    name: "Mist Valley Estate",
    type: "estate",
    place: ["Igatpuri", "Nashik", "Maharashtra", "422403", 19.696, 73.561],
    bedrooms: 7,
    rupeesANight: 25_000,
    look: ["modern", "ghats", "pool", "monsoon"],
    about:
      "Seven bedrooms at the top of the Kasara ghat, where cloud drifts across the pool from June to September. Nashik's vineyards are an hour on.",
  },
  {
    name: "Kaju Bagh",
    type: "farmhouse",
    place: ["Karjat", "Raigad", "Maharashtra", "410201", 18.965, 73.385],
    bedrooms: 5,
    rupeesANight: 13_000,
    look: ["vaulted", "ghats", "dinner", "night"],
    onRequest: true,
    hostsParties: true,
    about:
      "A cashew plantation with a potter's house at its heart. Dinner is laid outdoors, and in early June the trees fill with fireflies.",
  },
];
