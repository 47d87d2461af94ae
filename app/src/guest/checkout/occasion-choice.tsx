import { occasionNames } from "@amrai/core/occasions";
import type { Occasion } from "@amrai/core/occasions";
import { t } from "@amrai/core/translate";
import { ChipChoice } from "../../ui/chips";
import { Field } from "../../ui/forms/field";
import { Section } from "../../ui/section";
import type { CheckoutForm } from "./use-checkout";

/** The form's schema reads a blank as no occasion, where `undefined` would bring back the default. */
const noOccasion = "" as Occasion;

export function OccasionChoice({ form, welcome }: { form: CheckoutForm; welcome: Occasion[] }) {
  const options = [
    { value: noOccasion, label: t("Just a getaway") },
    ...welcome.map((value) => ({ value, label: occasionNames[value] })),
  ];
  return (
    <Section title={t("What's the occasion?")} gap={2}>
      <Field form={form} name="occasion">
        {({ value = noOccasion, onChange }) => (
          <ChipChoice label={t("Occasion")} {...{ options, value, onChange }} />
        )}
      </Field>
    </Section>
  );
}
