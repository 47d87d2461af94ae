import { findDistricts, readMapLink } from "@amrai/core/contract/locations";
import { expect, onTestFinished, test } from "vitest";
import { serveOnLoopback, standInForShortLinks } from "../../../../test/support/loopback";
import { useMarketplace } from "../../../../test/support/marketplace";
import { signUp } from "../../../../test/support/people";

const market = useMarketplace();

test("a PIN code, as people type it, suggests its district and state", async () => {
  const owner = await signUp(market);
  const suggested = async (pin: string) =>
    (await owner.call(findDistricts, { query: { pin } })).items;
  expect(await suggested("410 401")).toEqual([{ district: "Pune", state: "Maharashtra" }]);
  expect(await suggested("194101")).toEqual([{ district: "Leh", state: "Ladakh" }]);
  expect(await suggested("999999")).toEqual([]);
});

test("a short link is asked where it leads, and no other address is fetched", async () => {
  const elsewhere = await serveOnLoopback(() => ({}));
  const shortener = await standInForShortLinks(market.deps, {
    "/gate123": `${elsewhere.url}/maps/place/Farm/@17.1,78.1,17z/data=!3d17.3264!4d78.2751`,
    "/named12": `${elsewhere.url}/?q=Mango+Grove`,
  });
  onTestFinished(() => [elsewhere, shortener].forEach((site) => site.close()));
  const owner = await signUp(market);
  const read = (link: string) => owner.call(readMapLink, { query: { link } });
  const refusal = (words: string) => ({ fields: { link: expect.stringContaining(words) } });

  const shared = "Mango Grove\nhttps://maps.app.goo.gl/gate123?g_st=iw";
  expect(await read(shared)).toEqual({ lat: 17.3264, lng: 78.2751 });
  await expect(read("maps.app.goo.gl/named12")).rejects.toMatchObject(refusal("no position"));
  await expect(read("maps.app.goo.gl/unknown")).rejects.toMatchObject(refusal("couldn't open"));
  await expect(read(`http://localhost:${elsewhere.port}/gate123`)).rejects.toMatchObject(
    refusal("no position"),
  );
  expect([shortener.requests.length, elsewhere.requests.length]).toEqual([3, 0]);
});
