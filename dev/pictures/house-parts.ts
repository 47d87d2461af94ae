import { lamplight, mix } from "./light";
import { about, along, archway, at, facing, filled, marks, times, widened } from "./shapes";
import type { Head, Span } from "./shapes";
import type { Stage } from "./stage";

interface Roof {
  x: Span;
  y: Span;
  z: Span;
  /** How far the top is set in from the eaves. */
  inset: number;
  colour: string;
}

export function paintTiledRoof(stage: Stage, { x, y, z, inset, colour }: Roof) {
  const [topX, topZ] = [widened(x, -inset), widened(z, -inset)];
  const end = stage.camera.x < along(x, 0.5) ? 0 : 1;
  const sunny = (end === 0 ? -1 : 1) === stage.sunSide;
  stage.box(x, [y[0] - 0.14, y[0]], z, "#5b3a2a");
  stage.face(
    [
      at(x[end], y[0], z[0]),
      at(topX[end], y[1], topZ[0]),
      at(topX[end], y[1], topZ[1]),
      at(x[end], y[0], z[1]),
    ],
    stage.tone(colour, sunny ? 1 : 0.3),
  );
  const onSlope = (across: number, up: number) =>
    at(
      along([along(x, across), along(topX, across)], up),
      along(y, up),
      along([z[0], topZ[0]], up),
    );
  const patch = ([left, right]: Span, [low, high]: Span) => [
    onSlope(left, low),
    onSlope(left, high),
    onSlope(right, high),
    onSlope(right, low),
  ];
  const columns = Math.round((x[1] - x[0]) * 2.6);
  const weathered = times(columns * 2, () => {
    const [column, row] = [stage.dice.whole(0, columns - 1), stage.dice.whole(0, 5)];
    return patch([column / columns, (column + 1) / columns], [row / 6, (row + 1) / 6]);
  });
  stage.face(patch([0, 1], [0, 1]), stage.tone(colour, 0.92));
  stage.faces(weathered, stage.tone("#ffd9a8"), 0.18);
  stage.lines(
    marks([0, 1], columns).map((across) => [onSlope(across, 0), onSlope(across, 1)]),
    stage.tone(colour, 0),
    0.06,
    0.55,
  );
  stage.lines([patch([0, 1], [0, 1])], stage.tone(mix(colour, "#ffe9cc", 0.35)), 0.14);
}

interface Opening {
  x: Span;
  y: Span;
  z: number;
  head?: Head;
  trim: string;
  panes?: number;
  shutters?: string;
}

export function paintWindow(
  stage: Stage,
  { x, y, z, head = "square", trim, panes = 2, shutters }: Opening,
) {
  if (shutters) stage.face(facing(widened(x, 0.48), y, z), stage.tone(shutters, 0.7));
  stage.face(archway(widened(x, 0.1), widened(y, 0.1), z, head), stage.tone(trim, 0.75));
  stage.face(archway(x, y, z, head), glass(stage));
  const drape = Math.min((x[1] - x[0]) * 0.2, 0.9);
  const transom = head === "square" ? along(y, 0.76) : y[1] - (x[1] - x[0]) / 2;
  const curtains = [drape, -drape].map((reach) => {
    const edge = reach > 0 ? x[0] : x[1];
    return [
      at(edge, y[0], z),
      at(edge, transom, z),
      at(edge + reach * 1.6, transom, z),
      at(edge + reach / 2, y[0], z),
    ];
  });
  stage.faces(curtains, stage.light.lampsOn ? "#d9702e" : "#f6ead2", 0.45);
  const bars = marks(x, panes)
    .slice(1, -1)
    .map((bar) => [at(bar, y[0], z), at(bar, transom, z)]);
  stage.lines([...bars, [at(x[0], transom, z), at(x[1], transom, z)]], stage.tone(trim, 0.5), 0.07);
  stage.glow(at(along(x, 0.5), along(y, 0.5), z), 2.1, 0.3);
}

