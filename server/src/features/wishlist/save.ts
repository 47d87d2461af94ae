import { maxWishlistItems } from "@amrai/core/contract/wishlist";
import { t } from "@amrai/core/translate";
import type { Deps } from "../../platform/deps";
import { conflict, notFound } from "../../platform/errors";
import { lockAccount } from "../accounts/lock-account";
import { listedStatuses } from "../listings/as-approved";
import { readSavedIds } from "./read-wishlist";

export function save({ db, clock }: Deps, userId: string, propertyId: string) {
  return db.transaction().execute(async (tx) => {
    await tx
      .selectFrom("properties")
      .select("id")
      .where("id", "=", propertyId)
      .where("status", "in", listedStatuses)
      .executeTakeFirstOrThrow(() => notFound("property"));
    // The lock keeps the count true, and keeps a save from outliving the account's deletion.
    await lockAccount(tx, userId);

    const { ids } = await readSavedIds({ db: tx }, userId);
    if (ids.length >= maxWishlistItems && !ids.includes(propertyId)) {
      const message = t("A wishlist holds {count} places. Remove one to save another.", {
        count: maxWishlistItems,
      });
      throw conflict("wishlist_full", message);
    }
    await tx
      .insertInto("wishlistItems")
      .values({ userId, propertyId, createdAt: clock.now() })
      .onConflict((clash) => clash.doNothing())
      .execute();
  });
}

export const unsave = ({ db }: Deps, userId: string, propertyId: string) =>
  db
    .deleteFrom("wishlistItems")
    .where("userId", "=", userId)
    .where("propertyId", "=", propertyId)
    .execute();
