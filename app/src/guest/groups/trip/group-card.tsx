import type { Booking } from "@amrai/core/contract/bookings";
import { t } from "@amrai/core/translate";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import Users from "lucide-react-native/icons/users";
import { useNav } from "../../../navigation/use-nav";
import { Card } from "../../../ui/card";
import { Icon, IconBadge } from "../../../ui/icon";
import { Row, Stack } from "../../../ui/stack";
import { Text } from "../../../ui/text";
import { useGroup } from "../queries";

/** Leads from a trip to its group. An ended trip keeps it only if it has a group, to settle up with. */
export function GroupCard({
  booking: { id, status, balance },
}: {
  booking: Pick<Booking, "id" | "status" | "balance">;
}) {
  const nav = useNav();
  const group = useGroup(id).data?.group;
  if (!group && status !== "confirmed") return null;
  return (
    <Card onPress={() => nav.go("TripGroup", { id })}>
      <Row gap={3}>
        <IconBadge icon={Users} tone="accent" />
        <Stack flex>
          <Text variant="strong">{group ? t("Your group") : t("Invite your group")}</Text>
          <Text variant="small" color="muted">
            {group
              ? t("{coming} of {booked} said yes", {
                  coming: group.comingHeads,
                  booked: group.bookedHeads,
                })
              : balance
                ? t("One link, where friends pay their shares of the balance")
                : t("One link with directions, RSVPs and everyone's share")}
          </Text>
        </Stack>
        <Icon icon={ChevronRight} size={18} color="muted" />
      </Row>
    </Card>
  );
}
