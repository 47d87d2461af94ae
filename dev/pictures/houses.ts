import { seededDice } from "./dice";
import type { Dice } from "./dice";
import { glass, paintChhatri, paintColumn, paintEaveShade, paintMasonry } from "./house-parts";
import { paintPlinth, paintRailing, paintTiledRoof, paintWindow } from "./house-parts";
import { mix } from "./light";
import { about, archway, at, facing, marks, middles, widened } from "./shapes";
import type { Span } from "./shapes";
import type { Stage } from "./stage";
import { paintBush } from "./trees";

const builders = { tiled, haveli, modern, bungalow, cabins, vaulted };

export type Architecture = keyof typeof builders;

const teak = "#6b4129";
const limewash = "#fffaf0";

/**
 * The front wall stands at z = 0, and storeys are painted from the top down, as they are seen from
 * below. A house has dice of its own, so that every view shows the same one.
 */
export function paintHouse(
  stage: Stage,
  { name, architecture }: { name: string; architecture: Architecture },
) {
  builders[architecture](stage, seededDice(name));
}

/** Mangalore tiles over a deep veranda. */
function tiled(stage: Stage, dice: Dice) {
  const wall = dice.pick([limewash, "#f6c85f", "#c9673f", "#f7e3bd", "#8fb8d8"]);
  const colour = dice.pick(["#cf5a32", "#b9482e", "#dc7440"]);
  const shutters = dice.pick(["#1f6f78", "#2c5c9a", "#2f6b45"]);
  const x = about(0, dice.between(7, 9));
  const upper = about(dice.pick([0, -1.6, 1.6]), dice.between(3.4, 4.6));
  paintPlinth(stage, widened(x, 0.5), [-2.6, 8], "#a8523a");
  paintTiledRoof(stage, { x: widened(upper, 1), y: [7.3, 9.7], z: [-1, 7], inset: 3.6, colour });
  stage.box(upper, [4.5, 7.2], [0, 6], wall);
  paintEaveShade(stage, upper, [6.5, 7.2], 0);
  for (const bay of middles(upper, 3)) {
    paintWindow(stage, { x: about(bay, 0.45), y: [5.3, 6.6], z: 0, trim: teak, shutters });
  }
  paintTiledRoof(stage, { x: widened(x, 1), y: [3.4, 4.9], z: [-3, 9], inset: 3, colour });
  stage.box(x, [0.5, 3.25], [0, 8], wall);
  paintEaveShade(stage, x, [2.4, 3.25], 0);
  middles(x, 5).forEach((bay, index) => {
    const y: Span = [index === 2 ? 0.5 : 1.2, 2.8];
    paintWindow(stage, { x: about(bay, 0.55), y, z: 0, trim: teak, shutters });
  });
  paintRailing(stage, [x[0], x[0] / 5], [0.5, 1.2], -2.3, teak);
  paintRailing(stage, [x[1] / 5, x[1]], [0.5, 1.2], -2.3, teak);
  for (const post of marks(x, 5)) {
    paintColumn(stage, post, [0.5, 3.25], -2.3, 0.12, wall === limewash ? teak : limewash);
  }
}

function haveli(stage: Stage, dice: Dice) {
  const stone = dice.pick(["#efb98a", "#eda08a", "#f4d291", "#fdf1dc"]);
  const trim = mix(stone, "#ffffff", 0.65);
  const half = dice.between(8, 9.5);
  const storey = (x: Span, [floor, roof]: Span, bays: number) => {
    stage.box(x, [floor, roof], [0, 8], stone);
    paintMasonry(stage, x, [floor, roof], 0, 0.36);
    paintEaveShade(stage, x, [roof - 1.1, roof - 0.6], 0);
    for (const bay of middles(x, bays))
      paintWindow(stage, {
        x: about(bay, 0.82),
        y: [floor + 0.1, roof - 1.2],
        z: 0,
        head: "cusped",
        trim,
      });
    stage.box(widened(x, 0.5), [roof - 0.65, roof - 0.5], [-0.7, 0], trim);
    const merlons = middles(x, bays * 5).map((merlon) =>
      archway(about(merlon, 0.2), [roof, roof + 0.4], 0, "round"),
    );
    stage.faces(merlons, stage.tone(trim));
  };
  paintPlinth(stage, about(0, half + 0.6), [-1.6, 8], mix(stone, "#8a4a36", 0.4));
  for (const x of stage.farthestFirst([1.3 - half, 0, half - 1.3])) {
    if (x === 0) storey(about(0, (half * 3) / 7), [4.7, 8.3], 3);
    else paintChhatri(stage, x, 4.7, trim);
  }
  storey(about(0, half), [0.5, 4.7], 7);
}

function modern(stage: Stage, dice: Dice) {
  const render = dice.pick([limewash, "#e9e2d6", "#f4dcc0"]);
  const stone = dice.pick(["#9b8672", "#b8623f", "#6f7378"]);
  const side = dice.sign();
  const upper = about(side * dice.between(2.5, 4.2), 5.4);
  const screen = about(side * 6, 1.4);
  const pier = about(-side * 3.4, 1.3);
  const trim = "#2d2f36";
  paintPlinth(stage, [-9.5, 9.5], [-2, 8], "#d8cdbb");
  stage.box(widened(upper, 0.8), [7.1, 7.5], [-2.5, 7.5], render);
  paintRailing(stage, [-9.6, 9.6], [4.1, 5], -1.2, trim);
  stage.box(upper, [4.1, 7.1], [-1.4, 7], stone);
  paintWindow(stage, { x: widened(upper, -0.6), y: [4.3, 6.8], z: -1.4, trim, panes: 6 });
  const slats = marks(screen, 11).map((slat) => facing(about(slat, 0.09), [4.1, 7.1], -1.5));
  stage.faces(slats, stage.tone("#c98a4e"));
  stage.box([-9.8, 9.8], [3.7, 4.1], [-1.8, 8], render);
  stage.box([-8.5, 8.5], [0.5, 3.7], [0, 8], render);
  paintEaveShade(stage, [-8.5, 8.5], [2.8, 3.7], 0);
  paintWindow(stage, { x: [-7.8, 7.8], y: [0.6, 3.3], z: 0, trim, panes: 10 });
  stage.box(pier, [0.5, 3.7], [-0.8, 0], stone);
  paintMasonry(stage, pier, [0.5, 3.7], -0.8, 0.22);
  for (const x of [6, 7.4, 8.8]) paintBush(stage, at(-side * x, 3.5, -1.9), 1.2, "bougainvillea");
}

