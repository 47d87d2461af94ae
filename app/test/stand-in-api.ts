import type { ReplyOf, Route } from "@amrai/core/contract/route";

interface SentRequest {
  route: Route | undefined;
  path: string;
  query: Record<string, string>;
  headers: Record<string, string>;
  body: any;
}

export interface Reply {
  route: Route;
  status: number;
  body: unknown;
}

/** A function may throw, which the app sees as a lost connection. */
export const reply = <R extends Route>(
  route: R,
  body?: ReplyOf<R> | ((request: SentRequest) => ReplyOf<R> | Promise<ReplyOf<R>>),
): Reply => ({ route, status: 200, body });

export const refusal = (route: Route, status: number, error: object = {}): Reply => ({
  route,
  status,
  body: { error: { code: "refused", message: "The server refused this.", ...error } },
});

/** Answers `fetch` with the first reply that fits, and returns the growing list of requests. */
export function answerWith(replies: Reply[], now?: string): SentRequest[] {
  const requests: SentRequest[] = [];
  globalThis.fetch = async (address: any, { method, headers, body }: any): Promise<any> => {
    const { pathname: path, searchParams } = new URL(address);
    const found = replies.find(({ route }) => route.method === method && fits(route, path));
    const isJson = headers["content-type"] === "application/json";
    const query = Object.fromEntries(searchParams);
    const request = {
      route: found?.route,
      path,
      query,
      headers,
      body: isJson ? JSON.parse(body) : body,
    };
    requests.push(request);

    const missing = { error: { code: "not_found", message: `No reply for ${method} ${path}` } };
    const { status, body: answer } = found ?? { status: 404, body: missing };
    const text =
      JSON.stringify(typeof answer === "function" ? await answer(request) : answer) ?? "";
    return {
      status,
      ok: status < 300,
      headers: new Map([["x-server-time", String(now ? Date.parse(now) : Date.now())]]),
      text: async () => text,
      arrayBuffer: async () => new TextEncoder().encode(text).buffer,
    };
  };
  return requests;
}

const fits = (route: Route, path: string) =>
  new RegExp(`^${route.path.replace(/:\w+/g, "[^/]+")}$`).test(path);
