import type { Dice } from "./dice";
import { tasteOf } from "./estate";
import type { Estate } from "./estate";
import { paintLamp, paintMudda, paintTable, paintVase } from "./furniture";
import { paintBonfire, paintFestoon, paintLounger, paintParasol } from "./garden";
import { paintPool, paintShamiana, paintUndergrowth } from "./garden";
import { paintHouse } from "./houses";
import { paintLandscape } from "./landscape";
import type { Light } from "./light";
import { about, at, level, marks, middles } from "./shapes";
import { Stage } from "./stage";
import { paintBough, paintBush, paintPalm, paintTree } from "./trees";

export function house(estate: Estate, light: Light, dice: Dice): Stage {
  const stage = grounds(estate, light, dice, { distance: dice.between(23, 29), swing: 0.45 });
  const slabs = marks([-4.5, -28], 18).map((z) => level(about(0, 1), 0, about(z, 0.5)));
  stage.faces(slabs, stage.tone(dice.pick(["#f3e2c4", "#e2a878"]), 1));
  const flowers = dice.pick(["marigold", "bougainvillea", "jacaranda"] as const);
  for (const z of marks([-6, -19], 5)) {
    for (const x of [-2, 2]) {
      stage.glow(at(x * 0.6, 0, z), 1.6, 0.6, 0.3);
      paintBush(stage, at(x, 0, z), dice.between(0.55, 0.8), flowers);
    }
  }
  return framed(stage, estate);
}

export function pool(estate: Estate, light: Light, dice: Dice): Stage {
  const stage = grounds(estate, light, dice, { distance: dice.between(26, 29), swing: 0.24 });
  const [cloth, accent] = tasteOf(estate).cloths;
  const half = dice.between(3.6, 5.2);
  const side = stage.camera.x > 0 ? -1 : 1;
  paintPool(stage, about(0, half), [-23.5, -8], () => paintHouse(stage, estate));
  paintParasol(stage, at(side * (half + 1.7), 0, -8), cloth);
  for (const offset of [2.4, 1.1]) paintLounger(stage, at(side * (half + offset), 0, -9), accent);
  for (const offset of [1.1, 2.4]) paintLounger(stage, at(-side * (half + offset), 0, -12), accent);
  return framed(stage, estate);
}

export function lawn(estate: Estate, light: Light, dice: Dice): Stage {
  const side = dice.sign();
  const stage = grounds(estate, light, dice, { distance: 38, swing: 0.2, glance: side * 0.17 });
  const [cloth, accent] = tasteOf(estate).cloths;
  const canopy = stage.spot(side * 0.42, 17);
  for (const depth of [17, 11])
    paintFestoon(stage, { ...canopy, y: 4.6 }, { ...stage.spot(-side * 1.1, depth), y: 6 });
  paintShamiana(stage, canopy, accent);
  paintTeaTable(stage, -side * 0.4, 10.5, cloth);
  paintUndergrowth(stage, side);
  return stage;
}

/** Dinner on the lawn, under strings of lights. */
export function dinner(estate: Estate, light: Light, dice: Dice): Stage {
  const stage = grounds(estate, light, dice, { distance: 29, swing: 0.3 });
  const [cloth] = tasteOf(estate).cloths;
  const { x, z } = stage.spot(dice.around(0.25), 10);
  stage.glow(at(x, 0, z), 6, 0.75, 0.3);
  for (const seat of middles(about(x, 2.3), 5)) paintMudda(stage, at(seat, 0, z + 0.9), cloth);
  paintTable(stage, about(x, 2.3), 0.75, about(z, 0.5), "#fffaf0");
  middles(about(x, 2.2), 5).forEach((place, index) =>
    (index % 2 ? paintLamp : paintVase)(stage, at(place, 0.75, z)),
  );
  for (const end of about(x, 2.9)) paintMudda(stage, at(end, 0, z), cloth);
  for (const [left, right] of [
    [20, 13],
    [11, 19],
    [9, 10],
  ] as const) {
    paintFestoon(
      stage,
      { ...stage.spot(-1.05, left), y: 5.6 },
      { ...stage.spot(1.05, right), y: 5.6 },
    );
  }
  paintUndergrowth(stage, dice.sign());
  return stage;
}

