import { sql } from "kysely";
import type { Deps } from "../../platform/deps";
import { pageStart, toPage } from "../../platform/paging";
import type { PageQuery, Position } from "../../platform/paging";
import { statement } from "../../platform/statement";
import { coverOf } from "./cover";

export async function listOwnListings({ db }: Deps, ownerId: string, query: PageQuery) {
  const start = pageStart(query, "asc");
  const rows = await selectPage(db, { ownerId, ...start });
  return toPage(
    rows,
    start,
    (row) => row.createdAt,
    (row) => ({ ...row, cover: coverOf(row) }),
  );
}

const selectPage = statement<Position & { ownerId: string; rows: number }>()((db, arg) =>
  db
    .selectFrom("properties")
    .select(["id", "status", "rejectReason", "name", "town", "weekdayPrice", "instantBook"])
    .select(["coverPhotoId", "coverPlaceholder", "ratingAvg", "ratingCount", "createdAt"])
    .where("ownerId", "=", arg("ownerId"))
    .where(sql<boolean>`(created_at, id) > (${arg("at")}, ${arg("id")})`)
    .orderBy("createdAt")
    .orderBy("id")
    .limit(arg("rows")),
);
