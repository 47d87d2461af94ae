import { StartupError } from "./errors";

/** Under the 30 seconds that most process managers wait before they kill. */
const drainLimitMs = 25_000;

/** Starts something long-lived, and closes it on SIGTERM or SIGINT before the process ends. */
export async function runUntilSignalled<Running extends { close(): Promise<void> }>(
  start: () => Promise<Running>,
) {
  const running = await start().catch(exitWithReason);
  let closing: Promise<never> | undefined;
  function drain() {
    setTimeout(() => exitWithReason(new Error("Work was still under way")), drainLimitMs);
    closing ??= running.close().then(() => process.exit(), exitWithReason);
  }
  process.on("SIGTERM", drain).on("SIGINT", drain);
  return running;
}

/** What the operator can put right is said without a stack trace. */
export function exitWithReason(error: unknown): never {
  const isPortTaken = error instanceof Error && "code" in error && error.code === "EADDRINUSE";
  console.error(error instanceof StartupError || isPortTaken ? error.message : error);
  process.exit(1);
}
