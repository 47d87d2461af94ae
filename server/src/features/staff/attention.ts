import type { AttentionItem } from "@amrai/core/contract/staff";
import { sql } from "kysely";
import type { SelectQueryBuilder } from "kysely";
import type { Db } from "../../platform/database";
import type { Deps } from "../../platform/deps";
import { pageStart, toPage } from "../../platform/paging";
import type { PageQuery, PageStart } from "../../platform/paging";
import { deadJobs } from "./dead-jobs";
import { openDifferences } from "./differences";
import { openReports } from "./reports";
import { stuckPayouts, stuckRefunds, unmatchedPayments } from "./stuck-money";

type Found = Pick<AttentionItem, "id" | "kind" | "title" | "details" | "actions"> &
  Partial<Pick<AttentionItem, "amount" | "bookingId" | "propertyId">> & {
    since: Date;
    place: string;
  };

/** One kind of trouble. `window` cuts its query down to the page that is asked for. */
export type Source = (db: Db, window: ReturnType<typeof windowFrom>, now: Date) => Promise<Found[]>;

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
    sources.map((source) => source(db, windowFrom(start), clock.now())),
  );
  const items = found
    .flat()
    .map((item) => ({
      amount: null,
      bookingId: null,
      propertyId: null,
      ...item,
      id: item.place,
    }))
    .sort((a, b) => a.since.getTime() - b.since.getTime() || (a.id < b.id ? -1 : 1));
  return toPage(items, start, "since", (item) => item);
}

function windowFrom(start: PageStart) {
  return (timeColumn: string, idColumn: string) => {
    const since = sql<Date>`date_trunc('milliseconds', ${sql.ref(timeColumn)})`;
    // The sources' ids differ in kind, and a cursor needs one kind.
    const place = sql<string>`md5(${sql.ref(idColumn)}::text)::uuid`;
    return <DB, Table extends keyof DB, Row>(query: SelectQueryBuilder<DB, Table, Row>) =>
      query
        .select([since.as("since"), place.as("place")])
        .where(sql<boolean>`(${since}, ${place}) > (${start.at}, ${start.id})`)
        .orderBy(since)
        .orderBy(place)
        .limit(start.rows)
        .$castTo<Row & { since: Date; place: string }>();
  };
}
