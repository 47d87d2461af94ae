import type { IsoDate } from "@amrai/core/dates";
import { accountNames } from "@amrai/core/ledger";
import type { Deps } from "../../platform/deps";
import { exportEntries } from "../ledger/export-entries";

export function exportLedger(deps: Deps, period: { from?: IsoDate; to?: IsoDate }) {
  return exportEntries(
    deps,
    { ...period, filename: "amrai-ledger.csv" },
    {
      Debit: ({ debit }) => accountNames[debit],
      Credit: ({ credit }) => accountNames[credit],
      "Amount (₹)": ({ amount }) => amount,
      Source: ({ sourceId }) => sourceId,
      Number: ({ id }) => String(id),
      "Bank reference": ({ bankReference }) => bankReference,
    },
  );
}
