import type { Property } from "@amrai/core/contract/property-page";
import { occasionNames } from "@amrai/core/occasions";
import type { Occasion } from "@amrai/core/occasions";
import { t } from "@amrai/core/translate";
import { useWatch } from "react-hook-form";
import type { StayChoice } from "../../navigation/params";
import { HouseRules } from "../../shared/property/house-rules";
import { ChipChoice } from "../../ui/chips";
import { Fold } from "../../ui/fold";
import { Field } from "../../ui/forms/field";
import { TextField } from "../../ui/forms/text-field";
import { Section } from "../../ui/section";
import { Checkbox } from "../../ui/toggles";
import type { CheckoutForm } from "./use-checkout";

export function ContactFields({ form, hostName }: { form: CheckoutForm; hostName: string }) {
  return (
    <Section title={t("For the owner")}>
      <TextField
        form={form}
        name="contactPhone"
        kind="phone"
        label={t("Contact phone")}
        hint={t("So that {name} can reach you about your arrival.", { name: hostName })}
      />
      <TextField
        form={form}
        name="note"
        multiline
        label={t("Note to the owner (optional)")}
        placeholder={t("Who is coming, and when you expect to arrive")}
      />
    </Section>
  );
}

/** The form's schema reads a blank as no occasion, where `undefined` would bring back the default. */
const noOccasion = "" as Occasion;

export function OccasionChoice({ form, welcome }: { form: CheckoutForm; welcome: Occasion[] }) {
  const chosen = useWatch({ control: form.control, name: "occasion" });
  const options = [
    { value: noOccasion, label: t("Just a getaway") },
    ...welcome.map((value) => ({ value, label: occasionNames[value] })),
  ];
  return (
    <Fold
      title={t("What's the occasion?")}
      gist={chosen ? occasionNames[chosen] : t("Just a getaway")}
    >
      <Field form={form} name="occasion">
        {({ value = noOccasion, onChange }) => (
          <ChipChoice label={t("Occasion")} {...{ options, value, onChange }} />
        )}
      </Field>
    </Fold>
  );
}

interface RulesToAcceptProps {
  form: CheckoutForm;
  property: Property;
  choice: StayChoice;
}

/** A plain overnight stay only reads the rules. A party also ticks them. */
export function RulesToAccept({ form, property, choice }: RulesToAcceptProps) {
  const occasion = useWatch({ control: form.control, name: "occasion" });
  const isParty = [occasion, choice.slotId, choice.visitors].some(Boolean);
  return (
    <Section title={t("House rules")}>
      <HouseRules {...property} />
      {property.partyRules && isParty && (
        <Field form={form} name="acceptsRules">
          {({ value = false, onChange }) => (
            <Checkbox label={t("My group accepts these rules")} {...{ value, onChange }} />
          )}
        </Field>
      )}
    </Section>
  );
}
