import { removeAddOnPhoto, setAddOnPhoto } from "@amrai/core/contract/listings";
import type { Listing } from "@amrai/core/contract/listings";
import { maxAddOns } from "@amrai/core/contract/terms";
import { addOnUnitNames, stayKindNames } from "@amrai/core/listing";
import { addOn } from "@amrai/core/listing-fields";
import { describeAddOn } from "@amrai/core/pages/farmhouse";
import { stayKinds } from "@amrai/core/stay";
import type { AddOn } from "@amrai/core/stay";
import { t, translated } from "@amrai/core/translate";
import { useApiMutation } from "../../../api/queries";
import { upload } from "../../../api/upload";
import { AddOnPhoto } from "../../../shared/property/add-on";
import { Button } from "../../../ui/button";
import { ChipChoice, ChipChoices } from "../../../ui/chips";
import { choicesOf } from "../../../ui/choice";
import { Field, Labelled } from "../../../ui/forms/field";
import { RupeeField } from "../../../ui/forms/rupee-field";
import { TextField } from "../../../ui/forms/text-field";
import { Row } from "../../../ui/stack";
import { ItemListScreen } from "../item-list";
import type { ItemKind } from "../item-list";
import { showListing } from "../queries";
import { ReviewedUpload } from "../reviewed-upload";
import type { FieldsProps } from "../settings-screen";

const kind: ItemKind<AddOn> = translated(() => ({
  title: t("Add-ons"),
  code: "add-on",
  words: {
    none: t("No add-ons yet"),
    add: t("New add-on"),
    edit: t("Edit add-on"),
    remove: t("Remove this add-on"),
    askToRemove: t("Remove this add-on?"),
  },
  drawing: "money",
  explanation: t(
    "Offer meals, decoration or a bonfire. Guests choose them when they book, and pay with the stay.",
  ),
  most: maxAddOns,
  blank: { per: "booking" },
  suggestions: [
    { name: t("Lunch"), per: "guest", goesWith: ["overnight", "day"] },
    { name: t("All meals"), per: "guest_day" },
    { name: t("Decoration") },
    { name: t("Bonfire"), goesWith: ["overnight", "evening"] },
  ],
  describe: describeAddOn,
  toForm: (item) => ({ goesWith: [...stayKinds], ...item }),
  itemsOf: ({ addOns }) => addOns,
  asEdit: (addOns) => ({ addOns }),
  schema: addOn,
  Fields: AddOnFields,
}));

export const AddOnsScreen = ({ id }: { id: string }) => <ItemListScreen {...{ id, kind }} />;

function AddOnFields({ form, listing }: FieldsProps<AddOn>) {
  return (
    <>
      <TextField form={form} name="name" label={t("Name")} />
      <RupeeField form={form} name="price" label={t("Price")} />
      <Field
        form={form}
        name="per"
        label={t("Charged|by which unit")}
        hint={t("A day visitor counts as a guest for one day.")}
      >
        {(control) => (
          <ChipChoice
            label={t("Charged|by which unit")}
            options={choicesOf(addOnUnitNames)}
            {...control}
          />
        )}
      </Field>
      <Field form={form} name="goesWith" label={t("Goes with")}>
        {(control) => (
          <ChipChoices label={t("Goes with")} options={choicesOf(stayKindNames)} {...control} />
        )}
      </Field>
      <TextField
        multiline
        form={form}
        name="description"
        label={t("Menu or description (optional)")}
      />
      <PhotoField listing={listing} addOnId={form.getValues("id")} />
    </>
  );
}

function PhotoField({ listing, addOnId }: { listing: Listing; addOnId: string }) {
  const { addOns, addOnPhotos } = listing;
  const params = { id: listing.id, addOnId };
  const remove = useApiMutation(removeAddOnPhoto, { onSuccess: showListing });
  const saved = addOns.find(({ id }) => id === addOnId);
  const hasPhoto = addOnPhotos.some((each) => each.addOnId === addOnId);
  return (
    <Labelled
      label={t("Photo (optional)")}
      hint={saved ? undefined : t("Save the add-on, then open it to add one.")}
    >
      {saved && hasPhoto && (
        <Row gap={3}>
          <AddOnPhoto addOn={saved} addOnPhotos={addOnPhotos} />
          <Button
            small
            variant="quietDanger"
            label={t("Remove the photo")}
            busy={remove.isPending}
            onPress={() => remove.mutate({ params })}
          />
        </Row>
      )}
      {saved && !hasPhoto && (
        <ReviewedUpload
          listing={listing}
          label={t("Choose a photo")}
          purpose="addOn"
          send={(file, body) => upload(setAddOnPhoto, { params, body, file })}
        />
      )}
    </Labelled>
  );
}
