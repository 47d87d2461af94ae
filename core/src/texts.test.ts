import { expect, test } from "vitest";
import manual from "../../docs/texts.md?raw";
import { codeMinutes } from "./contract/accounts";
import { fillText, textTemplates } from "./texts";

test("the manual lists every template for registration, to the letter", () => {
  expect(/```text\n([^]*)\n```/.exec(manual)![1].split("\n")).toEqual(Object.values(textTemplates));
  expect(textTemplates.sign_in_code).toContain(`${codeMinutes} minutes`);
});

test("a value is cut to what the carriers allow, and stays text", () => {
  const values = { place: "$& {date} Farm and Lakeside Retreat", date: "Fri 12 Feb" };
  expect(fillText({ template: "booking_cancelled", values }, "https://amrai.test")).toBe(
    "Amrai: the booking at $& {date} Farm and Lakeside Re on Fri 12 Feb is cancelled. Details: https://amrai.test/inbox",
  );
});