/** A cantonment bungalow, with an arcade and a pedimented porch. */
function bungalow(stage: Stage, dice: Dice) {
  const wall = dice.pick([limewash, "#f8dc8c", "#f5cdbb", "#cfe3d4"]);
  const colour = dice.pick(["#c4502f", "#3f6f66", "#a8432f"]);
  const x = about(0, dice.between(8.5, 10));
  paintPlinth(stage, widened(x, 0.4), [-3, 9], "#cdbba2");
  paintTiledRoof(stage, { x: widened(x, 0.8), y: [4.7, 8.2], z: [-0.8, 9.8], inset: 5.2, colour });
  stage.box(x, [0.5, 4.6], [0, 9], wall);
  paintEaveShade(stage, x, [3.9, 4.6], 0);
  for (const bay of middles(x, 7))
    paintWindow(stage, { x: about(bay, 0.8), y: [0.7, 3.6], z: 0, head: "round", trim: limewash });
  paintEaveShade(stage, [-3.2, 3.2], [0.5, 4.6], 0);
  const porch = { x: about(0, 3.8), y: [4.8, 6.7], z: [-3, 1] } as const;
  paintGable(stage, porch, stage.tone(wall, 0.8), colour);
  paintWindow(stage, { x: [-0.5, 0.5], y: [5.2, 5.9], z: -3, head: "round", trim: limewash });
  stage.box([-3.5, 3.5], [4.3, 4.8], [-3, 0], limewash);
  for (const post of marks([-3, 3], 3)) paintColumn(stage, post, [0.5, 4.3], -2.6, 0.2, limewash);
}

function cabins(stage: Stage, dice: Dice) {
  const roof = dice.pick(["#37555c", "#a9442f", "#35604a", "#c39a55"]);
  const wall = dice.pick(["#a8968a", "#c9794c", "#e8d5b2"]);
  const eaves = dice.pick([1, 3, 3.2]);
  paintPlinth(stage, [-10, 10], [-2, 7], "#a9784e");
  for (const centre of stage.farthestFirst([-6.6, 0, 6.6])) {
    const x = about(centre, 2.7);
    const peak = centre === 0 ? 8 : 6.4;
    stage.box(x, [0.5, eaves], [0, 7], wall);
    paintMasonry(stage, x, [0.5, eaves], 0, 0.25);
    paintGable(
      stage,
      { x: widened(x, 0.5), y: [eaves, peak], z: [0, 7] },
      stage.tone("#c58a52", 0.7),
      roof,
    );
    stage.face(
      [at(centre - 1.1, 3.6, 0), at(centre, peak - 1, 0), at(centre + 1.1, 3.6, 0)],
      glass(stage),
    );
    paintWindow(stage, { x: about(centre, 1.4), y: [0.6, 2.8], z: 0, trim: teak, panes: 3 });
  }
}

/** Brick barrel vaults. */
function vaulted(stage: Stage, dice: Dice) {
  const brick = dice.pick(["#c8633c", "#d98750", "#b5553c"]);
  const tallest = dice.pick([-5.8, 0, 5.8]);
  paintPlinth(stage, [-9.4, 9.4], [-2, 8], "#c9b08e");
  for (const centre of stage.farthestFirst([-5.8, 0, 5.8])) {
    const x = about(centre, 2.9);
    const y: Span = [0.5, centre === tallest ? 8.2 : 5.6];
    const front = archway(x, y, 0, "round");
    stage.faces(
      marks([8, 0], 24).map((z) => archway(x, y, z, "round")),
      stage.tone(brick, 0.3),
    );
    stage.face(front, stage.tone(brick, 0.9));
    stage.within(front, () => paintMasonry(stage, x, y, 0, 0.2));
    paintWindow(stage, {
      x: widened(x, -1),
      y: [0.6, y[1] - 1],
      z: 0,
      head: "round",
      trim: "#f3dcb8",
      panes: 4,
    });
  }
}

function paintGable(
  stage: Stage,
  { x, y, z }: Record<"x" | "y" | "z", Span>,
  fill: string,
  roof: string,
) {
  const middle = (x[0] + x[1]) / 2;
  for (const eave of stage.farthestFirst([...x])) {
    const slope = [
      at(eave, y[0], z[0]),
      at(middle, y[1], z[0]),
      at(middle, y[1], z[1]),
      at(eave, y[0], z[1]),
    ];
    stage.face(slope, stage.tone(roof, Math.sign(eave - middle) === stage.sunSide ? 1 : 0.45));
  }
  const gable = [at(x[0], y[0], z[0]), at(middle, y[1], z[0]), at(x[1], y[0], z[0])];
  stage.face(gable, fill);
  stage.lines([gable], stage.tone(roof, 0.25), 0.3);
}