export function orchard(estate: Estate, light: Light, dice: Dice): Stage {
  const stage = grounds(estate, light, dice, { distance: 46, swing: 0.03 });
  const bend = dice.around(1.2);
  const verge = (side: number) =>
    marks([-3, -44], 30).map((z) => at(side + Math.sin(z / 5) * bend, 0, z));
  stage.face([...verge(-1.1), ...verge(1.1).reverse()], stage.tone("#dd9a62", 1));
  for (const z of [-12, -23, -32]) {
    for (const x of [-1, 1]) {
      paintTree(stage, at(x * (12.6 + z * 0.2), 0, z + dice.around(1)), {
        height: dice.between(5.6, 6.8),
        foliage: "mango",
        fruit: true,
      });
    }
  }
  const side = dice.sign();
  paintTeaTable(stage, side * 0.55, 10, tasteOf(estate).cloths[0]);
  paintBough(stage, -side);
  return stage;
}

export function bonfire(estate: Estate, light: Light, dice: Dice): Stage {
  const stage = grounds(estate, light, dice, {
    distance: 34,
    swing: 0.5,
    glance: dice.around(0.16),
  });
  const offset = dice.around(0.2);
  const fire = stage.spot(offset, 9);
  stage.glow(fire, 6, 0.95, 0.3);
  for (const [across, depth] of [
    [-0.22, 11.4],
    [0.22, 11.4],
    [-0.46, 10],
    [0.46, 10],
    [-0.62, 8.4],
    [0.62, 8.4],
  ] as const) {
    paintMudda(stage, stage.spot(offset + across, depth), tasteOf(estate).cloths[1]);
  }
  paintBonfire(stage, fire);
  return framed(stage, estate);
}

interface View {
  distance: number;
  /** How far round the house the camera may stand, in radians. */
  swing: number;
  /** How far it then looks away from the house. */
  glance?: number;
}

/** The house in its landscape, with the planting around it. */
function grounds(estate: Estate, light: Light, dice: Dice, { distance, swing, glance = 0 }: View) {
  const bearing = dice.sign() * dice.between(0.25, 1) * swing;
  const position = at(
    -Math.sin(bearing) * distance,
    dice.between(2, 2.4),
    -Math.cos(bearing) * distance,
  );
  const camera = {
    ...position,
    turn: bearing + glance,
    horizon: dice.between(500, 560),
    focalLength: 1100,
  };
  const stage = new Stage(camera, light, dice);
  const { blossom } = tasteOf(estate);
  paintLandscape(stage, estate.landscape, distance + 20);
  paintTree(stage, at(dice.sign() * 12, 0, 7), { height: dice.between(9, 11.5), foliage: blossom });
  paintHouse(stage, estate);
  stage.glow(at(0, 0, -5), 12, 0.45, 0.1);
  for (const x of [-10.5, -8, -5.6, -3.4, 3.4, 5.6, 8, 10.5]) {
    const height = Math.abs(x) > 10 ? dice.between(1.6, 2.4) : dice.between(0.7, 1.15);
    paintBush(stage, at(x, 0, -3.8), height, dice.pick(["neem", "mango", "bougainvillea"]));
  }
  return stage;
}

/** Something close to the viewer at the edges, which gives the picture its depth. */
function framed(stage: Stage, { landscape }: Estate) {
  const { dice } = stage;
  const side = dice.sign();
  if (landscape === "coast" || dice.chance(0.35)) {
    paintPalm(stage, stage.spot(side * 0.8, 19), 7.6);
    paintPalm(stage, stage.spot(side * 0.96, 15), 7.4);
  } else if (dice.chance(0.7)) {
    paintBough(stage, side);
  }
  paintUndergrowth(stage, -side);
  return stage;
}

function paintTeaTable(stage: Stage, offset: number, depth: number, cloth: string) {
  const { x, z } = stage.spot(offset, depth);
  for (const seat of about(x, 1)) paintMudda(stage, at(seat, 0, z + 0.2), cloth);
  paintTable(stage, about(x, 0.5), 0.7, about(z, 0.4), "#fffaf0");
  paintVase(stage, at(x, 0.7, z));
}
