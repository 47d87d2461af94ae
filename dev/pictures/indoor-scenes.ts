import type { Dice } from "./dice";
import { tasteOf } from "./estate";
import type { Estate } from "./estate";
import { diamonds, paintBed, paintLamp, paintMudda, paintPendant } from "./furniture";
import {
  paintPottedPlant,
  paintPrint,
  paintRug,
  paintSeat,
  paintTable,
  paintVase,
} from "./furniture";
import { paintRailing } from "./house-parts";
import type { Architecture } from "./houses";
import { paintLandscape } from "./landscape";
import { mix } from "./light";
import type { Light } from "./light";
import { about, archway, at, facing, filled, level, marks, widened } from "./shapes";
import type { Head, Point, Span } from "./shapes";
import { Stage } from "./stage";
import { paintTree } from "./trees";

const heads: Record<Architecture, Head> = {
  tiled: "square",
  haveli: "cusped",
  modern: "square",
  bungalow: "round",
  cabins: "square",
  vaulted: "round",
};
const breadth: Span = [-7, 7];
const depth: Span = [-6, 0];
const ceiling = 3.3;
const teak = "#6b4129";

export function bedroom(estate: Estate, light: Light, dice: Dice): Stage {
  const side = dice.sign();
  const { cloths } = tasteOf(estate);
  const door = about(side * 1.75, 0.95);
  const bed = -side * 1.15;
  const stage = room(estate, light, dice, [door]);
  paintGlazing(stage, door, cloths[1]);
  paintRug(stage, about(bed * 0.5, 1.9), [-3, -1], cloths);
  for (const x of about(bed, 0.4)) paintPrint(stage, at(x, 1.85, 0), cloths);
  for (const x of about(bed, 1.42)) {
    paintTable(stage, about(x, 0.24), 0.55, [-0.5, -0.1]);
    paintLamp(stage, at(x, 0.55, -0.3));
  }
  paintBed(stage, bed, cloths);
  paintMudda(stage, at(side * 1.9, 0, -1), cloths[0]);
  paintPottedPlant(stage, at(side * 2.5, 0, -1.7));
  return stage;
}

export function living(estate: Estate, light: Light, dice: Dice): Stage {
  const { cloths } = tasteOf(estate);
  const doors = [about(-2.2, 0.8), about(2.2, 0.8)];
  const stage = room(estate, light, dice, doors);
  const side = dice.sign();
  for (const door of doors) paintGlazing(stage, door, "#fff3dc");
  for (const x of [-0.68, 0, 0.68]) paintPrint(stage, at(x, 1.7, 0), cloths);
  paintRug(stage, [-1.7, 1.7], [-2.9, -0.9], [cloths[1], cloths[0]]);
  paintSeat(stage, [-1.2, 1.2], -0.15, cloths);
  paintPottedPlant(stage, at(side * 1.8, 0, -0.6));
  paintTable(stage, [-0.6, 0.6], 0.38, [-2.2, -1.6]);
  paintVase(stage, at(dice.around(0.3), 0.38, -1.9));
  for (const x of [-1.7, 1.7]) paintMudda(stage, at(x, 0, -1.9), cloths[0]);
  for (const x of [-0.6, 0, 0.6]) paintPendant(stage, at(x, dice.between(2.25, 2.55), -1.5));
  return stage;
}

export function veranda(estate: Estate, light: Light, dice: Dice): Stage {
  const { cloths } = tasteOf(estate);
  const bays = [-4.8, -2.4, 0, 2.4, 4.8].map((x) => about(x, 1.08));
  const stage = room(estate, light, dice, bays);
  const side = dice.sign();
  const swing = about(side * 1.3, 0.85);
  for (const bay of bays) paintRailing(stage, bay, [0, 0.75], 0, teak);
  paintPottedPlant(stage, at(-side * 2.7, 0, -0.5));
  stage.lines(
    swing.flatMap((x) => [-0.8, -1.6].map((z) => [at(x, 0.6, z), at(x, ceiling, -1.2)])),
    stage.tone("#b98a36"),
    0.02,
  );
  paintSeat(stage, swing, -0.75, cloths);
  paintMudda(stage, at(-side * 1.8, 0, -1.5), cloths[1]);
  paintTable(stage, about(-side * 0.95, 0.3), 0.45, [-1.9, -1.4]);
  paintVase(stage, at(-side * 0.95, 0.45, -1.65));
  paintPendant(stage, at(-side * 1.2, 2.45, -1.2));
  return stage;
}

