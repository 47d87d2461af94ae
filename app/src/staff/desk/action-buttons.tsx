import type { OpenActions } from "@amrai/core/contract/staff";
import {
  staffActions,
  staffSettlements,
  withBankReference,
} from "@amrai/core/contract/staff-actions";
import { formatRupees } from "@amrai/core/money";
import { useState } from "react";
import { useWatch } from "react-hook-form";
import type { ApiError } from "../../api/api-error";
import { useApiMutation } from "../../api/queries";
import { toast } from "../../device/toast";
import { Button } from "../../ui/button";
import { RupeeField } from "../../ui/forms/rupee-field";
import { SubmitButton } from "../../ui/forms/submit-button";
import { TextField } from "../../ui/forms/text-field";
import { useForm } from "../../ui/forms/use-form";
import { ReasonSheet } from "../../ui/reason-sheet";
import { Sheet } from "../../ui/sheet";
import { Row } from "../../ui/stack";
import { Text } from "../../ui/text";
import { actionWording } from "./action-wording";
import { AtStake } from "./at-stake";
import type { Stakes } from "./at-stake";

interface Asking<Name> extends Stakes {
  name: Name;
  id: string;
  onClose: () => void;
}

export const loggedHint = "It goes in the log with your name.";
export const saysLogged = { onSuccess: () => toast.success("Done, and logged") };

/** When a colleague was first, the refresh takes the card away, and with it the sheet and its error. */
const saysOutcome = {
  ...saysLogged,
  onError({ status, message }: ApiError) {
    if (status === 409) toast.error(message);
    if (status === 404) toast.error("This is no longer open, so nothing was done or logged.");
  },
};

/** The server says which actions are open, so the desk holds no copy of those rules. */
export function ActionButtons({ actions, ...stakes }: Stakes & { actions: OpenActions }) {
  const [chosen, setChosen] = useState<OpenActions[number]>();
  const known = actions.filter(({ name }) => name in actionWording);
  // The desk refreshes under an open sheet, which must confirm the amount as it now stands.
  const asked = actions.find(({ name }) => name === chosen?.name) ?? chosen;
  if (known.length === 0 && !asked) return null;
  return (
    <Row gap={2} wrap>
      {known.map((action, index) => (
        <Button
          small
          key={action.name}
          variant={index === 0 && !actionWording[action.name].danger ? "soft" : "secondary"}
          label={actionWording[action.name].label}
          onPress={() => setChosen(action)}
        />
      ))}
      {asked && <ActionSheet {...stakes} {...asked} onClose={() => setChosen(undefined)} />}
    </Row>
  );
}

function ActionSheet({ name, ...rest }: Asking<OpenActions[number]["name"]>) {
  return isSettlement(name) ? (
    <AskReference name={name} {...rest} />
  ) : (
    <AskReason name={name} {...rest} />
  );
}

const isSettlement = (name: string): name is keyof typeof staffSettlements =>
  name in staffSettlements;

function AskReason({ name, id, onClose, ...stakes }: Asking<keyof typeof staffActions>) {
  const { title, effect, confirm, danger } = actionWording[name];
  const act = useApiMutation(staffActions[name], saysOutcome);
  return (
    <ReasonSheet
      open
      {...{ onClose, title, danger }}
      hint={loggedHint}
      draft={`${name}:${id}`}
      confirmLabel={confirm(formatRupees(stakes.amount ?? 0))}
      onConfirm={(reason) => act.mutateAsync({ params: { id }, body: { reason } })}
    >
      <AtStake {...stakes} />
      <Text color="muted">{effect}</Text>
    </ReasonSheet>
  );
}

function AskReference({ name, id, onClose, ...stakes }: Asking<keyof typeof staffSettlements>) {
  const { title, effect, confirm } = actionWording[name];
  const settle = useApiMutation(staffSettlements[name], saysOutcome);
  const form = useForm(withBankReference, {
    defaults: { bankReference: "", reason: "", amount: stakes.amount || undefined },
    draft: `${name}:${id}`,
    onSubmit: (body) => settle.mutateAsync({ params: { id }, body }).then(onClose),
  });
  // The field holds text until what is typed reads as an amount.
  const amount: unknown = useWatch({ control: form.control, name: "amount" });
  const label = confirm(typeof amount === "number" ? formatRupees(amount) : "it");
  return (
    <Sheet open onClose={onClose} title={title} footer={<SubmitButton form={form} label={label} />}>
      <AtStake {...stakes} />
      <Text color="muted">{effect}</Text>
      <RupeeField
        form={form}
        name="amount"
        label="Amount"
        hint="As the bank's statement shows it."
      />
      <TextField
        form={form}
        name="bankReference"
        label="Bank reference"
        kind="capitals"
        hint="The UTR on the company's statement."
      />
      <TextField form={form} name="reason" label="Reason" hint={loggedHint} multiline />
    </Sheet>
  );
}
