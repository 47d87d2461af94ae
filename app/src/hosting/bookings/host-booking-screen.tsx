import type { HostBooking } from "@amrai/core/contract/earnings";
import { formatPhone } from "@amrai/core/phone";
import { policyNames } from "@amrai/core/refunds";
import Phone from "lucide-react-native/icons/phone";
import { refresh } from "../../api/queries";
import { refundNames } from "../../shared/booking/refund-names";
import { StatusPill } from "../../shared/booking/status-pill";
import { Timeline } from "../../shared/booking/timeline";
import { HelpRow } from "../../shared/help-row";
import { PlaceSummary } from "../../shared/property/place-summary";
import { describeDates } from "../../shared/stay/describe-stay";
import { StayTimes } from "../../shared/stay/stay-times";
import { AmountLine, AmountLines } from "../../ui/amount-lines";
import { Button } from "../../ui/button";
import { Countdown } from "../../ui/countdown";
import { QueryScreen } from "../../ui/query-screen";
import { Screen } from "../../ui/screen";
import { Section } from "../../ui/section";
import { openOutside } from "../../ui/share";
import { AnswerButtons } from "./answer-buttons";
import { ClashNotice } from "./clash-notice";
import { GuestSummary } from "./guest-summary";
import { OwnerCancellation } from "./owner-cancellation";
import { PayoutCard } from "./payout-card";
import { useHostBooking } from "./queries";
import { ReviewOfBooking } from "./review-of-booking";

export function HostBookingScreen({ id }: { id: string }) {
  return (
    <QueryScreen title="Booking" query={useHostBooking(id)}>
      {(booking) => <Booking booking={booking} />}
    </QueryScreen>
  );
}

function Booking({ booking }: { booking: HostBooking }) {
  const { id, reference, actions, contactPhone, expiresAt, refundAmount } = booking;
  // A suspended listing can still reject, and a tap on Accept is told why it can't accept.
  const awaitsAnswer = actions.includes("reject");
  return (
    <Screen
      title="Booking"
      subtitle={reference}
      footer={awaitsAnswer && <AnswerButtons request={booking} />}
      onRefresh={() => refresh()}
    >
      <PlaceSummary
        photo={booking.cover}
        name={booking.propertyName}
        detail={describeDates(booking)}
      >
        {awaitsAnswer && expiresAt ? (
          <Countdown until={expiresAt} onEnd={() => refresh()} />
        ) : (
          <StatusPill reader="owner" status={booking.status} />
        )}
      </PlaceSummary>
      {awaitsAnswer && booking.takenElsewhere && <ClashNotice request={booking} />}
      <StayTimes {...booking} />
      <Section title="Your guest">
        <GuestSummary booking={booking} />
        {contactPhone !== null && (
          <Button
            variant="secondary"
            icon={Phone}
            label={`Call ${formatPhone(contactPhone)}`}
            onPress={() => openOutside(`tel:${contactPhone}`)}
          />
        )}
      </Section>
      {booking.ownerPayout !== undefined && (
        <Section title="Your earnings">
          <AmountLines
            lines={booking.earningLines}
            total={{ label: "You earn", amount: booking.ownerPayout }}
          />
          <PayoutCard booking={booking} />
        </Section>
      )}
      {booking.status === "completed" && <ReviewOfBooking bookingId={id} />}
      <Section
        title="What the guest paid"
        hint={`${policyNames[booking.policy]} cancellation policy`}
      >
        <AmountLines lines={booking.lines} total={{ label: "Total", amount: booking.total }} />
        {refundAmount > 0 && (
          <AmountLine label={refundNames[booking.refundStatus]} amount={-refundAmount} />
        )}
      </Section>
      <Section title="Timeline">
        <Timeline reader="owner" {...booking} />
      </Section>
      <HelpRow subject={`Booking ${reference}`} />
      {actions.includes("ownerCancel") && <OwnerCancellation booking={booking} />}
    </Screen>
  );
}
