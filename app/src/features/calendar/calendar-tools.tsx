import CircleAlert from "lucide-react-native/icons/circle-alert";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import { useNav } from "../../navigation/use-nav";
import { Chip, Rail } from "../../ui/chips";
import { Notice } from "../../ui/notice";
import { useCalendarSync } from "../calendar-sync/queries";

export function CalendarTools({ id }: { id: string }) {
  const nav = useNav();
  const failing = useCalendarSync(id).data?.sources.find((source) => source.failure);
  return (
    <>
      <Rail>
        <Chip
          icon={failing ? CircleAlert : RefreshCw}
          label="Sync"
          onPress={() => nav.go("CalendarSync", { id })}
        />
        <Chip label="Season prices" onPress={() => nav.go("SeasonPrices", { id })} />
        <Chip label="Stay rules" onPress={() => nav.go("StayRules", { id })} />
      </Rail>
      {failing && (
        <Notice
          tone="warning"
          message={`${failing.name} isn't syncing, so its newest bookings may be missing. Open Sync to see why.`}
        />
      )}
    </>
  );
}
