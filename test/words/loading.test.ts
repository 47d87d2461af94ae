import { setLanguageScope } from "@amrai/core/language";
import { expect, test } from "vitest";
import { watchEarlyWords } from "../support/early-words";

test("no module of core or the server words anything as it loads", async () => {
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
