import { t } from "@amrai/core/translate";
import { Pill } from "../../ui/pill";

export function OwnBookingPill() {
  return <Pill label={t("Your own booking")} tone="accent" />;
}
