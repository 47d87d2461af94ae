import type { Writable } from "node:stream";

export type Send = (text: string, values: unknown[]) => Promise<unknown>;

/** Starts the text of a statement whose answer nobody reads. See `command`. */
// Not translated: it is SQL.
export const commandMark = "/* command */ ";

/**
 * A round trip costs more than most statements do. So within a transaction, commands wait here and
 * leave with the next query, in one write to the socket. PostgreSQL runs them in the order given,
 * and if one fails, that query throws its error.
 */
export function inFewRoundTrips(send: Send, socket: Writable): Send {
  let isInTransaction = false;
  let waiting: Parameters<Send>[] = [];

  async function sendWaiting() {
    socket.cork();
    const answers = waiting.splice(0).map((query) => send(...query));
    socket.uncork();
    return (await Promise.all(answers)).at(-1);
  }

  async function end(text: "commit" | "rollback") {
    isInTransaction = false;
    if (text === "rollback") waiting = [];
    // The commit travels alone, so that it leaves only once every command has succeeded.
    await sendWaiting();
    return send(text, []);
  }

  return (text, values) => {
    isInTransaction ||= text === "begin";
    if (!isInTransaction) return send(text, values);
    if (text === "commit" || text === "rollback") return end(text);
    waiting.push([text, values]);
    const canWait = text === "begin" || text.startsWith(commandMark);
    return canWait ? Promise.resolve({ rows: [] }) : sendWaiting();
  };
}
