import { formatRupees } from "@amrai/core/money";
import type { StayTimes } from "@amrai/core/stay";
import { formatTime } from "@amrai/core/wording";
import { describeDiscounts } from "../../../shared/stay/describe-stay";
import { slotHours, slotOf, withSlot } from "../../../shared/stay/stay-choice";
import type { StayPickerProps } from "../../../shared/stay/stay-choice";
import { Button } from "../../../ui/button";
import { ChipChoice } from "../../../ui/chips";
import { Divider } from "../../../ui/divider";
import { Notice } from "../../../ui/notice";
import { Stack } from "../../../ui/stack";
import { Stepper } from "../../../ui/stepper";
import { Text } from "../../../ui/text";
import { StayCalendar } from "./stay-calendar";

const overnight = "overnight";
const overnightHours = ({ checkInTime, checkOutTime }: StayTimes) =>
  `Check in from ${formatTime(checkInTime)}, and out by ${formatTime(checkOutTime)}`;

/** The kind of stay, its dates and who is coming. */
export function StayPicker(props: StayPickerProps) {
  return (
    <Stack gap={2}>
      {props.property.slots.length > 0 && <KindOfStay {...props} />}
      <PartyTooLarge {...props} />
      <StayCalendar key={props.choice.slotId} {...props} />
      {!props.choice.slotId && props.property.discounts.length > 0 && (
        <Text variant="small" color="primary">
          {describeDiscounts(props.property.discounts)}
        </Text>
      )}
      <Divider />
      <Party {...props} />
    </Stack>
  );
}

function KindOfStay({ property, choice, onChange }: StayPickerProps) {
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

function PartyTooLarge({ property, choice, onChange }: StayPickerProps) {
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

function Party({ property, choice, onChange }: StayPickerProps) {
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
        min={1}
        max={maxGuests}
        value={choice.guests}
        onChange={(guests) => onChange({ guests })}
      />
      {!slot && (maxVisitors > 0 || choice.visitors !== undefined) && (
        <Stepper
          label="Day visitors"
          hint={`Up to ${maxVisitors} who don't stay over, ${visitorFee ? `${formatRupees(visitorFee)} each` : "free"}`}
          max={maxVisitors}
          value={choice.visitors ?? 0}
          onChange={(visitors) => onChange({ visitors: visitors || undefined })}
        />
      )}
    </Stack>
  );
}
