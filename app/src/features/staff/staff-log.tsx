import type { LoggedAction } from "@amrai/core/contract/staff";
import { formatInstant } from "@amrai/core/wording";
import { Card } from "../../ui/card";
import { EmptyState } from "../../ui/empty-state";
import { QueryList } from "../../ui/query-list";
import { Row } from "../../ui/stack";
import { Text } from "../../ui/text";
import { space } from "../../ui/theme";
import { useStaffLog } from "./queries";

export function StaffLog() {
  const message = "Every decision by staff shows here, with who made it and why.";
  return (
    <QueryList
      query={useStaffLog()}
      empty={<EmptyState drawing="inbox" title="Nothing logged yet" message={message} />}
    >
      {(entry) => <LogEntry entry={entry} />}
    </QueryList>
  );
}

export function LogEntry({ entry }: { entry: LoggedAction }) {
  return (
    <Card gap={0.5}>
      <Row wrap justify="space-between" style={{ columnGap: space(4) }}>
        <Text variant="strong">{entry.action}</Text>
        <Text
          variant="small"
          color="muted"
        >{`${entry.staffName} · ${formatInstant(entry.createdAt)}`}</Text>
      </Row>
      {entry.reason !== null && <Text selectable variant="small">{`“${entry.reason}”`}</Text>}
      {entry.concerning.length > 0 && (
        <Text variant="small" color="muted">{`Concerns ${entry.concerning.join(" and ")}`}</Text>
      )}
    </Card>
  );
}
