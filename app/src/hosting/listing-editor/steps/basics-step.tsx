import { copyListing } from "@amrai/core/contract/listings";
import type { Listing } from "@amrai/core/contract/listings";
import { propertyTypeNames } from "@amrai/core/listing";
import { stepFields } from "@amrai/core/listing-fields";
import { object } from "@amrai/core/schema";
import { may } from "@amrai/core/team";
import { t } from "@amrai/core/translate";
import Copy from "lucide-react-native/icons/copy";
import { useApiMutation } from "../../../api/queries";
import { toast } from "../../../device/toast";
import { useNav } from "../../../navigation/use-nav";
import { Card } from "../../../ui/card";
import { Chip, ChipChoice } from "../../../ui/chips";
import { choicesOf } from "../../../ui/choice";
import { Field } from "../../../ui/forms/field";
import { TextField } from "../../../ui/forms/text-field";
import { Row } from "../../../ui/stack";
import { Text } from "../../../ui/text";
import { space } from "../../../ui/theme";
import { showListing, useOwnListings } from "../queries";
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
          {!listing && <StartFromCopy />}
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

const mostOriginals = 6;

/** Lets an owner's next farm start from one that they have already listed. */
function StartFromCopy() {
  const nav = useNav();
  const copy = useApiMutation(copyListing, {
    onSuccess(listing) {
      showListing(listing);
      toast.success(t("Copied. Give it a name, a location and photos of its own."));
      nav.replace("ListingStep", { id: listing.id, step: "basics" });
    },
  });
  const originals = (useOwnListings().data?.items ?? [])
    .filter(({ status, role = "owner" }) => status !== "draft" && may(role, "copy_listing"))
    .slice(-mostOriginals);
  if (originals.length === 0) return null;
  return (
    <Card tone="success" gap={1}>
      <Text variant="strong">{t("Start from a copy")}</Text>
      <Text variant="small">{t("It brings the prices, seasons, rules, slots and add-ons.")}</Text>
      <Row wrap style={{ columnGap: space(2) }}>
        {originals.map(({ id, name }) => (
          <Chip
            key={id}
            icon={Copy}
            label={name}
            aria-label={t("Copy {name}", { name })}
            disabled={copy.isPending}
            style={{ maxWidth: "100%" }}
            onPress={() => copy.mutate({ params: { id } })}
          />
        ))}
      </Row>
    </Card>
  );
}
