import { expect, test } from "vitest";
import { parseCoordinates } from "./coordinates";

test.each([
  "17.3264, 78.2751",
  " (17.3264 78.2751) ",
  "17.3264° N, 78.2751° E",
  `17°19'35.0"N 78°16'30.4"E`,
  "https://maps.google.com/?q=17.3264%2C78.2751",
  "https://www.google.com/maps/place/Farm/@17.4,78.3,12z/data=!8m2!3d17.3264!4d78.2751",
  "https://www.google.com/maps/place/Mango+Farm/@17.3301,78.2602,15z/data=!4m14!1m7!3m6!1s0x0:0x2!2sTown!8m2!3d17.4065!4d78.4772!16s!3m5!1s0x0:0x1!8m2!3d17.3264!4d78.2751!16s",
  "https://maps.google.com/?ll=17.4,78.3&q=17.3264,78.2751",
  "https://www.google.com/maps/dir/?api=1&origin=17.4,78.4&destination=17.3264,78.2751",
  "https://maps.apple.com/?ll=17.3264,78.2751&q=Mango%20Farm",
  "N 17° 19.584' E 078° 16.506'",
  "17°19.584'N, 78°16.506'E",
  `N17º19’35.0” E78º16’30.4”`,
  "N 17.3264 E 78.2751",
  "Lat 17.3264° Long 78.2751°",
  "\u202a१७.३२६४, ७८.२७५१\u202c",
])("reads %s", (typed) => {
  expect(parseCoordinates(typed)).toEqual({
    lat: expect.closeTo(17.3264, 4),
    lng: expect.closeTo(78.2751, 4),
  });
});

test.each([
  "Moinabad",
  "17.3264",
  "117.3, 78.2",
  "17.326478.2751",
  "https://maps.app.goo.gl/abc123",
  "https://www.google.com/maps/dir/17.4065,78.4772/Mango+Farm/@17.36,78.37,12z",
])("finds none in %s", (typed) => {
  expect(parseCoordinates(typed)).toBeUndefined();
});
