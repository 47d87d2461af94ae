import { addDays, instantAt } from "@amrai/core/dates";
import type { IsoDate } from "@amrai/core/dates";
import { accountNames, accounts, creditAccounts } from "@amrai/core/ledger";
import type { Account } from "@amrai/core/ledger";
import { formatRupees, sum } from "@amrai/core/money";
import type { Paise } from "@amrai/core/money";
import type { Deps } from "../../platform/deps";
import { conflict } from "../../platform/errors";
import { logStaffAction } from "../audit/log-staff-action";
import type { StaffRequest } from "../audit/log-staff-action";
import { claimBankReference } from "../ledger/bank-references";
import { postOnce } from "../ledger/post-entry";

/** Each account's balance now, or at the end of a day, with the sign that its statement shows. */
export async function readBalances({ db }: Deps, on?: IsoDate) {
  const all = db
    .selectFrom("ledgerEntries")
    .select((eb) => ["debit", "credit", eb.fn.sum<Paise>("amount").as("amount")])
    .groupBy(["debit", "credit"]);
  const upTo = on ? all.where("postedAt", "<", instantAt(addDays(on, 1), "00:00")) : all;
  const flows = await upTo.execute();
  const total = (side: "debit" | "credit", account: Account) =>
    sum(flows.filter((flow) => flow[side] === account).map(({ amount }) => amount));
  return {
    accounts: accounts.map((account) => {
      const [debits, credits] = [total("debit", account), total("credit", account)];
      const balance = creditAccounts.includes(account) ? credits - debits : debits - credits;
      return { account, name: accountNames[account], balance };
    }),
  };
}

interface Correction extends StaffRequest {
  debit: Account;
  credit: Account;
  amount: Paise;
  bankReference?: string;
}

/** The desk makes up `id` when it opens the form, so that sending it twice posts one entry. */
export function correctLedger({ db, clock }: Deps, { id, staffId, reason, ...entry }: Correction) {
  const { debit, credit, amount, bankReference } = entry;
  return db.transaction().execute(async (tx) => {
    const earlier = await tx
      .selectFrom("ledgerEntries")
      .select(["debit", "credit", "amount"])
      .where("sourceId", "=", id)
      .where("kind", "=", "correction")
      .executeTakeFirst();
    if (earlier?.debit === debit && earlier.credit === credit && earlier.amount === amount) return;
    if (earlier) throw conflict("posted", "This correction is already posted, with other figures.");

    const now = clock.now();
    if (bankReference)
      await claimBankReference(tx, { bankReference, amount, bookingId: null }, now);
    const correction = { ...entry, kind: "correction", bookingId: null, sourceId: id } as const;
    if (!(await postOnce(tx, correction, now))) return;
    const sides = `debit ${accountNames[debit]}, credit ${accountNames[credit]}`;
    const action = `Corrected the ledger by ${formatRupees(amount)}: ${sides}`;
    await logStaffAction(tx, { staffId, action, subjectId: id, concerns: [], reason }, now);
  });
}
