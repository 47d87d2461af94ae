import type { Readable } from "node:stream";
import { text } from "node:stream/consumers";
import { sql } from "kysely";
import { expect, test } from "vitest";
import { useMarketplace } from "../../../../test/support/marketplace";
import { exportEntries } from "./export-entries";

const market = useMarketplace();

test("a long export has every entry once, and lets other requests in after each 25", async () => {
  await sql`
    insert into ledger_entries (kind, debit, credit, amount, posted_at)
    select 'capture', 'gateway', 'held', n, now() from generate_series(1, 1000) as n
  `.execute(market.db);
  const inOneTurn = { rows: 0, most: 0 };
  const Paise = ({ amount }: { amount: number }) => {
    if (inOneTurn.rows === 0) setImmediate(() => (inOneTurn.rows = 0));
    inOneTurn.most = Math.max(inOneTurn.most, ++inOneTurn.rows);
    return String(amount);
  };

  const { body } = exportEntries(market.deps, { filename: "ledger.csv" }, { Paise });
  const amounts = (await text(body as Readable)).match(/\d+(?=\r\n)/g)!.map(Number);
  expect(amounts).toEqual(Array.from({ length: 1000 }, (_, n) => n + 1));
  expect(inOneTurn.most).toBe(25);
});
