import { expect, test } from "vitest";
import { formatNights } from "./nights";

test.each([
  [["02-12"], "night of Fri 12 Feb"],
  [["02-12", "02-12"], "night of Fri 12 Feb"],
  [["02-13", "02-12"], "nights of Fri 12 and Sat 13 Feb"],
  [["02-12", "02-14"], "nights of Fri 12 and Sun 14 Feb"],
  [["02-12", "02-13", "02-14"], "nights of Fri 12 to Sun 14 Feb"],
  [["02-27", "02-28", "03-01", "03-02"], "nights of Sat 27 Feb to Tue 2 Mar"],
  [
    ["02-10", "02-12", "02-13", "02-14", "03-01"],
    "nights of Wed 10, Fri 12 to Sun 14 Feb and Mon 1 Mar",
  ],
])("%j are the %s", (days, words) => {
  expect(formatNights(days.map((day) => `2027-${day}`))).toBe(words);
});
