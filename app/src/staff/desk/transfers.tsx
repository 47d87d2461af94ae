import { bookingSubject } from "@amrai/core/contract/staff";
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
  const subject = bookingSubject(booking);
  return (
    <>
      {payments.map(({ id, amount }) => (
        <Transfer key={id} {...{ subject, amount }} label="Payment" ids={[id, orderId]} />
      ))}
      {refunds.map((refund) => (
        <Transfer
          key={refund.id}
          {...{ ...refund, subject }}
          label={refundNames[refund.status]}
          ids={idsOf(refund)}
        />
      ))}
      {payout && (
        <Transfer
          {...{ ...payout, subject }}
          label={payout.held ? "Payout held" : payoutStatusNames[payout.status]}
          ids={idsOf(payout)}
        />
      )}
    </>
  );
}

interface TransferProps {
  label: string;
  subject: string;
  amount: Paise;
  ids: (string | null)[];
  details?: string[];
  actions?: OpenActions;
}

function Transfer({ label, subject, amount, ids, details = [], actions = [] }: TransferProps) {
  const known = ids.filter(Boolean).join("\n");
  return (
    <Card gap={2}>
      <AmountLine strong label={label} amount={amount} />
      {details.length > 0 && <Text variant="small">{details.join("\n")}</Text>}
      {known !== "" && (
        <Text selectable variant="small" color="muted">
          {known}
        </Text>
      )}
      <ActionButtons {...{ actions, subject }} />
    </Card>
  );
}

function idsOf({ gatewayId, bankReference }: Record<"gatewayId" | "bankReference", string | null>) {
  return [gatewayId, bankReference && `Bank reference ${bankReference}`];
}
