import type { Quote } from "@amrai/core/contract/bookings";
import { formatRupees } from "@amrai/core/money";
import type { Paise } from "@amrai/core/money";
import { t } from "@amrai/core/translate";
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
  const due = t("{amount} is due by {time}.", {
    amount: formatRupees(balance),
    time: formatInstant(dueAt),
  });
  const ifUnpaid =
    refundIfUnpaid > 0
      ? t("If it isn't paid, the booking is cancelled and {amount} comes back.", {
          amount: formatRupees(refundIfUnpaid),
        })
      : t("If it isn't paid, the booking is cancelled and the advance is not refunded.");
  const options = [
    { value: "total", label: t("Pay {amount} now", { amount: formatRupees(total) }) },
    {
      value: "advance",
      label: t("Pay {amount} now, the rest later", { amount: formatRupees(amount) }),
      hint: `${due} ${ifUnpaid}`,
    },
  ];
  return (
    <Section title={t("How to pay")}>
      <RadioChoices
        label={t("How to pay")}
        options={options}
        value={isChosen ? "advance" : "total"}
        onChange={(plan) => onChange(plan === "advance")}
      />
      {isChosen && (
        <Notice
          message={t(
            "Friends can pay their shares towards the balance from one link, with no account. We remind you before it is due.",
          )}
        />
      )}
    </Section>
  );
}