export function glass(stage: Stage): string {
  const { lampsOn, sky } = stage.light;
  return lampsOn
    ? stage.fade("#ffe9ad", lamplight, "#f59e48")
    : stage.fade("#1b3440", mix("#2a5560", sky[1], 0.45));
}

/** The shade that a roof throws on the wall under it. */
export function paintEaveShade(stage: Stage, x: Span, y: Span, z: number) {
  stage.face(facing(x, y, z), mix(stage.light.shade, "#1c1836", 0.55), 0.32);
}

export function paintColumn(
  stage: Stage,
  x: number,
  y: Span,
  z: number,
  girth: number,
  colour: string,
) {
  const block = (reach: number, height: Span) =>
    stage.box(about(x, reach), height, about(z, reach), colour);
  block(girth * 1.5, [y[0], y[0] + 0.3]);
  block(girth, [y[0] + 0.3, y[1]]);
  block(girth * 1.6, [y[1] - 0.2, y[1]]);
}

/** Picks out single stones or bricks on a wall. */
export function paintMasonry(stage: Stage, x: Span, y: Span, z: number, course: number) {
  const { dice } = stage;
  const rows = Math.floor((y[1] - y[0]) / course);
  for (const colour of ["#fff0d6", "#2e1a16"]) {
    const stones = times(Math.round(rows * (x[1] - x[0]) * 0.5), () => {
      const [left, base] = [
        dice.between(x[0], x[1] - course * 2.2),
        y[0] + dice.whole(0, rows - 1) * course,
      ];
      return facing([left, left + course * 2.2], [base, base + course * 0.85], z);
    });
    stage.faces(stones, stage.tone(colour), 0.15);
  }
}

export function paintRailing(stage: Stage, x: Span, y: Span, z: number, colour: string) {
  const balusters = marks(x, Math.round((x[1] - x[0]) * 4)).map((post) => [
    at(post, y[0], z),
    at(post, y[1], z),
  ]);
  stage.lines(balusters, stage.tone(colour, 0.7), 0.05);
  stage.lines([[at(x[0], y[1], z), at(x[1], y[1], z)]], stage.tone(colour), 0.1);
}

/** A domed rooftop pavilion. */
export function paintChhatri(stage: Stage, x: number, base: number, colour: string) {
  for (const z of [2, 0.3]) {
    for (const post of about(x, 0.85))
      paintColumn(stage, post, [base, base + 1.8], z, 0.09, colour);
  }
  stage.box(about(x, 1.4), [base + 1.8, base + 1.95], [-0.25, 2.55], colour);
  stage.cutout(
    at(x, base + 1.95, 1.1),
    filled(
      "M-105 0C-135-95-40-125 0-160C40-125 135-95 105 0zM-4-155l4-55 4 55z",
      stage.tone(colour, 0.4),
    ),
    `<g transform="scale(${stage.sunSide} 1)">${filled("M-45 0C-70-80-20-125 0-160C40-125 135-95 105 0z", stage.tone(colour, 1))}</g>`,
  );
}

export function paintPlinth(stage: Stage, x: Span, z: Span, colour: string) {
  const reach = -stage.sunSide * stage.light.shadow * 4;
  const shadow = [
    at(x[0], 0, z[0] - 0.5),
    at(x[0] + reach, 0, z[0] - 1.6),
    at(x[1] + reach, 0, z[0] - 1.6),
    at(x[1] + Math.max(reach, 0), 0, z[1]),
    at(x[0] + Math.min(reach, 0), 0, z[1]),
  ];
  stage.face(shadow, "#0c2f2c", 0.22);
  stage.box(x, [0, 0.5], z, colour);
  stage.box([-1.5, 1.5], [0, 0.33], [z[0] - 0.4, z[0]], colour);
  stage.box([-1.8, 1.8], [0, 0.16], [z[0] - 0.8, z[0] - 0.4], colour);
}
