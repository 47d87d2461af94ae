import type { Farm } from "./farm";

export const bengaluru: Farm[] = [
  {
    name: "Nandi Foothills Villa",
    type: "villa",
    place: ["Nandi Hills", "Chikkaballapur", "Karnataka", "562103", 13.386, 77.7],
    bedrooms: 5,
    rupeesANight: 17_000,
    look: ["modern", "hills", "pool", "morning"],
    hostsParties: true,
    about:
      "See the famous sunrise from the pool, without the four o'clock queue at the gate. Vineyards and the Bhoga Nandeeshwara temple are next door.",
  },
  {
    name: "Chakota Thota",
    type: "farmhouse",
    place: ["Devanahalli", "Bengaluru Rural", "Karnataka", "562110", 13.262, 77.712],
    bedrooms: 4,
    rupeesANight: 9000,
    look: ["tiled", "fields", "dinner", "dusk"],
    hostsParties: true,
    about:
      "A red-oxide and teak home in a pomelo orchard, fifteen minutes from the airport. Meals are served on banana leaves at one long table.",
  },
  {
    name: "Arkavathi Earth Home",
    type: "cottage",
    place: ["Kanakapura", "Ramanagara", "Karnataka", "562117", 12.556, 77.43],
    bedrooms: 2,
    rupeesANight: 4200,
    look: ["vaulted", "hills", "house", "sunset"],
    about:
      "Built from the soil it stands on, and run on sun and rainwater. Spend the day at Sangama, or in the hammock.",
  },
  {
    name: "Jacaranda Lodge",
    type: "estate",
    place: ["Hesaraghatta", "Bengaluru Urban", "Karnataka", "560088", 13.139, 77.478],
    bedrooms: 6,
    rupeesANight: 20_000,
    look: ["bungalow", "fields", "lawn", "sunset"],
    onRequest: true,
    hostsParties: true,
    about:
      "An old stud-farm lodge beside the grasslands. The lawn takes a small wedding, and in March the drive turns purple.",
  },
  {
    name: "Silk Route Farm",
    type: "farmhouse",
    place: ["Ramanagara", "Ramanagara", "Karnataka", "562159", 12.745, 77.298],
    bedrooms: 4,
    rupeesANight: 7800,
    look: ["cabins", "boulders", "pool", "noon"],
    about:
      "Mulberry fields under the great granite hills. Climbers start early; everybody else waits for the thatte idli.",
  },
  {
    name: "Elephant Hill Retreat",
    type: "villa",
    place: ["Bannerghatta", "Bengaluru Urban", "Karnataka", "560083", 12.812, 77.585],
    bedrooms: 4,
    rupeesANight: 12_000,
    look: ["tiled", "hills", "bonfire", "night"],
    about:
      "The last house before the forest, and under an hour from Jayanagar. Evenings are for the fire and the nightjars.",
  },
  {
    name: "Savandurga Lakeview",
    type: "farmhouse",
    place: ["Manchanabele", "Ramanagara", "Karnataka", "562120", 12.868, 77.342],
    bedrooms: 3,
    rupeesANight: 8800,
    look: ["haveli", "lake", "pool", "golden"],
    onRequest: true,
    about:
      "A terraced house above the reservoir, with the monolith filling the western sky. Kayaks can be arranged from the village.",
  },
  {
    name: "Mallige Mane",
    type: "farmhouse",
    place: ["Nelamangala", "Bengaluru Rural", "Karnataka", "562123", 13.105, 77.38],
    bedrooms: 3,
    rupeesANight: 5800,
    look: ["bungalow", "hills", "house", "noon"],
    about:
      "A jasmine farm with a level, step-free house that grandparents like. The flowers are picked at six, and the whole garden smells of them.",
  },
];
