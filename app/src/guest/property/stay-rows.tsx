import type { Property } from "@amrai/core/contract/property-page";
import { slotHours } from "@amrai/core/pages/farmhouse";
import { t } from "@amrai/core/translate";
import CalendarDays from "lucide-react-native/icons/calendar-days";
import Users from "lucide-react-native/icons/users";
import type { StayChoice } from "../../navigation/params";
import { describeDates, describeParty } from "../../shared/stay/describe-stay";
import { requestOf, slotOf } from "../../shared/stay/stay-choice";
import { ListRow } from "../../ui/list-row";
import { Stack } from "../../ui/stack";
import { Text } from "../../ui/text";

/** What is chosen, as rows that lead to changing it if it can be changed. */
export function StayRows(props: { property: Property; choice: StayChoice; onPress?: () => void }) {
  const { property, choice, onPress } = props;
  const request = requestOf(choice);
  const slot = slotOf(property, choice);
  const trailing = onPress && (
    <Text variant="label" color="primary" style={{ textDecorationLine: "underline" }}>
      {t("Change|an action")}
    </Text>
  );
  return (
    <Stack>
      <ListRow
        icon={CalendarDays}
        title={request ? describeDates(request) : t("Choose dates")}
        subtitle={slot && `${slot.name}, ${slotHours(slot)}`}
        trailing={request && trailing}
        onPress={onPress}
      />
      <ListRow icon={Users} title={describeParty(choice)} {...{ trailing, onPress }} />
    </Stack>
  );
}
