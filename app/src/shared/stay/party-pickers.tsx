import { formatRupees } from "@amrai/core/money";
import { describeTimes, slotHours } from "@amrai/core/pages/farmhouse";
import { t } from "@amrai/core/translate";
import { slotOf, withSlot } from "./stay-choice";
import type { PickerProps } from "./stay-choice";
import { Button } from "../../ui/button";
import { ChipChoice } from "../../ui/chips";
import { Notice } from "../../ui/notice";
import { Stack } from "../../ui/stack";
import { Stepper } from "../../ui/stepper";
import { Text } from "../../ui/text";

const overnight = "overnight";

export function KindOfStay({ property, choice, onChange }: PickerProps) {
  const slot = slotOf(property, choice);
  const slots = property.slots.map(({ id, name }) => ({ value: id, label: name }));
  return (
    <Stack gap={1}>
      <ChipChoice
        label={t("Kind of stay")}
        options={[{ value: overnight, label: t("Overnight") }, ...slots]}
        value={slot?.id ?? overnight}
        onChange={(slotId) => onChange(withSlot(property, choice, slotId))}
      />
      <Text variant="small" color="muted">
        {slot ? slotHours(slot) : describeTimes(property)}
      </Text>
    </Stack>
  );
}

export function PartyTooLarge({ property, choice, onChange }: PickerProps) {
  const slot = slotOf(property, choice);
  const guests = (slot ?? property).maxGuests;
  if (choice.guests <= guests) return null;
  const visitors = choice.guests - guests + (choice.visitors ?? 0);
  const sizes = { most: guests, count: choice.guests };
  const message = slot
    ? t("{slot} has room for {most}, and there are {count} of you.", { ...sizes, slot: slot.name })
    : t("This place sleeps {most}, and there are {count} of you.", sizes);
  return (
    <Notice tone="warning" message={message}>
      {!slot && visitors <= property.maxVisitors && (
        <Button
          small
          variant="link"
          label={t("{guests} overnight, {visitors} for the day", { guests, visitors })}
          onPress={() => onChange({ guests, visitors })}
        />
      )}
      <Button
        small
        variant="link"
        label={t("Book for {guests}", { guests })}
        onPress={() => onChange({ guests })}
      />
    </Notice>
  );
}

interface GuestSteppersProps extends PickerProps {
  /** The party can't be made smaller than this. */
  least?: { guests: number; visitors?: number };
}

export function GuestSteppers({ property, choice, onChange, least }: GuestSteppersProps) {
  const slot = slotOf(property, choice);
  const { baseGuests, maxGuests } = slot ?? property;
  const { extraGuestFee, maxVisitors, visitorFee } = property;
  const fee = { amount: formatRupees(extraGuestFee), included: baseGuests };
  const extra = slot
    ? t("{amount} for each after the first {included}", fee)
    : t("{amount} a night for each after the first {included}", fee);
  const upTo = t("Up to {most}|of guests", { most: maxGuests });
  const hasExtra = extraGuestFee > 0 && baseGuests < maxGuests;
  return (
    <Stack>
      <Stepper
        label={t("Guests")}
        hint={hasExtra ? `${upTo}\n${extra}` : upTo}
        min={least?.guests ?? 1}
        max={maxGuests}
        value={choice.guests}
        onChange={(guests) => onChange({ guests })}
      />
      {!slot && (maxVisitors > 0 || Boolean(choice.visitors)) && (
        <Stepper
          label={t("Day visitors")}
          hint={
            visitorFee
              ? t("Up to {most} who don't stay over, {amount} each", {
                  most: maxVisitors,
                  amount: formatRupees(visitorFee),
                })
              : t("Up to {most} who don't stay over, free", { most: maxVisitors })
          }
          min={least?.visitors}
          max={maxVisitors}
          value={choice.visitors ?? 0}
          onChange={(visitors) => onChange({ visitors: visitors || undefined })}
        />
      )}
    </Stack>
  );
}
