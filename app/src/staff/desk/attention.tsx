import type { AttentionItem } from "@amrai/core/contract/staff";
import { ChipChoice } from "../../ui/chips";
import { EmptyState } from "../../ui/empty-state";
import { QueryList } from "../../ui/query-list";
import { Stack } from "../../ui/stack";
import { useCases } from "../review-queue/use-cases";
import type { DeskParams } from "../review-queue/use-cases";
import { AttentionCard } from "./attention-card";
import { BesideCase } from "./beside-case";
import { CaseLink, ThreadLink } from "./case-link";
import { useAttention } from "./queries";
import { RecordComplaint } from "./record-complaint";

interface View {
  value: string;
  label: string;
  kinds?: AttentionItem["kind"][];
  empty: { title: string; message: string };
}

const all: View = {
  value: "all",
  label: "All",
  empty: {
    title: "Nothing needs attention",
    message: "Failed refunds and payouts, disputes, debts and users' reports show here.",
  },
};
const disputes: View = {
  value: "disputes",
  label: "Disputes",
  kinds: ["dispute", "loss"],
  empty: {
    title: "No disputes",
    message: "A payment that a guest disputes with their bank shows here, with its deadline.",
  },
};
const problems: View = {
  value: "problems",
  label: "Problems",
  kinds: ["problem"],
  empty: {
    title: "No open problems",
    message: "What guests and owners report shows here, with its deadlines.",
  },
};
const views: View[] = [
  all,
  problems,
  disputes,
  {
    value: "payouts",
    label: "Payouts",
    kinds: ["payout"],
    empty: { title: "No payout is stuck", message: "Held and failed payouts show here, with why." },
  },
  {
    value: "debts",
    label: "Debts",
    kinds: ["debt"],
    empty: {
      title: "No owner owes us money",
      message: "A refund after a payout leaves a debt, which shows here.",
    },
  },
  {
    value: "reports",
    label: "Reports",
    kinds: ["report"],
    empty: {
      title: "No open reports",
      message: "Reports of listings, reviews and conversations show here.",
    },
  },
];

export function Attention({ tab, open, listing }: DeskParams) {
  const view = views.find(({ value }) => value === tab) ?? all;
  const query = useAttention(view.kinds);
  return (
    <BesideCase {...{ open, listing, query }}>
      <QueryList
        key={view.value}
        query={query}
        header={
          <Stack gap={2}>
            <Views chosen={view} />
            {view === problems && <RecordComplaint />}
          </Stack>
        }
        empty={<EmptyState drawing="done" {...view.empty} />}
      >
        {(item) => (
          <AttentionCard
            key={item.id}
            item={item}
            selected={item.bookingId === open || item.propertyId === listing}
          >
            {item.threadId && !item.isOwnCase ? (
              <ThreadLink id={item.threadId} isProblem={item.kind === "problem"} />
            ) : null}
            {item.bookingId !== null && <CaseLink label="Open the booking" open={item.bookingId} />}
            {item.propertyId !== null && (
              <CaseLink label="Open the listing" listing={item.propertyId} />
            )}
          </AttentionCard>
        )}
      </QueryList>
    </BesideCase>
  );
}

/** The list is oldest first, so the counts keep a new deadline from hiding at its foot. */
function Views({ chosen }: { chosen: View }) {
  const cases = useCases();
  const counts = new Map([
    [disputes, useAttention(disputes.kinds).data?.items.length],
    [problems, useAttention(problems.kinds).data?.items.length],
  ]);
  return (
    <ChipChoice
      label="Show"
      options={views.map((view) =>
        counts.get(view) ? { ...view, label: [view.label, counts.get(view)].join(" · ") } : view,
      )}
      value={chosen.value}
      onChange={(tab) => cases.showList({ tab })}
    />
  );
}
