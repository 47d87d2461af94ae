import type { Farm } from "./farm";

export const pune: Farm[] = [
  {
    name: "Tungarli Bungalow",
    type: "villa",
    place: ["Lonavala", "Pune", "Maharashtra", "410401", 18.768, 73.412],
    bedrooms: 5,
    rupeesANight: 18_000,
    look: ["bungalow", "ghats", "pool", "golden"],
    hostsParties: true,
    about:
      "A hill-station bungalow on a lane that the weekend traffic never finds. There is a carrom board on the porch and chikki in the jar.",
  },
  {
    name: "Mulshi Waterside",
    type: "villa",
    place: ["Mulshi", "Pune", "Maharashtra", "412108", 18.505, 73.518],
    bedrooms: 4,
    rupeesANight: 14_500,
    look: ["modern", "lake", "house", "dusk"],
    about:
      "Every room looks over the backwater to the Sahyadris. The signal is weak, the Wi-Fi is strong, and the mornings are perfectly still.",
  },
  {
    name: "Tikona Lake Cabins",
    type: "cottage",
    place: ["Pawna Nagar", "Pune", "Maharashtra", "410406", 18.682, 73.497],
    bedrooms: 3,
    rupeesANight: 7500,
    look: ["cabins", "lake", "pool", "sunset"],
    about:
      "Cabins on a slope above Pawna lake, facing Tung fort. Climb Tikona at sunrise and come back to poha and a swim.",
  },
  {
    name: "Indrayani Farm",
    type: "farmhouse",
    place: ["Kamshet", "Pune", "Maharashtra", "410405", 18.768, 73.555],
    bedrooms: 4,
    rupeesANight: 8500,
    look: ["tiled", "hills", "lawn", "morning"],
    hostsParties: true,
    about:
      "We grow the fragrant rice that the valley is known for. Paragliders float over the lawn on winter afternoons.",
  },
  {
    name: "Panshet Stone House",
    type: "cottage",
    place: ["Panshet", "Pune", "Maharashtra", "412107", 18.385, 73.622],
    bedrooms: 2,
    rupeesANight: 4500,
    look: ["vaulted", "lake", "bonfire", "dusk"],
    onRequest: true,
    about:
      "A small house for a few friends, between two dams. It has a fire pit, a shelf of books and very dark skies.",
  },
  {
    name: "Deshmukh Wada",
    type: "estate",
    place: ["Bhor", "Pune", "Maharashtra", "412206", 18.15, 73.845],
    bedrooms: 6,
    rupeesANight: 15_500,
    look: ["haveli", "ghats", "house", "monsoon"],
    about:
      "A family wada by the Nira, with teak pillars and a kitchen that still grinds its own masala. Three generations fit in comfortably.",
  },
  {
    name: "Anjeer Mala",
    type: "farmhouse",
    place: ["Saswad", "Pune", "Maharashtra", "412301", 18.345, 74.03],
    bedrooms: 3,
    rupeesANight: 6200,
    look: ["cabins", "hills", "orchard", "sunset"],
    about:
      "A fig and mango farm below Purandar fort, forty minutes over the Dive ghat. Children leave with sticky hands and a jar of jam.",
  },
];
