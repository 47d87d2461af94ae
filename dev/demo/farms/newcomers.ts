import type { Farm } from "./farm";

/** These wait in the reviewer's queue. */
export const newcomers: Farm[] = [
  {
    name: "Tamarind Court",
    type: "farmhouse",
    place: ["Kothur", "Ranga Reddy", "Telangana", "509228", 17.144, 78.288],
    bedrooms: 4,
    rupeesANight: 9500,
    look: ["haveli", "fields", "pool", "morning"],
    about:
      "A new courtyard house under a tamarind tree older than the village, with a pool, a badminton court and room for three families.",
  },
  {
    name: "Bhimashankar Trail House",
    type: "cottage",
    place: ["Khandas", "Raigad", "Maharashtra", "410201", 19.05, 73.48],
    bedrooms: 3,
    rupeesANight: 5600,
    look: ["cabins", "ghats", "house", "monsoon"],
    onRequest: true,
    about:
      "Dry beds and hot pithla bhakri at the start of the Bhimashankar trek. We can find you a guide from the village.",
  },
];
