import { defineConfig } from "@playwright/test";
import { launchOptions, phone } from "./support/chromium";

export default defineConfig({
  testDir: ".",
  globalSetup: ["./support/export-app.ts", "../test/support/template-database.ts"],
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: "list",
  use: {
    ...phone,
    launchOptions,
    actionTimeout: 20_000,
    serviceWorkers: "block",
    screenshot: "only-on-failure",
  },
});
