import { panOfGstin, stateOfGstin } from "@amrai/core/tax/gstin";
import { t } from "@amrai/core/translate";
import type { Deps } from "../../platform/deps";
import { conflict, invalid, notFound } from "../../platform/errors";
import { lockAccount, lockUnlessDeleted } from "../accounts/lock-account";
import { logStaffAction } from "../audit/log-staff-action";
import type { StaffRequest } from "../audit/log-staff-action";
import { readKyc } from "../kyc/read-kyc";
import { notify } from "../notifications/notify";
import { taxNotices } from "./notices";
import { sealedGstin } from "./parties";

export function submitGstin(
  deps: Deps,
  ownerId: string,
  given: Record<"gstin" | "address", string>,
) {
  return deps.db.transaction().execute(async (tx) => {
    await lockAccount(tx, ownerId);
    // Only a verified PAN can no longer change.
    const kyc = await readKyc({ ...deps, db: tx }, ownerId);
    if (!kyc?.identityVerified) {
      throw conflict(
        "kyc_required",
        t("We check a GSTIN against your PAN, so add it once your KYC is verified."),
      );
    }
    if (panOfGstin(given.gstin) !== kyc.pan) {
      throw invalid(
        "gstin",
        t("This GSTIN is not under the PAN in your KYC, which ends in {ending}.", {
          ending: kyc.panLast4,
        }),
      );
    }
    const key = { ownerId, state: stateOfGstin(given.gstin) };
    const sealed = sealedGstin.seal(deps.vault, given);
    await tx
      .deleteFrom("ownerGstins")
      .where((eb) => eb.and(key))
      .execute();
    await tx
      .insertInto("ownerGstins")
      .values({ ...key, sealed, status: "pending", submittedAt: deps.clock.now() })
      .execute();
  });
}

export async function dropGstin({ db }: Deps, ownerId: string, id: string) {
  await db
    .deleteFrom("ownerGstins")
    .where((eb) => eb.and({ id, ownerId }))
    .returning("id")
    .executeTakeFirstOrThrow(() => notFound("GSTIN"));
}

export const verifyGstin = (deps: Deps, request: StaffRequest) => decide(deps, request, "verified");
export const rejectGstin = (deps: Deps, request: StaffRequest) => decide(deps, request, "rejected");

/** The law has a marketplace show a seller's GSTIN. */
export async function sellerOf({ db, vault }: Deps, propertyId: string) {
  const { legalName, sealed } = await db
    .selectFrom("properties as p")
    .leftJoin("kyc", "kyc.userId", "p.ownerId")
    .leftJoin("ownerGstins as g", (join) =>
      join
        .onRef("g.ownerId", "=", "p.ownerId")
        .onRef("g.state", "=", "p.state")
        .on("g.status", "=", "verified"),
    )
    .select(["legalName", "sealed"])
    .where("p.id", "=", propertyId)
    .where("p.status", "=", "approved")
    .executeTakeFirstOrThrow(() => notFound("property"));
  return { seller: sealed && { ...sealedGstin.open(vault, sealed), name: legalName ?? "" } };
}

// Not translated: for staff.
function decide(
  { db, clock }: Deps,
  { id, ...who }: StaffRequest,
  status: "verified" | "rejected",
) {
  return db.transaction().execute(async (tx) => {
    const { ownerId } = await tx
      .selectFrom("ownerGstins")
      .select("ownerId")
      .where("id", "=", id)
      .executeTakeFirstOrThrow(() => notFound("GSTIN"));
    await lockUnlessDeleted(tx, ownerId);
    const now = clock.now();
    const isVerified = status === "verified";
    const action = isVerified ? "Verified a GSTIN" : "Rejected a GSTIN";
    await logStaffAction(tx, { ...who, action, subjectId: ownerId, concerns: [ownerId] }, now);

    await tx
      .updateTable("ownerGstins")
      .set({ status, reason: isVerified ? null : who.reason })
      .where((eb) => eb.and({ id, status: "pending" }))
      .returning("id")
      .executeTakeFirstOrThrow(() =>
        conflict("not_waiting", "This is no longer waiting for review."),
      );
    if (isVerified) {
      const theirs = tx.updateTable("ownerDeclarations").where("ownerId", "=", ownerId);
      await theirs.set({ overLimitAt: null }).execute();
    }
    const notice = isVerified ? taxNotices.verified : taxNotices.rejected(who.reason);
    await notify(tx, { ...notice, userId: ownerId }, now);
  });
}
