import { historyTabs } from "@amrai/core/contract/earnings";
import type { HistoryRow, HistoryTab } from "@amrai/core/contract/earnings";
import { formatRupees } from "@amrai/core/money";
import { t, translated } from "@amrai/core/translate";
import { useEffect } from "react";
import { useUser } from "../../api/session";
import { useNav } from "../../navigation/use-nav";
import { StatusPill } from "../../shared/booking/status-pill";
import { describeDates } from "../../shared/stay/describe-stay";
import { Avatar } from "../../ui/avatar";
import { Card } from "../../ui/card";
import { ChipChoice } from "../../ui/chips";
import { choicesOf } from "../../ui/choice";
import { EmptyState } from "../../ui/empty-state";
import { Select } from "../../ui/forms/select";
import { QueryList } from "../../ui/query-list";
import { rich } from "../../ui/rich";
import { Screen } from "../../ui/screen";
import { Segments } from "../../ui/segments";
import { RowsSkeleton } from "../../ui/skeleton";
import { Row, Stack } from "../../ui/stack";
import { Text } from "../../ui/text";
import { AddBookingButton } from "../calendar/add-booking-button";
import { useOwnListings } from "../listing-editor/queries";
import { OwnBookingPill } from "../own-bookings/own-booking-pill";
import { PayoutPill } from "./payout-pill";
import { useDashboard, useHistory } from "./queries";
import { waitingCount, WaitingRequests } from "./waiting-requests";

const tabs = translated(() =>
  choicesOf<HistoryTab>({ upcoming: t("Upcoming"), past: t("Past"), cancelled: t("Cancelled") }),
);

const whenEmpty: Record<HistoryTab, { title: string; message: string }> = translated(() => ({
  upcoming: {
    title: t("No bookings ahead"),
    message: t("Took one by phone? Add it, and its nights close here too."),
  },
  past: {
    title: t("No past stays"),
    message: t("Completed stays show here, each with its payout."),
  },
  cancelled: {
    title: t("Nothing cancelled"),
    message: t("Cancelled bookings and rejected requests show here."),
  },
}));

export function HistoryScreen(params: { tab?: string; propertyId?: string; payout?: string }) {
  const nav = useNav();
  const tab = historyTabs.find((known) => known === params.tab) ?? "upcoming";
  const payout = (["paid", "unpaid"] as const).find((known) => known === params.payout);
  const { propertyId } = params;
  const requests = waitingCount(useDashboard().data);
  const actions = <AddBookingButton propertyId={propertyId} />;
  const header = (
    <Stack gap={3}>
      {tab === "upcoming" && requests > 0 && <WaitingRequests count={requests} />}
      <HistoryFilters {...{ tab, propertyId, payout }} />
    </Stack>
  );
  const top = (
    <Segments
      label={t("Kinds of booking")}
      options={tabs}
      value={tab}
      onChange={(chosen) => nav.setParams({ tab: chosen, payout: undefined })}
    />
  );
  const add = { label: t("Add a booking"), onPress: () => nav.go("NewOwnBooking") };
  const clear = {
    label: t("Clear filters"),
    onPress: () => nav.setParams({ propertyId: undefined, payout: undefined }),
  };
  const empty =
    (propertyId ?? payout) ? (
      <EmptyState
        drawing="search"
        title={t("No bookings match")}
        message={t("Try without the filters.")}
        action={clear}
      />
    ) : (
      <EmptyState
        drawing="calendar"
        {...whenEmpty[tab]}
        action={tab === "upcoming" ? add : undefined}
      />
    );
  return (
    <Screen title={t("Bookings")} width="wide" scroll={false} {...{ actions, top }}>
      <QueryList
        key={tab}
        query={useHistory({ tab, propertyId, payout })}
        header={header}
        skeleton={<RowsSkeleton />}
        columnWidth={340}
        empty={empty}
      >
        {(row) => <BookingCard row={row} />}
      </QueryList>
    </Screen>
  );
}

function BookingCard({ row }: { row: HistoryRow }) {
  const nav = useNav();
  const isOwn = row.source === "own";
  const pill = row.payoutStatus ? (
    <PayoutPill status={row.payoutStatus} held={row.payoutHeld} />
  ) : (
    <StatusPill reader="owner" status={row.status} />
  );
  return (
    <Card onPress={() => nav.go(isOwn ? "OwnBooking" : "HostBooking", { id: row.id })}>
      <Row gap={3}>
        <Avatar name={row.guestName} />
        <Stack flex>
          <Text variant="strong" numberOfLines={1}>
            {row.guestName}
          </Text>
          <Text variant="small">{describeDates(row)}</Text>
          <Text variant="small" color="muted" numberOfLines={1}>
            {row.propertyName}
          </Text>
        </Stack>
      </Row>
      <Row gap={2} wrap justify="space-between">
        {isOwn ? <OwnBookingPill /> : pill}
        {row.ownerPayout !== undefined && row.ownerPayout > 0 && (
          <Text variant="small" color="muted" style={{ marginLeft: "auto" }}>
            {rich("You earn {amount}", {
              amount: <Text variant="strong">{formatRupees(row.ownerPayout)}</Text>,
            })}
          </Text>
        )}
      </Row>
    </Card>
  );
}

const payoutChoices = translated(() =>
  choicesOf({ "": t("All"), unpaid: t("Payout due"), paid: t("Paid out") }),
);

interface HistoryFiltersProps {
  tab: HistoryTab;
  propertyId?: string;
  payout?: "paid" | "unpaid";
}

function HistoryFilters({ tab, propertyId, payout }: HistoryFiltersProps) {
  const nav = useNav();
  const properties = useEveryProperty();
  const isOwner = useUser()?.roles.includes("owner");
  const choose = (filter: string) => (value: string) =>
    nav.setParams({ [filter]: value || undefined });
  return (
    <Stack gap={2} style={{ maxWidth: 420 }}>
      {properties.length > 1 && (
        <Select
          label={t("Property")}
          options={[{ value: "", label: t("All properties") }, ...properties]}
          value={propertyId ?? ""}
          onChange={choose("propertyId")}
        />
      )}
      {tab !== "upcoming" && isOwner && (
        <ChipChoice
          label={t("Payout")}
          options={payoutChoices}
          value={payout ?? ""}
          onChange={choose("payout")}
        />
      )}
    </Stack>
  );
}

function useEveryProperty() {
  const { data, hasNextPage, fetchNextPage } = useOwnListings();
  useEffect(() => {
    if (hasNextPage) void fetchNextPage({ cancelRefetch: false });
  }, [data, hasNextPage, fetchNextPage]);
  const listed = data?.items.filter(({ status }) => status !== "draft") ?? [];
  return listed.map(({ id, name }) => ({ value: id, label: name }));
}
