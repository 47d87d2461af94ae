import { mkdir, readdir, rm } from "node:fs/promises";
import path from "node:path";
import escapeHtml from "escape-html";
import sharp from "sharp";
import type { OverlayOptions } from "sharp";
import type { Picture } from "./camera";
import type { Device } from "./view";

const layouts: Record<Device, { columns: number; width: number }> = {
  phone: { columns: 5, width: 360 },
  desktop: { columns: 3, width: 640 },
};
const gap = 12;
const captionHeight = 22;
const sheetHeight = 1560;

/** Writes `Trip-phone-1.png` and so on, in place of the screen's earlier sheets. Gives their count. */
export async function writeContactSheets(folder: string, screen: string, pictures: Picture[]) {
  await mkdir(folder, { recursive: true });
  for (const file of await readdir(folder)) {
    if (file.startsWith(`${screen}-`)) await rm(path.join(folder, file));
  }
  let written = 0;
  for (const [device, { columns: across, width }] of Object.entries(layouts)) {
    const own = pictures.filter((picture) => picture.device === device);
    const columns = await fillColumns(own, width);
    for (let number = 1; columns.length > 0; number += 1, written += 1) {
      const file = path.join(folder, `${screen}-${device}-${number}.png`);
      await sheetOf(columns.splice(0, across), width).toFile(file);
    }
  }
  return written;
}

interface Column {
  height: number;
  layers: OverlayOptions[];
}

/** A picture that is taller than a sheet runs on into the next column. */
async function fillColumns(pictures: Picture[], width: number) {
  const room = sheetHeight - captionHeight;
  const columns: Column[] = [];
  for (const { png, caption } of pictures) {
    const { data, info } = await sharp(png).resize(width).toBuffer({ resolveWithObject: true });
    for (let top = 0; top < info.height; top += room) {
      const height = Math.min(room, info.height - top);
      if ((columns.at(-1)?.height ?? Infinity) + height > room) {
        columns.push({ height: 0, layers: [] });
      }
      const column = columns.at(-1)!;
      const piece = await sharp(data).extract({ left: 0, top, width, height }).toBuffer();
      column.layers.push(
        {
          input: label(top === 0 ? caption : `${caption}, further down`, width),
          top: column.height,
        },
        { input: piece, top: column.height + captionHeight },
      );
      column.height += captionHeight + height;
    }
  }
  return columns;
}

function sheetOf(columns: Column[], width: number) {
  const size = {
    width: columns.length * (width + gap) + gap,
    height: Math.max(...columns.map(({ height }) => height)) + gap,
  };
  return sharp({ create: { ...size, channels: 3, background: "#6b6f76" } }).composite(
    columns.flatMap(({ layers }, index) =>
      layers.map((layer) => ({ ...layer, left: gap + index * (width + gap) })),
    ),
  );
}

const label = (words: string, width: number) =>
  Buffer.from(
    `<svg width="${width}" height="${captionHeight}"><text y="16" font-family="sans-serif" font-size="14" fill="white">${escapeHtml(words)}</text></svg>`,
  );
