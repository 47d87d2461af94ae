import type { Booking } from "@amrai/core/contract/bookings";
import { getDeposit } from "@amrai/core/contract/deposits";
import { formatRupees } from "@amrai/core/money";
import { occasionNames } from "@amrai/core/occasions";
import { formatPhone } from "@amrai/core/phone";
import { t } from "@amrai/core/translate";
import ReceiptText from "lucide-react-native/icons/receipt-text";
import { useApiQuery } from "../../api/queries";
import { useNav } from "../../navigation/use-nav";
import { AddToCalendar } from "../../shared/booking/add-to-calendar";
import { Arrival, CallRow, withTown } from "../../shared/booking/arrival";
import { Timeline } from "../../shared/booking/timeline";
import { DepositCard } from "../../shared/deposit/deposit-card";
import { HelpAtFoot, useReportProblem } from "../../shared/problems/booking-help";
import { HouseRules } from "../../shared/property/house-rules";
import { FoldedPolicy } from "../../shared/stay/cancellation-policy";
import { Button } from "../../ui/button";
import { Divided } from "../../ui/divider";
import { Fold } from "../../ui/fold";
import { DetailRow, ListRow } from "../../ui/list-row";
import { Stack } from "../../ui/stack";
import { Text } from "../../ui/text";
import { Bill } from "../property/bill";
import { Cancellation } from "./cancellation";
import { PaymentCard } from "./money-cards";

export function TripDetails({ booking }: { booking: Booking }) {
  const { status, actions, rules, partyRules } = booking;
  const nav = useNav();
  const arrival = booking.arrival && withTown(booking.arrival, booking.town);
  const canCancel = actions.includes("cancel") || actions.includes("withdraw");
  const mayBeSold = status === "pending_payment" || Boolean(booking.awaitedUntil);
  const mayRefund = canCancel || mayBeSold;
  const isAhead = status === "confirmed" || status === "requested";
  return (
    <Divided gap={6}>
      {arrival && isAhead && (
        <Arrival arrival={arrival}>
          <AddToCalendar stay={{ ...booking, ...arrival }} />
        </Arrival>
      )}
      <Stack gap={4}>
        <Fold
          title={t("Price and payments")}
          gist={t("{amount} total", { amount: formatRupees(booking.total) })}
        >
          <Bill price={booking} />
          {booking.payments.map((payment) => (
            <PaymentCard key={payment.id} payment={payment} />
          ))}
        </Fold>
        <TripDeposit booking={booking} />
      </Stack>
      {isAhead && (rules !== "" || partyRules) && (
        <Fold title={t("House rules")}>
          <HouseRules {...booking} />
        </Fold>
      )}
      <Fold title={t("Details and timeline")} gist={t("Reference {id}", { id: booking.reference })}>
        <Particulars booking={booking} />
        <Timeline reader="guest" {...booking} />
      </Fold>
      {mayRefund && (
        <Stack gap={4}>
          <FoldedPolicy policy={booking.policy} steps={booking.refundSteps} />
          {canCancel && <Cancellation booking={booking} />}
        </Stack>
      )}
      <Stack>
        {booking.invoiced && (
          <ListRow
            icon={ReceiptText}
            title={t("Receipts and invoices")}
            onPress={() => nav.go("Invoices", { id: booking.id })}
          />
        )}
        {arrival?.phone && !isAhead ? <CallRow {...arrival} /> : null}
        <HelpAtFoot booking={booking} reader="guest" />
      </Stack>
    </Divided>
  );
}

function Particulars({ booking }: { booking: Booking }) {
  const { reference, occasion, contactPhone, note } = booking;
  return (
    <Stack gap={3}>
      <DetailRow label={t("Reference")} value={reference} />
      {occasion && <DetailRow label={t("Occasion")} value={occasionNames[occasion]} />}
      {contactPhone !== null && (
        <DetailRow label={t("Your phone")} value={formatPhone(contactPhone)} />
      )}
      {note !== null && (
        <Stack gap={0.5}>
          <Text color="muted">{t("Your note to the owner")}</Text>
          <Text selectable>{note}</Text>
        </Stack>
      )}
    </Stack>
  );
}

function TripDeposit({ booking: { id, partyRules, cancelledBy, status } }: { booking: Booking }) {
  const deposit = partyRules?.deposit;
  const input = deposit ? { params: { id } } : null;
  const { data: record } = useApiQuery(getDeposit.guest, input, { keepOffline: true });
  const report = useReportProblem(id, "guest");
  const isCalledOff = cancelledBy !== null || status === "rejected" || status === "expired";
  if (isCalledOff && !record?.status) return null;
  return (
    <DepositCard record={record ?? { deposit }}>
      {record?.status && (
        <Button small variant="link" label={t("Contest this")} onPress={() => report("deposit")} />
      )}
    </DepositCard>
  );
}
