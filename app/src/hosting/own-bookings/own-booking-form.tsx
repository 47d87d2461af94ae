import type { HostCalendar } from "@amrai/core/contract/calendar";
import { recordOwnBooking } from "@amrai/core/contract/own-bookings";
import type { OwnBookingDetails } from "@amrai/core/contract/own-bookings";
import { addDays } from "@amrai/core/dates";
import type { IsoDate } from "@amrai/core/dates";
import { t } from "@amrai/core/translate";
import { useState } from "react";
import { useWatch } from "react-hook-form";
import { ChipChoice } from "../../ui/chips";
import { DateField } from "../../ui/forms/date-field";
import { Field } from "../../ui/forms/field";
import { RupeeField } from "../../ui/forms/rupee-field";
import { SubmitButton } from "../../ui/forms/submit-button";
import { TextField } from "../../ui/forms/text-field";
import { useForm } from "../../ui/forms/use-form";
import { QueryScreen } from "../../ui/query-screen";
import { Screen } from "../../ui/screen";
import { Row, Stack } from "../../ui/stack";
import { Text } from "../../ui/text";
import { describeNights } from "../calendar/describe-nights";
import { useHostCalendar } from "../calendar/queries";

interface OwnBookingFormProps {
  title: string;
  propertyId: string;
  defaults: Partial<OwnBookingDetails>;
  draft: string;
  onSubmit: (details: OwnBookingDetails, edits: Partial<OwnBookingDetails>) => Promise<unknown>;
}

export function OwnBookingForm(props: OwnBookingFormProps) {
  return (
    <QueryScreen title={props.title} width="narrow" query={useHostCalendar(props.propertyId)}>
      {(calendar) => <Fields {...props} calendar={calendar} />}
    </QueryScreen>
  );
}

function Fields({ title, calendar, ...options }: OwnBookingFormProps & { calendar: HostCalendar }) {
  const form = useForm(recordOwnBooking.body, {
    ...options,
    together: ["checkIn", "checkOut", "slotId"],
  });
  const { checkIn, slotId } = useWatch({ control: form.control });
  const [month, onShowMonth] = useState<IsoDate>();
  const shown = useHostCalendar(options.propertyId, month).data;
  const picker = { form, looks: shown && describeNights(shown), onShowMonth };
  const kinds = [
    { value: "", label: t("Overnight") },
    ...calendar.slots.map(({ id, name }) => ({ value: id, label: name })),
  ];
  return (
    <Screen
      title={title}
      subtitle={calendar.name}
      width="narrow"
      footer={<SubmitButton form={form} label={t("Save booking")} />}
    >
      <Stack gap={4}>
        <Text variant="small" color="muted">
          {t(
            "For a booking that you took by phone or WhatsApp. The guest pays you directly, and Amrai takes no fee.",
          )}
        </Text>
        {(kinds.length > 1 || Boolean(slotId)) && (
          <Field form={form} name="slotId">
            {({ value = "", onChange }) => (
              <ChipChoice
                label={t("Kind of stay")}
                options={kinds}
                value={value}
                onChange={(kind) => {
                  onChange(kind);
                  form.clearErrors("checkOut");
                }}
              />
            )}
          </Field>
        )}
        <Row gap={3}>
          <DateField flex {...picker} name="checkIn" label={slotId ? t("Date") : t("Check-in")} />
          {!slotId && (
            <DateField
              flex
              {...picker}
              name="checkOut"
              label={t("Check-out")}
              min={checkIn && addDays(checkIn, 1)}
            />
          )}
        </Row>
        <TextField
          form={form}
          name="guestName"
          kind="name"
          autoComplete="off"
          label={t("Guest's name")}
        />
        <TextField
          form={form}
          name="guestPhone"
          kind="phone"
          autoComplete="off"
          label={t("Phone (optional)")}
        />
        <Row gap={3}>
          <RupeeField flex form={form} name="amount" label={t("Total amount")} />
          <RupeeField flex form={form} name="advance" label={t("Advance paid")} placeholder="0" />
        </Row>
        <RupeeField
          form={form}
          name="deposit"
          label={t("Deposit to take (optional)")}
          hint={t("Your caretaker sees it on Today.")}
        />
        <TextField form={form} name="note" label={t("Note (optional)")} multiline />
      </Stack>
    </Screen>
  );
}
