import { EmptyState } from "../../ui/empty-state";
import { QueryList } from "../../ui/query-list";
import { Row } from "../../ui/stack";
import { Text } from "../../ui/text";
import { space } from "../../ui/theme";
import type { OpenCase } from "../review-queue/use-cases";
import { BesideCase } from "./beside-case";
import { CaseLink } from "./case-link";
import { LogEntry } from "./log-entry";
import { useStaffLog } from "./queries";

export function StaffLog({ open, listing }: OpenCase) {
  const query = useStaffLog();
  const message = "Every decision by staff shows here, with who made it and why.";
  return (
    <BesideCase fullWidth {...{ open, listing, query }}>
      <QueryList
        query={query}
        empty={<EmptyState drawing="inbox" title="Nothing logged yet" message={message} />}
      >
        {(entry) => (
          <LogEntry entry={entry}>
            {entry.details.map((detail) => (
              <Text key={detail} variant="small" color="muted" numberOfLines={2}>
                {detail}
              </Text>
            ))}
            {entry.concerning.length > 0 && (
              <Text variant="small" color="muted">
                {`Concerns ${entry.concerning.join(" and ")}`}
              </Text>
            )}
            <Row wrap style={{ columnGap: space(5) }}>
              {entry.booking && (
                <CaseLink
                  label={`Open booking ${entry.booking.reference}`}
                  open={entry.booking.id}
                />
              )}
              {entry.propertyId !== null && (
                <CaseLink label="Open the listing" listing={entry.propertyId} />
              )}
            </Row>
          </LogEntry>
        )}
      </QueryList>
    </BesideCase>
  );
}
