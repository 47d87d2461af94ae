import { lamplight, mix } from "./light";
import {
  about,
  along,
  at,
  facing,
  filled,
  leaf,
  level,
  marks,
  oval,
  stroked,
  svg,
  times,
  widened,
} from "./shapes";
import type { Point, Span } from "./shapes";
import type { Stage } from "./stage";
import { frond, groundShadow } from "./trees";

export function paintPool(stage: Stage, x: Span, z: Span, paintReflected: () => void) {
  const { dice, light } = stage;
  const [deckX, deckZ] = [widened(x, 3.4), widened(z, 1.6)];
  const paving = dice.pick(["#f3e2c4", "#e9c39c", "#efe9dc"]);
  stage.face(level(deckX, 0, deckZ), stage.tone(paving, 1));
  stage.faces(
    marks(deckX, 16).map((joint) => level(about(joint, 0.015), 0, deckZ)),
    stage.tone(paving, 0.3),
    0.5,
  );
  stage.face(level(widened(x, 0.35), 0, widened(z, 0.35)), stage.tone("#fffaf0", 1));

  const surface = level(x, 0, z);
  const water = light.lampsOn
    ? stage.fade("#56d6d2", "#1583ad", "#123f7c")
    : stage.fade("#7fe0dc", "#1fa9cf", "#0f6fb4");
  stage.face(surface, water);
  stage.within(surface, () => {
    stage.mirrored(paintReflected);
    stage.face(surface, water, 0.66);
    stage.face(facing(x, [-0.16, 0], z[1]), "#0d5f86", 0.55);
    for (const colour of ["#e6fffb", "#1b9cc4", mix(light.sky[2], "#8ff0ea", 0.4)]) {
      const ripples = times(110, () => {
        const spot = stage.project(at(dice.between(x[0] - 1, x[1]), 0, dice.between(...z)));
        return leaf(spot.x, spot.y, Math.min(spot.scale, 130) * dice.between(0.4, 1.3), 0, 0.028);
      });
      stage.add(filled(ripples, colour, 0.45));
    }
  });
}

export function paintLounger(stage: Stage, { x, z }: Point, cloth: string) {
  const across = about(x, 0.36);
  stage.face(level(about(x - stage.sunSide * 0.25, 0.48), 0, [z - 1.5, z + 0.5]), "#1c2a4a", 0.2);
  for (const leg of across) stage.box(about(leg, 0.03), [0, 0.3], about(z - 1.3, 0.03), "#7a4c2e");
  stage.box(across, [0.26, 0.38], [z - 1.4, z], "#fffaf0");
  stage.face(
    [
      at(across[0], 0.38, z),
      at(across[0], 1, z + 0.5),
      at(across[1], 1, z + 0.5),
      at(across[1], 0.38, z),
    ],
    stage.tone("#fffaf0", 0.7),
  );
  stage.box(widened(across, -0.08), [0.7, 0.92], [z + 0.2, z + 0.3], cloth);
}

/** A fringed garden parasol, as made in Rajasthan. */
export function paintParasol(stage: Stage, foot: Point, cloth: string) {
  const panels = marks([-140, 93.3], 5).map((left, index) =>
    filled(
      svg`M0-285Q${left * 0.75} -270 ${left} -220v12q23 16 46.7 0v-12Q${(left + 46.7) * 0.75} -270 0-285z`,
      stage.tone(index % 2 ? "#fffaf0" : cloth, 0.8 + stage.sunSide * (index - 2.5) * 0.08),
    ),
  );
  stage.cutout(
    foot,
    groundShadow(stage, 130),
    stroked("M0 0V-300", stage.tone("#6b4129"), 5),
    ...panels,
  );
}

