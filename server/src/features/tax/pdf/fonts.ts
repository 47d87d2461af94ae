import { createRequire } from "node:module";

export type Weight = 400 | 600;

/** With Latin, these write all 22 languages of the Constitution's Eighth Schedule. */
// prettier-ignore
const scripts = [
  "devanagari", "bengali", "gurmukhi", "gujarati", "oriya", "tamil", "telugu", "kannada",
  "malayalam", "ol-chiki", "meetei-mayek", "arabic",
];

const faces = [
  { font: "poppins", subset: "latin" },
  { font: "poppins", subset: "latin-ext" },
  ...scripts.map((subset) => ({ font: `noto-sans-${subset}`, subset })),
];

/** Skia takes each run of letters from the first of these families that has it. */
export const familiesOf = (weight: Weight): string =>
  faces.map(({ subset }) => `amrai-${subset}-w${weight}`).join(", ");

let skia: ReturnType<typeof loadWithFonts> | undefined;

/** Skia is large, so a process loads it for its first PDF. */
export const loadSkia = () => (skia ??= loadWithFonts());

async function loadWithFonts() {
  const { GlobalFonts, PDFDocument } = await import("@napi-rs/canvas");
  const { resolve } = createRequire(import.meta.url);
  for (const { font, subset } of faces) {
    for (const weight of [400, 600] satisfies Weight[]) {
      const file = resolve(`@fontsource/${font}/files/${font}-${subset}-${weight}-normal.woff2`);
      GlobalFonts.registerFromPath(file, `amrai-${subset}-w${weight}`);
    }
  }
  return { PDFDocument };
}
