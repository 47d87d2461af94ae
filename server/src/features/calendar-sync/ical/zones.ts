import { instantAt } from "@amrai/core/dates";
import ICAL from "ical.js";
import { describedZone } from "./described-zone";

/** A reading of some place's wall clock, counted in milliseconds as if that place were on UTC. */
export type WallTime = number;

/** How far a zone's clock is ahead of UTC, in milliseconds, when it shows a given time. */
export type Zone = (wall: WallTime) => number;

export type FindZone = (name: string) => Zone | undefined;

export const utc: Zone = () => 0;
export const india: Zone = () => -instantAt("1970-01-01", "00:00").getTime();

/** Feeds often name a zone without describing it, and Outlook describes zones under its own names. */
export function zoneFinder(descriptions: string[]): FindZone {
  const found = new Map<string, Zone | undefined>();
  return (name) => {
    if (!found.has(name)) found.set(name, knownZone(name) ?? zoneAmong(descriptions, name));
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

/** Lines are trimmed before they are unfolded, so a name may have lost a space. */
const unspaced = (name: string) => name.replaceAll(" ", "");
