import type { IsoDate } from "@amrai/core/dates";
import type { Deps } from "../../platform/deps";
import { exportEntries } from "../ledger/export-entries";
import { isTaxOn } from "../tax/registrations";

export function statementOf(deps: Deps, ownerId: string, period: { from?: IsoDate; to?: IsoDate }) {
  return exportEntries(
    deps,
    { ...period, ownerId, filename: "amrai-statement.csv" },
    {
      "Added to your balance (₹)": ({ credit, amount }) =>
        credit === "owners_owed" ? amount : null,
      "Taken from your balance (₹)": ({ debit, amount }) =>
        debit === "owners_owed" ? amount : null,
      ...(isTaxOn(deps.settings) && {
        // Only a share's row has these, and only if its booking is taxed.
        "Gross (₹)": ({ gross }) => gross,
        "Commission (₹)": ({ commission }) => commission,
        "GST (₹)": ({ gst }) => gst,
        "TCS (₹)": ({ tcs }) => tcs,
        "TDS (₹)": ({ tds }) => tds,
        "For your bank (₹)": ({ transfer }) => transfer,
      }),
    },
  );
}
