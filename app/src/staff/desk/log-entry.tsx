import type { LoggedAction } from "@amrai/core/contract/staff";
import type { ReactNode } from "react";
import { Card } from "../../ui/card";
import { formatInstant } from "../../ui/dates";
import { Row } from "../../ui/stack";
import { Text } from "../../ui/text";
import { space } from "../../ui/theme";

export function LogEntry({ entry, children }: { entry: LoggedAction; children?: ReactNode }) {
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
      {children}
    </Card>
  );
}
