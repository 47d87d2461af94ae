import type { Booking } from "@amrai/core/contract/bookings";
import type { IsoDate } from "@amrai/core/dates";
import { formatRupees } from "@amrai/core/money";
import { useOnline } from "../../api/online";
import { useToday } from "../../api/server-clock";
import { useNav } from "../../navigation/use-nav";
import { Button } from "../../ui/button";
import { Notice } from "../../ui/notice";
import { Stack } from "../../ui/stack";
import type { HoldPayment } from "../checkout/use-hold-payment";
import { gatewayDownMessage } from "../checkout/queries";
import { openDirections } from "./arrival";

/** The trip's main action, where it has one. */
export function useNextStep(booking: Booking, payment: HoldPayment) {
  const { id, status, actions, arrival, payments } = booking;
  const nav = useNav();
  const today = useToday();
  if (payment.canPay) return <FinishPaying {...{ booking, payment }} />;
  if (arrival && booking.checkIn === today) {
    return <Button label="Take me there" onPress={() => openDirections(arrival)} />;
  }
  if (actions.includes("review")) {
    return <Button label="Write review" onPress={() => nav.go("WriteReview", { id })} />;
  }
  if (status === "completed" || (status === "expired" && payments.length === 0)) {
    return (
      <Button label="Book again" onPress={() => nav.go("Property", sameStay(booking, today))} />
    );
  }
  if (status === "expired" || status === "rejected" || status === "cancelled_by_owner") {
    return <Button label="Find another farmhouse" onPress={() => nav.go("Explore")} />;
  }
  return null;
}

function FinishPaying({ booking, payment }: { booking: Booking; payment: HoldPayment }) {
  const online = useOnline();
  const { isConfirming, isGatewayDown, isPaying, isReleasing } = payment;
  return (
    <Stack gap={2}>
      {isGatewayDown && <Notice tone="warning" message={gatewayDownMessage} />}
      <Button
        label={isConfirming ? "Didn't pay? Try again" : `Pay ${formatRupees(booking.total)}`}
        variant={isConfirming ? "secondary" : "primary"}
        disabled={!online || isGatewayDown || isReleasing}
        busy={isPaying}
        onPress={payment.pay}
      />
      {!isConfirming && (
        <Button
          small
          variant="quiet"
          label="Release these dates"
          disabled={!online || isPaying}
          busy={isReleasing}
          onPress={payment.release}
        />
      )}
    </Stack>
  );
}

function sameStay(booking: Booking, today: IsoDate) {
  const { propertyId: id, checkIn, checkOut, slotName, guests, visitors } = booking;
  // A slot's party may be too large for the overnight stay that the page opens on.
  if (slotName) return { id };
  const dates = checkIn > today && { checkIn, checkOut };
  return { id, guests, visitors: visitors || undefined, ...dates };
}
