import { deleteDraft, pauseListing, resumeListing } from "@amrai/core/contract/listings";
import { t } from "@amrai/core/translate";
import Pause from "lucide-react-native/icons/pause";
import Trash from "lucide-react-native/icons/trash";
import { useState } from "react";
import { useApiMutation } from "../../api/queries";
import { useNav } from "../../navigation/use-nav";
import { Button } from "../../ui/button";
import { ConfirmSheet } from "../../ui/confirm-sheet";
import { showListing } from "./queries";

export function PauseListing({ id }: { id: string }) {
  const [open, setOpen] = useState(false);
  const pause = useApiMutation(pauseListing, { onSuccess: showListing });
  return (
    <>
      <Button
        variant="secondary"
        icon={Pause}
        label={t("Pause listing")}
        onPress={() => setOpen(true)}
      />
      <ConfirmSheet
        open={open}
        onClose={() => setOpen(false)}
        title={t("Pause this listing?")}
        message={t("Guests can't find or book it until you resume. Existing bookings stand.")}
        confirmLabel={t("Pause")}
        onConfirm={() => pause.mutateAsync({ params: { id } })}
      />
    </>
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
  const [open, setOpen] = useState(false);
  const remove = useApiMutation(deleteDraft, { onSuccess: () => nav.go("Dashboard") });
  return (
    <>
      <Button
        variant="quietDanger"
        icon={Trash}
        label={t("Delete draft")}
        onPress={() => setOpen(true)}
      />
      <ConfirmSheet
        danger
        open={open}
        onClose={() => setOpen(false)}
        title={t("Delete this draft?")}
        message={t("Its details and photos are removed for good.")}
        confirmLabel={t("Delete")}
        onConfirm={() => remove.mutateAsync({ params: { id } })}
      />
    </>
  );
}
