import { maxAddOns } from "@amrai/core/contract/terms";
import { addOnUnitNames } from "@amrai/core/listing";
import { addOn } from "@amrai/core/listing-fields";
import { formatRupees } from "@amrai/core/money";
import type { AddOn } from "@amrai/core/stay";
import { ChipChoice } from "../../../ui/chips";
import { choicesOf } from "../../../ui/choice";
import { Field } from "../../../ui/forms/field";
import { RupeeField } from "../../../ui/forms/rupee-field";
import { TextField } from "../../../ui/forms/text-field";
import type { Form } from "../../../ui/forms/use-form";
import { ItemListScreen } from "./item-list";
import type { ItemKind } from "./item-list";

const kind: ItemKind<AddOn> = {
  title: "Add-ons",
  noun: "add-on",
  drawing: "money",
  explanation:
    "Offer meals, decoration or a bonfire. Guests choose them when they book, and pay with the stay.",
  most: maxAddOns,
  blank: { per: "booking" },
  suggestions: [
    { name: "Lunch", per: "guest" },
    { name: "All meals", per: "guest_day" },
    { name: "Decoration" },
    { name: "Bonfire" },
  ],
  describe: ({ price, per }) => `${formatRupees(price)} ${addOnUnitNames[per]}`,
  itemsOf: ({ addOns }) => addOns,
  asEdit: (addOns) => ({ addOns }),
  schema: addOn,
  Fields: AddOnFields,
};

export const AddOnsScreen = ({ id }: { id: string }) => <ItemListScreen {...{ id, kind }} />;

function AddOnFields({ form }: { form: Form<AddOn> }) {
  return (
    <>
      <TextField form={form} name="name" label="Name" />
      <RupeeField form={form} name="price" label="Price" />
      <Field
        form={form}
        name="per"
        label="Charged"
        hint="A day visitor counts as a guest for one day."
      >
        {(control) => (
          <ChipChoice label="Charged" options={choicesOf(addOnUnitNames)} {...control} />
        )}
      </Field>
    </>
  );
}
