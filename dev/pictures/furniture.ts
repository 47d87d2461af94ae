import { lamplight, mix } from "./light";
import {
  about,
  archway,
  at,
  facing,
  filled,
  leaf,
  level,
  marks,
  middles,
  oval,
  stroked,
  svg,
  widened,
} from "./shapes";
import type { Point, Span } from "./shapes";
import type { Stage } from "./stage";
import { frond } from "./trees";

/** A main colour, and one that sets it off. */
export type Cloths = readonly [string, string];

const teak = "#7a4a2c";
const cane = "#d9a566";
const linen = "#fffaf0";
const brass = "#d9a441";

export function paintBed(stage: Stage, x: number, [cloth, accent]: Cloths) {
  const across = about(x, 1);
  const fourPoster = stage.dice.chance(0.5);
  const posts = (z: number) => {
    for (const post of widened(across, 0.05))
      stage.box(about(post, 0.035), [0, 2.3], about(z, 0.035), teak);
    stage.box(widened(across, 0.1), [2.25, 2.31], about(z, 0.035), teak);
  };
  paintFloorShade(stage, across, [-2.2, 0]);
  if (fourPoster) posts(-0.1);
  stage.box(widened(across, 0.06), [0, 1.35], [-0.1, 0], teak);
  stage.faces(
    middles(across, 4).map((panel) => archway(about(panel, 0.2), [0.7, 1.28], -0.1, "round")),
    stage.tone(cane),
  );
  stage.box(widened(across, 0.04), [0.1, 0.32], [-2.15, -0.1], teak);
  stage.box(across, [0.3, 0.62], [-2.1, -0.1], linen);
  for (const pillow of about(x, 0.48)) paintCushion(stage, at(pillow, 0.62, -0.35), linen, 42);
  for (const pillow of about(x, 0.3)) paintCushion(stage, at(pillow, 0.6, -0.6), accent, 21);
  stage.box(widened(across, 0.02), [0.24, 0.64], [-2.13, -1.35], cloth);
  stage.faces(
    middles(across, 10).map((motif) => [
      at(motif - 0.07, 0.43, -2.13),
      at(motif, 0.55, -2.13),
      at(motif + 0.07, 0.43, -2.13),
      at(motif, 0.31, -2.13),
    ]),
    stage.tone(linen),
    0.8,
  );
  if (fourPoster) posts(-2.15);
}

/** A sofa, or the seat of a swing. */
export function paintSeat(stage: Stage, across: Span, z: number, [cloth, accent]: Cloths) {
  paintFloorShade(stage, across, [z - 0.9, z]);
  stage.box(across, [0.3, 0.95], [z - 0.15, z], cloth);
  stage.box(widened(across, 0.06), [0.2, 0.3], [z - 0.9, z], teak);
  stage.box(across, [0.3, 0.48], [z - 0.88, z - 0.15], cloth);
  middles(across, 4).forEach((x, index) =>
    paintCushion(stage, at(x, 0.48, z - 0.3), index % 3 ? linen : accent, 22),
  );
  for (const arm of across) stage.box(about(arm, 0.05), [0.2, 0.7], [z - 0.9, z], teak);
}

export function paintTable(stage: Stage, x: Span, height: number, z: Span, top = teak) {
  paintFloorShade(stage, x, z);
  for (const depth of [z[1] - 0.05, z[0] + 0.05]) {
    for (const leg of widened(x, -0.06))
      stage.box(about(leg, 0.03), [0, height], about(depth, 0.03), teak);
  }
  stage.box(x, [height - (top === teak ? 0.07 : 0.3), height], z, top);
}

/** A high-backed chair of woven reed. */
export function paintMudda(stage: Stage, foot: Point, cloth: string) {
  const reed = (exposure: number) =>
    mix(stage.tone(cane, exposure), "#f59e48", stage.light.lampsOn ? 0.3 : 0);
  const weave = marks([-24, 24], 8).map(
    (x) => svg`M${x} 0L${-x * 0.9} -42L${-x * 1.2} ${Math.abs(x) * 0.6 - 102}`,
  );
  stage.cutout(
    foot,
    filled(oval(0, 0, 42, 8), "#141428", 0.25),
    filled("M-30-42C-52-125 52-125 30-42z", reed(0.45)),
    filled("M-30 0Q-20-22-30-44h60Q20-22 30 0Q0 8-30 0z", reed(0.9)),
    stroked(weave, stage.tone(teak), 0.9, 0.55),
    stroked("M-30-42C-52-125 52-125 30-42", reed(1), 5),
    filled(oval(0, -45, 31, 8), stage.tone(cloth, 1)),
  );
}

