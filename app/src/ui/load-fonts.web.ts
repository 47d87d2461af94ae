import { fontFiles } from "./font-files";

/** Nothing waits: a browser fetches each face when text needs it, and swaps it in. */
export function loadFonts(): Promise<void> {
  for (const [family, address] of Object.entries(fontFiles)) {
    document.fonts.add(new FontFace(family, `url("${address}")`, { display: "swap" }));
  }
  return Promise.resolve();
}
