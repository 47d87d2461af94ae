import { plainly } from "./typing";

const decimal = String.raw`(-?\d+\.\d+)`;
const sixtieths = String.raw`(\d{1,2}(?:\.\d+)?)`;
const sexagesimal = String.raw`(\d{1,3})\s?[°º˚]\s?${sixtieths}\s?['′’](?:\s?${sixtieths}\s?(?:["″”]|['’]{2}))?`;
/** Between a latitude and its longitude. Hemispheres' letters come before or after their numbers. */
const between = String.raw`°?\s?N?(?:[,;\s+]|%2C|%20)*(?:(?:E|lng|lon[a-z]*)[\s:=]*)?`;

const decimalPair = new RegExp(String.raw`${decimal}(?!\d)${between}${decimal}`, "i");
const sexagesimalPair = new RegExp(`${sexagesimal}${between}${sexagesimal}`, "i");
const placeInLink = new RegExp(`!3d${decimal}!4d${decimal}`, "g");
const askedInLink = /[?&](?:q|query|destination|daddr|coordinate)=([^&]*)/;
const directionsLink = /\/maps\/dir\/|[?&]saddr=/;

/** Reads a position as map apps give it: `17.3264, 78.2751`, `17°19'35"N 78°16'30"E`, or a long link. */
export function parseCoordinates(typed: string): { lat: number; lng: number } | undefined {
  const position = numbersIn(plainly(typed));
  return position && Math.abs(position.lat) <= 90 && Math.abs(position.lng) <= 180
    ? position
    : undefined;
}

/** The short link in what Google Maps shares. Only the server can learn where it leads. */
export function shortMapLinkIn(typed: string): string | undefined {
  const [link] = /\b(?:maps\.app\.goo\.gl|goo\.gl\/maps)\/[\w-]{5,40}/i.exec(plainly(typed)) ?? [];
  return link && `https://${link}`;
}

function numbersIn(text: string) {
  const pair = pairMeant(text);
  if (pair) return { lat: Number(pair[1]), lng: Number(pair[2]) };
  const parts = sexagesimalPair.exec(text)?.slice(1);
  return parts && { lat: inDegrees(parts), lng: inDegrees(parts.slice(3)) };
}

/**
 * A link holds more positions than the one that is meant: the middle of the view, the start of a
 * journey, or the town that was looked at first. Google Maps names the open place last.
 */
function pairMeant(text: string) {
  const asked = decimalPair.exec(askedInLink.exec(text)?.[1] ?? "");
  if (directionsLink.test(text)) return asked;
  return [...text.matchAll(placeInLink)].at(-1) ?? asked ?? decimalPair.exec(text);
}

function inDegrees([degrees = "0", minutes = "0", seconds = "0"]: string[]) {
  return Number(degrees) + Number(minutes) / 60 + Number(seconds) / 3600;
}
