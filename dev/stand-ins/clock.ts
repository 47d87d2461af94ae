import { existsSync, readFileSync, writeFileSync } from "node:fs";
import { minuteMs } from "@amrai/core/dates";

export interface ClockOptions {
  /** The instant to start from. By default, the real time plus any earlier moves. */
  now?: Date | string;
  /** A frozen clock moves only when told to. */
  frozen?: boolean;
}

/** A clock that can be moved. How far it is from the real time is kept in `offsetFile`. */
export function createMovableClock(offsetFile: string, { now, frozen = false }: ClockOptions) {
  const startedAt = Date.now();
  const realMs = () => (frozen ? startedAt : Date.now());
  let offsetMs = existsSync(offsetFile) ? Number(readFileSync(offsetFile, "utf8")) : 0;

  function setOffset(ms: number) {
    offsetMs = Math.round(ms);
    writeFileSync(offsetFile, String(offsetMs));
  }

  const clock = {
    now: () => new Date(realMs() + offsetMs),
    advanceMinutes: (minutes: number) => setOffset(offsetMs + minutes * minuteMs),
    set: (instant: Date | string) => setOffset(new Date(instant).getTime() - realMs()),
  };
  if (now) clock.set(now);
  return clock;
}