export function paintRug(stage: Stage, x: Span, z: Span, [cloth, accent]: Cloths) {
  [accent, linen, cloth].forEach((colour, band) =>
    stage.face(
      level(widened(x, -band * 0.09), 0, widened(z, -band * 0.09)),
      stage.tone(colour, 0.75),
    ),
  );
  stage.faces(diamonds(widened(x, -0.25), widened(z, -0.25), 0.42, 0.6), stage.tone(linen), 0.6);
}

/** A floor pattern: one diamond in each square of a grid, filling this share of it. */
export function diamonds(x: Span, z: Span, pitch: number, share: number): Point[][] {
  const cells = (span: Span) => middles(span, Math.round((span[1] - span[0]) / pitch));
  const reach = (pitch * share) / 2;
  return cells(x).flatMap((across) =>
    cells(z).map((deep) => [
      at(across - reach, 0, deep),
      at(across, 0, deep + reach),
      at(across + reach, 0, deep),
      at(across, 0, deep - reach),
    ]),
  );
}

export function paintPottedPlant(stage: Stage, foot: Point) {
  const { dice } = stage;
  const palm = dice.chance(0.5);
  const greens = ["#1c553f", "#4a9449"].map((green, layer) => {
    const blades = marks([-2.15, -1], 5 - layer).map((angle) => {
      const length = dice.between(90, 135) - layer * 22;
      return palm ? frond(0, -38, angle, length * 1.2) : leaf(0, -36, length, angle, 0.2);
    });
    return filled(blades, stage.tone(green));
  });
  stage.cutout(
    foot,
    filled(oval(0, 0, 28, 6), "#141428", 0.22),
    ...greens,
    filled(
      "M-14 0Q-32-24-19-42h38Q32-24 14 0z",
      stage.tone(dice.pick(["#c8633c", brass, "#2c5c9a"])),
    ),
  );
}

export function paintVase(stage: Stage, foot: Point) {
  const heads = marks([-16, 16], 6).map((x) => ({ x, y: -stage.dice.between(28, 44) }));
  stage.cutout(
    foot,
    stroked(
      heads.map(({ x, y }) => svg`M0-14L${x} ${y}`),
      stage.tone("#2f6b45"),
      1,
    ),
    filled(
      heads.map(({ x, y }) => oval(x, y, 4.4)),
      stage.tone(stage.dice.pick(["#ff9417", "#e0408a"]), 1),
    ),
    filled("M-5 0Q-14-10-4-17l-2-4h12l-2 4Q14-10 5 0z", stage.tone(brass, 1)),
  );
}

export function paintLamp(stage: Stage, foot: Point) {
  stage.glow(at(foot.x, foot.y + 0.4, foot.z), 1, 0.75);
  stage.cutout(
    foot,
    filled("M-6 0Q-15-14-2-28h4Q15-14 6 0z", stage.tone(brass)),
    filled("M-18-28l6-25h24l6 25z", "#ffedbd"),
  );
}

export function paintPendant(stage: Stage, shade: Point) {
  const ribs = marks([-24, 24], 6).map((x) => svg`M0-30Q${x} -28 ${x} 0`);
  stage.glow(shade, 1.1, 0.7);
  stage.cutout(
    shade,
    stroked("M0-30V-200", stage.tone("#3a3038"), 1),
    filled(oval(0, 1, 7), lamplight),
    filled("M-26 0C-26-40 26-40 26 0z", stage.tone(cane, 1)),
    stroked(ribs, stage.tone(teak), 0.7, 0.6),
  );
}

/** A framed block print of a flowering sprig. */
export function paintPrint(stage: Stage, { x, y, z }: Point, [cloth, accent]: Cloths) {
  const splay = stage.dice.between(0.6, 1.1);
  const sprig = marks([24, 2], 2).flatMap((node) =>
    about(-1.57, splay).map((angle) => leaf(0, node, 17, angle, 0.3)),
  );
  const petals = marks([0, 6.28], stage.dice.whole(5, 9)).map((angle) => leaf(0, -16, 11, angle));
  stage.box(about(x, 0.29), about(y, 0.36), [z - 0.03, z], teak);
  stage.face(facing(about(x, 0.26), about(y, 0.33), z - 0.03), stage.tone(linen));
  stage.cutout(
    at(x, y, z - 0.03),
    filled([...sprig, "M-.5 28V-12h1V28z"], stage.tone(cloth)),
    filled(petals, stage.tone(accent)),
  );
}

function paintCushion(stage: Stage, foot: Point, colour: string, reach: number) {
  const shape = svg`M${-reach} 0q4-18 0-36q${reach} -5 ${reach * 2} 0q-4 18 0 36q${-reach} 4 ${-reach * 2} 0z`;
  stage.cutout(foot, filled(shape, stage.fade(stage.tone(colour, 1), stage.tone(colour, 0.55))));
}

function paintFloorShade(stage: Stage, x: Span, z: Span) {
  stage.face(level(widened(x, 0.1), 0, widened(z, 0.1)), "#1e1428", 0.22);
}
