import type { BookingCase } from "@amrai/core/contract/staff";
import { previewStaffRefund } from "@amrai/core/contract/staff-money";
import { formatRupees } from "@amrai/core/money";
import type { Bearer } from "@amrai/core/problems";
import { useApiQuery } from "../../api/queries";
import { Card } from "../../ui/card";
import { DetailRow } from "../../ui/list-row";
import { Text } from "../../ui/text";

/** What a refund would leave the owner. Only a problem's refund, which cancels nothing, has a `bearer`. */
export function OwnersShare(props: { booking: BookingCase; amount: unknown; bearer?: Bearer }) {
  const { booking, amount, bearer } = props;
  const isValid = typeof amount === "number" && amount <= booking.refundable;
  const { data, error } = useApiQuery(
    previewStaffRefund,
    isValid ? { params: { id: booking.id }, query: { amount, bearer } } : null,
    { gcTime: 0 },
  );
  const unknown = error ? "Not known" : isValid ? "…" : "–";
  return (
    <Card gap={1} padding={3} aria-watching="polite">
      <DetailRow label="The owner's share" value={formatRupees(booking.ownerPayout)} />
      <DetailRow
        label="They are left with"
        value={data ? formatRupees(data.ownerPayout) : unknown}
      />
      {data && data.ownerOwes > 0 && (
        <Text variant="small" color="warning">
          {`They have been paid, so ${formatRupees(data.ownerOwes)} comes out of their next payouts.`}
        </Text>
      )}
    </Card>
  );
}
