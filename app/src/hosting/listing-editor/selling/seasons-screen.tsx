import { maxSeasons, season } from "@amrai/core/contract/calendar";
import type { Listing } from "@amrai/core/contract/listings";
import { addDays } from "@amrai/core/dates";
import { formatRupees } from "@amrai/core/money";
import { calendarDaysAhead } from "@amrai/core/nights";
import { slotHours } from "@amrai/core/pages/farmhouse";
import type { Season } from "@amrai/core/seasons";
import { maxNights } from "@amrai/core/stay";
import { t, translated } from "@amrai/core/translate";
import { useWatch } from "react-hook-form";
import { serverToday, useToday } from "../../../api/server-clock";
import { nightsLabel } from "../../../ui/dates";
import { Divided } from "../../../ui/divider";
import { DateField } from "../../../ui/forms/date-field";
import { Field } from "../../../ui/forms/field";
import { RupeeField } from "../../../ui/forms/rupee-field";
import { TextField } from "../../../ui/forms/text-field";
import { Row, Stack } from "../../../ui/stack";
import { Text } from "../../../ui/text";
import { Switch } from "../../../ui/toggles";
import { WhatPricesGive } from "../../tax/you-get";
import { CountField } from "../count-field";
import { ItemListScreen } from "../item-list";
import type { ItemKind } from "../item-list";
import type { FieldsProps } from "../settings-screen";

const kind: ItemKind<Season> = translated(() => ({
  title: t("Seasons"),
  code: "season",
  words: {
    none: t("No seasons yet"),
    add: t("New season"),
    edit: t("Edit season"),
    remove: t("Remove this season"),
    askToRemove: t("Remove this season?"),
  },
  drawing: "calendar",
  explanation: t(
    "Price or close your nights and slots together, and ask for a longer stay. Bookings already made stand.",
  ),
  afterRemoval: t("Its dates go back to your usual prices and rules."),
  most: maxSeasons,
  blank: { minNights: 1, closed: false },
  suggestions: [
    { name: t("Diwali"), minNights: 2 },
    { name: t("New Year"), minNights: 2 },
    { name: t("Summer holidays") },
    { name: t("Monsoon break"), closed: true },
  ],
  describe,
  toForm: (item, { slots }) => ({
    ...item,
    slots: slots.map(
      ({ id }) =>
        item.slots?.find((slot) => slot.id === id) ?? { id, closed: item.closed ?? false },
    ),
  }),
  itemsOf: ({ seasons }) => seasons,
  asEdit: (seasons) => ({ seasons }),
  schema: season,
  Fields: SeasonFields,
}));

export const SeasonsScreen = ({ id }: { id: string }) => <ItemListScreen {...{ id, kind }} />;

function describe(item: Season, listing: Listing) {
  const { price, weekendPrice, minNights, closed } = item;
  const nights = closed
    ? [t("Nights closed")]
    : [
        price && t("{amount} a night", { amount: formatRupees(price) }),
        weekendPrice && t("{amount} at weekends", { amount: formatRupees(weekendPrice) }),
        minNights > 1 && t("At least {count} nights", { count: minNights }),
      ];
  const slots = listing.slots.map(({ id, name }) => {
    const terms = item.slots.find((slot) => slot.id === id);
    if (terms?.closed ?? closed) return t("{name} closed", { name });
    return terms?.price && `${name} ${formatRupees(terms.price)}`;
  });
  const dates = [nightsLabel(item), item.to < serverToday() && t("Ended")];
  return [dates, nights, slots]
    .map((parts) => parts.filter(Boolean).join(" · "))
    .filter(Boolean)
    .join("\n");
}

function SeasonFields({ form, listing }: FieldsProps<Season>) {
  const today = useToday();
  const max = addDays(today, calendarDaysAhead);
  const { from, slots } = useWatch({ control: form.control });
  return (
    <>
      <TextField form={form} name="name" label={t("Name")} autoCapitalize="words" />
      <Row gap={3}>
        <DateField flex form={form} name="from" label={t("First night")} min={today} max={max} />
        <DateField
          flex
          form={form}
          name="to"
          label={t("Last night|of a season")}
          min={from && from > today ? from : today}
          max={max}
        />
      </Row>
      <Divided gap={3}>
        <NightFields {...{ form, listing }} />
        {listing.slots.map((slot) => {
          const index = slots?.findIndex(({ id }) => id === slot.id) ?? -1;
          if (index < 0) return null;
          return (
            <Stack key={slot.id} gap={1}>
              <Field form={form} name={`slots.${index}.closed`}>
                {({ value, onChange }) => (
                  <Switch
                    label={t("Sell {name}", { name: slot.name })}
                    hint={slotHours(slot)}
                    value={!value}
                    onChange={(sells) => onChange(!sells)}
                  />
                )}
              </Field>
              {!slots?.[index]?.closed && (
                <RupeeField
                  form={form}
                  name={`slots.${index}.price`}
                  label={t("{name} price", { name: slot.name })}
                  hint={t("If empty, it rises in step with the night.")}
                />
              )}
            </Stack>
          );
        })}
      </Divided>
    </>
  );
}

function NightFields({ form, listing }: FieldsProps<Season>) {
  const { closed, price, weekendPrice } = useWatch({ control: form.control });
  return (
    <Stack gap={2}>
      <Field form={form} name="closed">
        {({ value, onChange }) => (
          <Switch
            label={t("Sell overnight stays")}
            value={!value}
            onChange={(sells) => onChange(!sells)}
          />
        )}
      </Field>
      {!closed && (
        <>
          <Row gap={3}>
            <RupeeField
              flex
              form={form}
              name="price"
              label={t("Price per night")}
              hint={t("Usually {amount}", { amount: formatRupees(listing.weekdayPrice) })}
            />
            <RupeeField
              flex
              form={form}
              name="weekendPrice"
              label={t("Weekend night")}
              hint={t("If it differs")}
            />
          </Row>
          <WhatPricesGive
            id={listing.id}
            prices={{
              [t("For one night, with cleaning")]: price,
              [t("For a weekend night, with cleaning")]: weekendPrice,
            }}
          />
          <Text variant="small" color="muted">
            {t("A night that you priced on the calendar keeps that price.")}
          </Text>
          <CountField
            form={form}
            name="minNights"
            label={t("Shortest stay")}
            hint={t("In nights")}
            min={1}
            max={maxNights}
          />
        </>
      )}
    </Stack>
  );
}
