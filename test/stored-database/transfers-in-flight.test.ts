import { readFile } from "node:fs/promises";
import { afterAll, expect, test } from "vitest";
import { createScratchDatabase } from "../support/database";
import { kycForm } from "../support/listings";
import { useMarketplace } from "../support/marketplace";
import { connectedTo } from "./inspect-database";
import { now, records } from "./records.json";
import { dumpFile, storedSettings } from "./stored-copy";

const stored = await createScratchDatabase();
afterAll(() => stored.drop());
const market = useMarketplace({ now, frozen: true, settings: storedSettings });

const { bankHolder: holder, bankAccount: number, ifsc } = kycForm;
const sendAsReleased = (amount: number, reference: string, idempotencyKey: string) =>
  market.deps.payouts.createPayout({
    amount,
    reference,
    idempotencyKey,
    account: { holder, number, ifsc },
  });

test("an unanswered request, a repeat and a payment by hand of the first release are each counted once", async () => {
  const { payout, refund } = records.troubles;
  const key = payout.replaceAll("-", "");
  const repeat = await sendAsReleased(8100_00, "c16fa3e31a594b759cef4d1070436a9f-1", "landed-late");
  market.razorpay.faults.hangRequests.add("payout");
  await expect(sendAsReleased(11_700_00, `${key}-2`, `${key}-11`)).rejects.toThrow();

  await connectedTo(stored.url, async (client) => client.query(await readFile(dumpFile, "utf8")));
  await connectedTo(stored.url, (client) =>
    client.query(`
      update payouts set status = 'processing', attempts = 37, attempt_key = '${key}-2', gateway_id = null,
        check_at = '${now}', sealed_bank = (select sealed_bank from kyc where user_id = owner_id)
      where id = '${payout}';
      update refunds set status = 'done', attempt_key = null, gateway_id = null, check_at = null,
        bank_reference = 'UTR0042', done_at = '${now}'
      where id = '${refund}';
      insert into ledger_entries (kind, debit, credit, amount, booking_id, source_id, posted_at) values
        ('payout_repeated', 'owners_owed', 'bank', 810000, '${records.reviewed}', '${repeat.id}', '${now}'),
        ('refund_by_hand', 'refunds_owed', 'bank', 945000, null, '${refund}', '${now}');
    `),
  );
  await market.restart({ DATABASE_URL: stored.url });
  await market.advance(1);
  await market.razorpay.landHungRequests();
  await market.advance(3);

  const sent = [...market.razorpay.books.payouts.values()];
  expect(sent).toMatchObject([{ id: repeat.id }, { amount: 11_700_00, status: "processed" }]);
  const posted = await market.db
    .selectFrom("ledgerEntries")
    .select(["kind", "bankReference"])
    .where("sourceId", "in", [refund, ...sent.map(({ id }) => id)])
    .orderBy("id")
    .execute();
  expect(posted).toEqual([
    { kind: "refund_owed", bankReference: null },
    { kind: "payout_repeated", bankReference: null },
    { kind: "refund_by_hand", bankReference: "UTR0042" },
    { kind: "payout", bankReference: sent[1].utr },
  ]);
});
