import type { AttentionItem } from "@amrai/core/contract/staff";
import { sql } from "kysely";
import type { SelectQueryBuilder } from "kysely";
import type { Db } from "../../platform/database";
import type { Deps } from "../../platform/deps";
import type { PageStart } from "../../platform/paging";
import { statement } from "../../platform/statement";
import type { Arg } from "../../platform/statement";

type Asked = PageStart & { now: Date };

type Trouble = Pick<AttentionItem, "kind" | "title" | "details" | "actions"> &
  Partial<Pick<AttentionItem, "subject" | "amount" | "bookingId" | "propertyId">> & {
    /** The people whose case it is, beside the guest and the owner of its booking. */
    concerns?: (string | null)[];
  };

/** One kind of trouble on the staff's list, read a page at a time and oldest first. */
export function attentionSource<DB, Table extends keyof DB, Row>(source: {
  select: (db: Db, arg: Arg<Asked>) => SelectQueryBuilder<DB, Table, Row>;
  orderBy: [time: string, id: string];
  present: (row: Row, deps: Deps) => Trouble;
}) {
  const [timeColumn, idColumn] = source.orderBy;
  const since = sql<Date>`date_trunc('milliseconds', ${sql.ref(timeColumn)})`;
  // The sources' ids differ in kind, and a cursor needs one kind.
  const place = sql<string>`md5(${sql.ref(idColumn)}::text)::uuid`;
  const readPage = statement<Asked>()((db, arg) =>
    source
      .select(db, arg)
      .select([since.as("since"), place.as("place")])
      .where(sql<boolean>`(${since}, ${place}) > (${arg("at")}, ${arg("id")})`)
      .orderBy(since)
      .orderBy(place)
      .limit(arg("rows"))
      .$castTo<Row & { since: Date; place: string }>(),
  );
  return async (deps: Deps, asked: Asked) =>
    (await readPage(deps.db, asked)).map((row) => ({
      subject: null,
      amount: null,
      bookingId: null,
      propertyId: null,
      ...source.present(row, deps),
      id: row.place,
      since: row.since,
    }));
}
