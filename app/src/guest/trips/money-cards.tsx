import type { Booking } from "@amrai/core/contract/bookings";
import type { IsoDate } from "@amrai/core/dates";
import { t, translated } from "@amrai/core/translate";
import { useToday } from "../../api/server-clock";
import { refundNames } from "../../shared/booking/refund-names";
import { AmountLine } from "../../ui/amount-lines";
import { Card } from "../../ui/card";
import { formatDay, formatInstant } from "../../ui/dates";
import { Text } from "../../ui/text";

type Payment = Booking["payments"][number];
type Refund = Booking["refunds"][number];

const methodNames: Partial<Record<string, string>> = translated(() => ({
  upi: "UPI",
  card: t("card"),
  netbanking: t("net banking"),
  wallet: t("wallet"),
  emi: "EMI",
}));

export function PaymentCard({ payment }: { payment: Payment }) {
  const { id, amount, capturedAt } = payment;
  const method = methodNames[payment.method] ?? payment.method;
  const friend = friendOf(payment);
  return (
    <Card gap={0.5}>
      <AmountLine
        strong
        label={
          friend
            ? t("{name} paid by {method}", { name: friend, method })
            : t("Paid by {method}", { method })
        }
        amount={amount}
      />
      <Notes notes={[formatInstant(capturedAt), t("Razorpay reference {id}", { id })]} />
    </Card>
  );
}

/** A refund, as far as it has come. */
export function RefundCard({ refund }: { refund: Refund }) {
  const today = useToday();
  const friend = friendOf(refund);
  const progress = friend
    ? [t("{name} gets this back, and hears from us by email.", { name: friend })]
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
        ? t(
            "It can't go back the way that you paid. Our staff will call you to ask which account it should go to. They will never ask for a PIN or a one-time code.",
          )
        : t("The refund hasn't gone through yet. We keep trying, so you needn't do anything.")),
    expectedBy &&
      (expectedBy < today
        ? t("It was due in your account by {date}.", { date: formatDay(expectedBy) })
        : t("Expect it in your account by {date}.", { date: formatDay(expectedBy) })),
    bankReference && t("Bank reference {id}", { id: bankReference }),
  ];
}

/** We forget a friend's name some time after the trip. */
const friendOf = ({ friendName }: Payment | Refund) =>
  friendName === "" ? t("A friend") : friendName;

function Notes({ notes }: { notes: (string | false | null)[] }) {
  return (
    <Text selectable variant="small" color="muted">
      {notes.filter(Boolean).join("\n")}
    </Text>
  );
}
