import { expect, onTestFinished, test, vi } from "vitest";
import { watchEarlyWords } from "../support/early-words";

test("no module of core or the server words anything as it loads", async () => {
  vi.resetModules();
  onTestFinished(() => void vi.resetModules());
  const { setLanguageScope } = await import("@amrai/core/language");
  const { scope, places } = watchEarlyWords();
  setLanguageScope(scope);
  const modules = import.meta.glob([
    "../../core/src/**/*.ts",
    "../../server/src/{features,web}/**/*.ts",
    "!**/*.test.ts",
  ]);
  for (const load of Object.values(modules)) await load();
  expect([...places]).toEqual([]);
});
