import { bookingSubject } from "@amrai/core/contract/staff";
import type { Db } from "../../platform/database";
import type { Deps } from "../../platform/deps";
import { pageStart, toPage } from "../../platform/paging";
import type { PageQuery } from "../../platform/paging";
import { statement } from "../../platform/statement";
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
  const subjects = await bookingSubjects(db, items);
  return toPage(items, start, "since", (item) => ({
    ...item,
    subject: subjects.get(item.bookingId) ?? item.subject,
  }));
}

async function bookingSubjects(db: Db, items: { bookingId: string | null }[]) {
  const ids = items.flatMap(({ bookingId }) => bookingId ?? []);
  const bookings = ids.length > 0 ? await readNames(db, { ids }) : [];
  return new Map<string | null, string>(bookings.map((each) => [each.id, bookingSubject(each)]));
}

const readNames = statement<{ ids: string[] }>()((db, arg) =>
  db
    .selectFrom("bookings")
    .select(["id", "reference", "propertyName"])
    .where((eb) => eb("id", "=", eb.fn.any(arg("ids")))),
);
