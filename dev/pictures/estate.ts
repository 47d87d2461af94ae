import { seededDice } from "./dice";
import type { Cloths } from "./furniture";
import type { Architecture } from "./houses";
import type { Landscape } from "./landscape";
import type { Foliage } from "./trees";

/** A place to draw. Its name seeds whatever must be the same in all of its pictures. */
export interface Estate {
  name: string;
  architecture: Architecture;
  landscape: Landscape;
}

export function tasteOf({ name }: Estate) {
  const dice = seededDice(`taste of ${name}`);
  return {
    blossom: dice.pick<Foliage>(["gulmohar", "amaltas", "jacaranda", "bougainvillea", "gulmohar"]),
    cloths: dice.pick<Cloths>([
      ["#27508f", "#e9a426"],
      ["#c9502e", "#1f7a78"],
      ["#1f7a78", "#f08a3c"],
      ["#c72f6c", "#f2b630"],
      ["#e5a122", "#b5323c"],
      ["#3d7a4c", "#e2703f"],
    ]),
  };
}
