import type { ApprovalTerms } from "@amrai/core/contract/listings";
import type { ProofKind } from "@amrai/core/listing";
import { t, translated } from "@amrai/core/translate";
import type { Deps } from "../../platform/deps";
import { notFound, Refusal } from "../../platform/errors";
import type { Member } from "../../platform/http/endpoint";
import { countAgainstLimit } from "../../platform/rate-limits";
import type { RateLimit } from "../../platform/rate-limits";
import { lockAccount } from "../accounts/lock-account";
import { logStaffAction } from "../audit/log-staff-action";
import { readDocument, storeDocument } from "../media/documents";
import { removeDocument } from "../media/remove-files";
import { backToReview, changeListing } from "./change-listing";
import { readListing } from "./read-listing";

const uploads: RateLimit = translated(() => ({
  name: "proof-uploads",
  most: 60,
  minutes: 60,
  message: t("You have sent many documents in a short time. Try again in an hour."),
}));

export async function setProof(
  deps: Deps,
  member: Member,
  file: Buffer,
  { kind: proofKind, ...terms }: { kind: ProofKind } & ApprovalTerms,
) {
  await countAgainstLimit(deps, uploads, member.userId);
  const proofKey = await storeDocument(deps, file);
  try {
    return await changeListing(deps, member.propertyId, async (listing, now, tx) => {
      await lockAccount(tx, listing.ownerId);
      if (listing.proofKey) await removeDocument(tx, listing.proofKey);
      return { proofKind, proofKey, proofChecked: false, ...backToReview(listing, now, terms) };
    });
  } catch (error) {
    // After any other failure the row may have been committed, so its file must stay.
    if (error instanceof Refusal) await removeDocument(deps.db, proofKey);
    throw error;
  }
}

export async function openProof(deps: Deps, staffId: string, id: string) {
  const { status, proofKey, ownerId } = await readListing(deps.db, id);
  if (status === "draft" || !proofKey) throw notFound("document");
  // Not translated: for staff.
  const action = "Opened the proof of possession";
  const act = { staffId, action, subjectId: id, concerns: [ownerId] };
  await logStaffAction(deps.db, act, deps.clock.now());
  return { body: await readDocument(deps, proofKey), cacheControl: "no-store" };
}
