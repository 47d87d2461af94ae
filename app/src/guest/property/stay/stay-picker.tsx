import { describeDiscounts } from "../../../shared/stay/describe-stay";
import { KindOfStay, Party, PartyTooLarge } from "../../../shared/stay/party-pickers";
import type { StayPickerProps } from "../../../shared/stay/stay-choice";
import { Divider } from "../../../ui/divider";
import { Stack } from "../../../ui/stack";
import { Text } from "../../../ui/text";
import { StayCalendar } from "./stay-calendar";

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
