import { maxBedrooms, searchSchema } from "@amrai/core/contract/search";
import type { Search } from "@amrai/core/contract/search";
import { amenityNames, propertyTypeNames } from "@amrai/core/listing";
import { occasionNames } from "@amrai/core/occasions";
import { partyNeedNames } from "@amrai/core/search";
import { t, translated } from "@amrai/core/translate";
import { formatTime } from "@amrai/core/wording";
import Zap from "lucide-react-native/icons/zap";
import { Button } from "../../ui/button";
import { ChipChoice, ChipChoices } from "../../ui/chips";
import { choicesOf } from "../../ui/choice";
import type { ChoicesProps } from "../../ui/choice";
import { Divided } from "../../ui/divider";
import { writeDraft } from "../../ui/forms/drafts";
import { Field } from "../../ui/forms/field";
import { RupeeField } from "../../ui/forms/rupee-field";
import { SubmitButton } from "../../ui/forms/submit-button";
import { useForm } from "../../ui/forms/use-form";
import type { Form } from "../../ui/forms/use-form";
import { Section } from "../../ui/section";
import { Sheet } from "../../ui/sheet";
import { Row } from "../../ui/stack";
import { Stepper } from "../../ui/stepper";
import { Switch } from "../../ui/toggles";
import { noFilters } from "./search-in-link";
import type { SearchProps } from "./search-in-link";

const musicTimes = translated(() =>
  ["22:00", "23:00", "00:00", "02:00"].map((value) => ({
    value,
    label: formatTime(value),
  })),
);

export function FilterSheet({ search, onChange, onClose }: SearchProps & { onClose: () => void }) {
  // Named for the search, so that an old draft never undoes a later change to it.
  const draft = `filters:${JSON.stringify(search)}`;
  const apply = (chosen?: Search) => {
    writeDraft(draft, undefined);
    onChange({ ...noFilters, ...chosen });
    onClose();
  };
  const form = useForm(searchSchema, {
    defaults: search,
    draft,
    resumesSilently: true,
    onSubmit: apply,
  });
  const footer = (
    <Row gap={4}>
      <Button variant="quiet" label={t("Clear all")} onPress={() => apply()} />
      <SubmitButton flex form={form} label={t("Show places")} />
    </Row>
  );
  return (
    <Sheet open tall title={t("Filters")} {...{ onClose, footer }}>
      <Divided gap={4}>
        <PriceFilters {...{ form, search }} />
        <PartyFilters form={form} />
        <HouseFilters form={form} />
        <Section title={t("Amenities")} gap={1}>
          <Field form={form} name="amenities">
            {(field) => (
              <ChipChoices label={t("Amenities")} options={choicesOf(amenityNames)} {...field} />
            )}
          </Field>
        </Section>
      </Divided>
    </Sheet>
  );
}

function PriceFilters({ form, search }: { form: Form<Search>; search: Search }) {
  const hasDates = search.checkIn ?? search.weekendsIn;
  return (
    <Section
      title={search.kind === "day" ? t("Price for a slot") : t("Price for a night")}
      hint={
        hasDates ? t("For your whole group, fees included.") : t("Add dates to include all fees.")
      }
    >
      <Row gap={3}>
        <RupeeField flex form={form} name="minPrice" label={t("Minimum")} placeholder={t("Any")} />
        <RupeeField flex form={form} name="maxPrice" label={t("Maximum")} placeholder={t("Any")} />
      </Row>
      <Field form={form} name="instantBook">
        {({ value = false, onChange }) => (
          <Switch
            icon={Zap}
            label={t("Instant book only")}
            hint={t("No waiting for the owner")}
            {...{ value, onChange }}
          />
        )}
      </Field>
    </Section>
  );
}

function PartyFilters({ form }: { form: Form<Search> }) {
  return (
    <Section title={t("Celebrations")} hint={t("Only places whose owners welcome it.")}>
      <Field form={form} name="occasion" label={t("Occasion")}>
        {(field) => (
          <OneOrAny label={t("Occasion")} options={choicesOf(occasionNames)} {...field} />
        )}
      </Field>
      <Field form={form} name="partyNeeds" label={t("House rules")}>
        {(field) => (
          <ChipChoices label={t("House rules")} options={choicesOf(partyNeedNames)} {...field} />
        )}
      </Field>
      <Field form={form} name="musicUntil" label={t("Music until at least")}>
        {(field) => <OneOrAny label={t("Music until at least")} options={musicTimes} {...field} />}
      </Field>
    </Section>
  );
}

function HouseFilters({ form }: { form: Form<Search> }) {
  return (
    <Section title={t("The house")} gap={1}>
      <Field form={form} name="types">
        {(field) => (
          <ChipChoices label={t("Type")} options={choicesOf(propertyTypeNames)} {...field} />
        )}
      </Field>
      <Field form={form} name="bedrooms">
        {({ value = 0, onChange }) => (
          <Stepper
            label={t("Bedrooms")}
            hint={t("At least")}
            max={maxBedrooms}
            {...{ value, onChange }}
          />
        )}
      </Field>
    </Section>
  );
}

/** "Any" is held as blank text, which the schema reads as not given. */
function OneOrAny<T extends string>({ options, value, ...choice }: ChoicesProps<T>) {
  const any = { value: "" as T, label: t("Any") };
  return <ChipChoice {...choice} options={[any, ...options]} value={value ?? any.value} />;
}
