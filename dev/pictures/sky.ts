import { mix } from "./light";
import { filled, leaf, oval, stroked, svg, times } from "./shapes";
import { frame } from "./stage";
import type { Stage } from "./stage";

export function paintSky(stage: Stage) {
  const { light, dice, camera } = stage;
  stage.add(
    filled(
      svg`M0 0H${frame.width}V${camera.horizon + 2}H0z`,
      stage.fade(...light.sky, light.sky[2]),
    ),
  );
  if (light.orb === "moon") paintMoonAndStars(stage);
  if (light.orb === "sun") paintLowSun(stage);
  if (light.orb) paintStreaks(stage);
  else times(dice.whole(2, 4), (index) => paintCumulus(stage, index * 380 + dice.between(0, 300)));
  if (light.orb !== "moon") paintBirds(stage);
}

function paintLowSun(stage: Stage) {
  const { dice, camera, sunSide } = stage;
  const x = frame.width / 2 + sunSide * dice.between(150, 380);
  const y = camera.horizon - dice.between(210, 290);
  const radius = dice.between(48, 80);
  stage.add(
    ...[3.4, 2.4, 1.6].map((ring) => filled(oval(x, y, radius * ring), "#ffe9b0", 0.14)),
    filled(oval(x, y, radius), "#fff4d2"),
  );
}

function paintMoonAndStars(stage: Stage) {
  const { dice, camera, sunSide } = stage;
  const stars = times(120, () =>
    oval(
      dice.between(0, frame.width),
      dice.between(0, 0.75) ** 2 * camera.horizon,
      dice.between(0.6, 1.8),
    ),
  );
  const [x, y] = [frame.width / 2 + sunSide * dice.between(150, 380), dice.between(130, 200)];
  const moon = dice.chance(0.5)
    ? oval(x, y, 32)
    : svg`M${x} ${y - 34}a34 34 0 1 0 30 50a32 32 0 0 1-30-50z`;
  stage.add(
    filled(stars, "#fff6dd", 0.8),
    ...[120, 72].map((halo) => filled(oval(x, y, halo), "#dfe8ff", 0.05)),
    filled(moon, "#fff4d6"),
  );
}

function paintStreaks(stage: Stage) {
  const { dice, camera, light } = stage;
  const streaks = times(5, () => {
    const [x, y] = [dice.between(-150, 1000), dice.between(0.15, 0.65) * camera.horizon];
    return times(3, (row) =>
      leaf(x + dice.around(110), y + row * 11, dice.between(220, 460), 0, 0.035),
    );
  });
  stage.add(filled(streaks.flat(), light.cloud, 0.55));
}

function paintCumulus(stage: Stage, x: number) {
  const { dice, camera, light } = stage;
  const base = dice.between(0.3, 0.66) * camera.horizon;
  const reach = dice.between(90, 200);
  const puffs = times(11, (index) => {
    const offset = index / 5 - 1;
    return {
      x: x + offset * reach,
      radius: reach * dice.between(0.2, 0.48) * (1.15 - Math.abs(offset) * 0.85),
    };
  });
  const domes = (lift: number, size: number) =>
    puffs.map(
      ({ x, radius }) =>
        svg`M${x - radius * size + lift * stage.sunSide} ${base - lift}a${radius * size} ${radius * size * 1.15} 0 0 1 ${radius * size * 2} 0z`,
    );
  stage.add(
    filled(
      [...domes(0, 1), leaf(x - reach * 1.5, base, reach * 3, 0, -0.018)],
      mix(light.cloud, light.sky[1], 0.4),
    ),
    filled(domes(7, 0.92), light.cloud),
  );
}

function paintBirds(stage: Stage) {
  const { dice } = stage;
  const [x, y] = [dice.between(250, 950), dice.between(120, 230)];
  const birds = times(dice.whole(0, 6), () => {
    const wing = dice.between(6, 11);
    return svg`M${x + dice.around(90)} ${y + dice.around(40)}q${wing / 2} ${-wing / 2} ${wing} ${wing / 4}q${wing / 2} ${-wing * 0.8} ${wing} ${-wing / 3}`;
  });
  stage.add(stroked(birds, stage.tone("#3a4058", 0.4), 1.8, 0.75));
}
