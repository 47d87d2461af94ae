import { cancelAsOwner } from "@amrai/core/contract/booking-answers";
import { changeRoutes } from "@amrai/core/contract/changes";
import type { OpenChange } from "@amrai/core/contract/changes";
import type { HostBooking } from "@amrai/core/contract/earnings";
import { formatRupees } from "@amrai/core/money";
import { formatPhone } from "@amrai/core/phone";
import { policyNames } from "@amrai/core/refunds";
import { t } from "@amrai/core/translate";
import Pencil from "lucide-react-native/icons/pencil";
import Phone from "lucide-react-native/icons/phone";
import { useState } from "react";
import { refresh, useApiMutation } from "../../api/queries";
import { toast } from "../../device/toast";
import { useNav } from "../../navigation/use-nav";
import { BalanceCard } from "../../shared/booking/balance-card";
import { refundNames } from "../../shared/booking/refund-names";
import { StatusPill } from "../../shared/booking/status-pill";
import { Timeline } from "../../shared/booking/timeline";
import { toPrepare } from "../../shared/booking/to-prepare";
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
import { Divided } from "../../ui/divider";
import { Fold } from "../../ui/fold";
import { QueryScreen } from "../../ui/query-screen";
import { ReasonSheet } from "../../ui/reason-sheet";
import { Screen } from "../../ui/screen";
import { Section } from "../../ui/section";
import { openOutside } from "../../ui/share";
import { Text } from "../../ui/text";
import { AnswerButtons } from "./answer-buttons";
import { BookingEarnings } from "./booking-earnings";
import { ClashNotice } from "./clash-notice";
import { GuestSummary } from "./guest-summary";
import { Invoices } from "./invoices";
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
  const { id, reference, actions, contactPhone, expiresAt, change } = booking;
  const nav = useNav();
  // A suspended listing can't accept, but can still reject.
  const awaitsAnswer = actions.includes("reject");
  const deposit = booking.partyRules?.deposit ?? 0;
  const isStayed = booking.status === "confirmed" || booking.status === "completed";
  const addOns = awaitsAnswer || booking.status === "confirmed" ? toPrepare(booking) : [];
  const answer = awaitsAnswer ? (
    <AnswerButtons request={booking} />
  ) : change?.status === "awaiting_owner" ? (
    <AnswerChange change={change} />
  ) : undefined;
  return (
    <Screen
      title={t("Booking")}
      subtitle={reference}
      footer={answer ?? <MessageButton variant="primary" bookingId={id} reader="owner" />}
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
        {answer && <MessageButton bookingId={id} reader="owner" />}
        {contactPhone !== null && (
          <Button
            variant="secondary"
            icon={Phone}
            label={t("Call {phone}", { phone: formatPhone(contactPhone) })}
            onPress={() => openOutside(`tel:${contactPhone}`)}
          />
        )}
      </Section>
      {addOns.length > 0 && (
        <Section title={t("To prepare")}>
          <Text>{addOns.join("\n")}</Text>
        </Section>
      )}
      {deposit > 0 && isStayed && <TeamDeposit bookingId={id} deposit={deposit} />}
      {booking.ownerPayout !== undefined && (
        <BookingEarnings booking={booking} ownerPayout={booking.ownerPayout} />
      )}
      <BalanceCard
        {...booking}
        dueAt={booking.balanceDueAt}
        note={t(
          "We collect this. If it isn't paid by then, the booking is cancelled under your policy, and the dates are free again.",
        )}
      />
      {booking.status === "completed" && <ReviewOfBooking bookingId={id} />}
      <Divided gap={4}>
        <GuestsBill booking={booking} />
        {booking.invoiced && booking.ownerPayout !== undefined && <Invoices bookingId={id} />}
        <Section title={t("Timeline")}>
          <Timeline reader="owner" {...booking} />
        </Section>
      </Divided>
      <HelpAtFoot booking={booking} reader="owner" />
      {actions.includes("ownerCancel") && <OwnerCancellation booking={booking} />}
    </Screen>
  );
}

function GuestsBill({ booking }: { booking: HostBooking }) {
  const { lines, total, addOnTotal, policy, refundAmount, refundStatus } = booking;
  const refund = refundAmount > 0 ? refundNames[refundStatus] : undefined;
  const gist = [
    formatRupees(total),
    addOnTotal > 0 && t("With add-ons"),
    t("{policy} cancellation policy", { policy: policyNames[policy] }),
    refund,
  ];
  return (
    <Fold title={t("The guest's bill")} gist={gist.filter(Boolean).join(" · ")}>
      <AmountLines lines={lines} total={{ label: t("Total"), amount: total }} />
      {refund !== undefined && <AmountLine label={refund} amount={-refundAmount} />}
    </Fold>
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

function OwnerCancellation({ booking }: { booking: HostBooking }) {
  const [open, setOpen] = useState(false);
  const cancellation = useApiMutation(cancelAsOwner);
  async function cancel(reason: string) {
    await cancellation.mutateAsync({ params: { id: booking.id }, body: { reason } });
    toast.success(t("Booking cancelled. We're refunding the guest"));
  }
  return (
    <>
      <Button
        variant="quietDanger"
        label={t("Cancel this booking")}
        onPress={() => setOpen(true)}
      />
      <ReasonSheet
        danger
        open={open}
        onClose={() => setOpen(false)}
        title={t("Cancel this booking?")}
        message={t(
          "{name} gets a full refund, you earn nothing from it, and the dates are blocked on your calendar.",
          { name: booking.guestName },
        )}
        hint={t("The guest will read this.")}
        draft={`owner-cancellation:${booking.id}`}
        confirmLabel={t("Cancel and refund")}
        onConfirm={cancel}
      />
    </>
  );
}
