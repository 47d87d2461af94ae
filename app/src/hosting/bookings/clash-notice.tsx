import type { HostRequest } from "@amrai/core/contract/earnings";
import { t } from "@amrai/core/translate";
import { useNav } from "../../navigation/use-nav";
import { Button } from "../../ui/button";
import { Notice } from "../../ui/notice";

export function ClashNotice({ request: { propertyId, checkIn } }: { request: HostRequest }) {
  const nav = useNav();
  return (
    <Notice
      tone="warning"
      title={t("These dates are taken elsewhere")}
      message={t(
        "One of your other calendars shows them as taken. Accept only if you are sure that they are free.",
      )}
    >
      <Button
        variant="link"
        label={t("See the calendar")}
        onPress={() => nav.go("HostCalendar", { id: propertyId, month: checkIn })}
      />
    </Notice>
  );
}
