import { t } from "@amrai/core/translate";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import { memo } from "react";
import { useLanguage } from "../../api/language";
import { useNav } from "../../navigation/use-nav";
import { Button } from "../../ui/button";
import { Chip, Rail } from "../../ui/chips";
import { Notice } from "../../ui/notice";
import { useCalendarSync } from "../calendar-sync/queries";

export const CalendarTools = memo(function CalendarTools({ id }: { id: string }) {
  useLanguage();
  const nav = useNav();
  return (
    <Rail>
      <Chip
        icon={useFailingSource(id) ? CircleAlert : RefreshCw}
        label={t("Sync")}
        onPress={() => nav.go("CalendarSync", { id })}
      />
      <Chip label={t("Seasons")} onPress={() => nav.go("Seasons", { id })} />
      <Chip label={t("Stay rules")} onPress={() => nav.go("StayRules", { id })} />
    </Rail>
  );
});

export function SyncWarning({ id }: { id: string }) {
  const nav = useNav();
  const failing = useFailingSource(id);
  if (!failing) return null;
  return (
    <Notice
      tone="warning"
      message={t("{name} isn't syncing, so its newest bookings may be missing.", {
        name: failing.name,
      })}
    >
      <Button
        small
        variant="link"
        label={t("See why")}
        onPress={() => nav.go("CalendarSync", { id })}
      />
    </Notice>
  );
}

const useFailingSource = (id: string) =>
  useCalendarSync(id).data?.sources.find((source) => source.failure);
