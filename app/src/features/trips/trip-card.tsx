import { listTrips } from "@amrai/core/contract/bookings";
import type { Trip } from "@amrai/core/contract/bookings";
import { daysBetween } from "@amrai/core/dates";
import { formatRupees } from "@amrai/core/money";
import { StyleSheet } from "react-native";
import { refresh } from "../../api/queries";
import { useToday } from "../../api/server-clock";
import { useNav } from "../../navigation/use-nav";
import { Card } from "../../ui/card";
import { Countdown } from "../../ui/countdown";
import { Photo } from "../../ui/photo";
import { Pill } from "../../ui/pill";
import { Row, Stack } from "../../ui/stack";
import { Text } from "../../ui/text";
import { space } from "../../ui/theme";
import { describeDates } from "../property/describe-stay";
import { PlaceSummary } from "../property/place-summary";
import { StatusPill } from "./status-pill";

const waits: Partial<Record<Trip["status"], (left: string) => string>> = {
  pending_payment: (left) => `${left} left to pay`,
  requested: (left) => `The owner has ${left} to answer`,
};

export function TripCard({ trip }: { trip: Trip }) {
  const nav = useNav();
  const isAhead = trip.status === "confirmed";
  return (
    <Card
      gap={isAhead ? 0 : 3}
      padding={isAhead ? 0 : 3}
      onPress={() => nav.go("Trip", { id: trip.id })}
    >
      {isAhead ? <Ahead trip={trip} /> : <Brief trip={trip} />}
    </Card>
  );
}

function Ahead({ trip }: { trip: Trip }) {
  const days = daysBetween(useToday(), trip.checkIn);
  const when = days < 0 ? "Under way" : (["Today", "Tomorrow"][days] ?? `In ${days} days`);
  return (
    <>
      <Photo photo={trip.cover} size="card" style={styles.photo} />
      <Stack gap={0.5} padding={4}>
        <Text variant="strong" numberOfLines={2}>
          {trip.propertyName}
        </Text>
        <Text variant="small" color="muted">
          {`${describeDates(trip)} · ${trip.town}`}
        </Text>
        <Standing trip={trip} />
      </Stack>
      <Stack style={styles.when}>
        <Pill tone="accent" label={when} />
      </Stack>
    </>
  );
}

function Brief({ trip }: { trip: Trip }) {
  const describe = waits[trip.status];
  const year = trip.checkIn.slice(0, 4);
  const place = useToday().startsWith(year) ? trip.town : `${trip.town} · ${year}`;
  const detail = `${describeDates(trip)}\n${place}`;
  return (
    <>
      <PlaceSummary photo={trip.cover} name={trip.propertyName} detail={detail}>
        <Standing trip={trip} />
      </PlaceSummary>
      {describe && trip.expiresAt && (
        <Countdown until={trip.expiresAt} describe={describe} onEnd={() => refresh([listTrips])} />
      )}
    </>
  );
}

function Standing({ trip }: { trip: Trip }) {
  return (
    <Row wrap gap={1} justify="space-between" style={styles.standing}>
      <StatusPill forGuest status={trip.status} />
      <Text variant="label">{formatRupees(trip.total)}</Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  photo: { aspectRatio: 2 },
  when: { position: "absolute", top: space(3), left: space(3) },
  standing: { paddingTop: space(1.5) },
});
