import { sql } from "kysely";
import type { Deps } from "../../platform/deps";
import { notFound } from "../../platform/errors";
import { onePage, pageStart, toPage } from "../../platform/paging";
import type { PageQuery, PageStart } from "../../platform/paging";
import { statement } from "../../platform/statement";
import { changesSince } from "./approved-copy";
import { coverOf } from "./cover";
import { readListing } from "./read-listing";

export async function listListingQueue({ db }: Deps, staffId: string, query: PageQuery) {
  const start = pageStart(query, "asc");
  const rows = await selectPage(db, { staffId, ...start });
  return toPage(rows, start, "submittedAt", (row) => ({ ...row, cover: coverOf(row) }));
}

export async function readListingCase({ db }: Deps, id: string) {
  const listing = await readListing(db, id);
  if (listing.status === "draft") throw notFound("property");
  const owner = await db
    .selectFrom("users")
    .leftJoin("kyc", "kyc.userId", "users.id")
    .select(["id", "name", "email", "legalName", "kyc.status as kycStatus"])
    .where("id", "=", listing.ownerId)
    .executeTakeFirstOrThrow();
  return {
    listing,
    owner,
    changes: listing.approvedCopy && changesSince(listing.approvedCopy, listing),
  };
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
    .where("ownerId", "<>", arg("staffId"))
    .$call(onePage(arg, "asc", "submittedAt", "p.id"))
    .$narrowType<{ submittedAt: Date }>(),
);
