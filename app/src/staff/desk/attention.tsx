import type { AttentionItem } from "@amrai/core/contract/staff";
import { formatRupees } from "@amrai/core/money";
import Cog from "lucide-react-native/icons/cog";
import Flag from "lucide-react-native/icons/flag";
import IndianRupee from "lucide-react-native/icons/indian-rupee";
import Landmark from "lucide-react-native/icons/landmark";
import Scale from "lucide-react-native/icons/scale";
import Undo from "lucide-react-native/icons/undo-2";
import { Card } from "../../ui/card";
import { formatInstant } from "../../ui/dates";
import { EmptyState } from "../../ui/empty-state";
import { IconBadge } from "../../ui/icon";
import { QueryList } from "../../ui/query-list";
import { Row, Stack } from "../../ui/stack";
import { Text } from "../../ui/text";
import type { OpenCase } from "../review-queue/use-cases";
import { ActionButtons } from "./action-buttons";
import { BesideCase } from "./beside-case";
import { CaseLink } from "./case-link";
import { useAttention } from "./queries";

const icons = {
  refund: Undo,
  payout: Landmark,
  payment: IndianRupee,
  job: Cog,
  difference: Scale,
  report: Flag,
  dispute: Scale,
  loss: Undo,
  debt: IndianRupee,
  suspension: Flag,
};

export function Attention({ open, listing }: OpenCase) {
  const query = useAttention();
  const message = "Failed refunds and payouts, stray payments and users' reports show here.";
  return (
    <BesideCase {...{ open, listing, query }}>
      <QueryList
        query={query}
        empty={<EmptyState drawing="done" title="Nothing needs attention" message={message} />}
      >
        {(item) => (
          <AttentionCard
            key={item.id}
            item={item}
            selected={item.bookingId === open || item.propertyId === listing}
          />
        )}
      </QueryList>
    </BesideCase>
  );
}

function AttentionCard({ item, selected }: { item: AttentionItem; selected: boolean }) {
  const { subject, amount, bookingId, propertyId } = item;
  return (
    <Card selected={selected}>
      <Row gap={3}>
        <IconBadge icon={icons[item.kind]} tone={amount === null ? "warning" : "danger"} />
        <Stack flex>
          <Text variant="strong">{item.title}</Text>
          <Text variant="small" color="muted">{`Since ${formatInstant(item.since)}`}</Text>
        </Stack>
      </Row>
      <Stack gap={1}>
        {amount !== null && <Text variant="strong">{formatRupees(amount)}</Text>}
        {subject !== null && (
          <Text selectable variant="label">
            {subject}
          </Text>
        )}
        {item.details.map((detail) => (
          <Text key={detail} selectable variant="small">
            {detail}
          </Text>
        ))}
        {bookingId !== null && <CaseLink label="Open the booking" open={bookingId} />}
        {propertyId !== null && <CaseLink label="Open the listing" listing={propertyId} />}
      </Stack>
      <ActionButtons actions={item.actions} subject={subject ?? item.title} />
    </Card>
  );
}
