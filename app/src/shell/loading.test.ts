import { readdirSync } from "node:fs";
import { setLanguageScope } from "@amrai/core/language";
import { watchEarlyWords } from "../../../test/support/early-words";

test("no module words anything as it loads", () => {
  const { scope, places } = watchEarlyWords();
  setLanguageScope(scope);
  for (const file of readdirSync(`${__dirname}/..`, { recursive: true, encoding: "utf8" })) {
    if (/^(?!adapters|staff)[^.]+\.tsx?$/.test(file)) require(`../${file}`);
  }
  expect([...places]).toEqual([]);
});
