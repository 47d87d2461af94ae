import { getConfig } from "@amrai/core/contract/config";
import { reportCrash } from "@amrai/core/contract/crashes";
import { describe, expect, it, vi } from "vitest";
import { useMarketplace } from "../../../test/support/marketplace";

const market = useMarketplace({ settings: { MIN_APP_VERSION: "1.10.2", CLIENT_LIMIT_SCALE: "1" } });

describe("the oldest version of the app that is served", () => {
  const askAs = (version: string) =>
    fetch(market.url + getConfig.path, { headers: { "x-app-version": version } });

  it.each(["1.10.1", "1.9.30", "0.99.99"])("turns away %s", async (version) => {
    const reply = await askAs(version);
    expect(reply.status).toBe(426);
    expect(await reply.json()).toMatchObject({ error: { code: "app_outdated" } });
  });

  it.each(["1.10.2", "1.10.10", "2.0.0", "", "nightly"])("lets in %j", async (version) => {
    expect((await askAs(version)).status).toBe(200);
  });

  it("is named to a program that gives no version", async () => {
    expect((await market.anyone.call(getConfig)).minAppVersion).toBe("1.10.2");
  });
});

describe("a crash report", () => {
  const crash = {
    platform: "android" as const,
    appVersion: "1.1.0",
    type: "TypeError",
    screen: "Trip",
    frames: ["index.android.bundle:1:52"],
  };

  it.each([
    { type: "No trip for asha@example.com" },
    { screen: "/trip-pages/a-secret" },
    { frames: ["Asha Rao, +91 98765 43210"] },
  ])("has no room for free text: %j", async (text) => {
    const reply = await market.anyone.send(reportCrash, { body: { ...crash, ...text } });
    expect(reply.status).toBe(400);
  });

  it("reaches the log, 60 times an hour from one network", async () => {
    const logged = vi.spyOn(market.deps.log, "error").mockReturnValue();
    for (let sent = 0; sent < 61; sent++) await market.anyone.send(reportCrash, { body: crash });
    expect(logged).toHaveBeenCalledTimes(60);
    expect(logged).toHaveBeenCalledWith({ crash }, "The app crashed");
  });
});
