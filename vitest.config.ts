import { defineConfig } from "vitest/config";
import { workers } from "./test/support/workers";

// These load a library afresh. The rest share their modules, which halves the run.
const isolated = ["server/src/adapters/{senders,deadline}.test.ts"];

const timeouts = { testTimeout: 120_000, hookTimeout: 120_000 };

export default defineConfig({
  test: {
    maxWorkers: workers,
    globalSetup: "test/support/template-database.ts",
    projects: [
      {
        test: {
          ...timeouts,
          name: "server",
          include: ["{core,server,dev,test}/**/*.test.ts"],
          exclude: ["**/node_modules/**", "dev/app/**", ...isolated],
          isolate: false,
          experimental: { fsModuleCache: true },
          // With more room for new objects, far fewer of them live to be copied.
          execArgv: ["--min-semi-space-size=64", "--max-semi-space-size=64"],
        },
      },
      { test: { ...timeouts, name: "isolated", include: isolated } },
    ],
  },
});
