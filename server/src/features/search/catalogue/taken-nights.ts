import { maxNights, shortestNight } from "@amrai/core/stay";
import { hoursOfNight, nightsMeeting } from "./hours";
import { withRoomFor } from "./rows";
import type { CountedNights } from "./stretches";
import type { TakenTimes } from "./taken-times";

/** The hours that a night takes, whatever its owner's times. */
const everyNight = hoursOfNight(shortestNight);

/** So many nights share one number, and so no stay lies in more than two. */
const blockDays = maxNights;
/** A period may have begun long ago, and only its last few years can still matter. */
const mostDaysNoted = 3 * 366;

/** The nights that are known to be taken: a bit for each, in a column for each block of days. */
export class TakenNights {
  private readonly blocks = new Map<number, Int32Array>();

  set(row: number, { numbers, start, end }: TakenTimes) {
    for (const column of this.blocks.values()) column.fill(0, row, row + 1);
    for (let at = start; at < end; at += 2) {
      const nights = nightsMeeting(numbers[at] ?? 0, numbers[at + 1] ?? 0, everyNight);
      for (let day = Math.max(nights.first, nights.end - mostDaysNoted); day < nights.end; day++) {
        const column = this.columnOf(blockOf(day), row);
        column[row] = (column[row] ?? 0) | bitOf(day);
      }
    }
  }

  /** Gives a sieve that drops the rows which have any of these nights taken. */
  sieveFor({ first, end }: CountedNights) {
    let [early, late] = [0, 0];
    for (let day = first; day < end; day++) {
      if (blockOf(day) === blockOf(first)) early |= bitOf(day);
      else late |= bitOf(day);
    }
    const one = this.columnOf(blockOf(first));
    const next = this.columnOf(blockOf(first) + 1);
    return (rows: number[]) =>
      rows.filter((row) => !(((one[row] ?? 0) & early) | ((next[row] ?? 0) & late)));
  }

  private columnOf(block: number, row = 0) {
    const column = withRoomFor(row, this.blocks.get(block) ?? new Int32Array());
    this.blocks.set(block, column);
    return column;
  }
}

const blockOf = (day: number) => Math.floor(day / blockDays);
const bitOf = (day: number) => 1 << (day % blockDays);
