import type { ChangeQuote, OpenChange } from "@amrai/core/contract/changes";
import type { Party } from "@amrai/core/lifecycle";
import { whatChanges } from "@amrai/core/show-change";
import { t } from "@amrai/core/translate";
import ArrowRight from "lucide-react-native/icons/arrow-right";
import { useToday } from "../../api/server-clock";
import { AmountLines } from "../../ui/amount-lines";
import { formatInstant } from "../../ui/dates";
import { Icon } from "../../ui/icon";
import { Row, Stack } from "../../ui/stack";
import { Text } from "../../ui/text";
import { space } from "../../ui/theme";
import { Deadlines } from "../stay/cancellation-policy";

type ChangeFigures = ChangeQuote | OpenChange;

interface SummaryProps {
  change: ChangeFigures;
  reader: Party;
}

export function BeforeAndAfter({ change }: { change: Pick<ChangeFigures, "before" | "after"> }) {
  return (
    <Stack gap={2.5}>
      {whatChanges(change, useToday()).map(({ label, before, after }) => (
        <Stack
          key={label}
          accessible
          role="group"
          aria-label={t("{label}: was {before}, now {after}", { label, before, after })}
        >
          <Text variant="caption" color="muted">
            {label}
          </Text>
          <Row wrap style={{ columnGap: space(2) }}>
            <Text color="muted">{before}</Text>
            <Icon icon={ArrowRight} size={16} color="muted" />
            <Text variant="strong">{after}</Text>
          </Row>
        </Stack>
      ))}
    </Stack>
  );
}

/** What a change does to the reader's money. `isPaid` says that the guest has paid for it already. */
export function ChangeMoney({ change, reader, isPaid }: SummaryProps & { isPaid?: boolean }) {
  const { total, difference, payNow, refund, due, balanceDueAt } = change;
  const totals = [
    { label: t("Current total"), amount: change.before.total, color: "muted" as const },
    { label: t("New total"), amount: total },
  ];
  if (reader === "owner") {
    const { ownerPayout, ownerPayoutBefore = 0 } = change;
    if (ownerPayout === undefined) {
      return <AmountLines lines={totals} total={{ label: t("Difference"), amount: difference }} />;
    }
    const { before, after } = change.afterGst ?? { before: ownerPayoutBefore, after: ownerPayout };
    const afterTax =
      difference > 0 && after < before
        ? t("Less, as the stay moves to the higher rate of GST")
        : t("After GST or TCS");
    return (
      <AmountLines
        lines={[...totals, { label: t("You earn now"), amount: before, color: "muted" }]}
        total={{
          label: t("You would earn"),
          amount: after,
          hint: change.afterGst ? afterTax : undefined,
        }}
      />
    );
  }

  const outcome =
    refund > 0
      ? { label: t("Refund"), amount: refund, hint: t("Back the way that it was paid") }
      : {
          label: isPaid && payNow > 0 ? t("Paid for this change") : t("To pay now"),
          amount: payNow,
        };
  const lines = [
    ...totals,
    ...(Math.abs(difference) === outcome.amount
      ? []
      : [{ label: t("Difference"), amount: difference }]),
    ...(balanceDueAt
      ? [
          {
            label: t("New balance"),
            amount: due,
            hint: t("Due by {time}", { time: formatInstant(balanceDueAt) }),
          },
        ]
      : []),
  ];
  return <AmountLines lines={lines} total={outcome} />;
}

/** The cancellation deadlines that the change would bring, and today's where those differ. */
export function NewDeadlines({ change, reader }: SummaryProps) {
  const lastNow = change.refundStepsBefore.at(-1)?.until;
  const hasMoved = lastNow !== change.refundSteps.at(-1)?.until;
  const asItStands = lastNow
    ? t("As it stands, refunds end on {time}.", { time: formatInstant(lastNow) })
    : t("As it stands, there is no refund.");
  const promise = {
    guest: t("Whatever is already non-refundable stays so after a move."),
    owner: t("Whatever a cancellation would leave you today is still yours after a move."),
  };
  return (
    <Stack gap={3}>
      {change.refundSteps.length > 0 ? (
        <Deadlines steps={change.refundSteps} />
      ) : (
        <Text>{t("Cancelling after this change brings no refund.")}</Text>
      )}
      {(hasMoved || change.before.checkIn !== change.after.checkIn) && (
        <Text variant="small" color="muted">
          {change.kept > 0 ? `${asItStands} ${promise[reader]}` : asItStands}
        </Text>
      )}
    </Stack>
  );
}
