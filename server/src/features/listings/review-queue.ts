import { sql } from "kysely";
import type { Deps } from "../../platform/deps";
import { onePage, pageStart, toPage } from "../../platform/paging";
import type { PageQuery, PageStart } from "../../platform/paging";
import { statement } from "../../platform/statement";
import { isInTeam } from "../teams/who-may";
import { coverOf } from "./cover";

export async function listListingQueue({ db }: Deps, staffId: string, query: PageQuery) {
  const start = pageStart(query, "asc");
  const rows = await selectPage(db, { staffId, ...start });
  return toPage(rows, start, "submittedAt", (row) => ({ ...row, cover: coverOf(row) }));
}

const selectPage = statement<PageStart & { staffId: string }>()((db, arg) =>
  db
    .selectFrom("properties as p")
    .innerJoin("users", "users.id", "p.ownerId")
    .select(["p.id", "p.name", "town", "coverPhotoId", "coverPlaceholder", "submittedAt"])
    .select([
      "users.name as ownerName",
      sql<boolean>`approved_copy is not null`.as("approvedBefore"),
    ])
    .where("status", "=", sql.lit("in_review"))
    .where((eb) => eb.not(isInTeam(arg("staffId"), eb.ref("p.id"))))
    .$call(onePage(arg, "asc", "submittedAt", "p.id"))
    .$narrowType<{ submittedAt: Date }>(),
);
