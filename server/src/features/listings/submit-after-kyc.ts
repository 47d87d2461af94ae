import { awaitsSubmission } from "@amrai/core/listing";
import { t } from "@amrai/core/translate";
import type { Deps } from "../../platform/deps";
import { conflict } from "../../platform/errors";
import { sweepBatch, sweepEach } from "../../platform/jobs";
import { isKycVerified } from "../kyc/read-kyc";
import { noticeWords } from "../notifications/wording";
import { notifyTeam } from "../teams/notify-team";
import { changeListing } from "./change-listing";
import { submitted } from "./submit-listing";

export const setSubmitsAfterKyc = (deps: Deps, id: string, submitsAfterKyc: boolean) =>
  changeListing(deps, id, (listing) => {
    if (!awaitsSubmission(listing.status)) {
      throw conflict("already_submitted", t("This listing has already been submitted."));
    }
    return listing.submitsAfterKyc === submitsAfterKyc ? undefined : { submitsAfterKyc };
  });

export async function submitWaitingListings(deps: Deps) {
  const due = await deps.db
    .selectFrom("properties")
    .innerJoin("kyc", "kyc.userId", "properties.ownerId")
    .select("properties.id")
    .where((eb) => eb.ref("submitsAfterKyc"))
    .where("kyc.status", "=", "verified")
    .limit(sweepBatch)
    .execute();
  await sweepEach(deps, due, ({ id }) => submitIfStillWaiting(deps, id));
}

function submitIfStillWaiting(deps: Deps, id: string) {
  return changeListing(deps, id, async (listing, now, tx) => {
    if (!listing.submitsAfterKyc || !(await isKycVerified(tx, listing.ownerId))) return undefined;
    // The owner may have removed a photo while it waited.
    const isFinished = listing.unfinishedSteps.length === 0;
    const notice = isFinished
      ? { type: "listing_submitted", ...listingSubmitted({ place: listing.name }) }
      : { type: "listing_unfinished", ...listingUnfinished() };
    const link = `/host/listings/${id}`;
    await notifyTeam(tx, { ...notice, propertyId: id, to: "edit_listing", link }, now);
    return isFinished ? submitted(now) : { submitsAfterKyc: false };
  });
}

const listingSubmitted = noticeWords("listing_submitted", ({ place }: { place: string }) => ({
  title: t("{place} is in review", { place }),
  body: t("The KYC is verified, so we submitted the listing as you asked."),
}));

const listingUnfinished = noticeWords("listing_unfinished", () => ({
  title: t("Your listing isn't finished"),
  body: t("The KYC is verified. Finish the listing, then submit it."),
}));
