import { getLedger } from "@amrai/core/contract/staff";
import BadgeCheck from "lucide-react-native/icons/badge-check";
import Download from "lucide-react-native/icons/download";
import { useState } from "react";
import { useNav } from "../../navigation/use-nav";
import { IconButton } from "../../ui/button";
import { EmptyState } from "../../ui/empty-state";
import { Screen } from "../../ui/screen";
import { Segments } from "../../ui/segments";
import { useIsWide } from "../../ui/theme";
import { TwoPane } from "../../ui/two-pane";
import { StatementSheet } from "../hosting/statement-sheet";
import { AttentionList } from "./attention-list";
import { BookingCasePane } from "./booking-case";
import { BookingLookUp, ListingLookUp } from "./look-ups";
import { StaffLog } from "./staff-log";

const tabs = [
  { value: "attention", label: "Attention", List: AttentionList },
  { value: "bookings", label: "Bookings", List: BookingLookUp },
  { value: "listings", label: "Listings", List: ListingLookUp },
  { value: "log", label: "Log", List: StaffLog },
] as const;

export function DeskScreen({ tab, booking }: { tab?: string; booking?: string }) {
  const nav = useNav();
  const [downloading, setDownloading] = useState(false);
  const { value, List } = tabs.find((known) => known.value === tab) ?? tabs[0];
  const caseFillsScreen = !useIsWide() && booking !== undefined;
  const actions = (
    <>
      <IconButton icon={BadgeCheck} label="Review queue" onPress={() => nav.go("ReviewQueue")} />
      <IconButton
        icon={Download}
        label="Download the ledger"
        onPress={() => setDownloading(true)}
      />
    </>
  );
  return (
    <Screen
      title="Staff desk"
      width="wide"
      scroll={false}
      actions={actions}
      onBack={caseFillsScreen ? () => nav.setParams({ booking: undefined }) : undefined}
      top={
        !caseFillsScreen && (
          <Segments
            label="Parts of the desk"
            options={tabs}
            value={value}
            onChange={(chosen) => nav.setParams({ tab: chosen })}
          />
        )
      }
    >
      <TwoPane
        list={<List openId={booking} />}
        detail={booking && <BookingCasePane key={booking} id={booking} />}
        placeholder={
          <EmptyState
            drawing="money"
            title="No booking open"
            message="Open one to see its people, timeline and ledger here."
          />
        }
      />
      <StatementSheet
        name="ledger"
        route={getLedger}
        open={downloading}
        onClose={() => setDownloading(false)}
      />
    </Screen>
  );
}
