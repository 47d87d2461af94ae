import type { AttentionItem } from "@amrai/core/contract/staff";
import { formatRupees } from "@amrai/core/money";
import Ban from "lucide-react-native/icons/ban";
import Cog from "lucide-react-native/icons/cog";
import Flag from "lucide-react-native/icons/flag";
import Gavel from "lucide-react-native/icons/gavel";
import HandCoins from "lucide-react-native/icons/hand-coins";
import IndianRupee from "lucide-react-native/icons/indian-rupee";
import Landmark from "lucide-react-native/icons/landmark";
import LifeBuoy from "lucide-react-native/icons/life-buoy";
import ReceiptText from "lucide-react-native/icons/receipt-text";
import Scale from "lucide-react-native/icons/scale";
import TrendingDown from "lucide-react-native/icons/trending-down";
import Undo from "lucide-react-native/icons/undo-2";
import type { ReactNode } from "react";
import { Card } from "../../ui/card";
import { formatInstant } from "../../ui/dates";
import { IconBadge } from "../../ui/icon";
import { Row, Stack } from "../../ui/stack";
import { Text } from "../../ui/text";
import { ActionButtons } from "./action-buttons";
import { Deadline } from "./deadline";

const icons = {
  refund: Undo,
  payout: Landmark,
  payment: IndianRupee,
  job: Cog,
  difference: Scale,
  report: Flag,
  dispute: Gavel,
  loss: TrendingDown,
  debt: HandCoins,
  suspension: Ban,
  problem: LifeBuoy,
  tax: ReceiptText,
};

interface AttentionCardProps {
  item: AttentionItem;
  selected?: boolean;
  /** Links to its booking or listing. */
  children?: ReactNode;
}

export function AttentionCard({ item, selected, children }: AttentionCardProps) {
  const { subject, amount, details, deadline, actions } = item;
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
        {(amount !== null || deadline) && (
          <Row wrap gap={2} justify="space-between">
            {amount !== null && <Text variant="strong">{formatRupees(amount)}</Text>}
            {deadline && <Deadline at={deadline} />}
          </Row>
        )}
        {subject !== null && (
          <Text selectable variant="label">
            {subject}
          </Text>
        )}
        {details.map((detail) => (
          <Text key={detail} selectable variant="small">
            {detail}
          </Text>
        ))}
        {children}
      </Stack>
      <ActionButtons {...{ actions, details }} subject={subject ?? item.title} />
    </Card>
  );
}
