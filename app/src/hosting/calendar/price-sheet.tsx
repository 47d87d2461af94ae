import { setNightPrices } from "@amrai/core/contract/calendar";
import type { HostCalendar } from "@amrai/core/contract/calendar";
import type { RequestOf } from "@amrai/core/contract/route";
import { daysBetween } from "@amrai/core/dates";
import { formatRupees } from "@amrai/core/money";
import type { Nights } from "@amrai/core/nights";
import { t, translated } from "@amrai/core/translate";
import { weekdayNames } from "@amrai/core/wording";
import { useEffect } from "react";
import { useWatch } from "react-hook-form";
import { useApiMutation } from "../../api/queries";
import { Button } from "../../ui/button";
import { ChipChoices } from "../../ui/chips";
import { nightsLabel } from "../../ui/dates";
import { writeDraft } from "../../ui/forms/drafts";
import { Field } from "../../ui/forms/field";
import { RupeeField } from "../../ui/forms/rupee-field";
import { SubmitButton } from "../../ui/forms/submit-button";
import { useForm } from "../../ui/forms/use-form";
import { Sheet } from "../../ui/sheet";
import { Text } from "../../ui/text";
import { WhatPricesGive } from "../tax/you-get";

const weekdays = translated(() => weekdayNames.map((label, value) => ({ label, value })));
const everyDay = [0, 1, 2, 3, 4, 5, 6];

interface PriceSheetProps {
  id: string;
  calendar: HostCalendar;
  nights: Nights;
  onClose: () => void;
  onDone: () => void;
}

export function PriceSheet({ id, calendar, nights, onClose, onDone }: PriceSheetProps) {
  const { form, clear, busy, skipBooked } = usePriceForm(id, nights, onDone);
  const chosen = calendar.nights.filter(({ date }) => nights.from <= date && date <= nights.to);
  const prices = chosen.map(({ price }) => price);
  const typed = useWatch({ control: form.control, name: "price" });
  const footer = (
    <>
      <SubmitButton
        {...{ form, busy }}
        label={skipBooked ? t("Change only the other nights") : t("Save price")}
        onPress={skipBooked ?? form.submit}
      />
      {chosen.some((night) => night.customPrice) && (
        <Button small variant="quietDanger" label={t("Remove custom prices")} onPress={clear} />
      )}
    </>
  );
  return (
    <Sheet open title={t("Set price")} {...{ onClose, footer }}>
      <Text>{nightsLabel(nights)}</Text>
      {daysBetween(nights.from, nights.to) >= weekdays.length && (
        <Field form={form} name="weekdays" label={t("On these nights")}>
          {({ value = everyDay, onChange }) => (
            <ChipChoices label={t("On these nights")} options={weekdays} {...{ value, onChange }} />
          )}
        </Field>
      )}
      <RupeeField
        form={form}
        name="price"
        label={t("Price per night")}
        hint={chosen.length > 0 ? describePrices(prices) : undefined}
        onSubmitEditing={form.submit}
      />
      <WhatPricesGive id={id} prices={{ [t("For one night, with cleaning")]: typed }} />
      {calendar.slots.length > 0 && (
        <Text variant="small" color="muted">
          {t("On a dearer night, your slots rise in proportion.")}
        </Text>
      )}
    </Sheet>
  );
}

function describePrices(prices: number[]) {
  const [least, most] = [formatRupees(Math.min(...prices)), formatRupees(Math.max(...prices))];
  return least === most
    ? t("Now {price}", { price: least })
    : t("Now {least} to {most}", { least, most });
}

type Prices = RequestOf<typeof setNightPrices>["body"];

/** Sets or clears the nights' price. Once the server has named booked ones, it offers `skipBooked`. */
function usePriceForm(id: string, nights: Nights, onDone: () => void) {
  const draft = `night-price:${id}:${nights.from}:${nights.to}`;
  const save = useApiMutation(setNightPrices, {
    onSuccess() {
      writeDraft(draft, undefined);
      onDone();
    },
  });
  const params = { id };
  const form = useForm(setNightPrices.body, {
    defaults: nights,
    draft,
    onSubmit: (body) => save.mutateAsync({ params, body }),
  });

  const { subscribe, clearErrors } = form;
  const { reset } = save;
  useEffect(() => {
    function forgetRefusal() {
      reset();
      clearErrors("root");
    }
    return subscribe({ formState: { values: true }, callback: forgetRefusal });
  }, [subscribe, clearErrors, reset]);

  /** Sends the form's values with some replaced, and leaves what was typed as it is. */
  function send(changes: Partial<Prices>) {
    form.clearErrors();
    const body = { ...form.getValues(), ...changes };
    save.mutate({ params, body }, { onError: ({ message }) => form.setError("root", { message }) });
  }

  async function clear() {
    if (await form.trigger(["from", "to"])) send({ price: null });
  }

  const refused = save.error?.code === "nights_booked" ? save.variables?.body : undefined;
  const skipBooked = () =>
    send({ skipBooked: true, ...(refused?.price === null && { price: null }) });
  return { form, clear, busy: save.isPending, skipBooked: refused && skipBooked };
}
