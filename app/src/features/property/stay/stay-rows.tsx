import type { Property } from "@amrai/core/contract/property-page";
import CalendarDays from "lucide-react-native/icons/calendar-days";
import Users from "lucide-react-native/icons/users";
import { ListRow } from "../../../ui/list-row";
import { Stack } from "../../../ui/stack";
import { Text } from "../../../ui/text";
import { describeDates, describeParty } from "../describe-stay";
import { requestOf, slotHours, slotOf } from "./stay-choice";
import type { StayChoice } from "./stay-choice";

/** What is chosen, as rows that lead to changing it. */
export function StayRows(props: { property: Property; choice: StayChoice; onPress: () => void }) {
  const { property, choice, onPress } = props;
  const request = requestOf(choice);
  const slot = slotOf(property, choice);
  const trailing = (
    <Text variant="label" color="primary" style={{ textDecorationLine: "underline" }}>
      Change
    </Text>
  );
  return (
    <Stack>
      <ListRow
        icon={CalendarDays}
        title={request ? describeDates(request) : "Choose dates"}
        subtitle={slot && `${slot.name}, ${slotHours(slot)}`}
        trailing={request && trailing}
        onPress={onPress}
      />
      <ListRow icon={Users} title={describeParty(choice)} {...{ trailing, onPress }} />
    </Stack>
  );
}
