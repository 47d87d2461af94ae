import { awaitsSubmission } from "@amrai/core/listing";
import { wizardStepNames } from "@amrai/core/listing-fields";
import { t } from "@amrai/core/translate";
import type { Deps } from "../../platform/deps";
import { conflict } from "../../platform/errors";
import type { Member } from "../../platform/http/endpoint";
import { isKycVerified } from "../kyc/read-kyc";
import { changeListing } from "./change-listing";

export const submitListing = (deps: Deps, { propertyId, role }: Member) =>
  changeListing(deps, propertyId, async ({ ownerId, status, unfinishedSteps }, now, tx) => {
    if (status === "in_review") return undefined;
    if (!awaitsSubmission(status))
      throw conflict("already_reviewed", t("This listing has already been reviewed."));
    if (unfinishedSteps.length > 0) {
      const steps = unfinishedSteps.map((step) => wizardStepNames[step]).join(", ");
      throw conflict("unfinished", t("Finish these steps first: {steps}.", { steps }));
    }
    if (!(await isKycVerified(tx, ownerId))) {
      throw conflict(
        "kyc_required",
        role === "owner"
          ? t("Complete your KYC first. You can submit this listing once it is verified.")
          : t("You can submit this listing once the owner's KYC is verified."),
      );
    }
    return submitted(now);
  });

export const submitted = (now: Date) =>
  ({ status: "in_review", submittedAt: now, submitsAfterKyc: false }) as const;
