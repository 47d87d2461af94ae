// Redraws everything in app/assets: npx tsx dev/pictures/write-app-assets.ts
import { fileURLToPath } from "node:url";
import sharp from "sharp";
import { drawPicture } from "./draw-picture";
import type { Estate } from "./estate";

const assets = fileURLToPath(new URL("../../app/assets/", import.meta.url));

// An amrai is a mango grove, so the mark is a mango with a doorway in it.
const mango =
  "M548 300C690 300 770 420 762 556C752 726 600 846 404 842C330 840 282 812 290 772C298 734 336 704 334 624C332 566 326 520 340 464C364 366 446 300 548 300z";
const doorway = "M468 690V566C468 516 512 494 548 462C584 494 628 516 628 566V690z";
const leaves =
  "M536 282C500 176 380 140 246 196C316 296 440 316 536 282zM562 276C570 200 632 156 722 160C706 238 642 280 562 276z";

const ripe = `<linearGradient id="ripe" x1=".8" x2=".2" y2="1"><stop stop-color="#E8703A"/><stop offset="1" stop-color="#FFC845"/></linearGradient>`;
const ground = (radius: number) =>
  `<rect width="1024" height="1024" rx="${radius}" fill="#17432F"/>`;

function mark(scale: number, fruit = "url(#ripe)", leaf = "#7DB85A") {
  const shapes = `<path d="${mango}${doorway}" fill-rule="evenodd" fill="${fruit}"/><path d="${leaves}" fill="${leaf}"/>`;
  return `<g transform="translate(512 512) scale(${scale}) translate(-508 -502)">${shapes}</g>`;
}

const icon = (size: number, drawing: string) =>
  sharp(
    Buffer.from(
      `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 1024 1024" width="${size}" height="${size}">${ripe}${drawing}</svg>`,
    ),
  );

// The App Store refuses an icon with an alpha channel.
await icon(1024, ground(0) + mark(1))
  .removeAlpha()
  .toFile(`${assets}icon.png`);
// Android may crop all but the middle three fifths.
await icon(1024, mark(0.7)).toFile(`${assets}adaptive-icon.png`);
await icon(96, mark(1.35, "white", "white")).toFile(`${assets}notification-icon.png`);
await icon(512, mark(1.4)).toFile(`${assets}splash-icon.png`);
await icon(96, ground(230) + mark(1.2)).toFile(`${assets}favicon.png`);

const estate: Estate = { name: "Amrai House", architecture: "tiled", landscape: "ghats" };
for (const [name, hour] of [
  ["golden", "golden"],
  ["night", "dusk"],
] as const) {
  const picture = await drawPicture(estate, "pool", hour);
  await sharp(picture).jpeg({ quality: 74, mozjpeg: true }).toFile(`${assets}welcome-${name}.jpg`);
}
