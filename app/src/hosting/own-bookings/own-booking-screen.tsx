import { cancelOwnBooking, getOwnBooking, markOwnBalance } from "@amrai/core/contract/own-bookings";
import type { OwnBooking } from "@amrai/core/contract/own-bookings";
import { formatRupees } from "@amrai/core/money";
import { formatPhone } from "@amrai/core/phone";
import { t } from "@amrai/core/translate";
import MessageCircle from "lucide-react-native/icons/message-circle";
import Pencil from "lucide-react-native/icons/pencil";
import Phone from "lucide-react-native/icons/phone";
import { useApiMutation, useApiQuery } from "../../api/queries";
import { useNav } from "../../navigation/use-nav";
import { AmountLines } from "../../ui/amount-lines";
import { Avatar } from "../../ui/avatar";
import { Button } from "../../ui/button";
import { Card } from "../../ui/card";
import { ConfirmButton } from "../../ui/confirm-sheet";
import { formatInstant } from "../../ui/dates";
import { DetailRow } from "../../ui/list-row";
import { Pill } from "../../ui/pill";
import { QueryScreen } from "../../ui/query-screen";
import { Screen } from "../../ui/screen";
import { Section } from "../../ui/section";
import { openOutside } from "../../ui/share";
import { Row, Stack } from "../../ui/stack";
import { Text } from "../../ui/text";

export function OwnBookingScreen({ id }: { id: string }) {
  return (
    <QueryScreen
      title={t("Your own booking")}
      query={useApiQuery(getOwnBooking, { params: { id } })}
    >
      {(booking) => <Details booking={booking} />}
    </QueryScreen>
  );
}

function Details({ booking }: { booking: OwnBooking }) {
  const nav = useNav();
  const { id, guestName, guestPhone, slotName, note, deposit = 0 } = booking;
  const isConfirmed = booking.status === "confirmed";
  const edit = (
    <Button
      icon={Pencil}
      label={t("Edit booking")}
      onPress={() => nav.go("EditOwnBooking", { id })}
    />
  );
  return (
    <Screen
      title={t("Your own booking")}
      subtitle={booking.propertyName}
      footer={isConfirmed && edit}
    >
      <Stack gap={3}>
        <Row gap={3} align="flex-start">
          <Avatar name={guestName} size={52} />
          <Stack flex gap={1}>
            <Text variant="heading">{guestName}</Text>
            {guestPhone !== null && (
              <Text selectable color="muted">
                {formatPhone(guestPhone)}
              </Text>
            )}
            <Pill
              label={isConfirmed ? t("Confirmed") : t("Cancelled")}
              tone={isConfirmed ? "success" : "neutral"}
            />
          </Stack>
        </Row>
        {guestPhone !== null && (
          <Row gap={2}>
            <Button
              small
              flex
              variant="secondary"
              icon={Phone}
              label={t("Call")}
              onPress={() => openOutside(`tel:${guestPhone}`)}
            />
            <Button
              small
              flex
              variant="secondary"
              icon={MessageCircle}
              label={t("WhatsApp")}
              onPress={() => openOutside(`https://wa.me/${guestPhone.slice(1)}`)}
            />
          </Row>
        )}
      </Stack>
      <Card>
        {slotName !== null && <DetailRow label={t("Slot")} value={slotName} />}
        <DetailRow label={t("Check-in")} value={formatInstant(booking.startsAt)} />
        <DetailRow label={t("Check-out")} value={formatInstant(booking.endsAt)} />
        {deposit > 0 && <DetailRow label={t("Deposit to take")} value={formatRupees(deposit)} />}
      </Card>
      <Money booking={booking} />
      {note !== null && (
        <Section title={t("Note")} gap={1}>
          <Text selectable>{note}</Text>
        </Section>
      )}
      {isConfirmed && <Cancel id={id} />}
    </Screen>
  );
}

function Money({
  booking: { id, status, amount, advance, collected, balanceDue, overpaid },
}: {
  booking: OwnBooking;
}) {
  const mark = useApiMutation(markOwnBalance);
  const isDue = balanceDue > 0;
  const lines = [
    { label: t("Total amount"), amount },
    { label: t("Advance paid"), amount: advance },
    ...(collected > 0 ? [{ label: t("Balance paid"), amount: collected }] : []),
  ];
  if (status === "cancelled") {
    return (
      <Section title={t("Payment")} hint={t("Any refund is between you and your guest.")}>
        <AmountLines lines={lines} />
      </Section>
    );
  }
  if (overpaid > 0) {
    return (
      <Section title={t("Payment")} hint={t("Your guest has paid more than the total amount.")}>
        <AmountLines lines={lines} total={{ label: t("To give back"), amount: overpaid }} />
        <Button
          small
          variant="soft"
          label={t("Mark as given back")}
          busy={mark.isPending}
          onPress={() => mark.mutate({ params: { id }, body: { paid: true } })}
        />
      </Section>
    );
  }
  return (
    <Section title={t("Payment")} hint={t("Paid to you directly, with no Amrai fee.")}>
      <AmountLines lines={lines} total={{ label: t("Balance due"), amount: balanceDue }} />
      {(isDue || collected > 0) && (
        <Button
          key={String(isDue)}
          small
          variant={isDue ? "soft" : "quiet"}
          label={isDue ? t("Mark balance as paid") : t("Mark balance as unpaid")}
          busy={mark.isPending}
          onPress={() => mark.mutate({ params: { id }, body: { paid: isDue } })}
        />
      )}
    </Section>
  );
}

function Cancel({ id }: { id: string }) {
  const cancel = useApiMutation(cancelOwnBooking);
  return (
    <ConfirmButton
      button={{ variant: "quietDanger", label: t("Cancel booking") }}
      title={t("Cancel this booking?")}
      message={t(
        "Other guests can book these dates again. We don't tell your guest or return their advance.",
      )}
      confirmLabel={t("Yes, cancel it")}
      cancelLabel={t("Keep it")}
      danger
      onConfirm={() => cancel.mutateAsync({ params: { id } })}
    />
  );
}
