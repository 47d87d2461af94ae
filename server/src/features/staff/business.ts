import { dateInIndia, monthStart } from "@amrai/core/dates";
import { taxAccounts } from "@amrai/core/ledger";
import type { Account } from "@amrai/core/ledger";
import { sum } from "@amrai/core/money";
import type { Paise } from "@amrai/core/money";
import { firstDayOf, monthsFrom, spanOf } from "@amrai/core/tax/financial-year";
import type { FinancialYear } from "@amrai/core/tax/financial-year";
import { payable } from "@amrai/core/tax/gst";
import { sql } from "kysely";
import type { Deps } from "../../platform/deps";

type Flow = Record<"debit" | "credit", Account> & { amount: Paise };

export async function readBusiness({ db, clock }: Deps, year: FinancialYear) {
  const { from, to } = spanOf(year);
  const months = Array.from({ length: 12 }, (_, index) => monthStart(firstDayOf(year), index));
  // A month's place in the year counts from 0, and everything before the year is in place -1.
  const starts = months.map((month) => monthsFrom(month).from);
  const placeOf = (column: string) =>
    sql<number>`width_bucket(${sql.ref(column)}, ${starts}::timestamptz[]) - 1`.as("place");

  const flows = await db
    .selectFrom("ledgerEntries")
    .select([placeOf("postedAt"), "kind", "debit", "credit", sql<Paise>`sum(amount)`.as("amount")])
    .where("postedAt", "<", to)
    .groupBy(["place", "kind", "debit", "credit"])
    .execute();
  const sales = await db
    .selectFrom("bookings")
    .select([
      placeOf("soldAt"),
      sql<number>`count(*)`.as("bookings"),
      sql<Paise>`sum(total)`.as("value"),
    ])
    .where("soldAt", ">=", from)
    .where("soldAt", "<", to)
    .groupBy("place")
    .execute();
  const payments = await db
    .selectFrom("taxPayments")
    .select(["account", "month", sql<Paise>`amount + input_credit + rounding`.as("cleared")])
    .execute();

  const figures = months.map((month, place) => {
    const within = flows.filter((flow) => flow.place === place);
    const upToItsEnd = flows.filter((flow) => flow.place <= place);
    return {
      month,
      ...(sales.find((sold) => sold.place === place) ?? { bookings: 0, value: 0 }),
      revenue: creditedTo(["revenue", "gateway_fees", "losses"], within),
      refunds: sum(within.filter(({ kind }) => kind === "refund_owed").map(({ amount }) => amount)),
      owedToOwners: creditedTo(["owners_owed"], upToItsEnd),
      owedToGovernment: creditedTo(taxAccounts, upToItsEnd),
      taxes: taxAccounts.map((account) => {
        const aroseIn = (some: typeof flows) =>
          creditedTo(
            [account],
            some.filter(({ kind }) => kind !== "tax_paid"),
          );
        const paid = payments.filter((each) => each.account === account && each.month <= month);
        const clearedBy = (some: typeof paid) => sum(some.map(({ cleared }) => cleared));
        // A month in which credit notes outweighed invoices lowers what the next one has to pay.
        const left = Math.min(
          aroseIn(within) - clearedBy(paid.filter((each) => each.month === month)),
          aroseIn(upToItsEnd) - clearedBy(paid),
        );
        return { account, arose: aroseIn(within), left, toPay: payable(left) };
      }),
    };
  });
  const first = Math.max(0, Math.min(...flows.map(({ place }) => place)));
  const begun = figures.slice(first).filter(({ month }) => month <= dateInIndia(clock.now()));
  return { items: begun.reverse(), nextCursor: null };
}

function creditedTo(accounts: readonly Account[], flows: Flow[]): Paise {
  const total = (side: "debit" | "credit") =>
    sum(flows.filter((flow) => accounts.includes(flow[side])).map(({ amount }) => amount));
  return total("credit") - total("debit");
}
