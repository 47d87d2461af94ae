import type { ApprovalTerms, Listing } from "@amrai/core/contract/listings";
import { holdsApproval } from "@amrai/core/listing";
import { t } from "@amrai/core/translate";
import { useMutation } from "@tanstack/react-query";
import { useEffect, useState } from "react";
import { messageOf } from "../../api/api-error";
import { refresh } from "../../api/queries";
import { discardFile } from "../../device/picked-files";
import type { PickedFile } from "../../device/services";
import { Button } from "../../ui/button";
import { ConfirmSheet } from "../../ui/confirm-sheet";
import { Notice } from "../../ui/notice";
import { PickPhotos } from "../../ui/pick-photos";
import type { PhotoPurpose } from "../../ui/pick-photos";
import { showListing } from "./queries";
import { needsReview, reviewWarning } from "./steps/review-warning";

interface ReviewedUploadProps {
  listing: Listing;
  label: string;
  purpose: PhotoPurpose;
  send: (file: PickedFile, terms: ApprovalTerms) => Promise<Listing>;
}

/** Picks and sends one picture that a reviewer must see, and first warns an owner who is on sale. */
export function ReviewedUpload({ listing, send, ...words }: ReviewedUploadProps) {
  const [file, setFile] = useState<PickedFile>();
  const [isWarning, setWarning] = useState(false);
  const uri = file?.uri;
  useEffect(() => (uri ? () => discardFile({ uri }) : undefined), [uri]);
  const sending = useMutation({
    mutationFn: ({ picked, ...terms }: { picked: PickedFile } & ApprovalTerms) =>
      send(picked, terms),
    onSuccess(saved) {
      showListing(saved);
      setFile(undefined);
    },
    onError: (error) => setWarning(needsReview(error)),
    onSettled: () => void refresh(),
  });
  function take([picked]: PickedFile[]) {
    if (!picked) return;
    setFile(picked);
    sending.reset();
    if (holdsApproval(listing.status)) setWarning(true);
    else sending.mutate({ picked, keepApproval: true });
  }

  return (
    <>
      {sending.isPending ? (
        <Button busy variant="secondary" label={t("Uploading")} />
      ) : (
        <PickPhotos {...words} limit={1} onPicked={take} />
      )}
      {sending.isError && (
        <Notice tone="danger" message={messageOf(sending.error)}>
          <Button
            small
            variant="link"
            label={t("Try again")}
            onPress={() => sending.mutate(sending.variables)}
          />
        </Notice>
      )}
      <ConfirmSheet
        open={isWarning}
        onClose={() => setWarning(false)}
        title={t("This change needs a review")}
        message={reviewWarning()}
        confirmLabel={t("Add and send for review")}
        onConfirm={() => file && sending.mutate({ picked: file, keepApproval: false })}
      />
    </>
  );
}
