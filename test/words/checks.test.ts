import { expect, test } from "vitest";
import { checkTranslation } from "../../scripts/words/check-translation";
import { readSource } from "../../scripts/words/read-source";

const faultsIn = (code: string) => readSource("screen.tsx", code).faults;

test.each([
  "<Text>or</Text>",
  '<Row aria-label={isOn ? "selected" : undefined} />',
  'toast.success("Saved")',
  "show(`${count} left`)",
  "show(`Check-out ${day}`)",
  'const names = { paid: "Paid in full" }',
  'const title = t("Trips")',
  "() => t(title)",
])("%s would stay English", (code) => {
  expect(faultsIn(code)).toHaveLength(1);
});

test.each([
  '() => <Text variant="small">{t("Pay now")}</Text>',
  'nav.go("Trips")',
  'throw new Error("No such move.")',
  '// Not translated: a brand.\nconst name = "Google Pay"',
])("%s is fine", (code) => {
  expect(faultsIn(code)).toEqual([]);
});

test("a translation keeps the values and tags of its English", () => {
  const english = "<b>{count, plural, one {# guest} other {# guests}}</b> at {place}";
  expect(checkTranslation(english, "{place} में <b>{count} मेहमान</b>")).toBeUndefined();
  for (const wrong of ["", "{jagah} <b>{count}</b>", "{place} {count}", "{place <b>{count}</b>"]) {
    expect(checkTranslation(english, wrong)).toBeDefined();
  }
});
