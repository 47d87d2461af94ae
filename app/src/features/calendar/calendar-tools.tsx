import CircleAlert from "lucide-react-native/icons/circle-alert";
import Moon from "lucide-react-native/icons/moon";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import Tag from "lucide-react-native/icons/tag";
import { useNav } from "../../navigation/use-nav";
import { Chip, Rail } from "../../ui/chips";
import { Notice } from "../../ui/notice";
import { useCalendarSync } from "../calendar-sync/use-calendar-sync";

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
        <Chip icon={Tag} label="Season prices" onPress={() => nav.go("SeasonPrices", { id })} />
        <Chip icon={Moon} label="Stay rules" onPress={() => nav.go("StayRules", { id })} />
      </Rail>
      {failing && (
        <Notice
          tone="warning"
          message={`${failing.name} isn’t syncing, so its newest bookings may be missing. Open Sync to see why.`}
        />
      )}
    </>
  );
}
