import type { Farm } from "./farm";

export const hyderabad: Farm[] = [
  {
    name: "Mango Grove Farm",
    type: "farmhouse",
    place: ["Moinabad", "Ranga Reddy", "Telangana", "501504", 17.328, 78.275],
    bedrooms: 4,
    rupeesANight: 8000,
    look: ["tiled", "boulders", "pool", "golden"],
    hostsParties: true,
    about:
      "A tiled house among two hundred Banganapalli trees, with a deep veranda facing the pool. In summer you may pick what you can eat; all year, the lawn is big enough for cricket.",
  },
  {
    name: "Rock Garden House",
    type: "villa",
    place: ["Shamirpet", "Medchal-Malkajgiri", "Telangana", "500078", 17.595, 78.575],
    bedrooms: 5,
    rupeesANight: 14_000,
    look: ["modern", "boulders", "pool", "sunset"],
    onRequest: true,
    hostsParties: true,
    about:
      "Glass and granite, built around boulders that we would not move. The upper deck faces west over the rocks, and the lake is a ten-minute walk away.",
  },
  {
    name: "Chilkur Brick Vaults",
    type: "cottage",
    place: ["Chilkur", "Ranga Reddy", "Telangana", "501504", 17.356, 78.296],
    bedrooms: 3,
    rupeesANight: 6500,
    look: ["vaulted", "boulders", "house", "morning"],
    about:
      "Three vaults of hand-made brick that stay cool in May. Peacocks cross the garden at dawn, and the Balaji temple is just down the lane.",
  },
  {
    name: "Gulmohar Bagh",
    type: "estate",
    place: ["Shankarpally", "Ranga Reddy", "Telangana", "501203", 17.455, 78.131],
    bedrooms: 8,
    rupeesANight: 24_000,
    look: ["haveli", "boulders", "lawn", "golden"],
    hostsParties: true,
    about:
      "Six acres laid out for haldis and mehendis, with a canopy on the lawn, a dressing room for the bride and a separate kitchen for your caterer.",
  },
  {
    name: "Osman Sagar Lake House",
    type: "villa",
    place: ["Gandipet", "Ranga Reddy", "Telangana", "500075", 17.388, 78.325],
    bedrooms: 4,
    rupeesANight: 16_000,
    look: ["bungalow", "lake", "pool", "noon"],
    hostsParties: true,
    about:
      "An arcaded bungalow above the reservoir, twenty minutes from the Financial District. Teams come for the day; families stay for the sunset.",
  },
  {
    name: "Jama Thota",
    type: "farmhouse",
    place: ["Chevella", "Ranga Reddy", "Telangana", "501503", 17.307, 78.135],
    bedrooms: 3,
    rupeesANight: 5500,
    look: ["tiled", "fields", "orchard", "morning"],
    about:
      "A working guava and mango farm with a simple, spotless house. Lakshmi cooks jonna rotte and country chicken on a wood fire if you ask the night before.",
  },
  {
    name: "Vennela Farms",
    type: "farmhouse",
    place: ["Keesara", "Medchal-Malkajgiri", "Telangana", "501301", 17.524, 78.667],
    bedrooms: 4,
    rupeesANight: 9000,
    look: ["modern", "boulders", "dinner", "dusk"],
    hostsParties: true,
    about:
      "Named for the moonlight, and at its best after dark: a long table under strings of lights, good speakers, and no neighbour for half a kilometre.",
  },
  {
    name: "Ananthagiri Cabins",
    type: "cottage",
    place: ["Vikarabad", "Vikarabad", "Telangana", "501101", 17.318, 77.872],
    bedrooms: 3,
    rupeesANight: 6000,
    look: ["cabins", "hills", "bonfire", "night"],
    onRequest: true,
    about:
      "Timber cabins at the edge of the Ananthagiri forest. Walk to the viewpoint before breakfast, kayak at Kotepally after it, and end the day by the fire.",
  },
  {
    name: "Deccan Courtyard",
    type: "estate",
    place: ["Maheshwaram", "Ranga Reddy", "Telangana", "501359", 17.134, 78.431],
    bedrooms: 6,
    rupeesANight: 18_000,
    look: ["haveli", "boulders", "pool", "dusk"],
    about:
      "Lime plaster, cusped arches and a long pool, half an hour from the airport. It suits families who fly in from three cities and want one roof.",
  },
  {
    name: "Seethaphal Acres",
    type: "farmhouse",
    place: ["Ibrahimpatnam", "Ranga Reddy", "Telangana", "501506", 17.19, 78.648],
    bedrooms: 3,
    rupeesANight: 7000,
    look: ["vaulted", "lake", "pool", "morning"],
    about:
      "Custard-apple country, beside the old tank. The pool has a shallow end for children, and there are calves, ducks and a tractor to meet.",
  },
];
