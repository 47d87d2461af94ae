import { bookingSubject } from "@amrai/core/contract/staff";
import type { BookingCase } from "@amrai/core/contract/staff";
import { refundAsStaff } from "@amrai/core/contract/staff-actions";
import { formatRupees } from "@amrai/core/money";
import { useState } from "react";
import { useWatch } from "react-hook-form";
import { useApiMutation } from "../../api/queries";
import { Button } from "../../ui/button";
import { RupeeField } from "../../ui/forms/rupee-field";
import { SubmitButton } from "../../ui/forms/submit-button";
import { TextField } from "../../ui/forms/text-field";
import { useForm } from "../../ui/forms/use-form";
import { Notice } from "../../ui/notice";
import { Section } from "../../ui/section";
import { Sheet } from "../../ui/sheet";
import { Row } from "../../ui/stack";
import { Text } from "../../ui/text";
import { confirming, loggedHint } from "./action-buttons";
import { AtStake } from "./at-stake";

/** Stands apart from the booking's transfers, so that nobody takes it for a failed refund's fix. */
export function StaffRefund({ booking }: { booking: BookingCase }) {
  const [open, setOpen] = useState(false);
  return (
    <Section
      title={booking.cancellable ? "Cancellation" : "A new refund"}
      hint={`Up to ${formatRupees(booking.refundable)} can still go back to the guest.`}
    >
      <Row>
        <Button small variant="secondary" label={titleFor(booking)} onPress={() => setOpen(true)} />
        {open && <RefundSheet booking={booking} onClose={() => setOpen(false)} />}
      </Row>
    </Section>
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
  const amount: unknown = useWatch({ control: form.control, name: "amount" });
  const label = confirmLabel(booking, amount);
  return (
    <Sheet
      open
      onClose={onClose}
      title={titleFor(booking)}
      footer={<SubmitButton form={form} variant="danger" label={label} />}
    >
      <AtStake subject={bookingSubject(booking)} />
      {booking.refunds.some(({ status }) => status !== "done") && (
        <Notice
          tone="warning"
          message="An earlier refund has not arrived, and is still owed. This one is paid on top of it."
        />
      )}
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

function titleFor({ cancellable, refunds }: BookingCase) {
  if (cancellable) return "Cancel with a refund";
  return refunds.length > 0 ? "Make another refund" : "Refund the guest";
}

/** The field holds text until what is typed reads as an amount. */
function confirmLabel({ cancellable }: BookingCase, amount: unknown) {
  if (cancellable && amount === 0) return "Cancel with no refund";
  const verb = cancellable ? "Cancel and refund" : "Refund";
  return typeof amount === "number" ? `${verb} ${formatRupees(amount)}` : verb;
}
