import type { Problem } from "@amrai/core/contract/problems";
import { formatRupees } from "@amrai/core/money";
import { problemTopicNames } from "@amrai/core/problems";
import { t } from "@amrai/core/translate";
import type { ReactNode } from "react";
import { Card } from "../../ui/card";
import { formatInstant } from "../../ui/dates";
import { DetailRow } from "../../ui/list-row";
import { Pill } from "../../ui/pill";
import { Row, Stack } from "../../ui/stack";
import { Text } from "../../ui/text";

export function ProblemCard({ problem, children }: { problem: Problem; children?: ReactNode }) {
  const { number, reportedBy } = problem;
  return (
    <Card gap={2}>
      <Row gap={3} align="flex-start">
        <Stack flex>
          <Text variant="strong">{problemTopicNames[problem.topic]}</Text>
          <Text variant="small" color="muted">
            {reportedBy === "owner"
              ? t("{number}, reported by the host", { number })
              : t("{number}, reported by the guest", { number })}
          </Text>
        </Stack>
        <ProblemPill problem={problem} />
      </Row>
      <ProblemProgress problem={problem} />
      {children}
    </Card>
  );
}

function ProblemPill({ problem }: { problem: Problem }) {
  return problem.closedAt ? (
    <Pill label={t("Closed|of a problem")} />
  ) : (
    <Pill tone="warning" label={t("Open|of a problem")} />
  );
}

/** What we have promised, or once it is closed, what we decided. */
export function ProblemProgress({ problem }: { problem: Problem }) {
  const { closedAt, answered, outcome, refunded } = problem;
  if (!closedAt) {
    return (
      <Text variant="small">
        {answered
          ? t("Amrai will resolve this by {time}.", { time: formatInstant(problem.resolveBy) })
          : t("Amrai will reply by {time}.", { time: formatInstant(problem.replyBy) })}
      </Text>
    );
  }
  return (
    <>
      {outcome !== null && <Text selectable>{outcome}</Text>}
      {refunded > 0 && (
        <DetailRow label={t("Refund to the guest")} value={formatRupees(refunded)} />
      )}
    </>
  );
}
