import { listTrips } from "@amrai/core/contract/bookings";
import type { Trip, TripTab } from "@amrai/core/contract/bookings";
import { addDays } from "@amrai/core/dates";
import { t } from "@amrai/core/translate";
import { refresh, usePagedQuery } from "../../api/queries";
import { useIsSignedIn } from "../../api/session";
import { useNav } from "../../navigation/use-nav";
import { describeDates } from "../../shared/stay/describe-stay";
import type { QuoteRequest } from "../../shared/stay/stay-choice";
import { Button } from "../../ui/button";
import { Countdown } from "../../ui/countdown";
import { Notice } from "../../ui/notice";
import { Row } from "../../ui/stack";
import type { QuoteQuery } from "./queries";

/**
 * A quote knows only that dates are taken. The guest's trips tell whether it was by them, on this
 * device or another. Until dates are chosen, it gives any hold of theirs at this place.
 */
export function useOwnTrip(
  propertyId: string,
  wanted: QuoteRequest | undefined,
  quote: QuoteQuery,
) {
  const isTaken = quote.error?.code === "taken";
  const trips = [...useTripsOn("upcoming", isTaken || !wanted), ...useTripsOn("requests", isTaken)];
  return trips.find(
    (trip) => trip.propertyId === propertyId && (wanted ? overlaps(trip, wanted) : isHold(trip)),
  );
}

export function ownTripWords(trip: Trip) {
  if (isHold(trip)) return { title: t("Held for you"), action: t("Finish paying") };
  return trip.status === "requested"
    ? { title: t("You've asked for these dates"), action: t("See your request") }
    : { title: t("You've booked these dates"), action: t("See your trip") };
}

export function OwnTripNotice({ trip }: { trip: Trip }) {
  return (
    <Notice title={ownTripWords(trip).title} message={describeDates(trip)}>
      {isHold(trip) && trip.expiresAt && (
        <Row>
          <Countdown until={trip.expiresAt} onEnd={() => refresh()} />
        </Row>
      )}
    </Notice>
  );
}

export function OwnTripButton({ trip, onLeave }: { trip: Trip; onLeave?: () => void }) {
  const nav = useNav();
  function open() {
    onLeave?.();
    nav.go("Trip", { id: trip.id });
  }
  return <Button label={ownTripWords(trip).action} onPress={open} />;
}

function useTripsOn(tab: TripTab, isWanted: boolean) {
  const enabled = useIsSignedIn() && isWanted;
  const { data } = usePagedQuery(listTrips, { query: { tab } }, { keepOffline: true, enabled });
  return (enabled && data?.items) || [];
}

function isHold({ status }: Trip) {
  return status === "pending_payment";
}

/** By dates alone, as the quote has already judged the hours. A slot counts for its whole date. */
function overlaps(trip: Trip, wanted: QuoteRequest) {
  const isLive = isHold(trip) || trip.status === "requested" || trip.status === "confirmed";
  const tripEnd = trip.slotName ? addDays(trip.checkIn, 1) : trip.checkOut;
  const wantedEnd = wanted.checkOut ?? addDays(wanted.checkIn, 1);
  return isLive && trip.checkIn < wantedEnd && wanted.checkIn < tripEnd;
}
