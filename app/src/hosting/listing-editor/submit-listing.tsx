import {
  cancelWaitingSubmission,
  submitAfterKyc,
  submitListing,
} from "@amrai/core/contract/listings";
import type { Listing } from "@amrai/core/contract/listings";
import { t } from "@amrai/core/translate";
import { useState } from "react";
import type { ApiError } from "../../api/api-error";
import { useApiMutation } from "../../api/queries";
import { toast } from "../../device/toast";
import { useNav } from "../../navigation/use-nav";
import { useIsCoHost } from "../../shared/use-is-co-host";
import { Button } from "../../ui/button";
import { ConfirmSheet } from "../../ui/confirm-sheet";
import { Switch } from "../../ui/toggles";
import { useKyc } from "../kyc/queries";
import { showListing } from "./queries";
import { useProgress } from "./use-progress";

export function SubmitListing({ listing }: { listing: Listing }) {
  const { id } = listing;
  const nav = useNav();
  const submit = useApiMutation(submitListing, { onSuccess: showListing });
  const isKycPending = useKyc().data?.kyc?.status === "pending";
  const isOwner = !useIsCoHost(id);
  const [needsKyc, setNeedsKyc] = useState(false);

  const step = useProgress(listing).nextStep;
  if (step)
    return (
      <Button label={t("Continue setup")} onPress={() => nav.go("ListingStep", { id, step })} />
    );

  const onError = ({ code, message }: ApiError) =>
    code === "kyc_required" && isOwner ? setNeedsKyc(true) : toast.error(message);
  return (
    <>
      <Button
        label={t("Submit for review")}
        busy={submit.isPending}
        onPress={() => submit.mutate({ params: { id } }, { onError })}
      />
      <ConfirmSheet
        open={needsKyc}
        onClose={() => setNeedsKyc(false)}
        title={isKycPending ? t("We're still checking your KYC") : t("Complete your KYC first")}
        message={t(
          "Only verified owners can publish. Your listing is saved, and you can submit it once your KYC is verified.",
        )}
        confirmLabel={isKycPending ? t("See your KYC") : t("Complete KYC")}
        onConfirm={() => nav.go("Kyc")}
      >
        <SubmitAfterKyc listing={listing} />
      </ConfirmSheet>
    </>
  );
}

function SubmitAfterKyc({ listing: { id, submitsAfterKyc } }: { listing: Listing }) {
  const ask = useApiMutation(submitAfterKyc, { onSuccess: showListing });
  const cancel = useApiMutation(cancelWaitingSubmission, { onSuccess: showListing });
  return (
    <Switch
      label={t("Submit it for me")}
      hint={t("As soon as my KYC is verified")}
      value={submitsAfterKyc}
      onChange={(wanted) => (wanted ? ask : cancel).mutate({ params: { id } })}
    />
  );
}
