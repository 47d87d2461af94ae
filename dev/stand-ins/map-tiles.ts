import { createHash } from "node:crypto";
import sharp from "sharp";

export interface Tile {
  z: number;
  x: number;
  y: number;
}

const side = 256;
const plotSide = 64;
const plotColours = ["#e3ecd0", "#d8e6c3", "#efe9d3", "#e9eedb", "#f3efe2", "#cfe1bb"];

/** Imaginary countryside, so that maps work with no tile service. Roads meet across tiles. */
export function drawMapTile({ z, x, y }: Tile) {
  const noise = (...place: (string | number)[]) =>
    createHash("sha256")
      .update([z, ...place].join())
      .digest()
      .readUInt8();
  const crossing = (...edge: (string | number)[]) => 64 + noise(...edge) / 2;

  const plots = Array.from({ length: 16 }, (_, plot) => {
    const [left, top] = [(plot % 4) * plotSide, Math.floor(plot / 4) * plotSide];
    const fill = plotColours[noise(x, y, plot) % plotColours.length] ?? "none";
    return `<rect x="${left + 2}" y="${top + 2}" width="60" height="60" rx="7" fill="${fill}"/>`;
  });
  const pond = `<ellipse cx="${crossing("pond", x, y)}" cy="${crossing("pond", y, x)}" rx="38" ry="24" fill="#b9d8e0"/>`;

  const [west, east] = [crossing("west", x, y), crossing("west", x + 1, y)];
  const [north, south] = [crossing("north", x, y), crossing("north", x, y + 1)];
  const roads = `M0 ${west}C128 ${west} 128 ${east} ${side} ${east}M${north} 0C${north} 128 ${south} 128 ${south} ${side}`;

  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${side}" height="${side}">
    <rect width="100%" height="100%" fill="#f3efe2"/>
    ${plots.join("")}${noise("water", x, y) < 64 ? pond : ""}
    <path d="${roads}" fill="none" stroke="#d9d0b8" stroke-width="8"/>
    <path d="${roads}" fill="none" stroke="#fff" stroke-width="5"/>
  </svg>`;
  return sharp(Buffer.from(svg)).png().toBuffer();
}
