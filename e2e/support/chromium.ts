import { existsSync } from "node:fs";
import path from "node:path";

export const phone = { viewport: { width: 390, height: 844 }, hasTouch: true, locale: "en-IN" };

// Each new window would otherwise load two pages of its own for the address bar.
const unwanted =
  "WebUIOmniboxPopup,WebUIOmniboxAimPopup,HttpsUpgrades,PaintHolding,MediaRouter,OptimizationHints";

/** Chromium reads only the last of these switches, so each holds the whole list. */
export const withoutFeatures = (...more: string[]) =>
  `--disable-features=${[unwanted, ...more].join()}`;

export const launchOptions = {
  executablePath: process.env.CHROMIUM_PATH ?? findChromium(),
  args: ["--disable-gpu", "--disable-quic", withoutFeatures()],
};

function findChromium() {
  // The headless shell opens a page in a fraction of the time.
  const names = ["chromium-headless-shell", "chromium", "chromium-browser", "google-chrome"];
  const folders = (process.env.PATH ?? "").split(path.delimiter);
  const found = names
    .flatMap((name) => folders.map((folder) => path.join(folder, name)))
    .find((file) => existsSync(file));
  if (!found) throw new Error("Chromium is not on the PATH. Set CHROMIUM_PATH to its program.");
  return found;
}
