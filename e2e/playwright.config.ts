import { defineConfig } from "@playwright/test";
import { workers } from "../test/support/workers";
import { launchOptions, phone, withoutFeatures } from "./support/chromium";

const forShortVisits = [
  // Every page of one phone runs in one process, which has the app compiled already.
  "--renderer-process-limit=1",
  "--disable-site-isolation-trials",
  // Streaming parses a script before it looks for the compiled one.
  withoutFeatures("ScriptStreaming"),
  // No page lives long enough to repay optimising its code, or saving it.
  "--js-flags=--no-maglev --no-turbofan --no-flush-bytecode",
  "--v8-cache-options=none",
];

export default defineConfig({
  testDir: ".",
  globalSetup: ["./support/export-app.ts", "../test/support/template-database.ts"],
  forbidOnly: Boolean(process.env.CI),
  workers,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: "list",
  use: {
    ...phone,
    launchOptions: { ...launchOptions, args: [...launchOptions.args, ...forShortVisits] },
    reducedMotion: "reduce",
    actionTimeout: 20_000,
    serviceWorkers: "block",
    screenshot: "only-on-failure",
  },
});
