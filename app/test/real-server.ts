import { fork } from "node:child_process";
import type { ChildProcess } from "node:child_process";
import { once } from "node:events";
import path from "node:path";
import { runInThisContext } from "node:vm";
import { act } from "@testing-library/react-native";

// The phone presets put a mock in place of Node's own.
const nodeFetch: typeof fetch = runInThisContext("fetch");

/** Points `fetch` at the real server, with a row in every table. Gives its ids and tokens. */
export function withRealServer() {
  const records: Record<string, any> = {};
  const underWay = new Set<Promise<unknown>>();
  let refused: string[] = [];
  let server: ChildProcess;
  let description: any;
  let isNewer = false;

  beforeAll(async () => {
    const root = path.join(__dirname, "../..");
    server = fork("test/furnished/serve.ts", { cwd: root, execArgv: ["--import", "tsx"] });
    server.once("exit", (code) => code && server.emit("error", new Error("The server failed.")));
    Object.assign(records, ...(await once(server, "message")));
    description = await (await nodeFetch(`${records.url}/openapi.json`)).json();
    globalThis.fetch = (address: any, init: any): Promise<any> => {
      const answer = relay(new URL(address), init).finally(() => underWay.delete(answer));
      underWay.add(answer);
      return answer;
    };
  });
  beforeEach(() => void ([refused, isNewer] = [[], false]));
  afterAll(async () => {
    server.disconnect();
    await once(server, "exit");
  });

  async function relay({ pathname, search }: URL, { method, headers, body }: RequestInit) {
    const reply = await nodeFetch(records.url + pathname + search, { method, headers, body });
    const sent = await reply.text();
    const shape = isNewer && reply.ok && replyShape(description, pathname);
    const text = shape ? JSON.stringify(fromNewerServer(JSON.parse(sent), shape)) : sent;
    if (!reply.ok) refused.push(`${method} ${pathname}: ${text}`);
    return { ok: reply.ok, status: reply.status, headers: reply.headers, text: async () => text };
  }

  /** Waits until the app has drawn every reply and asks for no more. Gives what was refused. */
  async function settle() {
    for (let quietTurns = 0; quietTurns < 2;) {
      quietTurns = underWay.size > 0 ? 0 : quietTurns + 1;
      await act(() => Promise.all(underWay).then(() => jest.advanceTimersByTimeAsync(50)));
    }
    return refused;
  }

  /** For the rest of the test, replies hold statuses, kinds and fields that the app has never seen. */
  const upgradeServer = () => void (isNewer = true);

  return { records, settle, upgradeServer };
}

function replyShape({ paths }: any, pathname: string) {
  const fits = (route: string) => RegExp(`^${route.replace(/{\w+}/g, "[^/]+")}$`).test(pathname);
  const operations = paths[pathname] ?? paths[Object.keys(paths).find(fits)!];
  return operations.get?.responses[200]?.content?.["application/json"]?.schema;
}

function fromNewerServer(value: any, shape: any): unknown {
  if (value === null) return null;
  if (shape.enum) return "something_new";
  if (shape.items?.enum) return [...value, "something_new"];
  if (shape.items) return value.map((item: unknown) => fromNewerServer(item, shape.items));
  if (!shape.properties) return value;
  const fields = Object.keys(value).map((name) => [
    name,
    fromNewerServer(value[name], shape.properties[name]),
  ]);
  return { ...Object.fromEntries(fields), newField: null };
}
