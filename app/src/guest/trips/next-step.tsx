import type { Booking } from "@amrai/core/contract/bookings";
import type { Property } from "@amrai/core/contract/property-page";
import { dateInIndia, timeInIndia } from "@amrai/core/dates";
import { formatRupees } from "@amrai/core/money";
import { t } from "@amrai/core/translate";
import { useOnline } from "../../api/online";
import { useNow, useToday } from "../../api/server-clock";
import { useNav } from "../../navigation/use-nav";
import { openDirections } from "../../shared/booking/arrival";
import { Button } from "../../ui/button";
import { ConfirmButton } from "../../ui/confirm-sheet";
import { Notice } from "../../ui/notice";
import { Stack } from "../../ui/stack";
import { gatewayDownMessage } from "../checkout/queries";
import type { HoldPayment } from "../checkout/use-hold-payment";
import { useProperty } from "../property/queries";
import { moneyStep } from "./money-step";
import { useAbandonBooking } from "./queries";

/** The trip's main action, where it has one. */
export function useNextStep(booking: Booking, payment: HoldPayment) {
  const { id, status, actions, arrival, payments } = booking;
  const nav = useNav();
  const now = useNow();
  if (payment.canPay) return <FinishPaying {...{ booking, payment }} />;
  if (booking.awaitedUntil) return <AbandonButton booking={booking} />;
  if (payment.isConfirmingMore)
    return (
      <Notice
        title={t("Confirming your payment")}
        message={t("We're waiting to hear from your bank. You needn't pay again.")}
      />
    );
  const awaited = moneyStep(booking);
  if (awaited) return awaited;
  if (arrival && booking.checkIn === dateInIndia(now) && now < new Date(booking.endsAt)) {
    return <Button label={t("Take me there")} onPress={() => openDirections(arrival)} />;
  }
  if (actions.includes("review")) {
    return <Button label={t("Write review")} onPress={() => nav.go("WriteReview", { id })} />;
  }
  if (status === "completed" || (status === "expired" && payments.length === 0)) {
    return <BookAgain booking={booking} />;
  }
  if (status === "pending_payment" || status === "requested" || status === "confirmed") return null;
  return <Button label={t("Find another farmhouse")} onPress={() => nav.go("Explore")} />;
}

function FinishPaying({ booking, payment }: { booking: Booking; payment: HoldPayment }) {
  const online = useOnline();
  const { isConfirming, isGatewayDown, isPaying, isReleasing } = payment;
  return (
    <Stack gap={2}>
      {isGatewayDown && <Notice tone="warning" message={gatewayDownMessage()} />}
      <Button
        label={
          isConfirming
            ? t("Didn't pay? Try again")
            : t("Pay {amount}", { amount: formatRupees(booking.orderAmount ?? booking.total) })
        }
        variant={isConfirming ? "secondary" : "primary"}
        disabled={!online || isGatewayDown || isReleasing}
        busy={isPaying}
        onPress={payment.pay}
      />
      {isConfirming ? (
        <AbandonButton quiet booking={booking} />
      ) : (
        <Button
          small
          variant="quiet"
          label={t("Release these dates")}
          disabled={!online || isPaying}
          busy={isReleasing}
          onPress={payment.release}
        />
      )}
    </Stack>
  );
}

/** For a guest whose bank has not answered, and who would rather have the money back. */
function AbandonButton({ booking: { id }, quiet }: { booking: Booking; quiet?: boolean }) {
  const abandon = useAbandonBooking();
  return (
    <ConfirmButton
      button={{
        small: quiet,
        variant: quiet ? "quiet" : "secondary",
        label: t("I no longer want this stay"),
        disabled: !useOnline(),
      }}
      danger
      title={t("Give up this stay?")}
      message={t(
        "Nothing will be booked. If your bank still sends the payment, we'll refund all of it and tell you.",
      )}
      confirmLabel={t("Give it up")}
      cancelLabel={t("Keep waiting")}
      onConfirm={() => abandon.mutateAsync({ params: { id } })}
    />
  );
}

function BookAgain({ booking }: { booking: Booking }) {
  const { propertyId: id, checkIn, checkOut, slotName, guests, visitors } = booking;
  const nav = useNav();
  const dates = checkIn > useToday() && { checkIn, checkOut };
  const property = useProperty(id);
  const slotId = property.data && bookedSlot(booking, property.data)?.id;
  // Where the slot is no longer sold, its party may be too large for an overnight stay.
  const isSameKind = slotName === null || slotId !== undefined;
  const sameStay = isSameKind && { slotId, guests, visitors: visitors || undefined, ...dates };
  return (
    <Button
      label={t("Book again")}
      busy={slotName !== null && property.isLoading}
      onPress={() => nav.go("Property", { id, ...sameStay })}
    />
  );
}

/** A booking keeps its slot's name and hours, and the owner may have changed either since. */
function bookedSlot({ slotName, startsAt, endsAt }: Booking, { slots }: Property) {
  if (slotName === null) return undefined;
  const [start, end] = [startsAt, endsAt].map((at) => timeInIndia(new Date(at)));
  return (
    slots.find(({ name }) => name === slotName) ??
    slots.find(({ startTime, endTime }) => startTime === start && endTime === end)
  );
}
