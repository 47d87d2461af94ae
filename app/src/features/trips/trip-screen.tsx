import type { Booking } from "@amrai/core/contract/bookings";
import { formatRupees } from "@amrai/core/money";
import { useOnline } from "../../api/online";
import { useToday } from "../../api/server-clock";
import { useNav, usePageTitle } from "../../navigation/use-nav";
import { Button } from "../../ui/button";
import { Card } from "../../ui/card";
import { ListRow } from "../../ui/list-row";
import { Notice } from "../../ui/notice";
import { Photo } from "../../ui/photo";
import { QueryScreen } from "../../ui/query-screen";
import { Screen } from "../../ui/screen";
import { Stack } from "../../ui/stack";
import { space } from "../../ui/theme";
import { useHoldPayment } from "../checkout/pay-for-hold";
import { gatewayDownMessage } from "../checkout/queries";
import { GroupCard } from "../groups/trip/group-card";
import { describeParty } from "../property/stay/stay-choice";
import { openDirections } from "./arrival";
import { useBooking } from "./queries";
import { StayTimes } from "./stay-times";
import { TripDetails } from "./trip-details";
import { TripStanding } from "./trip-standing";

export function TripScreen({ id }: { id: string }) {
  const query = useBooking(id);
  usePageTitle(query.data?.propertyName);
  return (
    <QueryScreen title="Your trip" query={query}>
      {(booking) => <TripPage booking={booking} onRefresh={query.refetch} />}
    </QueryScreen>
  );
}

function TripPage({ booking, onRefresh }: { booking: Booking; onRefresh: () => Promise<unknown> }) {
  const nav = useNav();
  const payment = useHoldPayment(booking);
  const footer = useNextStep(booking, payment);
  const facts = [booking.town, booking.slotName, describeParty(booking)].filter(Boolean);
  return (
    // A new status starts the page from its top, where the news is.
    <Screen key={booking.status} title="Your trip" {...{ footer, onRefresh }}>
      <TripStanding booking={booking} isConfirming={payment.isConfirming} />
      <Stack gap={3}>
        <Card gap={0} padding={0} onPress={() => nav.go("Property", { id: booking.propertyId })}>
          <Photo photo={booking.cover} size="card" style={{ aspectRatio: 2 }} />
          <Stack style={{ paddingHorizontal: space(4), paddingVertical: space(1) }}>
            <ListRow title={booking.propertyName} subtitle={facts.join(" · ")} />
          </Stack>
        </Card>
        <StayTimes {...booking} />
        <GroupCard booking={booking} />
      </Stack>
      <TripDetails booking={booking} />
    </Screen>
  );
}

function useNextStep(booking: Booking, payment: ReturnType<typeof useHoldPayment>) {
  const { id, propertyId, status, actions, guests, arrival } = booking;
  const nav = useNav();
  const online = useOnline();
  const today = useToday();
  if (payment.canPay) {
    return (
      <>
        {payment.isGatewayDown && <Notice tone="warning" message={gatewayDownMessage} />}
        <Button
          label={
            payment.isConfirming ? "Didn’t pay? Try again" : `Pay ${formatRupees(booking.total)}`
          }
          variant={payment.isConfirming ? "secondary" : "primary"}
          disabled={!online || payment.isGatewayDown}
          busy={payment.isPaying}
          onPress={payment.pay}
        />
        {!payment.isConfirming && (
          <Button
            small
            variant="quiet"
            label="Release these dates"
            disabled={!online}
            onPress={payment.release}
          />
        )}
      </>
    );
  }
  if (arrival && booking.checkIn === today) {
    return <Button label="Take me there" onPress={() => openDirections(arrival)} />;
  }
  if (actions.includes("review")) {
    return <Button label="Write review" onPress={() => nav.go("WriteReview", { id })} />;
  }
  if (status === "expired") {
    return (
      <Button label="Book again" onPress={() => nav.go("Property", { id: propertyId, guests })} />
    );
  }
  if (status === "rejected" || status === "cancelled_by_owner") {
    return <Button label="Find another farmhouse" onPress={() => nav.go("Explore")} />;
  }
  return null;
}
