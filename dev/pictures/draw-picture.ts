import sharp from "sharp";
import { seededDice } from "./dice";
import type { Estate } from "./estate";
import { bedroom, living, veranda } from "./indoor-scenes";
import { lights } from "./light";
import type { Hour } from "./light";
import { bonfire, dinner, house, lawn, orchard, pool } from "./outdoor-scenes";
import { filled, svg, times } from "./shapes";
import type { Stage } from "./stage";

const scenes = { house, pool, lawn, dinner, orchard, bonfire, bedroom, living, veranda };

export type Scene = keyof typeof scenes;

/** One view of an estate as a JPEG, the same every time. */
export function drawPicture(estate: Estate, scene: Scene, hour: Hour): Promise<Buffer> {
  const stage = scenes[scene](estate, lights[hour], seededDice(`${estate.name} ${scene} ${hour}`));
  addPaperGrain(stage);
  return sharp(Buffer.from(stage.toSvg()))
    .removeAlpha()
    .jpeg({ quality: 95, optimiseCoding: false })
    .toBuffer();
}

function addPaperGrain(stage: Stage) {
  const { dice } = stage;
  const specks = () =>
    times(700, () => svg`M${dice.whole(0, 127)} ${dice.whole(0, 127)}h1.4v1.4h-1.4z`);
  stage.add(
    `<pattern id="grain" width="128" height="128" patternUnits="userSpaceOnUse">`,
    filled(specks(), "#fff6e0", 0.06),
    filled(specks(), "#2a1c30", 0.035),
    `</pattern><rect width="100%" height="100%" fill="url(#grain)"/>`,
  );
}