/** A wedding canopy, hung with strings of marigolds. */
export function paintShamiana(stage: Stage, { x, z }: Point, cloth: string) {
  const [across, deep] = [about(x, 2.5), about(z, 2)];
  stage.face(level(widened(across, 0.5), 0, widened(deep, 0.6)), stage.tone("#b5323c"));
  stage.face(level(across, 0, deep), stage.tone("#f6dfb4"));
  marks(across, 18).forEach((string, index) => {
    const flowers = times(26, (row) => oval(0, row * 10.5, 6));
    stage.cutout(
      at(string, 3, deep[1]),
      filled(flowers, stage.tone(index % 2 ? "#ff9417" : "#ffd02e", 1)),
    );
  });
  stage.box(about(x, 1.5), [0, 0.45], [z, z + 1], "#fffaf0");
  marks(about(x, 1.1), 3).forEach((seat, index) =>
    stage.box(about(seat, 0.28), [0.45, 0.95], [z + 0.6, z + 0.8], index % 2 ? "#e0408a" : cloth),
  );
  for (const depth of [deep[1], deep[0]]) {
    for (const pole of across) {
      stage.cutout(
        at(pole, 0, depth),
        filled(
          "M-42-300Q-30-190-7-130L-20 0h40L7-130Q30-190 42-300z",
          stage.tone("#fff6e4", depth > z ? 0.55 : 0.95),
        ),
      );
    }
  }
  stage.face(level(across, 3, deep), stage.tone(cloth, 0.2));
  const edge = widened(across, 0.4);
  marks(edge, 12)
    .slice(0, -1)
    .forEach((left, index) => {
      const right = left + (edge[1] - edge[0]) / 12;
      const stripe = [
        at(x, 4.7, z),
        at(left, 3.05, deep[0]),
        at(left, 2.8, deep[0]),
        at((left + right) / 2, 2.62, deep[0]),
        at(right, 2.8, deep[0]),
        at(right, 3.05, deep[0]),
      ];
      stage.face(stripe, stage.tone(index % 2 ? "#fff6e4" : cloth, 1));
    });
  stage.glow(at(x, 1.8, z), 3.6, 0.5);
}

/** Bulbs after dark, and paper flags by day. */
export function paintFestoon(stage: Stage, from: Point, to: Point) {
  const points = marks([0, 1], 20).map((share) =>
    at(
      along([from.x, to.x], share),
      along([from.y, to.y], share) - Math.sin(share * Math.PI) * 0.8,
      along([from.z, to.z], share),
    ),
  );
  stage.add(stroked(stage.trace(points), stage.tone("#3a3038", 0.3), 1.4));
  for (const point of points) {
    const flag = stage.tone(
      stage.dice.pick(["#e0408a", "#ffc233", "#f2762e", "#fffaf0", "#1f9a9a"]),
      1,
    );
    stage.glow(point, 0.42, 0.8);
    stage.cutout(
      point,
      stage.light.lampsOn ? filled(oval(0, 5, 5, 6), "#fff6d0") : filled("M-15 0h30L0 36z", flag),
    );
  }
}

export function paintBonfire(stage: Stage, foot: Point) {
  const { dice } = stage;
  const flames = ["#e8482a", "#ff9a2e", "#ffe28a"].map((colour, layer) => {
    const tongues = marks([-1, 1], 4).map((offset) =>
      leaf(
        offset * (24 - layer * 7),
        -8,
        (135 - layer * 36) * (1 - Math.abs(offset) * 0.42) * dice.between(0.85, 1.15),
        offset * 0.14 - 1.57,
        0.3,
      ),
    );
    return filled(tongues, colour);
  });
  const stones = (half: Span) =>
    marks(half, 7).map((angle) => oval(Math.cos(angle) * 74, Math.sin(angle) * 17, 16, 11));
  stage.glow(at(foot.x, 0.7, foot.z), 2.6, 0.6);
  stage.cutout(
    foot,
    filled(stones([3.3, 6.1]), "#d99a62"),
    ...flames,
    stroked("M-48 4L26-22M48 4L-26-22", "#46241a", 12),
    filled(stones([0, 3.14]), "#4a3438"),
    filled(
      times(30, () => oval(dice.around(48), -dice.between(110, 290), dice.between(0.6, 1.7))),
      lamplight,
    ),
  );
}

/** Big leaves, close to the viewer, in a bottom corner. */
export function paintUndergrowth(stage: Stage, side: number) {
  const { dice } = stage;
  const ferns = dice.chance(0.5);
  ["#123c34", "#1f5f42", "#3f8a48"].forEach((colour, layer) => {
    const blades = times(6, () => {
      const [x, angle] = [
        600 + side * dice.between(440, 640),
        -1.57 - side * dice.between(-0.3, 1),
      ];
      const length = dice.between(190, 300) - layer * 45;
      return ferns ? frond(x, 920, angle, length * 1.35) : leaf(x, 920, length, angle, 0.27);
    });
    stage.add(filled(blades, stage.tone(colour, 0.6)));
  });
}
