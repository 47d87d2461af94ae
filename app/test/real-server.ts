import { fork } from "node:child_process";
import type { ChildProcess } from "node:child_process";
import { once } from "node:events";
import path from "node:path";
import { runInThisContext } from "node:vm";
import { act } from "@testing-library/react-native";

// The phone presets put a mock in place of Node's own.
const nodeFetch: typeof fetch = runInThisContext("fetch");

/** Points `fetch` at the real server, with a row in every table. Gives its ids and tokens. */
export function useRealServer() {
  const records: Record<string, any> = {};
  const underWay = new Set<Promise<unknown>>();
  let refused: string[] = [];
  let server: ChildProcess;

  beforeAll(async () => {
    const root = path.join(__dirname, "../..");
    server = fork("test/furnished/serve.ts", { cwd: root, execArgv: ["--import", "tsx"] });
    server.once("exit", (code) => code && server.emit("error", new Error("The server failed.")));
    Object.assign(records, ...(await once(server, "message")));
    globalThis.fetch = (address: any, init: any): Promise<any> => {
      const answer = relay(new URL(address), init).finally(() => underWay.delete(answer));
      underWay.add(answer);
      return answer;
    };
  });
  beforeEach(() => void (refused = []));
  afterAll(async () => {
    server.disconnect();
    await once(server, "exit");
  });

  async function relay({ pathname, search }: URL, { method, headers, body }: RequestInit) {
    const reply = await nodeFetch(records.url + pathname + search, { method, headers, body });
    const text = await reply.text();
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

  return { records, settle };
}
