import type { ThreadSummary } from "@amrai/core/contract/messages";
import { addDays, dateInIndia, timeInIndia } from "@amrai/core/dates";
import type { IsoDate } from "@amrai/core/dates";
import { statusNames } from "@amrai/core/lifecycle";
import { threadEventNames } from "@amrai/core/messages";
import { t } from "@amrai/core/translate";
import { formatTime } from "@amrai/core/wording";
import Headset from "lucide-react-native/icons/headset";
import { StyleSheet, View } from "react-native";
import { useNav } from "../../navigation/use-nav";
import { bookingInView, subjectOf, titleOf } from "../../shared/messages/wording";
import { describeDates } from "../../shared/stay/describe-stay";
import { Avatar } from "../../ui/avatar";
import { formatDay } from "../../ui/dates";
import { IconBadge } from "../../ui/icon";
import { Photo } from "../../ui/photo";
import { CountBadge } from "../../ui/pill";
import { Row, Stack } from "../../ui/stack";
import { Text } from "../../ui/text";
import { radius, space, useColors } from "../../ui/theme";
import { Touchable } from "../../ui/touchable";

const pictureSize = 60;

export function ThreadRow({ thread, today }: { thread: ThreadSummary; today: IsoDate }) {
  const nav = useNav();
  const colors = useColors();
  const { id, property, unread, last } = thread;
  const [title, subject, preview] = [titleOf(thread), subjectOf(thread), previewOf(last)];
  const when = describeWhen(new Date(last.createdAt), today);
  return (
    <Touchable
      aria-label={[
        unread > 0 && t("{count} unread", { count: unread }),
        title,
        subject,
        preview,
        when,
      ]
        .filter(Boolean)
        .join(", ")}
      onPress={() => nav.go("Thread", { id })}
      style={styles.row}
    >
      {property ? (
        <View>
          <Photo photo={property.cover} size="thumb" style={styles.photo} />
          <View style={[styles.face, { borderColor: colors.background }]}>
            <Avatar name={thread.withName} size={28} />
          </View>
        </View>
      ) : (
        <IconBadge icon={Headset} size={pictureSize} />
      )}
      <Stack flex>
        <Row gap={2}>
          <Text flex weight={unread > 0 ? "bold" : "medium"} numberOfLines={1}>
            {property ? `${title} · ${property.name}` : title}
          </Text>
          <Text variant="caption" color={unread > 0 ? "accent" : "muted"} style={styles.when}>
            {when}
          </Text>
        </Row>
        <Row gap={2}>
          <Text
            flex
            variant="label"
            weight={unread > 0 ? "medium" : "regular"}
            color={unread > 0 ? "text" : "muted"}
            numberOfLines={1}
          >
            {preview}
          </Text>
          <CountBadge count={unread} />
        </Row>
        <Text variant="small" color="muted" numberOfLines={1}>
          {statusLine(thread)}
        </Text>
      </Stack>
    </Touchable>
  );
}

function previewOf({ mine, text, event, isOffer }: ThreadSummary["last"]) {
  if (event) return threadEventNames[event];
  if (isOffer) return mine ? t("You sent an offer") : t("Sent an offer");
  if (!text) return mine ? t("You sent a photo") : t("Sent a photo");
  const line = text.replace(/\s+/g, " ");
  return mine ? t("You: {text}", { text: line }) : line;
}

function statusLine(thread: ThreadSummary) {
  const { problem, stay } = thread;
  if (problem)
    return [
      problem.closedAt ? t("Closed|of a problem") : t("Open|of a problem"),
      subjectOf(thread),
    ].join(" · ");
  const booking = bookingInView(thread);
  if (booking) return `${statusNames[booking.status]} · ${describeDates(booking)}`;
  return stay?.checkIn
    ? `${t("Enquiry")} · ${describeDates({ ...stay, checkIn: stay.checkIn })}`
    : t("Enquiry");
}

function describeWhen(at: Date, today: IsoDate) {
  const day = dateInIndia(at);
  if (day === today) return formatTime(timeInIndia(at));
  return day === addDays(today, -1) ? t("Yesterday") : formatDay(day);
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: space(4.5), paddingVertical: space(2) },
  photo: { width: pictureSize, height: pictureSize, borderRadius: radius.medium },
  face: { position: "absolute", right: -8, bottom: -8, borderWidth: 2, borderRadius: radius.round },
  when: { flexShrink: 0 },
});
