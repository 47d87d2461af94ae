import { orElse } from "./or-else";
import { t, translated } from "./translate";

export const occasionNames = translated(() =>
  orElse(t("Other"), {
    birthday: t("Birthday"),
    anniversary: t("Anniversary"),
    pre_wedding: t("Haldi or mehendi"),
    wedding: t("Wedding"),
    family_gathering: t("Family gathering"),
    friends_party: t("Party with friends"),
    team_outing: t("Team outing"),
    photo_shoot: t("Photo shoot"),
  } as const),
);

export type Occasion = keyof typeof occasionNames;

export const occasions = Object.keys(occasionNames) as Occasion[];
