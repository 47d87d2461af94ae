import type { Listing } from "@amrai/core/contract/listings";
import { propertyTypeNames } from "@amrai/core/listing";
import { stepFields } from "@amrai/core/listing-fields";
import { object } from "@amrai/core/schema";
import { t } from "@amrai/core/translate";
import { ChipChoice } from "../../../ui/chips";
import { choicesOf } from "../../../ui/choice";
import { Field } from "../../../ui/forms/field";
import { TextField } from "../../../ui/forms/text-field";
import { CopyOffer } from "./copy-offer";
import { FormStep } from "./form-step";

const schema = object(stepFields.basics);

export function BasicsStep({ listing }: { listing?: Listing }) {
  const { name = "", type = "farmhouse", description = "" } = listing ?? {};
  return (
    <FormStep
      step="basics"
      {...{ listing, schema }}
      defaults={{ name, type, description }}
      question={t("Tell us about your place")}
      advice={t("A short name and an honest description help the right guests choose you.")}
    >
      {(form) => (
        <>
          {!listing && <CopyOffer />}
          <TextField form={form} name="name" label={t("Property name")} autoCapitalize="words" />
          <Field form={form} name="type" label={t("Type of place")}>
            {(control) => (
              <ChipChoice
                label={t("Type of place")}
                options={choicesOf(propertyTypeNames)}
                {...control}
              />
            )}
          </Field>
          <TextField
            form={form}
            name="description"
            label={t("Description")}
            hint={t("The house, the grounds, and what a day here is like.")}
            multiline
            style={{ minHeight: 252 }}
          />
        </>
      )}
    </FormStep>
  );
}
