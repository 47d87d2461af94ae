import type { Notification } from "@amrai/core/contract/notifications";
import { addDays, dateInIndia, minuteMs, timeInIndia } from "@amrai/core/dates";
import { t } from "@amrai/core/translate";
import { formatTime, keepDatesWhole } from "@amrai/core/wording";
import BadgeCheck from "lucide-react-native/icons/badge-check";
import Bell from "lucide-react-native/icons/bell";
import CalendarCheck from "lucide-react-native/icons/calendar-check";
import CalendarX from "lucide-react-native/icons/calendar-x";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import Hourglass from "lucide-react-native/icons/hourglass";
import IndianRupee from "lucide-react-native/icons/indian-rupee";
import LifeBuoy from "lucide-react-native/icons/life-buoy";
import Star from "lucide-react-native/icons/star";
import { StyleSheet, View } from "react-native";
import { Card } from "../../ui/card";
import { formatDay } from "../../ui/dates";
import { IconBadge } from "../../ui/icon";
import type { Glyph } from "../../ui/icon";
import { Row, Stack } from "../../ui/stack";
import { Text } from "../../ui/text";
import { radius, useColors } from "../../ui/theme";
import type { Tone } from "../../ui/theme";

interface NotificationRowProps {
  notification: Notification;
  now: Date;
  onPress: () => void;
}

export function NotificationRow({ notification, now, onPress }: NotificationRowProps) {
  const { type, title, body, read, createdAt } = notification;
  const colors = useColors();
  const { icon, tone } = looks.find(({ types }) => types.test(type)) ?? plainLook;
  const when = describeAge(new Date(createdAt), now);
  return (
    <Card
      aria-label={`${read ? title : t("Unread: {title}", { title })}. ${body} ${when}`}
      onPress={onPress}
      style={read && styles.read}
    >
      <Row gap={3} align="flex-start">
        <IconBadge icon={icon} tone={tone} />
        <Stack flex gap={0.5}>
          <Row gap={2} align="flex-start">
            <Text flex weight={read ? "medium" : "bold"}>
              {title}
            </Text>
            {!read && <View style={[styles.dot, { backgroundColor: colors.accent }]} />}
          </Row>
          <Text variant="small" color={read ? "muted" : "text"} numberOfLines={12}>
            {keepDatesWhole(body)}
          </Text>
          <Text variant="caption" color="muted">
            {when}
          </Text>
        </Stack>
      </Row>
    </Card>
  );
}

/** By the words in a type, so that one that a newer server adds still finds a look. */
const looks: { types: RegExp; icon: Glyph; tone: Tone }[] = [
  {
    types: /fail|clash|suspended|reversed|(kyc|listing)_rejected/,
    icon: CircleAlert,
    tone: "danger",
  },
  { types: /problem/, icon: LifeBuoy, tone: "info" },
  { types: /refund|payout|payment|deposit/, icon: IndianRupee, tone: "success" },
  { types: /cancelled|rejected|expired/, icon: CalendarX, tone: "neutral" },
  { types: /requested/, icon: Hourglass, tone: "warning" },
  { types: /confirmed/, icon: CalendarCheck, tone: "success" },
  { types: /approved|verified|reinstated/, icon: BadgeCheck, tone: "success" },
  { types: /review|completed/, icon: Star, tone: "accent" },
];
const plainLook = { icon: Bell, tone: "info" } as const;

function describeAge(at: Date, now: Date) {
  const minutes = Math.floor((now.getTime() - at.getTime()) / minuteMs);
  const [day, today] = [dateInIndia(at), dateInIndia(now)];
  if (minutes < 1) return t("Just now");
  if (minutes < 60) return t("{minutes} min ago", { minutes });
  if (day === today) return t("Today, {time}", { time: formatTime(timeInIndia(at)) });
  if (day === addDays(today, -1)) return t("Yesterday");
  return formatDay(day);
}

const styles = StyleSheet.create({
  read: { backgroundColor: "transparent" },
  dot: { width: 9, height: 9, marginTop: 7, borderRadius: radius.round },
});
