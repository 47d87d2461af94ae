import { sql } from "kysely";
import { expect, test } from "vitest";
import { useMarketplace } from "../../../../test/support/marketplace";
import { sharedRead } from "./shared-read";

const market = useMarketplace();

const countDown = sharedRead<{ from: number; note?: string }>({ from: "int", note: "text" })(
  (_, arg) => sql<{ count: number; note: string | null; sentAt: string }>`(
    select count, ${arg("note")} as note, statement_timestamp()::text as sent_at
    from generate_series(1, ${arg("from")}) as count order by count desc
  )`,
);

test("callers that arrive together share statements, and each gets its own rows in order", async () => {
  const notes = ["आशा 🙏", `"'); --\\`, undefined];
  const callers = Array.from({ length: 10 }, (_, from) => ({ from, note: notes[from % 3] }));
  const answers = await Promise.all(callers.map((args) => countDown(market.db, args)));

  expect(answers).toMatchObject(
    callers.map(({ from, note = null }) =>
      Array.from({ length: from }, (_, index) => ({ count: from - index, note })),
    ),
  );
  expect(new Set(answers.flat().map(({ sentAt }) => sentAt)).size).toBeLessThanOrEqual(3);
});

test("a caller in a transaction shares nothing with one outside it", async () => {
  const readUses = sharedRead<{ key: string }>({ key: "text" })((db, arg) =>
    db.selectFrom("rateLimits").select("used").where("key", "=", arg("key")),
  );
  const key = "uncommitted";
  const seen = await market.db.transaction().execute(async (tx) => {
    await tx.insertInto("rateLimits").values({ key, used: 1, resetsAt: new Date() }).execute();
    return Promise.all([readUses(tx, { key }), readUses(market.db, { key })]);
  });
  expect(seen).toMatchObject([[{ used: 1 }], []]);
});
