import { fromPrice } from "@amrai/core/search";
import type { Expression } from "kysely";
import type { Db } from "../../platform/database";
import type { Deps } from "../../platform/deps";
import { onePage, pageStart, toPage } from "../../platform/paging";
import type { PageQuery, PageStart } from "../../platform/paging";
import { statement } from "../../platform/statement";
import { approvedColumns, isStillShown } from "../listings/as-approved";
import { coverOf } from "../listings/cover";

export async function readWishlist({ db }: Deps, userId: string, query: PageQuery) {
  const start = pageStart(query, "desc");
  return toPage(await selectPage(db, { userId, ...start }), start, "createdAt", (row) => ({
    ...row,
    cover: coverOf(row),
    fromPrice: fromPrice(row),
    onSale: row.status === "approved",
  }));
}

export async function readSavedIds({ db }: { db: Db }, userId: string) {
  return { ids: (await selectIds(db, { userId })).map(({ id }) => id) };
}

const savedBy = (db: Db, userId: Expression<string>) =>
  db
    .selectFrom("wishlistItems as saved")
    .innerJoin("properties", "properties.id", "saved.propertyId")
    .where("saved.userId", "=", userId)
    .where(isStillShown);

const selectIds = statement<{ userId: string }>()((db, arg) =>
  savedBy(db, arg("userId")).select("id"),
);

const selectPage = statement<PageStart & { userId: string }>()((db, arg) =>
  savedBy(db, arg("userId"))
    .select(["id", "type", "status", "bedrooms", "maxGuests", "saved.createdAt"])
    .select(["instantBook", "ratingAvg", "ratingCount", "weekdayPrice", "weekendPrice"])
    .select(approvedColumns)
    .$call(onePage(arg, "desc", "saved.createdAt", "saved.propertyId")),
);
