import type { TripGroup } from "@amrai/core/contract/trip-pages";
import { formatRupees } from "@amrai/core/money";
import { t } from "@amrai/core/translate";
import MessageCircle from "lucide-react-native/icons/message-circle";
import { Button } from "../../../ui/button";
import { formatInstant } from "../../../ui/dates";
import { shareOnWhatsApp } from "../../../ui/share";

/** Writes a message that names who has yet to pay, for the organiser to send to their group. */
export function Reminder({ group }: { group: TripGroup }) {
  const { token, propertyName, cost } = group;
  const owing = group.friends.filter(({ due }) => due > 0);
  if (token === null || owing.length === 0) return null;
  const message = [
    cost?.balance
      ? t("Please pay your share for {place} by {time}, so that we keep the booking.", {
          place: propertyName,
          time: formatInstant(cost.balance.dueAt),
        })
      : t("Please pay your share for {place}.", { place: propertyName }),
    ...owing.map(({ name, due }) => `${name}: ${formatRupees(due)}`),
  ].join("\n");
  return (
    <Button
      variant="secondary"
      icon={MessageCircle}
      label={t("Remind them on WhatsApp")}
      onPress={() => shareOnWhatsApp({ message, path: `/trip-pages/${token}` })}
    />
  );
}
