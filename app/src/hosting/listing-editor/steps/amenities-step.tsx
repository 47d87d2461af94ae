import type { Listing } from "@amrai/core/contract/listings";
import { amenityNames } from "@amrai/core/listing";
import { stepFields } from "@amrai/core/listing-fields";
import { object } from "@amrai/core/schema";
import { t, translated } from "@amrai/core/translate";
import { amenityIcons } from "../../../shared/property/amenity-icons";
import { ChipChoices } from "../../../ui/chips";
import { choicesOf } from "../../../ui/choice";
import { Field } from "../../../ui/forms/field";
import { TextField } from "../../../ui/forms/text-field";
import { FormStep } from "./form-step";

const schema = object(stepFields.amenities);
const amenityChoices = translated(() =>
  choicesOf(amenityNames).map((choice) => ({
    ...choice,
    icon: amenityIcons[choice.value],
  })),
);

export function AmenitiesStep({ listing }: { listing: Listing }) {
  const { amenities, rules } = listing;
  return (
    <FormStep
      step="amenities"
      {...{ listing, schema }}
      defaults={{ amenities, rules }}
      question={t("What does it offer?")}
      advice={t("Guests filter by these, so choose everything that they can count on.")}
    >
      {(form) => (
        <>
          <Field form={form} name="amenities">
            {(control) => (
              <ChipChoices label={t("Amenities")} options={amenityChoices} {...control} />
            )}
          </Field>
          <TextField
            form={form}
            name="rules"
            label={t("House rules (optional)")}
            hint={t(
              "Smoking, pool hours, ID at the gate. Guests see these before they pay, without any phone number or link.",
            )}
            multiline
          />
        </>
      )}
    </FormStep>
  );
}
