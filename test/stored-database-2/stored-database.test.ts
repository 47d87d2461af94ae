import { cp, readFile } from "node:fs/promises";
import path from "node:path";
import { getBooking } from "@amrai/core/contract/bookings";
import { changeRoutes } from "@amrai/core/contract/changes";
import { getHostBooking } from "@amrai/core/contract/earnings";
import { threadRoutes } from "@amrai/core/contract/messages";
import { getTaxStatus } from "@amrai/core/contract/owner-tax";
import { getTeam } from "@amrai/core/contract/teams";
import { features } from "@amrai/server/features";
import { createVault } from "@amrai/server/platform/vault";
import { afterAll, beforeAll, expect, test } from "vitest";
import { sampleCompany } from "../../dev/demo/company";
import { privateWords } from "../furnished/details";
import type { People } from "../furnished/details";
import { at } from "../routes/samples/sample";
import { servedRoutes } from "../routes/served-routes";
import type { Stage } from "../routes/stage";
import { connectedTo, countRows, describeSchema } from "../stored-database/inspect-database";
import { storedSettings } from "../stored-database/stored-copy";
import { book, longWeekend } from "../support/bookings";
import { createScratchDatabase } from "../support/database";
import { useMarketplace } from "../support/marketplace";
import { gstinOf, invoicesOf } from "../support/tax";
import { now, records, rows } from "./records.json";

const stored = await createScratchDatabase();
afterAll(() => stored.drop());
const settings = { ...storedSettings, ...sampleCompany };
const market = useMarketplace({ now, frozen: true, settings });
const as = (role: keyof People) => market.as(records.tokens[role]);
let newSchema: string[];

beforeAll(async () => {
  newSchema = await describeSchema(market.env.DATABASE_URL);
  const dump = await readFile(path.join(import.meta.dirname, "database.sql"), "utf8");
  await connectedTo(stored.url, (client) => client.query(dump));
  await cp(path.join(import.meta.dirname, "files"), market.filesFolder, { recursive: true });
  await market.restart({ DATABASE_URL: stored.url });
});

test("migrating it gives a new database's schema, and loses no row", async () => {
  expect(await describeSchema(stored.url)).toEqual(newSchema);
  const found = await countRows(stored.url);
  for (const [table, count] of Object.entries(rows)) {
    // A server's start adds rows of its own.
    expect.soft(found[table], table).toBeGreaterThanOrEqual(count);
  }
});

test("an advance, a friend's share, a thread, a team and tax read as they were written", async () => {
  const [guest, owner] = [as("guest"), as("owner")];
  expect(await guest.call(getBooking, at(records.shared))).toMatchObject({
    total: 34_650_00,
    due: records.sharedDue,
    payments: expect.arrayContaining([
      expect.objectContaining({ amount: 8663_00, friendName: null }),
      expect.objectContaining({ amount: 6930_00, friendName: "Kiran" }),
    ]),
    change: { id: records.changeBy.guest, status: "awaiting_owner" },
  });
  const { items } = await guest.call(threadRoutes.messages, at(records.thread));
  expect(items.filter(({ sender }) => sender)).toMatchObject([
    { offer: { id: records.offer, status: "open" } },
    { text: "Here is the ramp.", photos: [{}] },
    { text: privateWords },
  ]);
  expect(await owner.call(getTeam, at(records.property))).toMatchObject({
    members: [{ id: records.caretaker.id, role: "caretaker" }],
    invitations: [{ id: records.invitation, role: "co_host" }],
  });
  expect(await owner.call(getTaxStatus)).toMatchObject({ gstins: [{ gstin: gstinOf() }] });
  const { withheld } = await owner.call(getHostBooking, at(records.unreviewed));
  expect(withheld).toEqual({ gst: 1983_06, tcs: 0, tds: 0 });
});

test("every route that reads answers the sessions and links of that time", async () => {
  await market.settle();
  for (const { name, route, by, prepare } of servedRoutes) {
    if (route.method !== "GET") continue;
    const response = await as(by).send(route, await prepare({ ...records, market } as Stage));
    expect.soft(response.status, `${name} ${await response.text()}`).toBe(200);
  }
});

test("business goes on: a waiting change is made, and invoices take the next numbers", async () => {
  const guest = as("guest");
  const accepting = { ...at(records.changeBy.guest), body: {} };
  expect(await as("owner").call(changeRoutes.owner.accept, accepting)).toMatchObject({
    status: "made",
  });

  const booking = await book(market, guest, { id: records.property }, longWeekend(market, 250));
  const { id } = (await invoicesOf(guest, booking)).items.at(-1)!;
  const documents = market.db.selectFrom("taxDocuments").select(["id", "series", "serial"]);
  const { series } = await documents.where("id", "=", id).executeTakeFirstOrThrow();
  const inSeries = await documents.where("series", "=", series).orderBy("serial").execute();
  expect(inSeries.length).toBeGreaterThan(1);
  expect(inSeries.at(-1)).toMatchObject({ id, serial: inSeries.length });
});

test("after a change of key, the new key alone opens every encrypted value", async () => {
  const newKey = btoa("32 other bytes to encrypt it all");
  await market.restart({ ENCRYPTION_KEYS: `${newKey},${storedSettings.ENCRYPTION_KEYS}` });
  for (const feature of features) await feature.reseal?.(market.deps);

  const vault = createVault({ ...market.deps.settings, ENCRYPTION_KEYS: newKey });
  await connectedTo(stored.url, async (client) => {
    const columns = await client.query(`
      select table_name as table, column_name as column from information_schema.columns
      where table_schema = 'public' and udt_name = 'bytea'`);
    expect(columns.rowCount).toBeGreaterThan(10);
    for (const { table, column } of columns.rows) {
      const values = await client.query(`select ${column} as sealed from ${table}`);
      for (const { sealed } of values.rows.filter((row) => row.sealed)) {
        expect.soft(() => vault.open(sealed), `${table}.${column}`).not.toThrow();
      }
    }
  });
});
