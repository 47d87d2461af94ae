import type { Server } from "node:net";
import { setImmediate as nextTurn } from "node:timers/promises";

/** How many new connections the system keeps waiting for us. It drops any more, which then retry. */
export const connectionBacklog = 4096;

/**
 * Node takes in one new connection for each turn of its event loop. With thousands of requests in
 * every turn, a webhook on a new connection would wait for minutes. So requests that can wait do,
 * on the promise that this gives, which keeps the turns short until no connection is left waiting.
 */
export function watchArrivals(server: Server): () => Promise<void> | undefined {
  let arrivals = 0;
  let allTakenIn: Promise<void> | undefined;

  async function untilATurnBringsNone() {
    for (let seen = 0; seen < arrivals && arrivals < connectionBacklog;) {
      await nextTurn();
      seen = arrivals;
      await nextTurn();
    }
    [arrivals, allTakenIn] = [0, undefined];
  }

  server.on("connection", () => {
    arrivals += 1;
    allTakenIn ??= untilATurnBringsNone();
  });
  return () => allTakenIn;
}
