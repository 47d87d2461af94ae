import { expect, it } from "vitest";
import { formatNights } from "./nights";
import { formatDays, formatInstant } from "./wording";

const today = "2027-01-09";

it.each([
  ["2027-02-12", "2027-02-14", "Fri 12 Feb – Sun 14 Feb"],
  ["2028-01-07", "2028-01-07", "Fri 7 Jan 2028"],
  ["2028-01-07", "2028-01-09", "Fri 7 Jan – Sun 9 Jan 2028"],
  ["2027-12-31", "2028-01-02", "Fri 31 Dec – Sun 2 Jan 2028"],
  ["2026-12-31", "2027-01-02", "Thu 31 Dec 2026 – Sat 2 Jan"],
])("names any year but this one from %s to %s", (from, to, words) => {
  expect(formatDays(from, to, today)).toBe(words);
});

it("names another year for a moment and for nights", () => {
  expect(formatInstant("2027-12-31T18:30:00Z", today)).toBe("Sat 1 Jan 2028, 12 am");
  expect(formatNights(["2028-01-07", "2028-01-08"], today)).toBe(
    "nights of Fri 7 and Sat 8 Jan 2028",
  );
});
