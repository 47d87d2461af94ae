import { mix } from "./light";
import { paintPalm, paintTree } from "./trees";
import { filled, leaf, level, marks, middles, oval, svg, times } from "./shapes";
import { paintSky } from "./sky";
import { frame } from "./stage";
import type { Stage } from "./stage";

const landscapes = {
  ghats(stage: Stage) {
    paintRidges(stage, [330, 240, 150], true);
    paintTreeLine(stage, 0);
  },
  hills(stage: Stage) {
    paintRidges(stage, [300, 190, 110], false);
    paintTreeLine(stage, 0);
  },
  lake(stage: Stage) {
    paintRidges(stage, [320, 230, 160], true);
    paintWater(stage, 70);
  },
  coast(stage: Stage) {
    paintRidges(stage, [150], false);
    paintWater(stage, 95);
  },
  boulders(stage: Stage) {
    paintRidges(stage, [150, 90], false);
    for (const x of [130, 620, 1060]) paintTor(stage, x + stage.dice.around(130));
    paintTreeLine(stage, 0);
  },
  fields(stage: Stage) {
    paintTreeLine(stage, 62);
    ["#c9cf62", "#f4cf35", "#8fb650", "#f7d63c"].forEach((crop, row) => {
      const top = stage.camera.horizon - 64 + row * row * 4 + row * 6;
      stage.add(
        filled(svg`M0 ${top}L1200 ${top + stage.dice.around(8)}v90H0z`, stage.tone(crop, 1)),
      );
    });
  },
};

export type Landscape = keyof typeof landscapes;

/** The sky, the distance, a lawn, and the trees along its far edge. */
export function paintLandscape(stage: Stage, landscape: Landscape, treeDepth: number) {
  const { dice } = stage;
  paintSky(stage);
  landscapes[landscape](stage);
  paintLawn(stage);
  for (const offset of middles([-1.1, 1.1], 7)) {
    const foot = stage.spot(offset + dice.around(0.12), treeDepth + dice.between(0, 14));
    if (dice.chance(landscape === "coast" ? 0.9 : 0.15))
      paintPalm(stage, foot, dice.between(9, 14));
    else if (dice.chance(0.75))
      paintTree(stage, foot, { height: dice.between(5.5, 9), haze: 0.16 });
  }
}

function paintRidges(stage: Stage, heights: number[], terraced: boolean) {
  const { dice, camera, light } = stage;
  heights.forEach((height, index) => {
    const [phase, pace] = [dice.between(0, 9), dice.between(150, 240)];
    const crest = marks([0, frame.width], 80).map((x) => {
      const wave = (speed: number) => Math.sin((x / pace + phase) * speed) / speed;
      const rise = 0.62 + 0.24 * (wave(1) + wave(2.3) + wave(5.1) * 0.5);
      // The Western Ghats are layers of lava, which weather into steps.
      const stepped = terraced ? rise + Math.sin(rise * 26) / 28 : rise;
      return svg`L${x} ${camera.horizon - stepped * height + dice.around(1.2)}`;
    });
    const colour = mix(stage.tone("#3f7a62", 0.5), light.haze, 0.78 - index * 0.21);
    const mist = mix(colour, light.sky[2], 0.5);
    stage.add(
      filled(
        [svg`M0 ${camera.horizon}`, ...crest, svg`V${camera.horizon}z`],
        stage.fade(colour, mist),
      ),
    );
  });
}

/** A heap of the Deccan's rounded granite. */
function paintTor(stage: Stage, centre: number) {
  const { dice, camera, light, sunSide } = stage;
  const granite = (exposure: number) => mix(stage.tone("#cfa888", exposure), light.haze, 0.38);
  const tiers = dice.whole(3, 5);
  for (let tier = tiers - 1; tier >= 0; tier--) {
    for (const offset of middles([-1, 1], tiers - tier)) {
      const x = centre + offset * (tiers - tier) * 38 + dice.around(12);
      const y = camera.horizon - 6 - tier * 42 + dice.around(6);
      const [wide, tall, lean] = [dice.between(36, 58), dice.between(56, 76), dice.around(14)];
      const stone = (size: number, shift: number) =>
        svg`M${x - wide * size + shift} ${y - tall * (1 - size) * 0.7}c${-14 + lean} ${-tall * 1.25 * size} ${wide * 2 * size + 14 + lean} ${-tall * 1.35 * size} ${wide * 2 * size} 0q${-wide * size} 14 ${-wide * 2 * size} 0z`;
      stage.add(
        filled(stone(1, 0), granite(0.1)),
        filled(stone(0.8, sunSide * wide * 0.17), granite(0.95)),
      );
    }
  }
}

function paintWater(stage: Stage, height: number) {
  const { dice, camera, light } = stage;
  const top = camera.horizon - height;
  const water = stage.fade(
    mix(stage.tone("#2f93b8"), light.sky[1], 0.3),
    mix(stage.tone("#63cfd0"), light.sky[2], 0.4),
  );
  const glints = times(60, () =>
    leaf(dice.between(-40, 1200), top + dice.between(4, height), dice.between(20, 90), 0, 0.02),
  );
  stage.add(
    filled(svg`M0 ${top}H1200v${height + 4}H0z`, water),
    filled(glints, light.sky[2], 0.7),
    filled(
      svg`M${dice.between(80, 1120)} ${top + 22}h30l-5 6h-21zm14-2v-34l15 34zm-3 0v-24l-10 24z`,
      stage.tone("#fffaf0", 1),
    ),
  );
}

function paintTreeLine(stage: Stage, lift: number) {
  const { dice, camera, light } = stage;
  for (const haze of [0.48, 0.3]) {
    const crowns = marks([0, frame.width], 60).map((x) =>
      oval(
        x + dice.around(10),
        camera.horizon - lift - dice.between(0, haze * 50),
        dice.between(12, 26),
        dice.between(12, haze * 62),
      ),
    );
    stage.add(filled(crowns, mix(stage.tone("#2c6a48", 0.5), light.haze, haze)));
  }
}

function paintLawn(stage: Stage) {
  const { dice, camera, light } = stage;
  const green = dice.pick(["#7db548", "#8fbc4a", "#6bae52", "#9dbb4e"]);
  const grass = stage.fade(
    mix(stage.tone("#c3d46a", 1), light.haze, 0.25),
    stage.tone(green, 0.95),
    stage.tone(mix(green, "#1f6a45", 0.55), 0.75),
  );
  stage.add(filled(svg`M0 ${camera.horizon}H1200V900H0z`, grass));
  const mown = marks([-48, 48], 24).map((x) => level([x, x + 2], 0, [-70, 14]));
  stage.faces(mown, stage.tone("#f0f7a8", 1), 0.1);
  for (const colour of ["#2f7444", "#d3e583"]) {
    const blades = times(90, () => {
      const nearness = dice.between(0.2, 1);
      const [x, y] = [dice.between(0, 1200), camera.horizon + nearness * (900 - camera.horizon)];
      return svg`M${x} ${y}l${-3 * nearness} ${-9 * nearness}l${5 * nearness} ${6 * nearness}l${4 * nearness} ${-10 * nearness}v${13 * nearness}z`;
    });
    stage.add(filled(blades, stage.tone(colour), 0.4));
  }
}
