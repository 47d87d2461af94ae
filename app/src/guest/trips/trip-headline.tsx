import { getBooking } from "@amrai/core/contract/bookings";
import type { Booking } from "@amrai/core/contract/bookings";
import { t, translated } from "@amrai/core/translate";
import { ActivityIndicator } from "react-native";
import { refresh } from "../../api/queries";
import { useNow } from "../../api/server-clock";
import { StatusPill } from "../../shared/booking/status-pill";
import { heldFor } from "../../shared/stay/describe-stay";
import { Countdown } from "../../ui/countdown";
import { formatInstant } from "../../ui/dates";
import { Pill } from "../../ui/pill";
import { Row, Stack } from "../../ui/stack";
import { Text } from "../../ui/text";
import { useColors } from "../../ui/theme";

/** A town's name that a small phone would break in two at the size of a title. */
const overlongWord = /\S{24}/;

const confirming: [string, string] = translated(() => [
  t("Confirming your payment"),
  t(
    "We're waiting to hear from your bank. You can leave this page: we'll tell you if it goes through.",
  ),
]);

/** Where the booking stands, and what happens next. */
export function TripHeadline({
  booking,
  isConfirming,
}: {
  booking: Booking;
  isConfirming: boolean;
}) {
  const colors = useColors();
  const now = useNow();
  const { status, expiresAt } = booking;
  const [title, message] = isConfirming ? confirming : wordsFor(booking, now);
  const isWaiting = status === "pending_payment" || status === "requested";
  return (
    <Stack gap={2}>
      <Row wrap gap={2}>
        {isConfirming ? (
          <ActivityIndicator aria-hidden color={colors.primary} />
        ) : booking.awaitedUntil ? (
          <Pill tone="info" label={t("Waiting for your bank")} />
        ) : (
          <StatusPill reader="guest" status={status} move={booking.timeline.at(-1)?.move} />
        )}
        {isWaiting && expiresAt && (
          <Countdown
            until={expiresAt}
            describe={isConfirming ? heldFor : undefined}
            onEnd={() => refresh([getBooking])}
          />
        )}
      </Row>
      <Stack gap={1} aria-live="polite">
        <Text variant={overlongWord.test(title) ? "heading" : "title"} aria-level={2}>
          {title}
        </Text>
        <Text color="muted">{message}</Text>
      </Stack>
    </Stack>
  );
}

function wordsFor(booking: Booking, now: Date): [string, string] {
  const { status, town, timeline, actions, payments, startsAt, endsAt } = booking;
  const { move, reason } = timeline.at(-1) ?? {};
  const said = reason ? `“${reason}”\n` : "";
  const isRefunded = booking.refundAmount > 0;
  const refunded = t("You get everything back.");
  const outcome = isRefunded ? t("Your refund is below.") : t("There is no refund.");
  if (booking.awaitedUntil) {
    const time = formatInstant(booking.awaitedUntil);
    return [
      t("Your payment may still arrive"),
      booking.instantBook
        ? t(
            "Your bank hasn't confirmed it, so the dates are no longer held. If it does by {time} and they are still free, your stay is booked. Otherwise you get back anything that you paid.",
            { time },
          )
        : t(
            "Your bank hasn't confirmed it, so the dates are no longer held. If it does by {time} and they are still free, your request goes to the owner. Otherwise you get back anything that you paid.",
            { time },
          ),
    ];
  }
  if (booking.abandoned) {
    const promise = t("Nothing is booked. If your payment still arrives, you get all of it back.");
    return [t("You gave up this stay"), payments.length > 0 ? refunded : promise];
  }
  switch (status) {
    case "pending_payment":
      return actions.includes("pay")
        ? [t("Your dates are on hold"), t("To keep them, finish paying before the time runs out.")]
        : [t("Your hold has ended"), t("We're making a last check for any payment.")];
    case "requested":
      return [
        t("Your request is with the owner"),
        t("If they don't accept in time, or you withdraw it first, you get everything back."),
      ];
    case "confirmed":
      // A stay counts as completed only from the midnight after it.
      if (now >= new Date(endsAt))
        return [t("You stayed in {town}", { town }), t("You can review it from tomorrow.")];
      return [
        now < new Date(startsAt)
          ? t("You're going to {town}!", { town })
          : t("Welcome to {town}", { town }),
        t("This page opens even without signal."),
      ];
    case "completed":
      return [
        t("You stayed in {town}", { town }),
        actions.includes("review")
          ? t("How was it? Your review helps the next group choose.")
          : t("Thank you for booking with Amrai."),
      ];
    case "rejected":
      return [t("Request rejected"), said + refunded];
    case "cancelled_by_owner":
      return [t("The owner had to cancel"), said + refunded];
    case "cancelled_by_staff":
      return [t("Amrai cancelled this booking"), said + outcome];
    case "cancelled_by_guest":
      if (move === "lapseBalance") {
        return [
          t("The balance wasn't paid in time"),
          `${t("The dates have been released.")} ${outcome}`,
        ];
      }
      return [
        move === "withdraw" ? t("You withdrew this request") : t("You cancelled this booking"),
        isRefunded
          ? t("The dates have been released.")
          : t("There is no refund under this booking's cancellation policy."),
      ];
    case "expired":
      if (move === "lapseRequest") return [t("The owner didn't answer in time"), refunded];
      return [
        move === "release" ? t("These dates were released") : t("Your hold has ended"),
        payments.length > 0 ? refunded : t("No payment reached us, so nothing is booked."),
      ];
    default:
      return [t("This booking has changed"), t("Update the app to see where it stands.")];
  }
}
