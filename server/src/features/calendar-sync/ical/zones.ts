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
  return () => ICAL.UtcOffset.fromString(offset).toSeconds() * 1000;
}

/** Lines are trimmed before they are unfolded, so a name may have lost a space. */
const unspaced = (name: string) => name.replaceAll(" ", "").toLowerCase();
