import type { Listing } from "@amrai/core/contract/listings";
import { stepFields } from "@amrai/core/listing-fields";
import { formatPhone } from "@amrai/core/phone";
import { object } from "@amrai/core/schema";
import type { Infer } from "@amrai/core/schema";
import { stateCentres } from "@amrai/core/states";
import { t } from "@amrai/core/translate";
import { useWatch } from "react-hook-form";
import { useUser } from "../../../api/session";
import { StateField } from "../../../shared/state-field";
import { TextField } from "../../../ui/forms/text-field";
import { useField } from "../../../ui/forms/use-field";
import type { Form } from "../../../ui/forms/use-form";
import { Section } from "../../../ui/section";
import { Row, Stack } from "../../../ui/stack";
import { DistrictSuggestions } from "./district-suggestions";
import { FormStep } from "./form-step";
import { PinMap } from "./pin-map";

const schema = object(stepFields.location);
export function LocationStep({ listing }: { listing: Listing }) {
  const { address, town, district, state, pin, lat, lng, directions } = listing;
  const ownPhone = useUser()?.phone ?? "";
  const contactPhone = formatPhone(listing.contactPhone || ownPhone);
  return (
    <FormStep
      step="location"
      {...{ listing, schema }}
      defaults={{ address, town, district, state, pin, lat, lng, directions, contactPhone }}
      together={["lat", "lng"]}
      question={t("Where is it?")}
      advice={t("Guests see only the town and a rough area until their booking is confirmed.")}
    >
      {(form) => (
        <>
          <TextField
            form={form}
            name="address"
            label={t("Street address")}
            autoComplete="street-address"
          />
          <TextField form={form} name="town" label={t("Town or village")} autoCapitalize="words" />
          <Row gap={3} align="flex-start">
            <Stack style={{ width: "35%" }}>
              <TextField form={form} name="pin" kind="digits" label={t("PIN code")} />
            </Stack>
            <TextField
              flex
              form={form}
              name="district"
              label={t("District")}
              autoCapitalize="words"
            />
          </Row>
          <Suggestions form={form} />
          <StateField form={form} name="state" />
          <PinField form={form} />
          <Section
            title={t("For arriving guests")}
            hint={t("You can change these at any time, without a review.")}
            gap={4}
          >
            <TextField
              form={form}
              name="contactPhone"
              kind="phone"
              label={t("Contact phone")}
              hint={t("Yours, or your caretaker's.")}
            />
            <TextField
              form={form}
              name="directions"
              label={t("Directions (optional)")}
              hint={t("The last few turns, where maps go wrong.")}
              multiline
            />
          </Section>
        </>
      )}
    </FormStep>
  );
}

function Suggestions({ form }: { form: Form<Infer<typeof schema>> }) {
  const [pin, district, state] = useWatch({
    control: form.control,
    name: ["pin", "district", "state"],
  });
  if (!form.isEdited("pin")) return null;
  return (
    <DistrictSuggestions
      {...{ pin, district, state }}
      onChoose={(place) => {
        form.setValue("district", place.district, { shouldValidate: true });
        form.setValue("state", place.state, { shouldValidate: true });
      }}
    />
  );
}

/** Text that is no position is held in place of one, so that the schema refuses it. */
function PinField({ form }: { form: Form<Infer<typeof schema>> }) {
  const state = useWatch({ control: form.control, name: "state" });
  const lat = useField({ form, name: "lat" });
  const lng = useField({ form, name: "lng" });
  const held: unknown = lat.value;
  const pin = lat.value ? { lat: lat.value, lng: lng.value } : "";
  return (
    <PinMap
      ref={lat.ref}
      region={stateCentres[state]}
      value={typeof held === "string" ? held : pin}
      error={lat.error ?? lng.error}
      onChange={(value) => {
        lat.onChange(typeof value === "string" ? value : value.lat);
        lng.onChange(typeof value === "string" ? "" : value.lng);
      }}
    />
  );
}
