import { addDays } from "@amrai/core/dates";
import { formatRupees } from "@amrai/core/money";
import { calendarDaysAhead } from "@amrai/core/nights";
import { slotHours } from "@amrai/core/pages/farmhouse";
import type { Season } from "@amrai/core/seasons";
import { maxNights } from "@amrai/core/stay";
import { t } from "@amrai/core/translate";
import { useWatch } from "react-hook-form";
import { useToday } from "../../../api/server-clock";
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
import type { ItemFieldsProps } from "../item-sheet";

export function SeasonFields({ form, listing }: ItemFieldsProps<Season>) {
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

function NightFields({ form, listing }: ItemFieldsProps<Season>) {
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
