import type { Farm } from "./farm";

export const delhi: Farm[] = [
  {
    name: "Amaltas House",
    type: "estate",
    place: ["Chhatarpur", "South Delhi", "Delhi", "110074", 28.478, 77.178],
    bedrooms: 6,
    rupeesANight: 32_000,
    look: ["bungalow", "fields", "dinner", "sunset"],
    onRequest: true,
    hostsParties: true,
    about:
      "A white-columned house on two and a half acres, fifteen minutes from the Qutub Minar. The lawn has seen forty years of family weddings.",
  },
  {
    name: "Sarson Farm",
    type: "farmhouse",
    place: ["Sohna", "Gurugram", "Haryana", "122103", 28.247, 77.075],
    bedrooms: 4,
    rupeesANight: 11_000,
    look: ["haveli", "fields", "house", "noon"],
    about:
      "Mustard to the horizon all winter. Come for makki di roti in the sun, a ride on the tractor, and the kind of sleep that Gurugram does not allow.",
  },
  {
    name: "Aravalli Glasshouse",
    type: "villa",
    place: ["Manesar", "Gurugram", "Haryana", "122051", 28.335, 76.955],
    bedrooms: 5,
    rupeesANight: 21_000,
    look: ["modern", "hills", "pool", "dusk"],
    hostsParties: true,
    about:
      "Floor-to-ceiling glass against the Aravalli ridge, with a pool that is heated from November to February. Ten minutes off the Jaipur highway.",
  },
  {
    name: "Damdama Hideout",
    type: "cottage",
    place: ["Damdama", "Gurugram", "Haryana", "122102", 28.308, 77.118],
    bedrooms: 3,
    rupeesANight: 8500,
    look: ["cabins", "lake", "house", "golden"],
    about:
      "Three stone cottages a short walk from the lake. We keep binoculars by the door for the winter birds, and bicycles by the gate.",
  },
  {
    name: "Amrood Kothi",
    type: "estate",
    place: ["Pataudi", "Gurugram", "Haryana", "122503", 28.325, 76.778],
    bedrooms: 7,
    rupeesANight: 26_000,
    look: ["bungalow", "fields", "orchard", "golden"],
    onRequest: true,
    about:
      "Our grandfather's kothi of 1938, restored room by room: high ceilings, fireplaces that work, and an orchard avenue made for slow walks.",
  },
  {
    name: "The Neem Lawns",
    type: "farmhouse",
    place: ["Bijwasan", "South West Delhi", "Delhi", "110061", 28.535, 77.055],
    bedrooms: 4,
    rupeesANight: 19_000,
    look: ["modern", "fields", "lawn", "noon"],
    hostsParties: true,
    about:
      "An acre of level lawn between Dwarka and Gurugram, with a canopy, parking for thirty cars and a generator that carries the whole house.",
  },
  {
    name: "Baori Haveli",
    type: "estate",
    place: ["Neemrana", "Kotputli-Behror", "Rajasthan", "301705", 27.988, 76.388],
    bedrooms: 6,
    rupeesANight: 17_000,
    look: ["haveli", "hills", "pool", "sunset"],
    about:
      "A sandstone haveli near the nine-storey stepwell. Tea is served in the rooftop chhatris, and the fort lights up across the fields at dusk.",
  },
];
