import type { Booking } from "@amrai/core/contract/bookings";
import type { IsoDate } from "@amrai/core/dates";
import { useToday } from "../../api/server-clock";
import { refundNames } from "../../shared/booking/refund-names";
import { AmountLine } from "../../ui/amount-lines";
import { Card } from "../../ui/card";
import { formatDay, formatInstant } from "../../ui/dates";
import { Text } from "../../ui/text";

type Payment = Booking["payments"][number];
type Refund = Booking["refunds"][number];

const methodNames: Partial<Record<string, string>> = {
  upi: "UPI",
  netbanking: "net banking",
  emi: "EMI",
};

export function PaymentCard({ payment }: { payment: Payment }) {
  const { id, amount, capturedAt } = payment;
  const method = methodNames[payment.method] ?? payment.method;
  const friend = friendOf(payment);
  return (
    <Card gap={0.5}>
      <AmountLine
        strong
        label={friend ? `${friend} paid by ${method}` : `Paid by ${method}`}
        amount={amount}
      />
      <Notes notes={[formatInstant(capturedAt), `Razorpay reference ${id}`]} />
    </Card>
  );
}

/** A refund, as far as it has come. */
export function RefundCard({ refund }: { refund: Refund }) {
  const today = useToday();
  const friend = friendOf(refund);
  const progress = friend
    ? [`${friend} gets this back, and hears from us by email.`]
    : progressOf(refund, today);
  return (
    <Card gap={0.5} tone={refund.status === "done" ? "success" : "warning"}>
      <AmountLine strong label={refundNames[refund.status]} amount={refund.amount} />
      <Notes notes={[refund.why, ...progress]} />
    </Card>
  );
}

function progressOf({ status, byHand, expectedBy, bankReference }: Refund, today: IsoDate) {
  return [
    status === "failed" &&
      (byHand
        ? "It can't go back the way that you paid. Our staff will call you to ask which account it should go to. They will never ask for a PIN or a one-time code."
        : "The refund hasn't gone through yet. We keep trying, so you needn't do anything."),
    expectedBy &&
      `${expectedBy < today ? "It was due" : "Expect it"} in your account by ${formatDay(expectedBy)}.`,
    bankReference && `Bank reference ${bankReference}`,
  ];
}

/** We forget a friend's name some time after the trip. */
const friendOf = ({ friendName }: Payment | Refund) =>
  friendName === "" ? "A friend" : friendName;

function Notes({ notes }: { notes: (string | false | null)[] }) {
  return (
    <Text selectable variant="small" color="muted">
      {notes.filter(Boolean).join("\n")}
    </Text>
  );
}
