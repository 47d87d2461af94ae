import { defineConfig } from "vitest/config";

// These replace a module or load one afresh. The rest share theirs, which halves the run.
const isolated = [
  "dev/demo/demo.test.ts",
  "test/words/loading.test.ts",
  "server/src/adapters/{senders,deadline}.test.ts",
];

const timeouts = { testTimeout: 120_000, hookTimeout: 120_000 };

export default defineConfig({
  test: {
    // Each has a server with its own pool, and PostgreSQL allows 100 connections by default.
    maxWorkers: 3,
    globalSetup: "test/support/template-database.ts",
    projects: [
      {
        test: {
          ...timeouts,
          name: "server",
          include: ["{core,server,dev,test}/**/*.test.ts"],
          exclude: ["**/node_modules/**", "dev/app/**", ...isolated],
          isolate: false,
        },
      },
      { test: { ...timeouts, name: "isolated", include: isolated } },
    ],
  },
});
