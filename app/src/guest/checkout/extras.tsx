import { addOnUnitNames } from "@amrai/core/listing";
import { formatRupees } from "@amrai/core/money";
import { occasionNames } from "@amrai/core/occasions";
import type { Occasion } from "@amrai/core/occasions";
import type { AddOn } from "@amrai/core/stay";
import { ChipChoice } from "../../ui/chips";
import { Field } from "../../ui/forms/field";
import { Section } from "../../ui/section";
import { Checkbox } from "../../ui/toggles";
import type { CheckoutForm } from "./use-checkout";

interface AddOnChoicesProps {
  addOns: AddOn[];
  chosen: string[];
  onChange: (ids: string[]) => void;
}

export function AddOnChoices({ addOns, chosen, onChange }: AddOnChoicesProps) {
  return (
    <Section title="Add-ons" gap={1}>
      {addOns.map(({ id, name, price, per }) => (
        <Checkbox
          key={id}
          label={name}
          hint={`${formatRupees(price)} ${addOnUnitNames[per].toLowerCase()}`}
          value={chosen.includes(id)}
          onChange={(wanted) =>
            onChange(wanted ? [...chosen, id] : chosen.filter((other) => other !== id))
          }
        />
      ))}
    </Section>
  );
}

/** The form's schema reads a blank as no occasion, where `undefined` would bring back the default. */
const noOccasion = "" as Occasion;

export function OccasionChoice({ form, welcome }: { form: CheckoutForm; welcome: Occasion[] }) {
  const options = [
    { value: noOccasion, label: "Just a getaway" },
    ...welcome.map((value) => ({ value, label: occasionNames[value] })),
  ];
  return (
    <Section title="What's the occasion?" gap={2}>
      <Field form={form} name="occasion">
        {({ value = noOccasion, onChange }) => (
          <ChipChoice label="Occasion" {...{ options, value, onChange }} />
        )}
      </Field>
    </Section>
  );
}
