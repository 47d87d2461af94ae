import { dateInIndia, minuteMs } from "@amrai/core/dates";
import type { IsoDate } from "@amrai/core/dates";
import { useEffect, useState } from "react";
import { create } from "zustand";

const useOffsetMs = create(() => 0);

/** Smaller differences are only the time that a reply spent travelling. */
const jitterMs = 2000;

export function noteServerTime(header: string | null): void {
  const offsetMs = Number(header ?? NaN) - Date.now();
  if (Math.abs(offsetMs - useOffsetMs.getState()) > jitterMs) useOffsetMs.setState(offsetMs);
}

/** Deadlines are the server's, and a phone's clock may be set to anything. */
export const serverNow = (): Date => new Date(Date.now() + useOffsetMs.getState());

export const serverToday = (): IsoDate => dateInIndia(serverNow());

export const useNow = (everyMs = minuteMs): Date => useReading(serverNow, everyMs);

export const useToday = (): IsoDate => useReading(serverToday, minuteMs);

function useReading<T>(read: () => T, everyMs: number): T {
  const offsetMs = useOffsetMs();
  const [reading, setReading] = useState(read);
  useEffect(() => {
    setReading(read);
    const timer = setInterval(() => setReading(read), everyMs);
    return () => clearInterval(timer);
  }, [read, everyMs, offsetMs]);
  return reading;
}
