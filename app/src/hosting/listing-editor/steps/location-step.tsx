import type { Listing } from "@amrai/core/contract/listings";
import { findDistricts } from "@amrai/core/contract/locations";
import { stepFields } from "@amrai/core/listing-fields";
import { formatPhone } from "@amrai/core/phone";
import { object } from "@amrai/core/schema";
import type { Infer } from "@amrai/core/schema";
import { stateCentres, stateName } from "@amrai/core/states";
import { t } from "@amrai/core/translate";
import { validate } from "@amrai/core/validate";
import { useEffect, useEffectEvent } from "react";
import { useWatch } from "react-hook-form";
import { useApiQuery } from "../../../api/queries";
import { useUser } from "../../../api/session";
import { StateField } from "../../../shared/state-field";
import { Chip } from "../../../ui/chips";
import { Labelled } from "../../../ui/forms/field";
import { TextField } from "../../../ui/forms/text-field";
import { useField } from "../../../ui/forms/use-field";
import type { Form } from "../../../ui/forms/use-form";
import { Section } from "../../../ui/section";
import { Row, Stack } from "../../../ui/stack";
import { space } from "../../../ui/theme";
import { FormStep } from "./form-step";
import { PinMap } from "./pin-map";

const schema = object(stepFields.location);
type LocationForm = Form<Infer<typeof schema>>;
type Place = Record<"district" | "state", string>;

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
          <DistrictSuggestions form={form} />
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

/** Text that can't be read as a position goes into `lat` as it is, so that the schema refuses it. */
function PinField({ form }: { form: LocationForm }) {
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

/** Where a PIN code has one district, it fills the empty fields. What was typed changes only by a tap. */
function DistrictSuggestions({ form }: { form: LocationForm }) {
  const [pin, district, state] = useWatch({
    control: form.control,
    name: ["pin", "district", "state"],
  });
  const typed = validate(stepFields.location.pin, pin);
  const input = !form.isEdited("pin") || typed.fields ? null : { query: { pin: typed.value } };
  const places = useApiQuery(findDistricts, input, { staleTime: Infinity }).data?.items;
  function choose(place: Place) {
    form.setValue("district", place.district, { shouldValidate: true });
    form.setValue("state", place.state, { shouldValidate: true });
  }

  const fillIn = useEffectEvent(([only, another]: Place[] = []) => {
    if (only && !another && !district && [only.state, ""].includes(state)) choose(only);
  });
  useEffect(() => fillIn(places), [places]);

  const isChosen = (place: Place) => place.district === district && place.state === state;
  if (!places?.length || places.some(isChosen)) return null;
  return (
    <Labelled label={t("This PIN code is in")}>
      <Row wrap style={{ columnGap: space(2) }}>
        {places.map((place) => {
          const label = `${place.district}, ${stateName(place.state)}`;
          return <Chip key={label} label={label} onPress={() => choose(place)} />;
        })}
      </Row>
    </Labelled>
  );
}
