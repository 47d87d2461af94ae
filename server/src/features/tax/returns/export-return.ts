import { returnNames } from "@amrai/core/contract/business";
import type { ReturnName } from "@amrai/core/contract/business";
import type { IsoDate } from "@amrai/core/dates";
import { monthsFrom } from "@amrai/core/tax/financial-year";
import { formatMonth } from "@amrai/core/wording";
import type { Deps } from "../../../platform/deps";
import { unavailable } from "../../../platform/errors";
import type { Download } from "../../../platform/http/endpoint";
import { logStaffAction } from "../../audit/log-staff-action";
import { isJournalUnread } from "../../transfers/catch-ups";
import { numberDocuments } from "../issue-documents";
import { documentsIssued, summaryBySac, suppliesMade } from "./gstr-1";
import { tcsCollected, tdsDeducted } from "./withheld";

const sheets = {
  "gstr-1": suppliesMade,
  "gstr-1-sac": summaryBySac,
  "gstr-1-documents": documentsIssued,
  "gstr-8": tcsCollected,
  tds: tdsDeducted,
} satisfies Record<ReturnName, unknown>;

/** The files name owners' PANs and guests' companies, so each download is logged. */
export async function exportReturn(
  deps: Deps,
  staffId: string,
  { name, month }: { name: ReturnName; month: IsoDate },
): Promise<Download> {
  await numberDocuments(deps);
  const unnumbered = deps.db.selectFrom("taxDocuments").select("id").where("serial", "is", null);
  if ((await isJournalUnread(deps.db)) && (await unnumbered.limit(1).executeTakeFirst())) {
    throw unavailable(
      "Amrai has just started, and can't number new documents yet. Try again soon.",
    );
  }
  const action = `Downloaded “${returnNames[name]}” for ${formatMonth(month)}`;
  await logStaffAction(
    deps.db,
    { staffId, action, subjectId: name, concerns: [] },
    deps.clock.now(),
  );
  return {
    body: await sheets[name](deps, monthsFrom(month)),
    filename: `amrai-${name}-${month.slice(0, 7)}.csv`,
    type: "text/csv; charset=utf-8",
  };
}
