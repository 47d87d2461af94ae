import { mix } from "./light";
import { filled, leaf, marks, oval, stroked, svg, times } from "./shapes";
import type { Point } from "./shapes";
import { frame } from "./stage";
import type { Stage } from "./stage";

/** Each runs from the depth of the crown to its sunlit tips. */
const foliages = {
  mango: ["#17483a", "#2a6e43", "#5a9c45", "#a9cb5c"],
  neem: ["#245c3c", "#468a42", "#86b84a", "#cfe070"],
  gulmohar: ["#27553a", "#b8352a", "#ea5a2c", "#ff9a4a"],
  amaltas: ["#3c6a36", "#c79a22", "#f2c230", "#ffe773"],
  jacaranda: ["#3d4670", "#6c58ad", "#9a80d6", "#cdb6f2"],
  bougainvillea: ["#1f523c", "#a11e62", "#e0408a", "#ff8dbb"],
  marigold: ["#1f523c", "#3f8240", "#f08a1c", "#ffc233"],
} as const;

export type Foliage = keyof typeof foliages;

interface Tree {
  height: number;
  foliage?: Foliage;
  haze?: number;
  fruit?: boolean;
}

export function paintTree(stage: Stage, foot: Point, { height, haze = 0, ...tree }: Tree) {
  const { dice, light } = stage;
  const top = height * 100;
  const bark = mix(stage.tone("#5a4032", 0.45), light.haze, haze);
  const limbs = [-0.24, -0.05, 0.2].map(
    (lean) =>
      svg`M${-top * 0.04} 0Q${top * 0.0} ${-top * 0.3} ${top * lean} ${-top * 0.56}h${top * 0.02}Q${top * 0.035} ${-top * 0.3} ${top * 0.04} 0z`,
  );
  const mangoes = times(tree.fruit ? 26 : 0, () =>
    oval(dice.around(top * 0.45), -top * dice.between(0.36, 0.72), 7, 10),
  );
  stage.cutout(
    foot,
    groundShadow(stage, top * 0.5),
    filled(limbs, bark),
    crown(
      stage,
      foot,
      { lift: top * 0.62, rx: top * 0.54, ry: top * 0.36, haze },
      tree.foliage ?? dice.pick(["mango", "neem"]),
    ),
    filled(mangoes, stage.tone("#ffb52e", 1)),
  );
}

export function paintBush(stage: Stage, foot: Point, height: number, foliage: Foliage) {
  const top = height * 100;
  const shape = { lift: top * 0.42, rx: top * 0.85, ry: top * 0.55, haze: 0 };
  stage.cutout(foot, crown(stage, foot, shape, foliage));
}

export function paintPalm(stage: Stage, foot: Point, height: number) {
  const { dice } = stage;
  const [x, y] = [dice.around(height * 16), -height * 100];
  const fronds = (count: number, colour: string) => {
    const blades = marks([-3.75, 0.6], count).map((angle) =>
      frond(x, y, angle + dice.around(0.16), dice.between(230, 310)),
    );
    return filled(blades, stage.tone(colour, 0.8));
  };
  stage.cutout(
    foot,
    groundShadow(stage, 150),
    filled(
      svg`M-20 0Q-16 ${y / 2} ${x - 8} ${y}h16Q10 ${y / 2} 20 0z`,
      stage.tone("#8a6c52", 0.55),
    ),
    fronds(8, "#1b523f"),
    fronds(6, "#4f9445"),
    filled([oval(x - 12, y + 20, 14), oval(x + 14, y + 24, 14)], stage.tone("#b6a03c")),
  );
}

/** An arching rib with a comb of leaflets on each side. */
export function frond(x: number, y: number, angle: number, length: number): string {
  const rib = (share: number) => ({
    x: x + Math.cos(angle) * length * share,
    y: y + Math.sin(angle) * length * share + length * 0.36 * share ** 2,
  });
  const leaflets = marks([0.04, 0.96], 13).flatMap((share) => {
    const [from, to] = [rib(share), rib(share + 0.085)];
    const heading = Math.atan2(to.y - from.y, to.x - from.x);
    const reach = length * 0.24 * Math.sin(0.35 + share * 2.3);
    return [-0.8, 0.8].map(
      (splay) =>
        svg`M${from.x} ${from.y}l${Math.cos(heading + splay) * reach} ${(Math.sin(heading + splay) + 0.3) * reach}L${to.x} ${to.y}z`,
    );
  });
  return leaflets.join("");
}

