import type { Listing } from "@amrai/core/contract/listings";
import { maxPartySize } from "@amrai/core/contract/terms";
import { maxRooms, stepFields } from "@amrai/core/listing-fields";
import { object } from "@amrai/core/schema";
import { t } from "@amrai/core/translate";
import { Divided } from "../../../ui/divider";
import { CountField } from "../count-field";
import { FormStep } from "./form-step";

const schema = object(stepFields.rooms);

export function RoomsStep({ listing }: { listing: Listing }) {
  const { maxGuests, bedrooms, bathrooms } = listing;
  return (
    <FormStep
      step="rooms"
      {...{ listing, schema }}
      defaults={{ maxGuests: maxGuests || 8, bedrooms: bedrooms || 2, bathrooms: bathrooms || 2 }}
      question={t("How many can stay?")}
      advice={t(
        "Count those who can sleep here. Day visitors and parties have limits of their own.",
      )}
    >
      {(form) => (
        <Divided>
          <CountField
            form={form}
            name="maxGuests"
            label={t("Guests")}
            hint={t("Extra mattresses included")}
            min={1}
            max={maxPartySize}
          />
          <CountField form={form} name="bedrooms" label={t("Bedrooms")} min={1} max={maxRooms} />
          <CountField form={form} name="bathrooms" label={t("Bathrooms")} min={1} max={maxRooms} />
        </Divided>
      )}
    </FormStep>
  );
}
