import type { Property } from "@amrai/core/contract/property-page";
import { t } from "@amrai/core/translate";
import { useWatch } from "react-hook-form";
import type { StayChoice } from "../../navigation/params";
import { HouseRules } from "../../shared/property/house-rules";
import { Field } from "../../ui/forms/field";
import { Checkbox } from "../../ui/toggles";
import type { CheckoutForm } from "./use-checkout";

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
    <HouseRules rules={property.rules} partyRules={property.partyRules}>
      {property.partyRules && isParty && (
        <Field form={form} name="acceptsRules">
          {({ value = false, onChange }) => (
            <Checkbox label={t("My group accepts these rules")} {...{ value, onChange }} />
          )}
        </Field>
      )}
    </HouseRules>
  );
}
