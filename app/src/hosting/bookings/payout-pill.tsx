import { payoutStatusNames } from "@amrai/core/payouts";
import type { PayoutStatus } from "@amrai/core/payouts";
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

export function PayoutPill({ status }: { status: PayoutStatus }) {
  return <Pill icon={Landmark} label={payoutStatusNames[status]} tone={payoutTones[status]} />;
}
