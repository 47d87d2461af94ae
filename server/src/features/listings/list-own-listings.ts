import { sql } from "kysely";
import type { Deps } from "../../platform/deps";
import { onePage, pageStart, toPage } from "../../platform/paging";
import type { PageQuery, PageStart } from "../../platform/paging";
import { statement } from "../../platform/statement";
import { whoMay } from "../teams/who-may";
import { coverOf } from "./cover";

export async function listOwnListings({ db }: Deps, userId: string, query: PageQuery) {
  const start = pageStart(query, "asc");
  const rows = await selectPage(db, { userId, ...start });
  return toPage(rows, start, "createdAt", (row) => ({ ...row, cover: coverOf(row) }));
}

const selectPage = statement<PageStart & { userId: string }>()((db, arg) =>
  db
    .selectFrom("properties")
    .innerJoin(whoMay("edit_listing"), "member.propertyId", "properties.id")
    .select("role")
    .select(["id", "status", "rejectReason", "name", "town", "weekdayPrice", "instantBook"])
    .select(["coverPhotoId", "coverPlaceholder", "ratingAvg", "ratingCount", "createdAt"])
    .select(sql<boolean>`approved_copy is not null`.as("approvedBefore"))
    .where("member.userId", "=", arg("userId"))
    .$call(onePage(arg, "asc", "createdAt", "id")),
);
