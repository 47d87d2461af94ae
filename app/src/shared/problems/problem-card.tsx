import type { Problem } from "@amrai/core/contract/problems";
import { formatRupees } from "@amrai/core/money";
import { problemTopicNames } from "@amrai/core/problems";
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
              ? `${number}, reported by the host`
              : `${number}, reported by the guest`}
          </Text>
        </Stack>
        <ProblemPill problem={problem} />
      </Row>
      <ProblemStanding problem={problem} />
      {children}
    </Card>
  );
}

function ProblemPill({ problem }: { problem: Problem }) {
  return problem.closedAt ? <Pill label="Closed" /> : <Pill tone="warning" label="Open" />;
}

/** What we have promised, or once it is closed, what we decided. */
export function ProblemStanding({ problem }: { problem: Problem }) {
  const { closedAt, answered, outcome, refunded } = problem;
  if (!closedAt) {
    return (
      <Text variant="small">
        {answered
          ? `Amrai will resolve this by ${formatInstant(problem.resolveBy)}.`
          : `Amrai will reply by ${formatInstant(problem.replyBy)}.`}
      </Text>
    );
  }
  return (
    <>
      {outcome !== null && <Text selectable>{outcome}</Text>}
      {refunded > 0 && <DetailRow label="Refund to the guest" value={formatRupees(refunded)} />}
    </>
  );
}
