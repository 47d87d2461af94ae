import {
  cancelWaitingSubmission,
  deleteDraft,
  pauseListing,
  resumeListing,
  submitAfterKyc,
  submitListing,
} from "@amrai/core/contract/listings";
import type { Listing } from "@amrai/core/contract/listings";
import { t } from "@amrai/core/translate";
import Pause from "lucide-react-native/icons/pause";
import Share from "lucide-react-native/icons/share-2";
import Trash from "lucide-react-native/icons/trash";
import { useState } from "react";
import type { ApiError } from "../../api/api-error";
import { useApiMutation } from "../../api/queries";
import { toast } from "../../device/toast";
import { useNav } from "../../navigation/use-nav";
import { useIsCoHost } from "../../shared/use-is-co-host";
import { Button } from "../../ui/button";
import { ConfirmButton, ConfirmSheet } from "../../ui/confirm-sheet";
import { shareLink } from "../../ui/share";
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
  const isWaiting = listing.submitsAfterKyc && isKycPending;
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
        variant={isWaiting ? "secondary" : "primary"}
        label={isWaiting ? t("Waiting for your KYC") : t("Submit for review")}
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

export function PauseListing({ id }: { id: string }) {
  const pause = useApiMutation(pauseListing, { onSuccess: showListing });
  return (
    <ConfirmButton
      button={{ variant: "quiet", icon: Pause, label: t("Pause listing") }}
      title={t("Pause this listing?")}
      message={t("Guests can't find or book it until you resume. Existing bookings stand.")}
      confirmLabel={t("Pause")}
      onConfirm={() => pause.mutateAsync({ params: { id } })}
    />
  );
}

export function ResumeListing({ id }: { id: string }) {
  const resume = useApiMutation(resumeListing, { onSuccess: showListing });
  return (
    <Button
      label={t("Resume listing")}
      busy={resume.isPending}
      onPress={() => resume.mutate({ params: { id } })}
    />
  );
}

export function DeleteDraft({ id }: { id: string }) {
  const nav = useNav();
  const remove = useApiMutation(deleteDraft, { onSuccess: () => nav.go("Dashboard") });
  return (
    <ConfirmButton
      danger
      button={{ variant: "quietDanger", icon: Trash, label: t("Delete draft") }}
      title={t("Delete this draft?")}
      message={t("Its details and photos are removed for good.")}
      confirmLabel={t("Delete")}
      onConfirm={() => remove.mutateAsync({ params: { id } })}
    />
  );
}

export function ShareListing({ id, name, town }: Pick<Listing, "id" | "name" | "town">) {
  const message = t("Come and stay at {name}, {town}. See dates and prices:", { name, town });
  return (
    <Button
      icon={Share}
      label={t("Share my listing")}
      onPress={() => shareLink({ message, path: `/stays/${id}` })}
    />
  );
}
