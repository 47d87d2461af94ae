import type { Page } from "@amrai/core/contract/route";
import { invalid } from "./errors";

export interface PageQuery {
  cursor?: string;
  limit?: number;
}

/** A place in a list that is ordered by a time and then by id. */
export interface Position {
  at: Date;
  id: string;
}

const defaultPageSize = 20;
const noId = "00000000-0000-0000-0000-000000000000";
const beginnings = { asc: new Date(0), desc: new Date("2200-01-01") };

/** Where a page starts, and how many rows to fetch: one more than it shows, to learn if it is the last. */
export function pageStart(
  { cursor, limit = defaultPageSize }: PageQuery,
  order: "asc" | "desc",
): Position & { rows: number } {
  if (cursor === undefined) return { at: beginnings[order], id: noId, rows: limit + 1 };
  const [, at, id] = /^(\d{1,13})_([\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12})$/.exec(cursor) ?? [];
  if (!id) throw invalid("cursor", "This is not a page of the list. Start from the top.");
  return { at: new Date(Number(at)), id, rows: limit + 1 };
}

export function toPage<Row extends { id: string }, Item>(
  rows: Row[],
  start: { rows: number },
  timeOf: (row: Row) => Date,
  present: (row: Row) => Item,
): Page<Item> {
  const shown = rows.slice(0, start.rows - 1);
  const last = rows.length > shown.length ? shown.at(-1) : undefined;
  return {
    items: shown.map(present),
    nextCursor: last ? `${timeOf(last).getTime()}_${last.id}` : null,
  };
}
