import type { BookingCase } from "@amrai/core/contract/staff";
import { refundAsStaff } from "@amrai/core/contract/staff-actions";
import { formatRupees } from "@amrai/core/money";
import { useState } from "react";
import { useApiMutation } from "../../api/queries";
import { Button } from "../../ui/button";
import { RupeeField } from "../../ui/forms/rupee-field";
import { SubmitButton } from "../../ui/forms/submit-button";
import { TextField } from "../../ui/forms/text-field";
import { useForm } from "../../ui/forms/use-form";
import { Sheet } from "../../ui/sheet";
import { Text } from "../../ui/text";
import { confirming, loggedHint } from "./action-buttons";

export function StaffRefund({ booking }: { booking: BookingCase }) {
  const [open, setOpen] = useState(false);
  return (
    <>
      <Button variant="secondary" label={titleFor(booking)} onPress={() => setOpen(true)} />
      {open && <RefundSheet booking={booking} onClose={() => setOpen(false)} />}
    </>
  );
}

function RefundSheet({ booking, onClose }: { booking: BookingCase; onClose: () => void }) {
  const { id, refundable, refundAmount, cancellable } = booking;
  const refund = useApiMutation(refundAsStaff, confirming);
  const form = useForm(refundAsStaff.body, {
    defaults: { reason: "", expectedRefunded: refundAmount },
    draft: `staff-refund:${id}`,
    // What was refunded already must be read afresh each time.
    sensitive: ["expectedRefunded"],
    onSubmit: (body) => refund.mutateAsync({ params: { id }, body }).then(onClose),
  });
  return (
    <Sheet
      open
      onClose={onClose}
      title={titleFor(booking)}
      footer={<SubmitButton form={form} variant="danger" label="Confirm" />}
    >
      <Text color="muted">
        The owner earns their share of whatever is not refunded. If they are already paid, the
        difference comes from their next payouts.
      </Text>
      <RupeeField
        form={form}
        name="amount"
        label="Refund"
        hint={`Up to ${formatRupees(refundable)}.`}
      />
      <TextField
        form={form}
        name="reason"
        label="Reason"
        hint={cancellable ? "The guest and the owner will read this." : loggedHint}
        multiline
      />
    </Sheet>
  );
}

function titleFor({ cancellable }: BookingCase) {
  return cancellable ? "Cancel with a refund" : "Refund the guest";
}
