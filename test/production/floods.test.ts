import { once } from "node:events";
import { connect } from "node:net";
import { createCharge, reportPayment } from "@amrai/core/contract/bookings";
import { changeRoutes } from "@amrai/core/contract/changes";
import { checkLiveness } from "@amrai/core/contract/health";
import { getPhoto } from "@amrai/core/contract/media";
import { addressOf } from "@amrai/core/contract/route";
import type { Route } from "@amrai/core/contract/route";
import { searchProperties } from "@amrai/core/contract/search";
import { createShareCharge, reportSharePayment } from "@amrai/core/contract/trip-pages";
import { receivePaymentEvent } from "@amrai/core/contract/webhooks";
import { whenItsTurn } from "@amrai/server/features/search/search-queue";
import { connectionBacklog } from "@amrai/server/platform/http/arrivals";
import { createHttp } from "@amrai/server/platform/http/create-http";
import { describe, expect, it, onTestFinished, vi } from "vitest";
import { useMarketplace } from "../support/marketplace";

const market = useMarketplace({ settings: { CLIENT_LIMIT_SCALE: "1" } });
const times = <T>(count: number, make: (n: number) => T) =>
  Array.from({ length: count }, (_, n) => make(n));

describe("one address's allowance", () => {
  const params = { id: "00000000-0000-4000-8000-000000000000", size: "card", token: "any" };
  async function refusalsOf(route: Route, count: number, remoteAddress: string) {
    // A search for no results is counted and then refused, so none of them waits in the queue.
    const url = addressOf(route, { params, query: { limit: 0 } });
    const request = { method: route.method, url, remoteAddress };
    const replies = await Promise.all(times(count, () => market.server.http.inject(request)));
    return replies.filter(({ statusCode }) => statusCode === 429).length;
  }
  function stopClocks() {
    // The allowances run on the machine's clock, and a slow run must not see them renewed.
    vi.useFakeTimers({ toFake: ["Date"] });
    onTestFinished(() => void vi.useRealTimers());
  }

  it("for searches is 150 in ten seconds, and is nobody else's", async () => {
    stopClocks();
    expect(await refusalsOf(searchProperties, 450, "203.0.113.1")).toBe(300);
    expect(await refusalsOf(searchProperties, 1, "203.0.113.2")).toBe(0);
    expect(await refusalsOf(checkLiveness, 1, "203.0.113.1")).toBe(0);
  });

  it("is not shared by its photos, payments and webhooks", async () => {
    stopClocks();
    expect(await refusalsOf(getPhoto, 50, "203.0.113.3")).toBe(0);
    expect(await refusalsOf(checkLiveness, 3001, "203.0.113.3")).toBe(1);
    const { propose, accept } = changeRoutes.guest;
    const payments = [
      reportPayment,
      createCharge,
      propose,
      accept,
      createShareCharge,
      reportSharePayment,
    ];
    for (const route of [getPhoto, ...payments, receivePaymentEvent]) {
      expect(await refusalsOf(route, 1, "203.0.113.3"), route.path).toBe(0);
    }
  });
});

describe("searches", () => {
  /** Starts a search for each client named, none of which ends until `finish` is called. */
  function searching(clients: string[]) {
    const begun: string[] = [];
    let end = () => {};
    const ended = new Promise<void>((resolve) => (end = resolve));
    const statuses = clients.map((client) =>
      whenItsTurn(market.deps, client, () => (begun.push(client), ended)).then(
        () => 200,
        (refusal) => refusal.status,
      ),
    );
    return { begun, finish: () => (end(), Promise.all(statuses)) };
  }

  it("from one client run two at a time, and keep nobody else waiting", async () => {
    const { begun, finish } = searching([...times(100, () => "flood"), "asha"]);
    await expect.poll(() => begun).toEqual(["flood", "flood", "asha"]);
    await finish();
  });

  it("run eight at a time in all, and are refused once they have waited three seconds", async () => {
    const { begun, finish } = searching([...times(3, () => "flood"), ...times(20, String)]);
    await expect.poll(() => begun).toHaveLength(8);
    const clock = vi.spyOn(performance, "now").mockReturnValue(performance.now() + 3001);
    onTestFinished(() => clock.mockRestore());

    expect(await finish()).toEqual([
      200,
      200,
      429,
      ...times(6, () => 200),
      ...times(14, () => 503),
    ]);
  });
});

it("answers a webhook on a new connection before the searches that connected ahead of it", async () => {
  const handled: string[] = [];
  const noting = (route: Route) => ({
    route: { ...route, reply: undefined },
    handle: () => handled.push(route.path),
  });
  const endpoints = [searchProperties, receivePaymentEvent].map(noting);
  const http = await createHttp(market.deps, endpoints, async () => undefined);
  const { port } = new URL(
    await http.listen({ host: "127.0.0.1", port: 0, backlog: connectionBacklog }),
  );
  onTestFinished(() => http.close());

  const replies = [...times(100, () => searchProperties), receivePaymentEvent].map(
    ({ method, path }) => {
      const socket = connect(Number(port), "127.0.0.1").resume();
      socket.write(`${method} ${path} HTTP/1.1\r\nhost: amrai\r\nconnection: close\r\n\r\n`);
      return once(socket, "close");
    },
  );
  await Promise.all(replies);
  expect(handled).toEqual([receivePaymentEvent.path, ...times(100, () => searchProperties.path)]);
});
