import type { CalendarEntry } from "@amrai/core/contract/calendar";
import { periodOf } from "@amrai/core/nights";
import { timelineBars } from "./timeline-bars";

function entryOf(kind: CalendarEntry["kind"], firstNight: number, lastNight: number) {
  const nights = { from: `2027-02-${firstNight}`, to: `2027-02-${lastNight}` };
  const { startsAt, endsAt } = periodOf(nights);
  const hours = { startsAt: startsAt.toISOString(), endsAt: endsAt.toISOString() };
  return { kind, sourceId: null, name: null, slotName: null, ...nights, ...hours } as CalendarEntry;
}

const weekOf = (...entries: CalendarEntry[]) => timelineBars(entries, "2027-02-14", 7);

test("an import that clashes goes under the stay, and stays that follow each other share a track", () => {
  const bars = weekOf(
    entryOf("imported", 14, 16),
    entryOf("booked", 15, 16),
    entryOf("own", 17, 17),
    entryOf("imported", 18, 19),
  );
  expect(bars.map(({ entry, track }) => [entry.kind, track])).toEqual([
    ["imported", 1],
    ["booked", 0],
    ["own", 0],
    ["imported", 0],
  ]);
});

test("bars are cut off at the week's ends, and those beyond it are left out", () => {
  const bars = weekOf(entryOf("own", 12, 13), entryOf("blocked", 20, 22), entryOf("own", 24, 25));
  expect(bars.map(({ from, to }) => [from, to])).toEqual([
    [0, 10 / 24],
    [6.5, 7],
  ]);
});
