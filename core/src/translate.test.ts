import { expect, test } from "vitest";
import { inLanguage } from "./language";
import { formatNights } from "./nights";
import { addCatalogues, t, tParts } from "./translate";
import { catalogues } from "./translations/hi/server-words";
import { formatInstant, formatTime, howMany, weekdayNames } from "./wording";

addCatalogues("hi", catalogues);

test("dates, counts and tables follow the reader", () => {
  const words = () => [
    formatInstant("2027-02-12T13:00:00Z"),
    formatTime("02:00"),
    formatNights(["2027-02-12", "2027-02-13", "2027-02-14", "2027-02-16"]),
    [1, 1200].map(howMany.nights).join(),
    [...weekdayNames][0],
  ];
  expect(inLanguage("hi", words)).toEqual([
    "शुक्र 12 फ़रवरी, शाम 6:30 बजे",
    "रात 2 बजे",
    "शुक्र 12 से रवि 14 और मंगल 16 फ़रवरी की रातें",
    "1 रात,1200 रातें",
    "रवि",
  ]);
  expect(words().slice(3)).toEqual(["1 night,1200 nights", "Sun"]);
});

test("what a person wrote stays text, also beside a tag", () => {
  const name = "<b>{name}</b> # \\u0041 | it's";
  expect(t("Ask {name}.", { name })).toBe(`Ask ${name}.`);
  expect(tParts("<b>Ask</b> {name}.", { name, b: (inside) => ({ inside }) })).toEqual([
    { inside: ["Ask"] },
    ` ${name}.`,
  ]);
});
