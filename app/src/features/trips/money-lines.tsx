import type { Booking } from "@amrai/core/contract/bookings";
import { formatDay, formatInstant } from "@amrai/core/wording";
import { AmountLine } from "../../ui/amount-lines";
import { Card } from "../../ui/card";
import { Section } from "../../ui/section";
import { Text } from "../../ui/text";

type Refund = Booking["refunds"][number];

const methodNames: Partial<Record<string, string>> = {
  upi: "UPI",
  netbanking: "net banking",
  emi: "EMI",
};

const refundTitles: Record<Refund["status"], string> = {
  pending: "Refund pending",
  done: "Refunded",
  failed: "Refund delayed",
};

/** Each payment that was taken, and each refund as far as it has come. */
export function MoneyLines({ payments, refunds }: Pick<Booking, "payments" | "refunds">) {
  return (
    <Section title={refunds.length > 0 ? "Payments and refunds" : "Payment"}>
      {payments.map(({ id, amount, method, capturedAt }) => (
        <Card key={id} gap={0.5}>
          <AmountLine strong label={`Paid by ${methodNames[method] ?? method}`} amount={amount} />
          <Notes notes={[formatInstant(capturedAt), `Razorpay reference ${id}`]} />
        </Card>
      ))}
      {refunds.map((refund) => (
        <Card key={refund.id} gap={0.5} tone={refund.status === "done" ? "success" : "warning"}>
          <AmountLine strong label={refundTitles[refund.status]} amount={refund.amount} />
          <Notes notes={[refund.why, ...progressOf(refund)]} />
        </Card>
      ))}
    </Section>
  );
}

function progressOf({ status, expectedBy, bankReference }: Refund) {
  return [
    status === "failed" && "It hasn’t gone through yet. We keep trying, and you need do nothing.",
    expectedBy && `Expect it in your account by ${formatDay(expectedBy)}.`,
    bankReference && `Bank reference ${bankReference}`,
  ];
}

function Notes({ notes }: { notes: (string | false | null)[] }) {
  return (
    <Text selectable variant="small" color="muted">
      {notes.filter(Boolean).join("\n")}
    </Text>
  );
}
