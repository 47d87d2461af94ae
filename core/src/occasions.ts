import { orElse } from "./or-else";

export const occasionNames = orElse("Other", {
  birthday: "Birthday",
  anniversary: "Anniversary",
  pre_wedding: "Haldi or mehendi",
  wedding: "Wedding",
  family_gathering: "Family gathering",
  friends_party: "Party with friends",
  team_outing: "Team outing",
  photo_shoot: "Photo shoot",
} as const);

export type Occasion = keyof typeof occasionNames;

export const occasions = Object.keys(occasionNames) as Occasion[];
