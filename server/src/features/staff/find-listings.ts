import { sql } from "kysely";
import type { Deps } from "../../platform/deps";
import { onePage, pageStart, toPage } from "../../platform/paging";
import type { PageQuery } from "../../platform/paging";
import { ownSubjects } from "../audit/log-staff-action";
import { coverOf } from "../listings/cover";
import { listingActions } from "./open-actions";

export async function lookUpListings(
  { db }: Deps,
  staffId: string,
  { q, ...page }: PageQuery & { q?: string },
) {
  const start = pageStart(page, "desc");
  const rows = await db
    .selectFrom("properties")
    .innerJoin("users", "users.id", "properties.ownerId")
    .select([
      "properties.id",
      "properties.name",
      "properties.createdAt",
      "town",
      "status",
      "suspensionReason",
    ])
    .select(["coverPhotoId", "coverPlaceholder", "ownerId", "users.name as ownerName"])
    .where(listingsKnownAs(q))
    .where("deletedAt", "is", null)
    .$call(onePage(start, "desc", "properties.createdAt", "properties.id"))
    .execute();
  const own = await ownSubjects(
    db,
    staffId,
    rows.map(({ id }) => id),
  );
  return toPage(rows, start, "createdAt", (row) => ({
    ...row,
    cover: coverOf(row),
    actions: row.ownerId === staffId || own.includes(row.id) ? [] : listingActions(row),
  }));
}

function listingsKnownAs(typed?: string) {
  if (!typed) return sql<boolean>`status = 'suspended'`;
  if (typed.includes("@")) return sql<boolean>`email = lower(${typed})`;
  const anywhere = `%${typed.replace(/[\\%_]/g, "\\$&")}%`;
  return sql<boolean>`status <> 'draft' and properties.name ilike ${anywhere}`;
}
