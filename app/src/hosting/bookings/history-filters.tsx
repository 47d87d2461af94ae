import type { HistoryTab } from "@amrai/core/contract/earnings";
import { t, translated } from "@amrai/core/translate";
import { useEffect } from "react";
import { useUser } from "../../api/session";
import { useNav } from "../../navigation/use-nav";
import { ChipChoice } from "../../ui/chips";
import { choicesOf } from "../../ui/choice";
import { Select } from "../../ui/forms/select";
import { Stack } from "../../ui/stack";
import { useOwnListings } from "../listing-editor/queries";

const payoutChoices = translated(() =>
  choicesOf({ "": t("All"), unpaid: t("Payout due"), paid: t("Paid out") }),
);

interface HistoryFiltersProps {
  tab: HistoryTab;
  propertyId?: string;
  payout?: "paid" | "unpaid";
}

export function HistoryFilters({ tab, propertyId, payout }: HistoryFiltersProps) {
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
