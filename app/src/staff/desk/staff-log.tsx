import { Button } from "../../ui/button";
import { EmptyState } from "../../ui/empty-state";
import { QueryList } from "../../ui/query-list";
import { Text } from "../../ui/text";
import { TwoPane } from "../../ui/two-pane";
import { useCases } from "../review-queue/use-cases";
import { CasePane } from "./booking-case";
import { LogEntry } from "./log-entry";
import { useStaffLog } from "./queries";

export function StaffLog({ open }: { open?: string }) {
  const query = useStaffLog();
  const message = "Every decision by staff shows here, with who made it and why.";
  const list = (
    <QueryList
      query={query}
      empty={<EmptyState drawing="inbox" title="Nothing logged yet" message={message} />}
    >
      {(entry) => (
        <LogEntry entry={entry}>
          {entry.concerning.length > 0 && (
            <Text
              variant="small"
              color="muted"
            >{`Concerns ${entry.concerning.join(" and ")}`}</Text>
          )}
          {entry.booking && <BookingLink {...entry.booking} />}
        </LogEntry>
      )}
    </QueryList>
  );
  return <TwoPane {...{ query, list }} detail={open && <CasePane key={open} id={open} />} />;
}

function BookingLink({ id, reference }: { id: string; reference: string }) {
  const cases = useCases();
  return (
    <Button variant="link" label={`Open booking ${reference}`} onPress={() => cases.open(id)} />
  );
}
