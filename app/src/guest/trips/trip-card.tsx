import { listTrips } from "@amrai/core/contract/bookings";
import type { Trip } from "@amrai/core/contract/bookings";
import { dateInIndia, daysBetween } from "@amrai/core/dates";
import { formatRupees } from "@amrai/core/money";
import { t } from "@amrai/core/translate";
import { StyleSheet } from "react-native";
import { refresh } from "../../api/queries";
import { useNow } from "../../api/server-clock";
import { useNav } from "../../navigation/use-nav";
import { StatusPill } from "../../shared/booking/status-pill";
import { describeDates } from "../../shared/stay/describe-stay";
import { Card } from "../../ui/card";
import { Countdown } from "../../ui/countdown";
import { formatDay } from "../../ui/dates";
import { Photo } from "../../ui/photo";
import { Pill } from "../../ui/pill";
import { Row, Stack } from "../../ui/stack";
import { Text } from "../../ui/text";
import { radius, space } from "../../ui/theme";
import { useIsConfirming } from "../checkout/sheet-ending";

const waits: Partial<Record<Trip["status"], (left: string) => string>> = {
  pending_payment: (time) => t("{time} left to pay", { time }),
  requested: (time) => t("The owner has {time} to answer", { time }),
};

/** A trip that is still to come leads with its photo. */
export function TripCard({ trip }: { trip: Trip }) {
  const nav = useNav();
  const isAhead = trip.status === "confirmed" || trip.status in waits || Boolean(trip.awaitedUntil);
  const isConfirming = useIsConfirming(trip) || Boolean(trip.awaitedUntil);
  return (
    <Card gap={0} padding={0} style={styles.grow} {...nav.link("Trip", { id: trip.id })}>
      {isAhead && <Photo photo={trip.cover} size="card" style={styles.photo} />}
      <Stack gap={3} padding={4} justify="space-between" style={styles.grow}>
        <Row gap={3.5} align="flex-start">
          {!isAhead && <Photo photo={trip.cover} size="thumb" style={styles.thumb} />}
          <Facts trip={trip} />
        </Row>
        <Row wrap gap={1} justify="space-between">
          {isConfirming ? (
            <Pill
              tone="info"
              label={trip.awaitedUntil ? t("Payment may still arrive") : t("Confirming payment")}
            />
          ) : trip.balanceDueAt && trip.status === "confirmed" ? (
            <Pill
              tone="warning"
              label={t("Balance due {date}", {
                date: formatDay(dateInIndia(new Date(trip.balanceDueAt))),
              })}
            />
          ) : (
            <StatusPill reader="guest" status={trip.status} />
          )}
          <Text variant="label">{formatRupees(trip.total)}</Text>
        </Row>
      </Stack>
      <Stack style={styles.when}>{isAhead && !isConfirming && <TimeLeft trip={trip} />}</Stack>
    </Card>
  );
}

function Facts({ trip }: { trip: Trip }) {
  return (
    <Stack flex gap={0.5}>
      <Text variant="strong" numberOfLines={2}>
        {trip.propertyName}
      </Text>
      <Text variant="small">{describeDates(trip)}</Text>
      <Text variant="small" color="muted" numberOfLines={1}>
        {trip.town}
      </Text>
    </Stack>
  );
}

function TimeLeft({ trip }: { trip: Trip }) {
  const { status, expiresAt } = trip;
  const now = useNow();
  const describe = waits[status];
  if (describe && expiresAt) {
    return <Countdown until={expiresAt} describe={describe} onEnd={() => refresh([listTrips])} />;
  }
  if (now >= new Date(trip.endsAt)) return <Pill label={t("Ended|of a stay")} />;
  if (now >= new Date(trip.startsAt)) return <Pill tone="accent" label={t("Under way")} />;
  const days = daysBetween(dateInIndia(now), trip.checkIn);
  return (
    <Pill
      tone="accent"
      label={[t("Today"), t("Tomorrow")][days] ?? t("In {days} days", { days })}
    />
  );
}

const styles = StyleSheet.create({
  grow: { flexGrow: 1 },
  photo: { aspectRatio: 2 },
  thumb: { width: 72, height: 72, borderRadius: radius.medium },
  when: { position: "absolute", top: space(3), left: space(3), right: space(3) },
});
