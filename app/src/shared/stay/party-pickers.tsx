import { formatRupees } from "@amrai/core/money";
import { slotHours } from "@amrai/core/pages/farmhouse";
import type { StayTimes } from "@amrai/core/stay";
import { formatTime } from "@amrai/core/wording";
import { slotOf, withSlot } from "./stay-choice";
import type { PickerProps } from "./stay-choice";
import { Button } from "../../ui/button";
import { ChipChoice } from "../../ui/chips";
import { Notice } from "../../ui/notice";
import { Stack } from "../../ui/stack";
import { Stepper } from "../../ui/stepper";
import { Text } from "../../ui/text";

const overnight = "overnight";
const overnightHours = ({ checkInTime, checkOutTime }: StayTimes) =>
  `Check in from ${formatTime(checkInTime)}, and out by ${formatTime(checkOutTime)}`;

export function KindOfStay({ property, choice, onChange }: PickerProps) {
  const slot = slotOf(property, choice);
  const slots = property.slots.map(({ id, name }) => ({ value: id, label: name }));
  return (
    <Stack gap={1}>
      <ChipChoice
        label="Kind of stay"
        options={[{ value: overnight, label: "Overnight" }, ...slots]}
        value={slot?.id ?? overnight}
        onChange={(slotId) => onChange(withSlot(property, choice, slotId))}
      />
      <Text variant="small" color="muted">
        {slot ? slotHours(slot) : overnightHours(property)}
      </Text>
    </Stack>
  );
}

export function PartyTooLarge({ property, choice, onChange }: PickerProps) {
  const slot = slotOf(property, choice);
  const guests = (slot ?? property).maxGuests;
  if (choice.guests <= guests) return null;
  const visitors = choice.guests - guests + (choice.visitors ?? 0);
  const room = slot ? `${slot.name} has room for ${guests}` : `This place sleeps ${guests}`;
  return (
    <Notice tone="warning" message={`${room}, and there are ${choice.guests} of you.`}>
      {!slot && visitors <= property.maxVisitors && (
        <Button
          small
          variant="link"
          label={`${guests} overnight, ${visitors} for the day`}
          onPress={() => onChange({ guests, visitors })}
        />
      )}
      <Button
        small
        variant="link"
        label={`Book for ${guests}`}
        onPress={() => onChange({ guests })}
      />
    </Notice>
  );
}

interface PartyProps extends PickerProps {
  /** The party can't be made smaller than this. */
  least?: { guests: number; visitors?: number };
}

export function Party({ property, choice, onChange, least }: PartyProps) {
  const slot = slotOf(property, choice);
  const { baseGuests, maxGuests } = slot ?? property;
  const { extraGuestFee, maxVisitors, visitorFee } = property;
  const extra = `${formatRupees(extraGuestFee)}${slot ? "" : " a night"} for each after the first ${baseGuests}`;
  const hasExtra = extraGuestFee > 0 && baseGuests < maxGuests;
  return (
    <Stack>
      <Stepper
        label="Guests"
        hint={hasExtra ? `Up to ${maxGuests}\n${extra}` : `Up to ${maxGuests}`}
        min={least?.guests ?? 1}
        max={maxGuests}
        value={choice.guests}
        onChange={(guests) => onChange({ guests })}
      />
      {!slot && (maxVisitors > 0 || Boolean(choice.visitors)) && (
        <Stepper
          label="Day visitors"
          hint={`Up to ${maxVisitors} who don't stay over, ${visitorFee ? `${formatRupees(visitorFee)} each` : "free"}`}
          min={least?.visitors}
          max={maxVisitors}
          value={choice.visitors ?? 0}
          onChange={(visitors) => onChange({ visitors: visitors || undefined })}
        />
      )}
    </Stack>
  );
}
