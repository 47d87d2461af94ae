import type { AttentionItem } from "@amrai/core/contract/staff";
import { sql } from "kysely";
import type { SelectQueryBuilder } from "kysely";
import type { Db } from "../../platform/database";
import type { Deps } from "../../platform/deps";
import type { PageStart } from "../../platform/paging";
import { statement } from "../../platform/statement";
import type { Arg } from "../../platform/statement";

type Placed<Row> = Row & { since: Date; place: string };

type Trouble = Pick<AttentionItem, "kind" | "title" | "details" | "actions"> &
  Partial<Pick<AttentionItem, "subject" | "amount" | "bookingId" | "propertyId" | "threadId">> & {
    deadline?: Date | null;
    /** The people whose case it is, beside the guest and the owner of its booking. */
    concerns?: (string | null)[];
  };

/** One kind of trouble on the staff's list, read a page at a time and oldest first. */
export function attentionSource<DB, Table extends keyof DB, Row>(source: {
  select: (db: Db, arg: Arg<{ now: Date }>) => SelectQueryBuilder<DB, Table, Row>;
  orderBy: [time: string, id: string];
  present: (row: Row, deps: Deps) => Trouble;
}) {
  const [timeColumn, idColumn] = source.orderBy;
  const since = sql<Date>`date_trunc('milliseconds', ${sql.ref(timeColumn)})`;
  // The sources' ids differ in kind, and a cursor needs one kind.
  const place = sql<string>`md5(${sql.ref(idColumn)}::text)::uuid`;
  const placed = (db: Db, arg: Arg<{ now: Date }>) =>
    source
      .select(db, arg)
      .select([since.as("since"), place.as("place")])
      .orderBy(since)
      .orderBy(place)
      .$castTo<Placed<Row>>();
  const readPage = statement<PageStart & { now: Date }>()((db, arg) =>
    placed(db, arg)
      .where(sql<boolean>`(${since}, ${place}) > (${arg("at")}, ${arg("id")})`)
      .limit(arg("rows")),
  );
  const readOfBooking = statement<{ bookingId: string; now: Date }>()(
    (db, arg) =>
      sql<
        Placed<Row>
      >`select * from ${placed(db, arg)} as found where booking_id = ${arg("bookingId")}`,
  );
  const present = (rows: Placed<Row>[], deps: Deps) =>
    rows.map((row) => ({
      subject: null,
      amount: null,
      bookingId: null,
      propertyId: null,
      deadline: null,
      ...source.present(row, deps),
      id: row.place,
      since: row.since,
    }));
  return {
    page: async (deps: Deps, start: PageStart) =>
      present(await readPage(deps.db, { ...start, now: deps.clock.now() }), deps),
    /** Only for a source that selects `bookingId`. */
    ofBooking: async (deps: Deps, bookingId: string) =>
      present(await readOfBooking(deps.db, { bookingId, now: deps.clock.now() }), deps),
  };
}
