import type { DiaryStay } from "@amrai/core/contract/diary";
import { daysBetween, timeInIndia } from "@amrai/core/dates";
import type { Instant } from "@amrai/core/dates";
import { formatRupees } from "@amrai/core/money";
import { occasionNames } from "@amrai/core/occasions";
import { t } from "@amrai/core/translate";
import { formatTime, howMany, keepDatesWhole } from "@amrai/core/wording";
import Phone from "lucide-react-native/icons/phone";
import { useNav } from "../../navigation/use-nav";
import { tickNames } from "../../shared/booking/tick-names";
import { toPrepare } from "../../shared/booking/to-prepare";
import { Avatar } from "../../ui/avatar";
import { IconButton } from "../../ui/button";
import { Card } from "../../ui/card";
import { formatDay } from "../../ui/dates";
import { Pill } from "../../ui/pill";
import { openOutside } from "../../ui/share";
import { Row, Stack } from "../../ui/stack";
import { Text } from "../../ui/text";
import { Touchable } from "../../ui/touchable";
import { OwnBookingPill } from "../own-bookings/own-booking-pill";

export type Group = keyof typeof facts;

const timeOf = (instant: Instant) => formatTime(timeInIndia(new Date(instant)));

const facts = {
  arrivals: (stay) => [
    timeOf(stay.startsAt),
    stay.slotName ?? howMany.nights(daysBetween(stay.checkIn, stay.checkOut)),
    ...(stay.guests === null ? [] : [howMany.guests(stay.guests)]),
  ],
  departures: (stay) => [t("Leaves by {time}", { time: timeOf(stay.endsAt) })],
  staying: (stay) => [t("Until {date}", { date: formatDay(stay.checkOut) })],
  balances: (stay) => [
    t("{amount} due", { amount: formatRupees(stay.balanceDue) }),
    keepDatesWhole(formatDay(stay.checkIn)),
  ],
} satisfies Record<string, (stay: DiaryStay) => string[]>;

export function StayCard({ group, stay }: { group: Group; stay: DiaryStay }) {
  const nav = useNav();
  const { id, guestName, guestPhone } = stay;
  // A host may also be the caretaker of someone else's farm, where no booking opens for them.
  const open = () =>
    stay.role === "caretaker"
      ? nav.go("Gate")
      : nav.go(stay.kind === "own" ? "OwnBooking" : "HostBooking", { id });
  const lastTick = stay.ticks?.at(-1);
  return (
    <Card padding={3}>
      <Row gap={1}>
        <Touchable style={{ flex: 1 }} onPress={open}>
          <Row gap={3}>
            <Avatar name={guestName} />
            <Stack flex gap={0.5}>
              <Text variant="strong" numberOfLines={1}>
                {guestName}
              </Text>
              <Text variant="small" color="muted" numberOfLines={1}>
                {stay.propertyName}
              </Text>
              <Text
                variant="small"
                weight="medium"
                color={group === "balances" ? "accent" : "text"}
              >
                {facts[group](stay).join(" · ")}
              </Text>
              {group === "arrivals" && <Preparations stay={stay} />}
              {lastTick && <Pill tone="success" label={tickNames[lastTick.tick]} />}
              {group === "arrivals" && stay.kind === "own" && <OwnBookingPill />}
            </Stack>
          </Row>
        </Touchable>
        {guestPhone !== null && (
          <IconButton
            icon={Phone}
            variant="outlined"
            label={t("Call {name}", { name: guestName })}
            onPress={() => openOutside(`tel:${guestPhone}`)}
          />
        )}
      </Row>
    </Card>
  );
}

function Preparations({ stay }: { stay: DiaryStay }) {
  const { occasion, deposit = 0 } = stay;
  const parts = [
    ...(occasion ? [occasionNames[occasion]] : []),
    ...toPrepare(stay),
    ...(deposit > 0 ? [t("{amount} deposit", { amount: formatRupees(deposit) })] : []),
  ];
  return parts.length > 0 && <Text variant="small">{parts.join(" · ")}</Text>;
}
