import type { Quote } from "@amrai/core/contract/bookings";
import { formatRupees } from "@amrai/core/money";
import { policyNames, policyText } from "@amrai/core/refunds";
import type { Policy } from "@amrai/core/refunds";
import { t } from "@amrai/core/translate";
import Undo from "lucide-react-native/icons/undo-2";
import { useNav } from "../../navigation/use-nav";
import { Button } from "../../ui/button";
import { formatInstant } from "../../ui/dates";
import { Fold } from "../../ui/fold";
import { ListRow } from "../../ui/list-row";
import { Notice } from "../../ui/notice";
import { Section } from "../../ui/section";
import { Stack } from "../../ui/stack";
import { Steps } from "../../ui/steps";
import type { Step } from "../../ui/steps";
import { Text } from "../../ui/text";

export type RefundSteps = Quote["refundSteps"];

interface PolicyProps {
  policy: Policy;
  /** A stay's own deadlines and amounts. Without them, the policy is given in words. */
  steps?: RefundSteps;
}

export function CancellationPolicy({ policy, steps }: PolicyProps) {
  const hint = policyNames[policy] + (steps?.length ? ` · ${t("India time")}` : "");
  return (
    <Section title={t("Cancellation policy")} hint={hint}>
      <PolicyTerms {...{ policy, steps }} />
    </Section>
  );
}

export function FoldedPolicy({ policy, steps }: PolicyProps) {
  const first = steps?.[0] && describeStep(steps[0]);
  const otherwise = steps ? t("No refund once confirmed") : policyNames[policy];
  return (
    <Fold
      title={t("Cancellation policy")}
      gist={first ? `${first.title}\n${first.detail}` : otherwise}
    >
      {first && (
        <Text variant="small" color="muted">{`${policyNames[policy]} · ${t("India time")}`}</Text>
      )}
      <PolicyTerms {...{ policy, steps }} />
    </Fold>
  );
}

function PolicyTerms({ policy, steps }: PolicyProps) {
  const nav = useNav();
  return (
    <Stack gap={3}>
      {steps ? (
        <Deadlines steps={steps} />
      ) : (
        policyText(policy).map((promise) => <Text key={promise}>{promise}</Text>)
      )}
      <Button small variant="link" label={t("Read the full policy")} {...nav.link("Policy")} />
    </Stack>
  );
}

/** The policy in one row, for the top of checkout: a guest may pay without scrolling. */
export function BestRefund({ steps: [first] }: { steps: RefundSteps }) {
  if (!first) return <ListRow icon={Undo} title={t("No refund once confirmed")} />;
  if (first.amount === 0) return <ListRow icon={Undo} title={t("The advance is not refundable")} />;
  return (
    <ListRow
      icon={Undo}
      title={
        first.percent === 100
          ? t("Free cancellation")
          : t("{percent}% of the stay refundable", { percent: first.percent })
      }
      subtitle={t("Until {time}", { time: formatInstant(first.until) })}
    />
  );
}

export function Deadlines({ steps }: { steps: RefundSteps }) {
  if (steps.length === 0) {
    const message = t("Check-in is close, so cancelling a confirmed booking brings no refund.");
    return <Notice tone="warning" message={message} />;
  }
  const refunds = steps.map((step, index): Step => {
    const { detail, ...rest } = describeStep(step);
    // After an advance, a later refund can be the larger one, since more has been paid by then.
    const countsBalance = step.amount > (steps[index - 1]?.amount ?? Infinity);
    return {
      ...rest,
      detail: countsBalance ? `${detail}\n${t("Once the balance is paid")}` : detail,
    };
  });
  const end: Step = { title: t("After that"), detail: t("No refund"), color: "outline" };
  return <Steps steps={[...refunds, end]} />;
}

function describeStep({ until, percent, amount, lessBalance }: RefundSteps[number]) {
  return {
    title: t("Cancel by {time}", { time: formatInstant(until) }),
    detail: `${refundName(percent, lessBalance)}: ${formatRupees(amount)}`,
    color: percent === 100 ? "primary" : "warning",
  } satisfies Step;
}

function refundName(percent: number, lessBalance = false) {
  if (percent === 100) return t("Full refund");
  return lessBalance
    ? t("{percent}% of the stay, less the unpaid balance", { percent })
    : t("{percent}% of the stay back", { percent });
}
