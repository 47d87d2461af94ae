import type { CalendarEntry } from "@amrai/core/contract/calendar";
import { t } from "@amrai/core/translate";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import { useNav } from "../../navigation/use-nav";
import { IconBadge } from "../../ui/icon";
import { ListRow } from "../../ui/list-row";
import { dateLines } from "./date-labels";
import { entryLooks, titleOf } from "./entry-looks";

interface EntryRowProps {
  entry: CalendarEntry;
  propertyId: string;
  /** Says which other calendar takes the same nights, if one does. */
  clash: string | undefined;
}

export function EntryRow({ entry, propertyId, clash }: EntryRowProps) {
  const nav = useNav();
  const { kind, sourceId: id } = entry;
  const { label, icon, tone } = entryLooks[kind];
  const what = kind === "held" ? t("A guest is paying") : entry.name && label;
  const heading = [what, entry.slotName].filter(Boolean).join(" · ");

  function opener() {
    if (id === null || kind === "held") return undefined;
    if (kind === "imported") return () => nav.go("CalendarSync", { id: propertyId });
    return () => nav.go(kind === "own" ? "OwnBooking" : "HostBooking", { id });
  }

  return (
    <ListRow
      leading={<IconBadge icon={clash ? CircleAlert : icon} tone={clash ? "danger" : tone} />}
      title={titleOf(entry)}
      subtitle={[heading, ...dateLines(entry), clash].filter(Boolean).join("\n")}
      onPress={opener()}
    />
  );
}
