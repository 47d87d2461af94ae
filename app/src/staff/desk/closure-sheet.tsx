import { closeProblem, outcome } from "@amrai/core/contract/problems";
import type { Problem } from "@amrai/core/contract/problems";
import { bookingSubject, getBookingCase } from "@amrai/core/contract/staff";
import type { BookingCase } from "@amrai/core/contract/staff";
import { amount as amountField } from "@amrai/core/fields";
import { formatRupees } from "@amrai/core/money";
import { bearers } from "@amrai/core/problems";
import { object, oneOf, optional, refined, skippable } from "@amrai/core/schema";
import { useState } from "react";
import { useWatch } from "react-hook-form";
import { useApiMutation, useApiQuery } from "../../api/queries";
import { Button } from "../../ui/button";
import { Field } from "../../ui/forms/field";
import { RupeeField } from "../../ui/forms/rupee-field";
import { SubmitButton } from "../../ui/forms/submit-button";
import { TextField } from "../../ui/forms/text-field";
import { useForm } from "../../ui/forms/use-form";
import { QueryView } from "../../ui/query-view";
import { Sheet } from "../../ui/sheet";
import { Skeleton } from "../../ui/skeleton";
import { RadioChoices } from "../../ui/toggles";
import { AtStake } from "./at-stake";
import { OwnersShare } from "./owners-share";
import { NewRefundNotice } from "./staff-refund";

const decision = refined(
  object({ outcome, amount: skippable(amountField()), bearer: optional(oneOf(bearers)) }),
  ({ amount, bearer }) =>
    amount && !bearer
      ? { field: "bearer" as const, message: "Choose who bears the refund." }
      : undefined,
);

const bearerChoices = [
  { value: "owner", label: "The owner", hint: "They earn on what is left of the stay." },
  { value: "amrai", label: "Amrai", hint: "The owner earns as if nothing went back." },
] as const;

export function ClosureSheet({ problem, onClose }: { problem: Problem; onClose: () => void }) {
  const { id, number, bookingId, holdsUntil } = problem;
  const booking = useApiQuery(getBookingCase, bookingId ? { params: { id: bookingId } } : null);
  // The case refreshes under the sheet. Staff must see a colleague's refund before they add their own.
  const [seen, setSeen] = useState(booking.data);
  if (!seen && booking.data) setSeen(booking.data);
  const expectedRefunded = seen?.refundAmount ?? 0;
  const close = useApiMutation(closeProblem);
  const form = useForm(decision, {
    defaults: { outcome: "" },
    draft: `closure:${id}`,
    async onSubmit({ amount, bearer, ...body }) {
      const refund = amount && bearer ? { amount, bearer, expectedRefunded } : undefined;
      await close.mutateAsync({ params: { id }, body: { ...body, refund } });
      onClose();
    },
  });
  const [typed, bearer] = useWatch({ control: form.control, name: ["amount", "bearer"] });
  // The field holds text until what is typed reads as an amount.
  const amount = typeof typed === "number" ? typed : 0;
  const label = amount > 0 ? `Close and refund ${formatRupees(amount)}` : "Close with no refund";
  const goOn = () => {
    form.clearErrors();
    setSeen(booking.data);
  };
  const wouldRefund = amount > 0 && !problem.closedAt;
  const footer =
    wouldRefund && booking.data && booking.data.refundAmount !== expectedRefunded ? (
      <>
        <NewRefundNotice booking={booking.data} />
        <Button variant="secondary" label="Go on all the same" onPress={goOn} />
      </>
    ) : (
      <SubmitButton form={form} label={label} />
    );
  return (
    <Sheet open title={`Decide ${number}`} {...{ onClose, footer }}>
      {booking.data && <AtStake subject={bookingSubject(booking.data)} />}
      <TextField
        form={form}
        name="outcome"
        multiline
        label="Outcome"
        hint={
          holdsUntil
            ? "The guest and the owner will read this, and the payout is released."
            : bookingId
              ? "The guest and the owner will read this."
              : "Whoever complained will read this."
        }
      />
      {bookingId && (
        <QueryView query={booking} skeleton={<Skeleton height={80} corner="medium" />}>
          {(found) => (
            <>
              <RupeeField
                form={form}
                name="amount"
                label="Refund (optional)"
                hint={refundHint(found)}
              />
              {amount > 0 && (
                <Field form={form} name="bearer" label="Who bears it?">
                  {(control) => (
                    <RadioChoices label="Who bears it?" options={bearerChoices} {...control} />
                  )}
                </Field>
              )}
              {amount > 0 && bearer && <OwnersShare booking={found} {...{ amount, bearer }} />}
            </>
          )}
        </QueryView>
      )}
    </Sheet>
  );
}

function refundHint({ refundAmount, refundable }: BookingCase) {
  const earlier =
    refundAmount > 0 ? `, on top of ${formatRupees(refundAmount)} already refunded` : "";
  return `Up to ${formatRupees(refundable)}${earlier}. The booking stands.`;
}
