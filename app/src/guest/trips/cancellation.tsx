import type { Booking, previewCancellation } from "@amrai/core/contract/bookings";
import type { ReplyOf } from "@amrai/core/contract/route";
import { formatRupees } from "@amrai/core/money";
import { policyNames } from "@amrai/core/refunds";
import { t, translated } from "@amrai/core/translate";
import { useState } from "react";
import { useOnline } from "../../api/online";
import { AmountLines } from "../../ui/amount-lines";
import { Button } from "../../ui/button";
import { Card } from "../../ui/card";
import { ConfirmSheet } from "../../ui/confirm-sheet";
import { QueryView } from "../../ui/query-view";
import { Skeleton } from "../../ui/skeleton";
import { Text } from "../../ui/text";
import { useCancelBooking, useRefundPreview } from "./queries";

type Preview = ReplyOf<typeof previewCancellation>;

const wordings = translated(() => ({
  cancel: {
    open: t("Cancel booking"),
    title: t("Cancel this booking?"),
    confirm: t("Yes, cancel it"),
  },
  withdraw: {
    open: t("Withdraw request"),
    title: t("Withdraw this request?"),
    confirm: t("Yes, withdraw it"),
  },
}));

/** Cancels a booking or withdraws a request, after showing exactly what comes back. */
export function Cancellation({ booking }: { booking: Booking }) {
  const online = useOnline();
  const [isOpen, setOpen] = useState(false);
  const wording = wordings[booking.status === "requested" ? "withdraw" : "cancel"];
  return (
    <>
      <Button
        variant="secondary"
        label={wording.open}
        disabled={!online}
        onPress={() => setOpen(true)}
      />
      {isOpen && <Question {...{ booking, wording }} onClose={() => setOpen(false)} />}
    </>
  );
}

interface QuestionProps {
  booking: Booking;
  wording: typeof wordings.cancel;
  onClose: () => void;
}

function Question({ booking, wording, onClose }: QuestionProps) {
  const preview = useRefundPreview(booking.id);
  const cancel = useCancelBooking();
  const confirm = ({ refundAmount }: Preview) =>
    cancel.mutateAsync({ params: { id: booking.id }, body: { expectedRefund: refundAmount } });
  return (
    <ConfirmSheet
      open
      danger
      title={wording.title}
      confirmLabel={wording.confirm}
      cancelLabel={t("Keep it")}
      disabled={!preview.data}
      onConfirm={() => preview.data && confirm(preview.data)}
      onClose={onClose}
    >
      <QueryView query={preview} skeleton={<Skeleton height={250} corner="large" />}>
        {(figures) => <Refund booking={booking} preview={figures} />}
      </QueryView>
    </ConfirmSheet>
  );
}

function Refund({ booking, preview }: { booking: Booking; preview: Preview }) {
  const { refundAmount, keptAmount, inHand = preview.total, mayBeByHand } = preview;
  const isShared = booking.payments.some(({ friendName }) => typeof friendName === "string");
  const lines = [
    { label: isShared ? t("You and your friends paid") : t("You paid"), amount: inHand },
    { label: t("Not refunded"), amount: keptAmount },
  ];
  return (
    <>
      <Card tone={refundAmount > 0 ? "success" : "warning"} gap={0.5}>
        <Text variant="label">{isShared ? t("Your group's refund") : t("Your refund")}</Text>
        <Text variant="figure">{formatRupees(refundAmount)}</Text>
        <Text variant="small">{explain(booking, preview)}</Text>
      </Card>
      {keptAmount > 0 && <AmountLines lines={lines} />}
      <Text variant="small" color="muted">
        {refundAmount > 0 && `${wayBack(mayBeByHand, isShared)} `}
        {t("The dates are released at once, and this can't be undone.")}
      </Text>
    </>
  );
}

function wayBack(mayBeByHand: boolean | undefined, isShared: boolean) {
  if (mayBeByHand) {
    return t(
      "You paid over six months ago, so your bank may not take the refund. If so, our staff will call you to ask which account it should go to.",
    );
  }
  return isShared
    ? t("Each of you gets their own part back, the way that they paid.")
    : t("The refund goes back the way that you paid.");
}

function explain(
  { policy, refundSteps }: Booking,
  { refundAmount, keptAmount, serviceFee }: Preview,
) {
  if (keptAmount === 0) return t("Everything that you paid, service fee included.");
  if (refundAmount === 0) {
    return refundSteps.length > 0
      ? t("The {policy} policy keeps all that has been paid so far.", {
          policy: policyNames[policy],
        })
      : t("The {policy} policy's last deadline has passed.", { policy: policyNames[policy] });
  }
  const step = refundSteps.find(({ amount }) => amount === refundAmount);
  const fee = formatRupees(serviceFee);
  return step
    ? t("{percent}% of the stay, without the {fee} service fee.", { percent: step.percent, fee })
    : t("Part of the stay, without the {fee} service fee.", { fee });
}
