import ICAL from "ical.js";
import { WINDOWS_TO_IANA_MAP } from "windows-iana";
import { describedZone } from "./described-zone";
import type { Zone } from "./moments";

export type FindZone = (name: string) => Zone | undefined;

/** Feeds often name a zone without describing it, and Outlook and Exchange use Windows' names. */
export function zoneFinder(descriptions: string[]): FindZone {
  const found = new Map<string, Zone | undefined>();
  return (name) => {
    if (!found.has(name)) {
      const zone = knownZone(name) ?? zoneAmong(descriptions, name) ?? windowsZone(name);
      found.set(name, zone ?? zoneOfLabel(name));
    }
    return found.get(name);
  };
}

function knownZone(timeZone: string): Zone | undefined {
  let format: Intl.DateTimeFormat;
  try {
    format = new Intl.DateTimeFormat("en", { timeZone, timeZoneName: "longOffset" });
  } catch {
    return undefined;
  }
  const offsetAt = (instant: number) => {
    const [offset = "+00:00"] = /[+-]\d\d:\d\d/.exec(format.format(instant)) ?? [];
    return ICAL.UtcOffset.fromString(offset).toSeconds() * 1000;
  };
  // The first answer is a guess that can fall on the wrong side of a change to summer time.
  return (wall) => offsetAt(wall - offsetAt(wall));
}

function zoneAmong(descriptions: string[], name: string): Zone | undefined {
  const description = descriptions
    .map((text) => ICAL.Component.fromString(text))
    .find((each) => unspaced(String(each.getFirstPropertyValue("tzid"))) === unspaced(name));
  return description && describedZone(description);
}

function windowsZone(name: string): Zone | undefined {
  const wanted = unspaced(name);
  const main = WINDOWS_TO_IANA_MAP.find(({ windowsName }) => unspaced(windowsName) === wanted);
  return main && knownZone(main.iana[0]);
}

/** "(UTC+05:30) Chennai, Kolkata, Mumbai, New Delhi": its cities vary by version and language. */
function zoneOfLabel(name: string): Zone | undefined {
  const [, offset] = /^\(?(?:UTC|GMT)([+-]\d\d:\d\d)/i.exec(name) ?? [];
  if (offset === undefined) return undefined;
  const offsetMs = ICAL.UtcOffset.fromString(offset).toSeconds() * 1000;
  // Only a place in the label tells whether its clocks change in summer.
  const label = unspaced(name);
  const named = labelWords
    .filter(({ words }) => label.includes(words))
    .sort((a, b) => b.words.length - a.words.length)
    .slice(0, mostPlacesInLabel)
    .map(({ timeZone }) => knownZone(timeZone))
    .find((zone) => seasons.some((wall) => zone?.(wall) === offsetMs));
  return named ?? (() => offsetMs);
}

const mostPlacesInLabel = 4;
const seasons = ["2027-01-15", "2027-07-15"].map((date) => Date.parse(date));

/** A label names a zone by a city, as in "Amsterdam", or by its time, as in "Eastern Time". */
const labelWords = [
  ...Intl.supportedValuesOf("timeZone").map((timeZone) => ({
    timeZone,
    words: timeZone.replace(/^.*\/|_/g, "").toLowerCase(),
  })),
  ...WINDOWS_TO_IANA_MAP.filter(({ territory }) => territory === "001").map((zone) => ({
    timeZone: zone.iana[0],
    words: unspaced(zone.windowsName).replace("standard", ""),
  })),
].filter(({ words }) => !words.startsWith("utc"));

/** Lines are trimmed before they are unfolded, so a name may have lost a space. */
function unspaced(name: string) {
  return name.replaceAll(" ", "").toLowerCase();
}
