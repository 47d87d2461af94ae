import { sql } from "kysely";
import { beforeEach, expect, it } from "vitest";
import { useMarketplace } from "../../../test/support/marketplace";
import type { Db, Tx } from "./database";
import { insertRow } from "./statement";

const market = useMarketplace();
beforeEach(() => market.db.deleteFrom("rateLimits").execute());

const add = (db: Db, key: unknown) =>
  insertRow(db, "rateLimits", { key: key as string, used: 1, resetsAt: new Date() });
const keysIn = async (db: Db) =>
  (await db.selectFrom("rateLimits").select("key").orderBy("key").execute()).map(({ key }) => key);
const inTransaction = (work: (tx: Tx) => Promise<unknown>) => market.db.transaction().execute(work);

it("runs a transaction's commands before its next query, and the last of them before its commit", async () => {
  await inTransaction(async (tx) => {
    await add(tx, "a");
    await add(tx, "b");
    expect([await keysIn(tx), await keysIn(market.db)]).toEqual([["a", "b"], []]);
    await add(tx, "c");
  });
  expect(await keysIn(market.db)).toEqual(["a", "b", "c"]);
});

it.each([
  ["PostgreSQL refuses a command", (tx: Tx) => add(tx, "a"), /duplicate key/],
  [
    "a query follows a refused command",
    (tx: Tx) => add(tx, "a").then(() => sql`select 1`.execute(tx)),
    /duplicate key/,
  ],
  ["a command can't be sent", (tx: Tx) => add(tx, { amount: 1n }), /BigInt/],
  ["its own code throws", () => Promise.reject(new Error("It broke")), /It broke/],
])("keeps nothing of a transaction, and gives the first error, if %s", async (_, fail, message) => {
  const failing = inTransaction((tx) => add(tx, "a").then(() => fail(tx)));
  await expect(failing).rejects.toThrow(message);
  await inTransaction((tx) => add(tx, "later"));
  expect(await keysIn(market.db)).toEqual(["later"]);
});
