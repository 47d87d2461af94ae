import { createCharge } from "@amrai/core/contract/bookings";
import type { Booking } from "@amrai/core/contract/bookings";
import { changeRoutes } from "@amrai/core/contract/changes";
import type { OpenChange } from "@amrai/core/contract/changes";
import { formatRupees } from "@amrai/core/money";
import type { Paise } from "@amrai/core/money";
import { t } from "@amrai/core/translate";
import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { messageOf } from "../../api/api-error";
import { api } from "../../api/client";
import { useOnline } from "../../api/online";
import { refresh } from "../../api/queries";
import { useDevice } from "../../device/services";
import type { PaymentSheet } from "../../device/services";
import { toast } from "../../device/toast";
import { addAddressLabel, AddressSheet } from "../../shared/changes/address-sheet";
import { ChangeAnswers } from "../../shared/changes/open-change";
import { Button } from "../../ui/button";
import { Stack } from "../../ui/stack";
import { payCharge, payForChange } from "../checkout/pay-charge";

/** What a confirmed booking waits for from its guest: an answer to a change, or a payment. */
export function moneyStep(booking: Booking) {
  const { change, balance } = booking;
  if (change?.status === "awaiting_guest") return <AnswerChange {...{ booking, change }} />;
  if (change?.status === "awaiting_payment") return <FinishChange {...{ booking, change }} />;
  return balance ? <PayBalance {...{ booking, balance }} /> : undefined;
}

interface ChangeProps {
  booking: Booking;
  change: OpenChange;
}

function AnswerChange({ booking, change }: ChangeProps) {
  const { id, payNow, refund, kept } = change;
  const accept = usePayButton(async (sheet) => {
    const body = { expected: { payNow, refund, kept } };
    const accepted = await api(changeRoutes.guest.accept, { params: { id }, body });
    if ((await payForChange(sheet, booking, accepted)) === "made")
      toast.success(t("Booking changed"));
  });
  const label =
    payNow > 0 ? t("Accept for {amount}", { amount: formatRupees(payNow) }) : t("Accept change");
  const [isAddressing, setAddressing] = useState(false);
  const next = change.needsAddress
    ? { label: addAddressLabel(), onPress: () => setAddressing(true) }
    : { ...accept, label };
  return (
    <>
      <ChangeAnswers change={change} reader="guest" accept={next} />
      {isAddressing && <AddressSheet bookingId={booking.id} onClose={() => setAddressing(false)} />}
    </>
  );
}

function FinishChange({ booking, change: { payNow: amount, expiresAt: dueAt } }: ChangeProps) {
  const orderId = booking.changeOrderId;
  const pay = usePayButton(async (sheet) => {
    if (orderId && dueAt) await payCharge(sheet, booking, { orderId, amount, dueAt });
  });
  return <Button label={t("Pay {amount}", { amount: formatRupees(amount) })} {...pay} />;
}

function PayBalance(props: { booking: Booking; balance: NonNullable<Booking["balance"]> }) {
  const { booking, balance } = props;
  const { id, due = 0 } = booking;
  const paying = (part?: Paise) => async (sheet: PaymentSheet) => {
    const charge = await api(createCharge, { params: { id }, body: { expectedAmount: due, part } });
    const paid = await payCharge(sheet, booking, charge);
    if (paid && paid.payments.length > booking.payments.length)
      toast.success(t("Payment received"));
  };
  const whole = usePayButton(paying());
  const part = usePayButton(paying(balance.part ?? undefined));
  return (
    <Stack gap={2}>
      {balance.payableAtOnce && (
        <Button
          label={t("Pay balance · {amount}", { amount: formatRupees(due) })}
          {...whole}
          disabled={whole.disabled || part.busy}
        />
      )}
      {balance.part !== null && (
        <Button
          variant={balance.payableAtOnce ? "secondary" : "primary"}
          label={t("Pay {amount} of it, for UPI", { amount: formatRupees(balance.part) })}
          {...part}
          disabled={part.disabled || whole.busy}
        />
      )}
    </Stack>
  );
}

function usePayButton(pay: (sheet: PaymentSheet) => Promise<void>) {
  const { paymentSheet } = useDevice();
  const paying = useMutation({
    mutationFn: () => pay(paymentSheet),
    onError: (error) => toast.error(messageOf(error)),
    onSettled: () => refresh(),
  });
  return { disabled: !useOnline(), busy: paying.isPending, onPress: () => paying.mutate() };
}
