import type { HostCalendar } from "@amrai/core/contract/calendar";
import { daysBetween } from "@amrai/core/dates";
import { formatRupees } from "@amrai/core/money";
import type { Nights } from "@amrai/core/nights";
import { weekdayNames } from "@amrai/core/wording";
import { useWatch } from "react-hook-form";
import { Button } from "../../ui/button";
import { ChipChoices } from "../../ui/chips";
import { nightsLabel } from "../../ui/dates";
import { Field } from "../../ui/forms/field";
import { RupeeField } from "../../ui/forms/rupee-field";
import { SubmitButton } from "../../ui/forms/submit-button";
import { Sheet } from "../../ui/sheet";
import { Text } from "../../ui/text";
import { WhatPricesGive } from "../tax/you-get";
import { usePriceForm } from "./use-price-form";

const weekdays = weekdayNames.map((label, value) => ({ label, value }));
const everyDay = weekdays.map(({ value }) => value);

interface PriceSheetProps {
  id: string;
  calendar: HostCalendar;
  nights: Nights;
  onClose: () => void;
  onDone: () => void;
}

export function PriceSheet({ id, calendar, nights, onClose, onDone }: PriceSheetProps) {
  const draft = `night-price:${id}:${nights.from}:${nights.to}`;
  const { form, clear, busy, skipBooked } = usePriceForm(id, { defaults: nights, draft, onDone });
  const chosen = calendar.nights.filter(({ date }) => nights.from <= date && date <= nights.to);
  const prices = chosen.map(({ price }) => price);
  const span = [...new Set([Math.min(...prices), Math.max(...prices)])].map(formatRupees);
  const typed = useWatch({ control: form.control, name: "price" });
  const footer = (
    <>
      <SubmitButton
        {...{ form, busy }}
        label={skipBooked ? "Change only the other nights" : "Save price"}
        onPress={skipBooked ?? form.submit}
      />
      {chosen.some((night) => night.customPrice) && (
        <Button small variant="quietDanger" label="Remove custom prices" onPress={clear} />
      )}
    </>
  );
  return (
    <Sheet open title="Set price" {...{ onClose, footer }}>
      <Text>{nightsLabel(nights)}</Text>
      {daysBetween(nights.from, nights.to) >= weekdays.length && (
        <Field form={form} name="weekdays" label="On these nights">
          {({ value = everyDay, onChange }) => (
            <ChipChoices label="On these nights" options={weekdays} {...{ value, onChange }} />
          )}
        </Field>
      )}
      <RupeeField
        form={form}
        name="price"
        label="Price per night"
        hint={chosen.length > 0 ? `Now ${span.join(" to ")}` : undefined}
        onSubmitEditing={form.submit}
      />
      <WhatPricesGive id={id} prices={{ "For one night, with cleaning": typed }} />
      {calendar.slots.length > 0 && (
        <Text variant="small" color="muted">
          On a dearer night, your slots rise in proportion.
        </Text>
      )}
    </Sheet>
  );
}
