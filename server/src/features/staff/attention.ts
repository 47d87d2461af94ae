import type { Deps } from "../../platform/deps";
import { pageStart, toPage } from "../../platform/paging";
import type { PageQuery } from "../../platform/paging";
import { deadJobs } from "./dead-jobs";
import { openDifferences } from "./differences";
import { openReports } from "./reports";
import { stuckPayouts, stuckRefunds, unmatchedPayments } from "./stuck-money";

const sources = [
  stuckRefunds,
  stuckPayouts,
  unmatchedPayments,
  deadJobs,
  openDifferences,
  openReports,
];

/** Read from the records themselves, so that an item leaves the list exactly when it is mended. */
export async function needsAttention({ db, clock }: Deps, page: PageQuery) {
  const start = pageStart(page, "asc");
  const found = await Promise.all(
    sources.map((source) => source(db, { ...start, now: clock.now() })),
  );
  const items = found
    .flat()
    .sort((a, b) => a.since.getTime() - b.since.getTime() || (a.id < b.id ? -1 : 1));
  return toPage(items, start, "since", (item) => item);
}
