import { kycStatusNames } from "@amrai/core/contract/kyc";
import { addGstin, declareUnregistered, removeGstin } from "@amrai/core/contract/owner-tax";
import type { TaxStatus } from "@amrai/core/contract/owner-tax";
import { formatRupees } from "@amrai/core/money";
import { orElse } from "@amrai/core/or-else";
import { stateName } from "@amrai/core/states";
import { financialYearOf, formatFinancialYear } from "@amrai/core/tax/financial-year";
import { ratesOn, registrationLimit } from "@amrai/core/tax/rates";
import { t, translated } from "@amrai/core/translate";
import { useState } from "react";
import { useWatch } from "react-hook-form";
import { useApiMutation } from "../../api/queries";
import { useToday } from "../../api/server-clock";
import { StateField } from "../../shared/state-field";
import { Button } from "../../ui/button";
import { Card } from "../../ui/card";
import { ConfirmButton } from "../../ui/confirm-sheet";
import { SubmitButton } from "../../ui/forms/submit-button";
import { TextField } from "../../ui/forms/text-field";
import { useForm } from "../../ui/forms/use-form";
import { Notice } from "../../ui/notice";
import { Pill } from "../../ui/pill";
import { Section } from "../../ui/section";
import { Sheet } from "../../ui/sheet";
import { Row } from "../../ui/stack";
import { Text } from "../../ui/text";

export const mustRegister = translated(
  () =>
    ({
      tone: "warning",
      title: t("You now need to register for GST"),
      message: t(
        "Your sales on Amrai this financial year have passed the limit. Apply within 30 days, and add your GSTIN.",
      ),
    }) as const,
);

export function Registration({ status }: { status: TaxStatus }) {
  const { gstins, declaration, needsAnswer } = status;
  const [sheet, setSheet] = useState<"gstin" | "declaration">();
  const onClose = () => setSheet(undefined);
  const year = financialYearOf(useToday());
  return (
    <Section
      title={t("Your GST registration")}
      hint={needsAnswer ? t("Until you answer, we treat you as not registered.") : undefined}
    >
      {status.mustRegister ? (
        <Notice {...mustRegister} />
      ) : (
        declaration?.year === year &&
        gstins.length === 0 && (
          <Notice
            tone="success"
            title={t("You needn't register")}
            message={t("You declared this for {year}. We ask again each April.", {
              year: formatFinancialYear(year),
            })}
          />
        )
      )}
      {gstins.map((each) => (
        <GstinCard key={each.id} {...each} />
      ))}
      <Button
        variant={needsAnswer || status.mustRegister ? "primary" : "secondary"}
        label={gstins.length > 0 ? t("Add another GSTIN") : t("Add my GSTIN")}
        onPress={() => setSheet("gstin")}
      />
      {needsAnswer && !status.mustRegister && (
        <Button
          variant="secondary"
          label={t("I don't need to register")}
          onPress={() => setSheet("declaration")}
        />
      )}
      {sheet === "gstin" && <GstinSheet onClose={onClose} />}
      {sheet === "declaration" && <DeclarationSheet {...{ declaration, onClose }} />}
    </Section>
  );
}

const statusTones = orElse("neutral", {
  pending: "warning",
  verified: "success",
  rejected: "danger",
} as const);

function GstinCard({ id, gstin, state, address, status, reason }: TaxStatus["gstins"][number]) {
  const remove = useApiMutation(removeGstin);
  const effect =
    status === "verified"
      ? t("It counts for your properties in {state}.", { state: stateName(state) })
      : t("Once we have checked it, it counts for new bookings in {state}.", {
          state: stateName(state),
        });
  return (
    <Card gap={1}>
      <Row wrap gap={2} justify="space-between">
        <Text selectable variant="strong">
          {gstin}
        </Text>
        <Pill label={kycStatusNames[status]} tone={statusTones[status]} />
      </Row>
      <Text variant="small" color="muted">
        {address}
      </Text>
      <Text variant="small" color={reason ? "danger" : undefined}>
        {reason ?? effect}
      </Text>
      <ConfirmButton
        danger
        button={{
          variant: "link",
          label: t("Remove"),
          "aria-label": t("Remove {name}", { name: gstin }),
        }}
        title={t("Remove this GSTIN?")}
        message={t(
          "For new bookings in {state}, we pay the GST out of your payout. Bookings that are already paid stay as they are.",
          { state: stateName(state) },
        )}
        confirmLabel={t("Remove it")}
        onConfirm={() => remove.mutateAsync({ params: { id } })}
      />
    </Card>
  );
}

function GstinSheet({ onClose }: { onClose: () => void }) {
  const add = useApiMutation(addGstin, { onSuccess: onClose });
  const form = useForm(addGstin.body, {
    defaults: { gstin: "", address: "" },
    draft: "gstin",
    sensitive: ["gstin"],
    onSubmit: (body) => add.mutateAsync({ body }),
  });
  return (
    <Sheet
      open
      title={t("Add a GSTIN")}
      onClose={onClose}
      footer={<SubmitButton form={form} label={t("Send for review")} />}
    >
      <Text color="muted">
        {t(
          "It must be a regular registration under the PAN in your KYC. A composition one can't be used here.",
        )}
      </Text>
      <TextField form={form} name="gstin" kind="capitals" label={t("GSTIN")} />
      <TextField
        form={form}
        name="address"
        multiline
        label={t("Address")}
        hint={t("As on your GST certificate")}
      />
    </Sheet>
  );
}

function DeclarationSheet({
  declaration,
  onClose,
}: Pick<TaxStatus, "declaration"> & { onClose: () => void }) {
  const declare = useApiMutation(declareUnregistered, { onSuccess: onClose });
  const form = useForm(declareUnregistered.body, {
    defaults: { state: declaration?.state, address: declaration?.address ?? "" },
    draft: "gst-declaration",
    onSubmit: (body) => declare.mutateAsync({ body }),
  });
  const limit = registrationLimit(
    ratesOn(useToday()),
    useWatch({ control: form.control, name: "state" }),
  );
  return (
    <Sheet
      open
      title={t("Declare that you needn't register")}
      onClose={onClose}
      footer={<SubmitButton form={form} label={t("I declare this")} />}
    >
      <Text color="muted">{t("Tell us where you live. It goes on our invoices to you.")}</Text>
      <StateField form={form} name="state" />
      <TextField
        form={form}
        name="address"
        multiline
        autoComplete="street-address"
        label={t("Address")}
      />
      <Notice
        tone="neutral"
        message={t(
          "My turnover from all businesses under my PAN is not above {amount} a year, and I am not liable to register for GST. I will tell Amrai if that changes.",
          { amount: formatRupees(limit) },
        )}
      />
    </Sheet>
  );
}
