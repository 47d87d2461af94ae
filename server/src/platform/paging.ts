import type { Page } from "@amrai/core/contract/route";
import { t } from "@amrai/core/translate";
import { sql } from "kysely";
import type { SelectQueryBuilder, StringReference } from "kysely";
import { invalid } from "./errors";

export interface PageQuery {
  cursor?: string;
  limit?: number;
}

export type Order = "asc" | "desc";

/** Where a page starts, in a list that is ordered by a time and then by id. */
export interface PageStart {
  at: Date;
  id: string;
  /** One more than the page shows, to learn if it is the last. */
  rows: number;
}

export const defaultPageSize = 20;
const noId = "00000000-0000-0000-0000-000000000000";
const beginnings = { asc: new Date(0), desc: new Date("2200-01-01") };

export function pageStart({ cursor, limit = defaultPageSize }: PageQuery, order: Order): PageStart {
  if (cursor === undefined) return { at: beginnings[order], id: noId, rows: limit + 1 };
  const [, at, id] = /^(\d{1,13})_([\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12})$/.exec(cursor) ?? [];
  if (!id) throw notAPage();
  return { at: new Date(Number(at)), id, rows: limit + 1 };
}

export const notAPage = () =>
  invalid("cursor", t("This is not a page of the list. Start from the top."));

/** For `$call`: orders a query and cuts it down to one page. A `statement` passes its `arg`. */
export function onePage<DB, Table extends keyof DB, Row>(
  start: PageStart | ((name: keyof PageStart) => unknown),
  order: Order,
  ...columns: NoInfer<[time: StringReference<DB, Table>, id: StringReference<DB, Table>]>
) {
  const from = typeof start === "function" ? start : (name: keyof PageStart) => start[name];
  const [time, id] = [sql.ref(columns[0]), sql.ref(columns[1])];
  return (query: SelectQueryBuilder<DB, Table, Row>) =>
    query
      .where(
        sql`(${time}, ${id})`,
        order === "asc" ? ">" : "<",
        sql`(${from("at")}, ${from("id")})`,
      )
      .orderBy(time, order)
      .orderBy(id, order)
      .limit(sql<number>`${from("rows")}`);
}

export function toPage<Time extends string, Row extends { id: string } & Record<Time, Date>, Item>(
  rows: Row[],
  start: PageStart,
  time: Time,
  present: (row: Row) => Item,
): Page<Item> {
  const shown = rows.slice(0, start.rows - 1);
  const last = rows.length > shown.length ? shown.at(-1) : undefined;
  return {
    items: shown.map(present),
    nextCursor: last ? `${last[time].getTime()}_${last.id}` : null,
  };
}
