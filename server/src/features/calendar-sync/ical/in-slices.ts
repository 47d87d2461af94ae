import { setImmediate } from "node:timers/promises";
import { types } from "node:util";
import { createContext, Script } from "node:vm";
import { FeedFailure } from "../../../ports/feeds";

const sliceMs = 10;
const maxStepMs = 1500;
const maxTotalMs = 10_000;

// ical.js never returns from some rules, and only a script's timeout can interrupt a running call.
const callSlice = new Script("slice()");
const context = createContext();

/** Runs long work a slice at a time, so that requests are served meanwhile, and ends it if it drags. */
export async function inSlices<Result>(work: Generator<undefined, Result>): Promise<Result> {
  for (let spentMs = 0; spentMs < maxTotalMs; await setImmediate()) {
    const began = performance.now();
    const step = interruptible(() => {
      let next = work.next();
      while (!next.done && performance.now() - began < sliceMs) next = work.next();
      return next;
    });
    if (!step) break;
    if (step.done) return step.value;
    spentMs += performance.now() - began;
  }
  throw new FeedFailure("slow_to_read");
}

function interruptible<T>(slice: () => T): T | undefined {
  context.slice = slice;
  try {
    return callSlice.runInContext(context, { timeout: maxStepMs }) as T;
  } catch (error) {
    const code = types.isNativeError(error) && "code" in error && error.code;
    if (code === "ERR_SCRIPT_EXECUTION_TIMEOUT") return undefined;
    throw error;
  } finally {
    context.slice = undefined;
  }
}
