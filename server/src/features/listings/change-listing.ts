import type { ApprovalTerms } from "@amrai/core/contract/listings";
import { holdsApproval } from "@amrai/core/listing";
import { t } from "@amrai/core/translate";
import type { Updateable } from "kysely";
import type { Tables, Tx } from "../../platform/database";
import type { Deps } from "../../platform/deps";
import { conflict } from "../../platform/errors";
import { lockProperty } from "./lock-property";
import { readListing } from "./read-listing";
import type { StoredListing } from "./read-listing";

export type Columns = Updateable<Tables["properties"]>;

/** Gives the columns to write, or nothing if the listing is already as asked. */
type Change = (
  listing: StoredListing,
  now: Date,
  tx: Tx,
) => Promise<Columns | undefined> | Columns | undefined;

/** Makes a host's change under the property's lock, and gives the listing as it then stands. */
export function changeListing({ db, clock }: Deps, id: string, change: Change) {
  return db.transaction().execute(async (tx) => {
    await lockProperty(tx, id);
    const listing = await readListing(tx, id);
    return saveColumns(tx, listing, await change(listing, clock.now(), tx));
  });
}

export async function saveColumns(tx: Tx, listing: StoredListing, columns: Columns | undefined) {
  if (!columns) return listing;
  await tx
    .updateTable("properties")
    .set({ ...columns, version: listing.version + 1 })
    .where("id", "=", listing.id)
    .execute();
  return readListing(tx, listing.id);
}

/** What follows from changing something that a reviewer vouched for. */
export function backToReview(
  { status, suspendedFrom }: StoredListing,
  now: Date,
  { keepApproval }: ApprovalTerms,
): Columns {
  if (![status, suspendedFrom].some(holdsApproval)) return {};
  if (keepApproval) {
    throw conflict(
      "needs_review",
      t("Your listing was approved without this change. Making it now needs another review."),
    );
  }
  return { [holdsApproval(status) ? "status" : "suspendedFrom"]: "in_review", submittedAt: now };
}
