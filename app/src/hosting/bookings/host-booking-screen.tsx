import { changeRoutes } from "@amrai/core/contract/changes";
import type { OpenChange } from "@amrai/core/contract/changes";
import type { HostBooking } from "@amrai/core/contract/earnings";
import { formatPhone } from "@amrai/core/phone";
import { policyNames } from "@amrai/core/refunds";
import { t } from "@amrai/core/translate";
import Pencil from "lucide-react-native/icons/pencil";
import Phone from "lucide-react-native/icons/phone";
import { refresh, useApiMutation } from "../../api/queries";
import { toast } from "../../device/toast";
import { useNav } from "../../navigation/use-nav";
import { BalanceCard } from "../../shared/booking/balance-card";
import { refundNames } from "../../shared/booking/refund-names";
import { StatusPill } from "../../shared/booking/status-pill";
import { Timeline } from "../../shared/booking/timeline";
import { ChangeAnswers, OpenChangeCard } from "../../shared/changes/open-change";
import { TeamDeposit } from "../../shared/deposit/team-deposit";
import { MessageButton } from "../../shared/messages/message-button";
import { HelpAtFoot, HelpAtTop } from "../../shared/problems/booking-help";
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
import { BookingEarnings } from "./booking-earnings";
import { ClashNotice } from "./clash-notice";
import { GuestSummary } from "./guest-summary";
import { OwnerCancellation } from "./owner-cancellation";
import { useHostBooking } from "./queries";
import { ReviewOfBooking } from "./review-of-booking";

export function HostBookingScreen({ id }: { id: string }) {
  return (
    <QueryScreen title={t("Booking")} query={useHostBooking(id)}>
      {(booking) => <Booking booking={booking} />}
    </QueryScreen>
  );
}

function Booking({ booking }: { booking: HostBooking }) {
  const { id, reference, actions, contactPhone, expiresAt, refundAmount, change } = booking;
  const nav = useNav();
  // A suspended listing can't accept, but can still reject.
  const awaitsAnswer = actions.includes("reject");
  const deposit = booking.partyRules?.deposit ?? 0;
  const isStayed = booking.status === "confirmed" || booking.status === "completed";
  return (
    <Screen
      title={t("Booking")}
      subtitle={reference}
      footer={
        change?.status === "awaiting_owner" ? (
          <AnswerChange change={change} />
        ) : (
          awaitsAnswer && <AnswerButtons request={booking} />
        )
      }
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
          <StatusPill reader="owner" status={booking.status} move={booking.timeline.at(-1)?.move} />
        )}
      </PlaceSummary>
      {awaitsAnswer && booking.takenElsewhere && <ClashNotice request={booking} />}
      {change && <OpenChangeCard change={change} reader="owner" />}
      <HelpAtTop booking={booking} reader="owner" />
      <StayTimes {...booking} />
      {booking.changeable && (
        <Button
          variant="secondary"
          icon={Pencil}
          label={t("Change booking")}
          onPress={() => nav.go("ChangeBooking", { id })}
        />
      )}
      <Section title={t("Your guest")}>
        <GuestSummary booking={booking} />
        <MessageButton bookingId={id} reader="owner" />
        {contactPhone !== null && (
          <Button
            variant="secondary"
            icon={Phone}
            label={t("Call {phone}", { phone: formatPhone(contactPhone) })}
            onPress={() => openOutside(`tel:${contactPhone}`)}
          />
        )}
      </Section>
      {deposit > 0 && isStayed && <TeamDeposit bookingId={id} deposit={deposit} />}
      {booking.ownerPayout !== undefined && (
        <BookingEarnings booking={booking} ownerPayout={booking.ownerPayout} />
      )}
      {booking.status === "completed" && <ReviewOfBooking bookingId={id} />}
      <Section
        title={booking.balanceDueAt ? t("What the guest pays") : t("What the guest paid")}
        hint={t("{policy} cancellation policy", { policy: policyNames[booking.policy] })}
      >
        <AmountLines lines={booking.lines} total={{ label: t("Total"), amount: booking.total }} />
        <BalanceCard
          {...booking}
          dueAt={booking.balanceDueAt}
          note={t(
            "We collect this. If it isn't paid by then, the booking is cancelled under your policy, and the dates are free again.",
          )}
        />
        {refundAmount > 0 && (
          <AmountLine label={refundNames[booking.refundStatus]} amount={-refundAmount} />
        )}
      </Section>
      <Section title={t("Timeline")}>
        <Timeline reader="owner" {...booking} />
      </Section>
      <HelpAtFoot booking={booking} reader="owner" />
      {actions.includes("ownerCancel") && <OwnerCancellation booking={booking} />}
    </Screen>
  );
}

function AnswerChange({ change }: { change: OpenChange }) {
  const accepting = useApiMutation(changeRoutes.owner.accept, {
    onSuccess: () => toast.success(t("Booking changed")),
  });
  const onPress = () => accepting.mutate({ params: { id: change.id }, body: {} });
  const accept = { label: t("Accept change"), busy: accepting.isPending, onPress };
  return <ChangeAnswers reader="owner" {...{ change, accept }} />;
}
