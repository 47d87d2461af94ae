import { defineConfig } from "vitest/config";

export default defineConfig({
  test: {
    include: ["{core,server,dev,test}/**/*.test.ts"],
    exclude: ["**/node_modules/**", "dev/app/**"],
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
