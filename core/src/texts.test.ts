import { expect, test } from "vitest";
import manual from "../../docs/texts.md?raw";
import { codeMinutes } from "./contract/accounts";
import { inLanguage, languages } from "./language";
import { fillText, textTemplates } from "./texts";
import { addCatalogues } from "./translate";
import { catalogues } from "./translations/hi/server-words";

test("the manual lists every template for registration, to the letter", () => {
  addCatalogues("hi", catalogues);
  const names = ["code", "place", "date", "deadline", "amount", "site"];
  const blanks = Object.fromEntries(names.map((name) => [name, `{${name}}`]));
  const templates = () =>
    Object.values(textTemplates)
      .map((fill) => fill(blanks))
      .join("\n");
  expect([...manual.matchAll(/```text\n([^]*?)\n```/g)].map(([, listed]) => listed)).toEqual(
    languages.map((language) => inLanguage(language, templates)),
  );
  expect(textTemplates.sign_in_code(blanks)).toContain(`${codeMinutes} minutes`);
});

test("a value is cut to what the carriers allow, and stays text", () => {
  const values = { place: "$& {date} Farm and Lakeside Retreat", date: "Fri 12 Feb" };
  expect(fillText({ template: "booking_cancelled", values }, "https://amrai.test")).toBe(
    "Amrai: the booking at $& {date} Farm and Lakeside Re on Fri 12 Feb is cancelled. Details: https://amrai.test/inbox",
  );
});
