import { bookingSubject } from "@amrai/core/contract/staff";
import type { BookingCase } from "@amrai/core/contract/staff";
import { refundAsStaff } from "@amrai/core/contract/staff-actions";
import { amount as amountField, reason } from "@amrai/core/fields";
import { formatRupees } from "@amrai/core/money";
import { object } from "@amrai/core/schema";
import { useState } from "react";
import { useWatch } from "react-hook-form";
import { useApiMutation } from "../../api/queries";
import { Button } from "../../ui/button";
import { writeDraft } from "../../ui/forms/drafts";
import { RupeeField } from "../../ui/forms/rupee-field";
import { SubmitButton } from "../../ui/forms/submit-button";
import { TextField } from "../../ui/forms/text-field";
import { useForm } from "../../ui/forms/use-form";
import { Notice } from "../../ui/notice";
import { Section } from "../../ui/section";
import { Sheet } from "../../ui/sheet";
import { Row } from "../../ui/stack";
import { loggedHint, saysLogged } from "./action-buttons";
import { AtStake } from "./at-stake";
import { OwnersShare } from "./owners-share";

/** Has a section of its own, so that nobody makes a new refund when they mean to retry a failed one. */
export function StaffRefund({ booking }: { booking: BookingCase }) {
  const { refundable, cancellable } = booking;
  const [open, setOpen] = useState(false);
  const isPossible = refundable > 0 || cancellable;
  return (
    <>
      {isPossible && (
        <Section title={cancellable ? "Cancellation" : "A new refund"} hint={whatIsLeft(booking)}>
          <Row>
            <Button
              small
              variant="secondary"
              label={titleFor(booking)}
              onPress={() => setOpen(true)}
            />
          </Row>
        </Section>
      )}
      {open && <RefundSheet {...{ booking, isPossible }} onClose={() => setOpen(false)} />}
    </>
  );
}

interface RefundSheetProps {
  booking: BookingCase;
  isPossible: boolean;
  onClose: () => void;
}

const typed = object({ reason, amount: amountField() });

function RefundSheet({ booking, isPossible, onClose }: RefundSheetProps) {
  const { id, refundAmount, cancellable } = booking;
  // The case refreshes under the sheet. Staff must see a colleague's refund before they add their own.
  const [expectedRefunded, setExpected] = useState(refundAmount);
  const refund = useApiMutation(refundAsStaff, saysLogged);
  const draft = `staff-refund:${id}`;
  const form = useForm(typed, {
    defaults: { reason: "", amount: booking.refundable === 0 ? 0 : undefined },
    draft,
    onSubmit: (body) =>
      refund.mutateAsync({ params: { id }, body: { ...body, expectedRefunded } }).then(onClose),
  });
  const amount: unknown = useWatch({ control: form.control, name: "amount" });
  const goOn = () => {
    form.clearErrors();
    setExpected(refundAmount);
  };
  const giveUp = () => {
    writeDraft(draft, undefined);
    onClose();
  };
  const footer =
    refundAmount === expectedRefunded ? (
      <SubmitButton form={form} variant="danger" label={confirmLabel(booking, amount)} />
    ) : (
      <>
        <NewRefundNotice booking={booking} />
        {isPossible && <Button variant="secondary" label="Go on all the same" onPress={goOn} />}
        <Button label="Leave it at that" onPress={giveUp} />
      </>
    );
  return (
    <Sheet open {...{ onClose, footer }} title={titleFor(booking)}>
      <AtStake subject={bookingSubject(booking)} />
      {booking.refunds.some(({ status }) => status !== "done") && (
        <Notice
          tone="warning"
          message="An earlier refund has not arrived, and is still owed. This one is paid on top of it."
        />
      )}
      <RupeeField
        form={form}
        name="amount"
        label="Refund"
        hint={`Up to ${formatRupees(booking.refundable)}.`}
      />
      <OwnersShare booking={booking} amount={amount} />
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

export function NewRefundNotice({ booking }: { booking: BookingCase }) {
  return (
    <Notice
      tone="warning"
      title={`Refunds now come to ${formatRupees(booking.refundAmount)}`}
      message={`One was made while this was open. ${whatIsLeft(booking)}`}
    />
  );
}

function whatIsLeft({ refundable }: BookingCase) {
  if (refundable === 0) return "Nothing is left to refund.";
  return `Up to ${formatRupees(refundable)} can still go back to the guest.`;
}

function titleFor({ cancellable, refundable, refunds }: BookingCase) {
  if (cancellable) return refundable > 0 ? "Cancel with a refund" : "Cancel the booking";
  return refunds.length > 0 ? "Make another refund" : "Refund the guest";
}

/** The field holds text until what is typed reads as an amount. */
function confirmLabel({ cancellable }: BookingCase, amount: unknown) {
  if (cancellable && amount === 0) return "Cancel with no refund";
  const verb = cancellable ? "Cancel and refund" : "Refund";
  return typeof amount === "number" ? `${verb} ${formatRupees(amount)}` : verb;
}
