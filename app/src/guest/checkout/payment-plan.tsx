import type { Quote } from "@amrai/core/contract/bookings";
import { formatRupees } from "@amrai/core/money";
import type { Paise } from "@amrai/core/money";
import { formatInstant } from "../../ui/dates";
import { Notice } from "../../ui/notice";
import { Section } from "../../ui/section";
import { RadioChoices } from "../../ui/toggles";

interface PaymentPlanProps {
  total: Paise;
  advance: NonNullable<Quote["advance"]>;
  isChosen: boolean;
  onChange: (isChosen: boolean) => void;
}

/** Paying in full, beside paying an advance. */
export function PaymentPlan({ total, advance, isChosen, onChange }: PaymentPlanProps) {
  const { amount, balance, dueAt, refundIfUnpaid } = advance;
  const ifUnpaid =
    refundIfUnpaid > 0
      ? `If it isn't paid, the booking is cancelled and ${formatRupees(refundIfUnpaid)} comes back.`
      : "If it isn't paid, the booking is cancelled and the advance is not refunded.";
  const options = [
    { value: "total", label: `Pay ${formatRupees(total)} now` },
    {
      value: "advance",
      label: `Pay ${formatRupees(amount)} now, the rest later`,
      hint: `${formatRupees(balance)} is due by ${formatInstant(dueAt)}. ${ifUnpaid}`,
    },
  ];
  return (
    <Section title="How to pay">
      <RadioChoices
        label="How to pay"
        options={options}
        value={isChosen ? "advance" : "total"}
        onChange={(plan) => onChange(plan === "advance")}
      />
      {isChosen && (
        <Notice message="Friends can pay their shares towards the balance from one link, with no account. We remind you before it is due." />
      )}
    </Section>
  );
}
