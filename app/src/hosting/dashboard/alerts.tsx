import type { Dashboard } from "@amrai/core/contract/earnings";
import { getTaxStatus } from "@amrai/core/contract/owner-tax";
import { formatRupees } from "@amrai/core/money";
import { t } from "@amrai/core/translate";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import { useApiQuery } from "../../api/queries";
import { useNav } from "../../navigation/use-nav";
import { Card } from "../../ui/card";
import { Divided } from "../../ui/divider";
import { Icon } from "../../ui/icon";
import { ListRow } from "../../ui/list-row";
import { space } from "../../ui/theme";
import { mustRegister } from "../tax/registration";

/** Whatever has gone wrong or awaits an answer, in one card. Each row leads to where it is mended. */
export function Alerts({ dashboard, isOwner }: { dashboard: Dashboard; isOwner: boolean }) {
  const { failedPayouts, heldPayouts, stalledCalendars } = dashboard;
  const nav = useNav();
  const tax = useApiQuery(getTaxStatus, {}, { enabled: isOwner }).data;
  const alerts = [
    failedPayouts > 0 && {
      title: t("{amount} did not reach your bank", { amount: formatRupees(failedPayouts) }),
      subtitle: t("The money is safe. Check your bank details."),
      onPress: () => nav.go("Kyc"),
    },
    ...stalledCalendars.map(({ name, propertyId, propertyName }) => ({
      title: t("{name} has stopped syncing", { name }),
      subtitle: t("Nights sold there may still be on sale at {place}.", { place: propertyName }),
      onPress: () => nav.go("CalendarSync", { id: propertyId }),
    })),
    heldPayouts > 0 && {
      title: t("We are holding {amount} of your payouts", { amount: formatRupees(heldPayouts) }),
      subtitle: t("Each booking whose payout is held says why."),
      onPress: () => nav.go("HostBookings", { tab: "past", payout: "unpaid" }),
    },
    tax?.mustRegister
      ? { title: mustRegister.title, subtitle: mustRegister.message, onPress: () => nav.go("Tax") }
      : tax?.needsAnswer && {
          title: t("Are you registered for GST?"),
          subtitle: t("Your answer decides which tax comes out of your payouts."),
          onPress: () => nav.go("Tax"),
        },
  ].filter((alert) => typeof alert === "object");
  if (alerts.length === 0) return null;
  return (
    <Card padding={1} style={{ paddingHorizontal: space(4) }}>
      <Divided>
        {alerts.map((alert, index) => (
          <ListRow
            key={index}
            leading={<Icon icon={CircleAlert} size={22} color="warning" />}
            {...alert}
          />
        ))}
      </Divided>
    </Card>
  );
}
