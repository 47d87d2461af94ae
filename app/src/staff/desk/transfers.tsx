import { bookingSubject } from "@amrai/core/contract/staff";
import type { BookingCase } from "@amrai/core/contract/staff";
import { getPayoutAccount } from "@amrai/core/contract/staff-money";
import { formatRupees } from "@amrai/core/money";
import { payoutStatusNames } from "@amrai/core/payouts";
import Copy from "lucide-react-native/icons/copy";
import Eye from "lucide-react-native/icons/eye";
import Hand from "lucide-react-native/icons/hand";
import type { ReactNode } from "react";
import { useApiMutation } from "../../api/queries";
import { useUser } from "../../api/session";
import { AmountLine } from "../../ui/amount-lines";
import { Button, IconButton } from "../../ui/button";
import { Card } from "../../ui/card";
import { formatInstant } from "../../ui/dates";
import { ListRow } from "../../ui/list-row";
import { Pill } from "../../ui/pill";
import { copyText } from "../../ui/share";
import { Text } from "../../ui/text";
import { ActionButtons } from "./action-buttons";

type Transfer = Omit<BookingCase["refunds"][number], "status">;

const refundNames = { pending: "Refund pending", done: "Refunded", failed: "Refund failed" };

/** Each movement of a booking's money, with the ids that Razorpay and the bank know it by. */
export function Transfers({ booking }: { booking: BookingCase }) {
  const { payments, refunds, payout } = booking;
  const subject = bookingSubject(booking);
  const staffId = useUser()?.id;
  const isYoursToPay =
    payout?.takenOverBy?.id === staffId &&
    payout?.actions.some(({ name }) => name === "handBackPayout");
  return (
    <>
      {payments.map(({ id, amount, orderId, friendName, friendEmail }) => (
        <Card key={id} gap={2}>
          <AmountLine
            strong
            label={typeof friendName === "string" ? "A friend's payment" : "Payment"}
            amount={amount}
          />
          <Text selectable variant="small" color="muted">
            {[friendName, friendEmail, id, orderId].filter(Boolean).join("\n")}
          </Text>
        </Card>
      ))}
      {refunds.map((refund) => (
        <TransferCard
          key={refund.id}
          name="refund"
          transfer={refund}
          label={refundNames[refund.status]}
          subject={subject}
        />
      ))}
      {payout && (
        <TransferCard
          name="payout"
          transfer={payout}
          label={payout.held ? "Payout held" : payoutStatusNames[payout.status]}
          subject={subject}
        >
          {isYoursToPay && !payout.held && <PayoutAccount id={payout.id} />}
        </TransferCard>
      )}
    </>
  );
}

interface TransferCardProps {
  name: "refund" | "payout";
  transfer: Transfer;
  label: string;
  subject: string;
  children?: ReactNode;
}

function TransferCard({ name, transfer, label, subject, children }: TransferCardProps) {
  const { amount, takenOverBy, attempts, details, actions } = transfer;
  const isYours = useUser()?.id === takenOverBy?.id;
  return (
    <Card gap={2}>
      {amount > 0 ? (
        <AmountLine strong label={label} amount={amount} />
      ) : (
        <Text variant="strong">{`No ${name} to send`}</Text>
      )}
      {takenOverBy && (
        <Pill
          icon={Hand}
          tone={isYours ? "info" : "warning"}
          label={`Taken over by ${isYours ? "you" : takenOverBy.name || "a former colleague"}`}
        />
      )}
      {details.length > 0 && <Text variant="small">{details.join("\n")}</Text>}
      {attempts.map((attempt, index) => (
        <Text key={index} selectable variant="small" color="muted">
          {describeAttempt(attempt)}
        </Text>
      ))}
      {children}
      <ActionButtons {...{ actions, subject, details }} />
    </Card>
  );
}

const outcomes = {
  asked: "asked for",
  refused: "refused",
  under_way: "on its way",
  paid: "paid",
  failed: "failed",
  returned: "came back",
};
const ways = { gateway: "", hand: "by hand", dispute: "by a lost dispute" };

function describeAttempt(attempt: Transfer["attempts"][number]) {
  const { since, amount, status, way, gatewayId, bankReference } = attempt;
  const outcome = [formatRupees(amount), outcomes[status], ways[way]].filter(Boolean).join(" ");
  return [
    `${formatInstant(since)} · ${outcome}`,
    gatewayId,
    bankReference && `Bank reference ${bankReference}`,
  ]
    .filter(Boolean)
    .join("\n");
}

/** Fetched only when asked for, since each opening is logged, and forgotten when the case closes. */
function PayoutAccount({ id }: { id: string }) {
  const { data, isPending, mutate } = useApiMutation(getPayoutAccount);
  if (!data) {
    return (
      <Button
        small
        variant="secondary"
        icon={Eye}
        label="Show the account to pay"
        busy={isPending}
        onPress={() => mutate({ params: { id } })}
      />
    );
  }
  const facts = { Holder: data.holder, "Account number": data.accountNumber, IFSC: data.ifsc };
  return (
    <Card tone="neutral" gap={0} padding={3}>
      {Object.entries(facts).map(([name, value]) => (
        <ListRow
          key={name}
          title={value}
          subtitle={name}
          trailing={
            <IconButton icon={Copy} label={`Copy ${name}`} onPress={() => void copyText(value)} />
          }
        />
      ))}
      <Text variant="small" color="muted">
        Pay only this account. If it is closed, the owner must change it in the app.
      </Text>
    </Card>
  );
}
