import { migrations } from "@amrai/server/migrations";
import { StartupError } from "@amrai/server/platform/errors";
import { migrate } from "@amrai/server/platform/migrate";
import { sql } from "kysely";
import { expect, test } from "vitest";
import { useMarketplace } from "../support/marketplace";
import { typeDifferences } from "./type-differences";

const market = useMarketplace();

test("the tables' types match the migrated schema", async () => {
  expect(await typeDifferences(market.db)).toEqual([]);
});

test("that check notices each way in which they can part", async () => {
  const tx = await market.db.startTransaction().execute();
  await sql`
    alter table charges add note text, drop purpose, alter amount drop not null,
      alter due_at type date, alter id drop default`.execute(tx);
  const found = await typeDifferences(tx).finally(() => tx.rollback().execute());
  expect(found.filter((line) => line.startsWith("charges"))).toEqual([
    "charges has a typed column that is not in the database",
    "charges.amount is not typed as (int4, null, no default)",
    "charges.due_at is not typed as (date, not null, no default)",
    "charges.id is not typed as (uuid, not null, no default)",
    "charges.note is not typed as (text, null, no default)",
  ]);
});

test("a build that meets a newer database says so plainly", async () => {
  const newest = Object.keys(migrations).at(-1)!;
  const { [newest]: _, ...older } = migrations;
  const refusal = await migrate(market.env.DATABASE_URL, older, market.deps.log).catch(
    (error) => error,
  );
  expect(refusal).toBeInstanceOf(StartupError);
  expect(refusal.message).toMatch(new RegExp(`upgraded by a newer version of Amrai.*${newest}`));
});
