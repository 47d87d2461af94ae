import { pino } from "pino";
import type { Logger } from "pino";

export type Log = Logger;

export const createLog = (level: string): Log => pino({ level, serializers: { err: describe } });

/** Errors carry rows, addresses and tokens in their other properties, so only these are logged. */
function describe(error: unknown): object {
  if (!(error instanceof Error)) return { type: typeof error };
  return {
    type: error.constructor.name,
    code: "code" in error ? error.code : undefined,
    stack: error.stack,
  };
}
