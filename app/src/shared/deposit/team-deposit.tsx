import { getDeposit, keptFields, recordDeposit } from "@amrai/core/contract/deposits";
import { depositClaimHours, depositSteps } from "@amrai/core/deposits";
import type { DepositStep } from "@amrai/core/deposits";
import { formatRupees } from "@amrai/core/money";
import type { Paise } from "@amrai/core/money";
import { object } from "@amrai/core/schema";
import { t, translated } from "@amrai/core/translate";
import { useState } from "react";
import { useApiMutation, useApiQuery } from "../../api/queries";
import { Button } from "../../ui/button";
import { ConfirmSheet } from "../../ui/confirm-sheet";
import { RupeeField } from "../../ui/forms/rupee-field";
import { SubmitButton } from "../../ui/forms/submit-button";
import { TextField } from "../../ui/forms/text-field";
import { useForm } from "../../ui/forms/use-form";
import { Sheet } from "../../ui/sheet";
import { Text } from "../../ui/text";
import { PhotoField, useNewPhotos } from "../attachments/photo-field";
import { DepositCard } from "./deposit-card";

interface DepositProps {
  bookingId: string;
  deposit: Paise;
}

const labels = translated(() => ({
  taken: t("I have taken it"),
  returned: t("I have returned it"),
  kept: t("I have kept some"),
}));
const refreshes = [getDeposit.owner];

/** A booking's deposit for the owner, a co-host or the caretaker, any of whom can record it. */
export function TeamDeposit({ bookingId, deposit }: DepositProps) {
  const params = { id: bookingId };
  const { data: record } = useApiQuery(getDeposit.owner, { params }, { keepOffline: true });
  const save = useApiMutation(recordDeposit, { refreshes });
  const [chosen, choose] = useState<DepositStep>();
  const close = () => choose(undefined);
  const open = depositSteps.filter((step) => record?.nextSteps.includes(step));
  const amount = formatRupees(deposit);
  return (
    <DepositCard record={record ?? { deposit }}>
      {(open.includes("taken") ? (["taken"] as const) : open).map((step) => (
        <Button
          key={step}
          variant={step === "kept" ? "quiet" : "soft"}
          label={labels[step]}
          onPress={() => choose(step)}
        />
      ))}
      {chosen === "kept" && <KeptSheet {...{ bookingId, deposit }} onClose={close} />}
      {chosen && chosen !== "kept" && (
        <ConfirmSheet
          open
          onClose={close}
          title={
            chosen === "taken"
              ? t("Have you taken {amount}?", { amount })
              : t("Have you returned all {amount}?", { amount })
          }
          message={t("We tell the guest, and it can't be undone.")}
          confirmLabel={t("Yes, record it")}
          onConfirm={() => save.mutateAsync({ params, body: { status: chosen } })}
        />
      )}
    </DepositCard>
  );
}

const claim = object(keptFields);

function KeptSheet({ bookingId, deposit, onClose }: DepositProps & { onClose: () => void }) {
  const photos = useNewPhotos();
  const save = useApiMutation(recordDeposit, { refreshes });
  const form = useForm(claim, {
    defaults: { reason: "" },
    draft: `deposit:${bookingId}`,
    async onSubmit(values) {
      const body = { ...values, status: "kept" as const, photoIds: photos.ids };
      await save.mutateAsync({ params: { id: bookingId }, body });
      onClose();
    },
  });
  const footer = (
    <SubmitButton form={form} label={t("Tell the guest")} disabled={photos.isUploading} />
  );
  return (
    <Sheet open title={t("What did you keep?")} {...{ onClose, footer }}>
      <Text color="muted">
        {t(
          "Record it within {hours} hours of check-out, with at least one photo. The guest can contest it.",
          { hours: depositClaimHours },
        )}
      </Text>
      <RupeeField
        form={form}
        name="kept"
        label={t("Amount kept")}
        hint={t("Up to {amount}.", { amount: formatRupees(deposit) })}
      />
      <TextField form={form} name="reason" label={t("Reason")} multiline />
      <PhotoField photos={photos} />
    </Sheet>
  );
}