export function groundShadow({ light, sunSide, dice }: Stage, reach: number): string {
  const patches = times(7, () =>
    oval(
      -sunSide * reach * light.shadow * 0.4 + dice.around(reach * 0.6),
      dice.around(reach * 0.07),
      reach * dice.between(0.4, 0.7),
      reach * 0.055,
    ),
  );
  return filled(patches, mix(light.shade, "#04241f", 0.75), 0.3);
}

function crown(
  stage: Stage,
  foot: Point,
  { lift, rx, ry, haze }: { lift: number; rx: number; ry: number; haze: number },
  foliage: Foliage,
) {
  const { dice, light, sunSide } = stage;
  const seen = stage.project(foot);
  const pixels = (rx * seen.scale) / 100;
  if (seen.x + pixels < 0 || seen.x - pixels > frame.width) return "";

  // Leaves are most of a picture's cost, so a crown gets only as many as its size on the page needs.
  const clumpCount = pixels > 70 ? 11 : 5;
  const radius = (rx * 1.12) / Math.sqrt(clumpCount);
  const leafSize = (rx * (8 + pixels * 0.045)) / pixels;
  const leavesPerClump = Math.round((radius / leafSize) ** 2 * 0.6) + 2;
  const clumps = times(clumpCount, (index) => {
    const out = Math.sqrt((index + 0.5) / clumpCount) * dice.between(0.66, 0.84);
    const y = Math.min(Math.sin(index * 2.4) * out, 0.4) * ry - lift;
    return { x: Math.cos(index * 2.4) * out * rx, y };
  });
  const layers = foliages[foliage].map((colour, layer) => {
    const spread = radius * (1 - layer * 0.2);
    const shapes = clumps.flatMap((clump) => {
      const [x, y] = [clump.x + sunSide * layer * radius * 0.12, clump.y - layer * radius * 0.16];
      const leaves = times(leavesPerClump, () => {
        const [angle, out] = [dice.between(0, 6.3), spread * dice.between(0.8 - layer * 0.2, 1.05)];
        const [long, slant] = [leafSize * dice.between(0.4, 0.7), dice.around(leafSize * 0.4)];
        return dab(x + Math.cos(angle) * out - long, y + Math.sin(angle) * out * 0.78, long, slant);
      });
      const core = spread * (layer < 2 ? 0.86 : 0.5);
      return layer < 3 ? [oval(x, y, core, core * 0.76), ...leaves] : leaves;
    });
    return filled(shapes, mix(stage.tone(colour, 0.55 + layer * 0.15), light.haze, haze));
  });
  return layers.join("");
}

/** One brush mark of foliage. */
function dab(x: number, y: number, long: number, slant: number) {
  const [dx, up, down] = [
    Math.round(long),
    Math.round(slant - long / 2),
    Math.round(slant + long / 2),
  ];
  return `M${Math.round(x)} ${Math.round(y)}l${dx} ${up} ${dx} ${down} ${-dx} ${-up}z`;
}

/** A mango branch that hangs into a top corner of the picture. */
export function paintBough(stage: Stage, side: number) {
  const { dice } = stage;
  const sprays = times(13, (index) => {
    const reach = (index % 7) * 62;
    return { x: 600 + side * (610 - reach), y: dice.between(-20, 150 - reach * 0.3) };
  });
  const fruit = sprays.slice(1, 4).map(({ x, y }) => ({ x, y: y + dice.between(90, 140) }));
  const leaves = foliages.mango.slice(0, 3).map((colour, layer) => {
    const blades = sprays.flatMap(({ x, y }) =>
      times(6 - layer * 2, () => leaf(x, y, dice.between(70, 120), dice.between(-0.3, 3.4), 0.22)),
    );
    return filled(blades, stage.tone(colour, 0.4 + layer * 0.25));
  });
  stage.add(
    stroked(
      fruit.map(({ x, y }) => svg`M${x} 0V${y}`),
      stage.tone("#5d6a30", 0.5),
      2.5,
    ),
    ...fruit.map(({ x, y }) =>
      filled(
        svg`M${x} ${y}c26-4 32 34 10 52c-8 7-20 10-23 4c-2-6-9-14-9-30c0-14 8-25 22-26z`,
        stage.fade(stage.tone("#f2762e", 1), stage.tone("#ffd046", 1)),
      ),
    ),
    ...leaves,
  );
}
