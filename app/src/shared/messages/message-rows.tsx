import type { Message, Thread } from "@amrai/core/contract/messages";
import { addDays, dateInIndia, minuteMs, timeInIndia } from "@amrai/core/dates";
import { threadEventNames } from "@amrai/core/messages";
import { t } from "@amrai/core/translate";
import { formatTime } from "@amrai/core/wording";
import CalendarDays from "lucide-react-native/icons/calendar-days";
import Clock from "lucide-react-native/icons/clock";
import EyeOff from "lucide-react-native/icons/eye-off";
import Headset from "lucide-react-native/icons/headset";
import { memo } from "react";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useLanguage } from "../../api/language";
import { useOnline } from "../../api/online";
import { useToday } from "../../api/server-clock";
import { Avatar } from "../../ui/avatar";
import { Button } from "../../ui/button";
import { Column } from "../../ui/column";
import { formatDay } from "../../ui/dates";
import { Icon, IconBadge } from "../../ui/icon";
import type { Glyph } from "../../ui/icon";
import { Pill } from "../../ui/pill";
import { Row, Stack } from "../../ui/stack";
import { Text } from "../../ui/text";
import { radius, space, useColors } from "../../ui/theme";
import { Attachments } from "../attachments/attachments";
import { OfferCard } from "../offers/offer-card";
import { discardUnsent, sendAgain } from "./outbox";
import type { Unsent } from "./outbox";
import { describeAsked } from "./wording";

interface MessageRowProps {
  message: Message;
  previous: Message | undefined;
  reader: Thread["side"];
}

const avatarSize = 32;
const pauseMs = 10 * minuteMs;

export const MessageRow = memo(function MessageRow({ message, previous, reader }: MessageRowProps) {
  useLanguage();
  const { sender, mine, event, stay, offer } = message;
  const at = new Date(message.createdAt);
  const isNewDay = !previous || dateInIndia(new Date(previous.createdAt)) !== dateInIndia(at);
  // One heading serves a run of messages that one person sent without a pause.
  const startsRun =
    isNewDay ||
    nameOf(previous) !== nameOf(message) ||
    at.getTime() - Date.parse(previous.createdAt) > pauseMs;
  return (
    <Column>
      {isNewDay && <Day at={at} />}
      {event && (
        <Stack gap={1} align="center" style={styles.event}>
          <Pill
            label={threadEventNames[event]}
            tone={event === "confirmed" ? "success" : "neutral"}
          />
          {stay && <Caption text={describeAsked(stay)} />}
        </Stack>
      )}
      {sender && (
        <Turn
          mine={mine}
          heading={startsRun ? `${nameOf(message)} · ${formatTime(timeInIndia(at))}` : undefined}
          avatar={
            sender.side === "staff" ? (
              <IconBadge icon={Headset} size={avatarSize} />
            ) : (
              <Avatar name={sender.name} size={avatarSize} />
            )
          }
        >
          {offer ? (
            <OfferCard {...{ offer, reader }} style={styles.offer} />
          ) : (
            <Bubble mine={mine} text={message.text} photos={message.photos} />
          )}
          {stay && <Caption icon={CalendarDays} text={describeAsked(stay)} />}
          {message.masked && (
            <Caption icon={EyeOff} text={t("Contact details are hidden before a booking")} />
          )}
        </Turn>
      )}
    </Column>
  );
});

export function UnsentRow({ message, startsRun }: { message: Unsent; startsRun: boolean }) {
  const isOnline = useOnline();
  return (
    <Column>
      <Turn mine heading={startsRun ? t("You") : undefined}>
        <Bubble mine isUnsent text={message.text} photos={message.photos} />
        {message.refusal ? (
          <>
            <Text role="alert" variant="small" color="danger" align="right">
              {`${t("Not sent.")} ${message.refusal}`}
            </Text>
            <Row gap={4}>
              <Button
                small
                variant="link"
                label={t("Delete")}
                onPress={() => discardUnsent(message)}
              />
              <Button
                small
                variant="link"
                label={t("Try again")}
                onPress={() => sendAgain(message)}
              />
            </Row>
          </>
        ) : (
          <Caption
            icon={Clock}
            text={isOnline ? t("Sending…") : t("Will be sent when you have signal")}
          />
        )}
      </Turn>
    </Column>
  );
}

function nameOf({ mine, sender }: Message) {
  if (mine) return t("You");
  if (sender?.side === "staff") return t("{name} from Amrai", { name: sender.name });
  if (sender?.side !== "owner") return sender?.name ?? "";
  const { name } = sender;
  return sender.isCoHost ? t("{name}, co-host", { name }) : t("{name}, host", { name });
}

function Turn(props: { mine: boolean; heading?: string; avatar?: ReactNode; children: ReactNode }) {
  const { mine, heading } = props;
  return (
    <Row
      gap={2}
      align="flex-start"
      style={[mine ? styles.mine : styles.theirs, heading !== undefined && styles.run]}
    >
      {!mine && <View style={styles.avatar}>{heading !== undefined && props.avatar}</View>}
      <Stack flex gap={1} align={mine ? "flex-end" : "flex-start"}>
        {heading !== undefined && <Caption text={heading} />}
        {props.children}
      </Stack>
    </Row>
  );
}

function Bubble(props: Pick<Message, "mine" | "text" | "photos"> & { isUnsent?: boolean }) {
  const { mine, text, photos, isUnsent } = props;
  const colors = useColors();
  const isSent = mine && !isUnsent;
  const ground = colors[isSent ? "primary" : mine ? "primarySoft" : "surface"];
  const look = { backgroundColor: ground, borderColor: mine ? ground : colors.border };
  return (
    <>
      <Attachments
        photos={photos}
        size={photos.length === 1 ? 220 : 116}
        justify={mine ? "flex-end" : "flex-start"}
      />
      {text !== "" && (
        <View style={[styles.bubble, mine ? styles.myBubble : styles.theirBubble, look]}>
          <Text selectable color={isSent ? "onPrimary" : "text"}>
            {text}
          </Text>
        </View>
      )}
    </>
  );
}

function Day({ at }: { at: Date }) {
  const [day, today] = [dateInIndia(at), useToday()];
  const name = { [today]: t("Today"), [addDays(today, -1)]: t("Yesterday") }[day];
  return (
    <Text variant="small" weight="bold" color="muted" align="center" style={styles.day}>
      {name ?? formatDay(day)}
    </Text>
  );
}

function Caption({ icon, text }: { icon?: Glyph; text: string }) {
  return (
    <Row gap={1} style={styles.caption}>
      {icon && <Icon icon={icon} size={13} color="muted" />}
      <Text variant="caption" color="muted">
        {text}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  mine: { paddingTop: space(1), paddingLeft: "14%" },
  theirs: { paddingTop: space(1), paddingRight: "8%" },
  run: { paddingTop: space(4) },
  avatar: { width: avatarSize, paddingTop: space(5) },
  bubble: {
    maxWidth: "100%",
    paddingHorizontal: space(3.5),
    paddingVertical: space(2),
    borderWidth: 1,
    borderRadius: radius.large,
  },
  myBubble: { borderTopRightRadius: radius.small },
  theirBubble: { borderTopLeftRadius: radius.small },
  offer: { width: 320, maxWidth: "100%" },
  caption: { maxWidth: "100%", paddingHorizontal: space(1) },
  event: { paddingTop: space(4), paddingBottom: space(1) },
  day: { paddingTop: space(5) },
});
