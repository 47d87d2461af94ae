import type { Deps } from "../../platform/deps";
import { notFound } from "../../platform/errors";
import { isOwnCase } from "../audit/log-staff-action";
import { changesSince } from "../listings/approved-copy";
import { readListing } from "../listings/read-listing";
import { listingActions } from "./open-actions";

export async function listingCase({ db }: Deps, staffId: string, id: string) {
  const listing = await readListing(db, id);
  if (listing.status === "draft") throw notFound("property");
  const owner = await db
    .selectFrom("users")
    .leftJoin("kyc", "kyc.userId", "users.id")
    .select(["id", "name", "email", "legalName", "kyc.status as kycStatus"])
    .where("id", "=", listing.ownerId)
    .executeTakeFirstOrThrow();
  const isOwn = await isOwnCase(db, { staffId, subjectId: id, concerns: [owner.id] });
  return {
    listing,
    owner,
    changes: listing.approvedCopy && changesSince(listing.approvedCopy, listing),
    isOwnCase: isOwn,
    actions: isOwn ? [] : listingActions(listing),
  };
}