/** A floor, a beamed ceiling, and a far wall at z = 0 whose openings look out on the garden. */
function room(estate: Estate, outside: Light, dice: Dice, openings: Span[]) {
  const turn = dice.around(0.24);
  const camera = { ...at(-turn * 6, 1.4, -6), turn, horizon: 450, focalLength: 1050 };
  const stage = new Stage(camera, outside, dice);
  paintLandscape(stage, estate.landscape, 70);
  paintTree(stage, stage.spot(dice.sign() * 0.7, 30), {
    height: 7,
    foliage: tasteOf(estate).blossom,
  });

  stage.light = {
    ...outside,
    lit: outside.lampsOn ? "#ffe2b8" : "#fffaf0",
    shade: outside.lampsOn ? "#80607a" : "#a094a6",
  };
  const holes = openings.map((x) => archway(x, [0, 2.85], 0, heads[estate.architecture]));
  const plaster = dice.pick(["#f8ecd6", "#f0c987", "#e5a285", "#b9d0bd", "#a9c6d6", "#fbf3e6"]);
  const wall = [facing(breadth, [0, ceiling], 0).reverse(), ...holes].map((shape) =>
    stage.outline(shape),
  );
  stage.add(
    filled(
      wall,
      stage.fade(stage.tone(plaster, 0.4), stage.tone(plaster, 0.9), stage.tone(plaster, 0.7)),
    ),
  );
  stage.lines(holes, stage.tone(mix(plaster, "#ffffff", 0.6), 1), 0.08);
  paintFloor(stage, holes);
  stage.face(level(breadth, ceiling, depth), stage.tone("#d9b48a", 0.45));
  for (const x of stage.farthestFirst(marks(breadth, 16)))
    stage.box(about(x, 0.06), [ceiling - 0.14, ceiling], depth, teak);
  return stage;
}

function paintFloor(stage: Stage, openings: Point[][]) {
  const { dice, light, sunSide } = stage;
  const [ground, inlay] = dice.pick<[string, string]>([
    ["#b5533a", "#e9b98a"],
    ["#e8d6b4", "#5d7f78"],
    ["#c08a56", "#ac7544"],
    ["#8fa39a", "#e9e2cc"],
  ]);
  stage.face(level(breadth, 0, depth), stage.tone(ground, 0.7));
  stage.faces(diamonds(breadth, [-3.6, 0], 0.6, dice.pick([0.35, 1])), stage.tone(inlay, 0.7), 0.7);
  if (light.lampsOn) return;
  const sunlight = openings.map((hole) =>
    hole.map(({ x, y }) => at(x - sunSide * y * 0.5, 0, -y * 0.95)),
  );
  stage.faces(sunlight, "#fff2c2", 0.38);
}

function paintGlazing(stage: Stage, x: Span, curtain: string) {
  const bars = marks(x, 2).map((bar) => [at(bar, 0, 0), at(bar, 1.95, 0)]);
  stage.lines([...bars, [at(x[0], 1.95, 0), at(x[1], 1.95, 0)]], stage.tone(teak), 0.045);
  for (const edge of widened(x, 0.06)) {
    marks(about(edge, 0.14), 4).forEach((fold, index) => {
      stage.face(
        facing(about(fold, 0.04), [0.04, 2.98], -0.08),
        stage.tone(curtain, index % 2 ? 0.6 : 0.95),
      );
    });
  }
  stage.box(widened(x, 0.32), [2.97, 3.01], [-0.1, -0.06], teak);
}
