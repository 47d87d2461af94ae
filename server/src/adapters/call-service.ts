import { Agent, request } from "undici";
import type { Dispatcher } from "undici";
import { withDeadline } from "./deadline";

interface Call {
  method: Dispatcher.HttpMethod;
  url: string;
  headers?: Record<string, string>;
  body?: string | Buffer;
  /** For a service whose calls may be tried again. By default each is sent once. */
  dispatcher?: Dispatcher;
}

const connections = new Agent();

/** An outside service's whole reply, whatever its status. Throws if none has come by the deadline. */
export function callService(service: string, deadlineMs: number, { url, ...call }: Call) {
  const headers = { "user-agent": "Amrai", ...call.headers };
  return withDeadline(service, deadlineMs, async (signal) => {
    const reply = await request(url, { dispatcher: connections, ...call, headers, signal });
    const status = reply.statusCode;
    return { status, ok: status < 300, body: Buffer.from(await reply.body.arrayBuffer()) };
  });
}

export const formPost = (url: string, fields: Record<string, string>, headers = {}): Call => ({
  method: "POST",
  url,
  headers: { ...headers, "content-type": "application/x-www-form-urlencoded" },
  body: new URLSearchParams(fields).toString(),
});
