import {
  addressNeeded,
  billingFields,
  companyName,
  postalAddress,
} from "@amrai/core/contract/invoices";
import type { Billing } from "@amrai/core/contract/invoices";
import { ignoringOthers, object, worded } from "@amrai/core/schema";
import type { Schema } from "@amrai/core/schema";
import { stateName } from "@amrai/core/states";
import { gstin, stateOfGstin } from "@amrai/core/tax/gstin";
import { t, translated } from "@amrai/core/translate";
import ReceiptText from "lucide-react-native/icons/receipt-text";
import { useState } from "react";
import { useUser } from "../../api/session";
import { StateField } from "../../shared/state-field";
import { SubmitButton } from "../../ui/forms/submit-button";
import { TextField } from "../../ui/forms/text-field";
import { useForm } from "../../ui/forms/use-form";
import { ListRow } from "../../ui/list-row";
import { Section } from "../../ui/section";
import { Sheet } from "../../ui/sheet";
import { Switch } from "../../ui/toggles";
import type { BillingChoice } from "./use-billing";

export function BillingSummary({ billing }: { billing: BillingChoice }) {
  const { details, lacksAddress } = billing;
  const name = useUser()?.name;
  const lines = [
    details.address,
    details.gstin ? `GSTIN ${details.gstin}` : t("Change state, or add a company"),
  ];
  return (
    <Section title={t("Invoice to")} hint={t("The price includes GST.")} gap={1}>
      <ListRow
        icon={ReceiptText}
        title={[details.companyName ?? name, stateName(details.state)].join(" · ")}
        subtitle={lacksAddress ? addressNeeded() : lines.filter(Boolean).join("\n")}
        onPress={() => billing.setEditing(true)}
      />
    </Section>
  );
}

const { state, address } = billingFields;
const schemas = {
  person: ignoringOthers(object({ state, address })),
  large: ignoringOthers(
    object({
      state,
      address: translated(() => worded(postalAddress, { "string.empty": addressNeeded() })),
    }),
  ),
  company: ignoringOthers(object({ state, companyName, gstin, address: postalAddress })),
};

export function BillingSheet({ billing }: { billing: BillingChoice }) {
  const { details, last, needsAddress } = billing;
  const [isCompany, setCompany] = useState(details.gstin !== undefined);
  const close = () => billing.setEditing(false);
  const schema = isCompany ? schemas.company : schemas[needsAddress ? "large" : "person"];
  const form = useForm(schema as Schema<Billing>, {
    defaults: { companyName: "", gstin: "", ...last, ...details, address: details.address ?? "" },
    draft: "billing-sheet",
    resumesSilently: true,
    onSubmit(values) {
      billing.choose(values.gstin ? { ...values, state: stateOfGstin(values.gstin) } : values);
      close();
    },
  });
  function switchTo(company: boolean) {
    const known = [details, last].find((each) => Boolean(each?.gstin) === company);
    if (!form.isEdited("address") || !company) form.setValue("address", known?.address ?? "");
    form.clearErrors();
    setCompany(company);
  }
  return (
    <Sheet
      open
      title={t("Invoice details")}
      onClose={close}
      footer={<SubmitButton form={form} label={t("Done")} />}
    >
      <Switch
        label={t("This is for a company")}
        hint={t("Its name and GSTIN go on the invoices")}
        value={isCompany}
        onChange={switchTo}
      />
      {isCompany ? (
        <>
          <TextField form={form} name="companyName" label={t("Company's registered name")} />
          <TextField form={form} name="gstin" kind="capitals" label={t("GSTIN")} />
        </>
      ) : (
        <StateField form={form} name="state" />
      )}
      <TextField
        form={form}
        name="address"
        multiline
        autoComplete="street-address"
        label={isCompany || needsAddress ? t("Address") : t("Address (optional)")}
        hint={t("An invoice can't be changed once you have paid.")}
      />
    </Sheet>
  );
}
