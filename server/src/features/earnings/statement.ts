import type { IsoDate } from "@amrai/core/dates";
import type { Deps } from "../../platform/deps";
import { exportEntries } from "../ledger/export-entries";

export function statementOf(deps: Deps, ownerId: string, period: { from?: IsoDate; to?: IsoDate }) {
  return exportEntries(
    deps,
    { ...period, ownerId, filename: "amrai-statement.csv" },
    {
      "Added to your balance (₹)": ({ credit, rupees }) =>
        credit === "owners_owed" ? rupees : null,
      "Taken from your balance (₹)": ({ debit, rupees }) =>
        debit === "owners_owed" ? rupees : null,
    },
  );
}
