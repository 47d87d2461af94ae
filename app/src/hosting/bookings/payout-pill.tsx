import { payoutStatusNames } from "@amrai/core/payouts";
import type { PayoutStatus } from "@amrai/core/payouts";
import { t } from "@amrai/core/translate";
import Landmark from "lucide-react-native/icons/landmark";
import { Pill } from "../../ui/pill";
import type { Tone } from "../../ui/theme";

const payoutTones: Record<PayoutStatus, Tone> = {
  scheduled: "info",
  processing: "info",
  paid: "success",
  failed: "danger",
  reversed: "danger",
};

export function PayoutPill({ status, held }: { status: PayoutStatus; held: boolean }) {
  if (held) return <Pill icon={Landmark} label={t("Payout held")} tone="warning" />;
  return <Pill icon={Landmark} label={payoutStatusNames[status]} tone={payoutTones[status]} />;
}
