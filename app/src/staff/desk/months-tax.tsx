import {
  getTaxReturn,
  recordTaxPayment,
  returnNames,
  taxPaymentFields,
} from "@amrai/core/contract/business";
import type { BusinessMonth, ReturnName } from "@amrai/core/contract/business";
import type { IsoDate } from "@amrai/core/dates";
import { accountNames } from "@amrai/core/ledger";
import { formatRupees } from "@amrai/core/money";
import { object } from "@amrai/core/schema";
import { formatMonth } from "@amrai/core/wording";
import { randomUUID } from "expo-crypto";
import Download from "lucide-react-native/icons/download";
import { useState } from "react";
import { useDownload } from "../../api/download";
import { useApiMutation } from "../../api/queries";
import { Button } from "../../ui/button";
import { choicesOf } from "../../ui/choice";
import { Divided } from "../../ui/divider";
import { RupeeField } from "../../ui/forms/rupee-field";
import { SubmitButton } from "../../ui/forms/submit-button";
import { TextField } from "../../ui/forms/text-field";
import { useForm } from "../../ui/forms/use-form";
import { ListRow } from "../../ui/list-row";
import { Section } from "../../ui/section";
import { Sheet } from "../../ui/sheet";
import { Text } from "../../ui/text";
import { saysLogged } from "./action-buttons";

type Tax = BusinessMonth["taxes"][number];

export function MonthsTax({
  month: { month, taxes },
  onClose,
}: {
  month: BusinessMonth;
  onClose: () => void;
}) {
  const [paying, setPaying] = useState<Tax>();
  if (paying)
    return <PaymentSheet {...paying} month={month} onClose={() => setPaying(undefined)} />;
  return (
    <Sheet open title={`Tax for ${formatMonth(month)}`} onClose={onClose}>
      <Divided>
        {taxes.map((tax) => (
          <ListRow
            key={tax.account}
            title={accountNames[tax.account]}
            subtitle={`${formatRupees(tax.arose)} in its return\n${tax.toPay > 0 ? `${formatRupees(tax.toPay)} to pay` : "Nothing to pay"}`}
            trailing={
              tax.toPay > 0 && (
                <Button
                  small
                  variant="secondary"
                  label="Record"
                  aria-label={`Record ${accountNames[tax.account]} as paid`}
                  onPress={() => setPaying(tax)}
                />
              )
            }
          />
        ))}
      </Divided>
      <Section title="Returns" gap={0}>
        <Divided>
          {choicesOf(returnNames).map(({ value }) => (
            <ReturnRow key={value} name={value} month={month} />
          ))}
        </Divided>
      </Section>
    </Sheet>
  );
}

function ReturnRow({ name, month }: { name: ReturnName; month: IsoDate }) {
  const { download, isPending } = useDownload(getTaxReturn);
  const save = () =>
    download({ query: { name, month }, fileName: `amrai-${name}-${month.slice(0, 7)}.csv` });
  return (
    <ListRow
      title={returnNames[name]}
      trailing={
        <Button
          small
          variant="soft"
          icon={Download}
          label="CSV"
          aria-label={`Save ${returnNames[name]} as CSV`}
          busy={isPending}
          onPress={save}
        />
      }
    />
  );
}

const payment = object(taxPaymentFields);

function PaymentSheet({
  account,
  toPay,
  month,
  onClose,
}: Tax & { month: IsoDate; onClose: () => void }) {
  const [id] = useState(() => randomUUID());
  const record = useApiMutation(recordTaxPayment, saysLogged);
  const form = useForm(payment, {
    defaults: { amount: toPay, bankReference: "" },
    draft: `tax-payment:${account}:${month}`,
    async onSubmit(values) {
      await record.mutateAsync({ params: { id }, body: { ...values, account, month } });
      onClose();
    },
  });
  return (
    <Sheet
      open
      title={`${accountNames[account]}, ${formatMonth(month)}`}
      onClose={onClose}
      footer={<SubmitButton form={form} label="Record as paid" />}
    >
      <Text color="muted">
        No money moves. Do this once you have paid on the government's portal.
      </Text>
      <RupeeField form={form} name="amount" whenEmpty={0} label="Paid from the bank" />
      {account === "service_gst" && (
        <RupeeField
          form={form}
          name="inputCredit"
          label="Paid from input credit (optional)"
          hint="Out of the GST on Razorpay's fees"
        />
      )}
      <TextField form={form} name="bankReference" kind="capitals" label="Challan number" />
    </Sheet>
  );
}
