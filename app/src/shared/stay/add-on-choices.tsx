import { addOnUnitNames } from "@amrai/core/listing";
import { formatRupees } from "@amrai/core/money";
import type { AddOn } from "@amrai/core/stay";
import { Section } from "../../ui/section";
import { Checkbox } from "../../ui/toggles";

interface AddOnChoicesProps {
  addOns: AddOn[];
  chosen: string[];
  /** Those that can't be taken off. */
  fixed?: string[];
  onChange: (ids: string[]) => void;
}

export function AddOnChoices({ addOns, chosen, fixed, onChange }: AddOnChoicesProps) {
  return (
    <Section title="Add-ons" gap={1}>
      {addOns.map(({ id, name, price, per }) => (
        <Checkbox
          key={id}
          label={name}
          hint={`${formatRupees(price)} ${addOnUnitNames[per].toLowerCase()}`}
          value={chosen.includes(id)}
          disabled={fixed?.includes(id)}
          onChange={(wanted) =>
            onChange(wanted ? [...chosen, id] : chosen.filter((other) => other !== id))
          }
        />
      ))}
    </Section>
  );
}
