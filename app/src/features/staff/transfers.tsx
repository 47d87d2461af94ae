import type { BookingCase, OpenActions } from "@amrai/core/contract/staff";
import type { Paise } from "@amrai/core/money";
import { payoutStatusNames } from "@amrai/core/payouts";
import { AmountLine } from "../../ui/amount-lines";
import { Card } from "../../ui/card";
import { Text } from "../../ui/text";
import { ActionButtons } from "./action-buttons";

const refundNames = { pending: "Refund on its way", done: "Refunded", failed: "Refund failed" };

/** Each movement of a booking's money, with the ids that Razorpay and the bank know it by. */
export function Transfers({ booking }: { booking: BookingCase }) {
  const { payments, refunds, payout, orderId } = booking;
  return (
    <>
      {payments.map(({ id, amount }) => (
        <Transfer key={id} label="Payment" amount={amount} facts={[id, orderId]} />
      ))}
      {refunds.map((refund) => (
        <Transfer
          key={refund.id}
          {...refund}
          label={refundNames[refund.status]}
          facts={factsOf(refund)}
        />
      ))}
      {payout && (
        <Transfer
          {...payout}
          label={payout.held ? "Payout held" : payoutStatusNames[payout.status]}
          facts={factsOf(payout)}
        />
      )}
    </>
  );
}

interface TransferProps {
  label: string;
  amount: Paise;
  facts: (string | null)[];
  actions?: OpenActions;
}

function Transfer({ label, amount, facts, actions = [] }: TransferProps) {
  const known = facts.filter(Boolean).join("\n");
  return (
    <Card gap={2}>
      <AmountLine strong label={label} amount={amount} />
      {known !== "" && (
        <Text selectable variant="small" color="muted">
          {known}
        </Text>
      )}
      <ActionButtons actions={actions} />
    </Card>
  );
}

function factsOf({
  gatewayId,
  bankReference,
  failure,
}: Record<"gatewayId" | "bankReference" | "failure", string | null>) {
  return [
    gatewayId,
    bankReference && `Bank reference ${bankReference}`,
    failure && `Last answer: ${failure.replaceAll("_", " ")}`,
  ];
}
