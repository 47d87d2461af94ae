import { postCorrection } from "@amrai/core/contract/staff-money";
import { accountNames, correctableAccounts } from "@amrai/core/ledger";
import { randomUUID } from "expo-crypto";
import { useApiMutation } from "../../api/queries";
import { Chip } from "../../ui/chips";
import { readDraft, writeDraft } from "../../ui/forms/drafts";
import { Field } from "../../ui/forms/field";
import { RupeeField } from "../../ui/forms/rupee-field";
import { Select } from "../../ui/forms/select";
import { SubmitButton } from "../../ui/forms/submit-button";
import { TextField } from "../../ui/forms/text-field";
import { useForm } from "../../ui/forms/use-form";
import { Sheet } from "../../ui/sheet";
import { Row } from "../../ui/stack";
import { Text } from "../../ui/text";
import { space } from "../../ui/theme";
import { loggedHint, saysLogged } from "./action-buttons";

const accounts = correctableAccounts.map((value) => ({ value, label: accountNames[value] }));

const usualEntries = [
  { label: "A bank's charge", debit: "losses", credit: "bank" },
  { label: "Our own money put in", debit: "bank", credit: "own_funds" },
  { label: "Razorpay topped up", debit: "gateway", credit: "bank" },
] as const;

const idDraft = "ledger-correction-id";

export function CorrectionSheet({ onClose }: { onClose: () => void }) {
  const post = useApiMutation(postCorrection, saysLogged);
  const form = useForm(postCorrection.body, {
    defaults: { bankReference: "", reason: "" },
    draft: "ledger-correction",
    async onSubmit(body) {
      // The id is kept until the server has answered, so that sending it again posts one entry.
      const id = (readDraft(idDraft) as string | undefined) ?? randomUUID();
      writeDraft(idDraft, id);
      await post.mutateAsync(
        { params: { id }, body },
        { onSettled: (_, error) => writeDraft(idDraft, error?.isTemporary ? id : undefined) },
      );
      onClose();
    },
  });
  return (
    <Sheet
      open
      onClose={onClose}
      title="Post a correction"
      footer={<SubmitButton form={form} label="Post the entry" />}
    >
      <Text color="muted">
        No money moves. An entry is never changed: to undo one, post its opposite.
      </Text>
      <Row wrap style={{ columnGap: space(2) }}>
        {usualEntries.map(({ label, debit, credit }) => (
          <Chip
            key={label}
            label={label}
            onPress={() => {
              form.setValue("debit", debit, { shouldValidate: true });
              form.setValue("credit", credit, { shouldValidate: true });
            }}
          />
        ))}
      </Row>
      <Field form={form} name="debit">
        {(control) => (
          <Select
            {...control}
            label="Debit"
            placeholder="Where the money went"
            options={accounts}
          />
        )}
      </Field>
      <Field form={form} name="credit">
        {(control) => (
          <Select {...control} label="Credit" placeholder="Where it came from" options={accounts} />
        )}
      </Field>
      <RupeeField form={form} name="amount" label="Amount" />
      <TextField
        form={form}
        name="bankReference"
        label="Bank reference (optional)"
        kind="capitals"
      />
      <TextField form={form} name="reason" label="Reason" hint={loggedHint} multiline />
    </Sheet>
  );
}
