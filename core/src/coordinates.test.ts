import { expect, test } from "vitest";
import { parseCoordinates } from "./coordinates";

test.each([
  "17.3264, 78.2751",
  " (17.3264 78.2751) ",
  "17.3264° N, 78.2751° E",
  `17°19'35.0"N 78°16'30.4"E`,
  "https://maps.google.com/?q=17.3264%2C78.2751",
  "https://www.google.com/maps/place/Farm/@17.4,78.3,12z/data=!8m2!3d17.3264!4d78.2751",
])("reads %s", (typed) => {
  expect(parseCoordinates(typed)).toEqual({
    lat: expect.closeTo(17.3264, 4),
    lng: expect.closeTo(78.2751, 4),
  });
});

test.each(["Moinabad", "17.3264", "117.3, 78.2", "https://maps.app.goo.gl/abc123"])(
  "finds none in %s",
  (typed) => {
    expect(parseCoordinates(typed)).toBeUndefined();
  },
);
