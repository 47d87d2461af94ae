import { dayMs, hourMs, minuteMs } from "@amrai/core/dates";
import type { Instant } from "@amrai/core/dates";
import { counted } from "@amrai/core/wording";
import Timer from "lucide-react-native/icons/timer";
import { useNow } from "../../api/server-clock";
import { Pill } from "../../ui/pill";

const urgentMs = 2 * dayMs;

/** The time left, rounded down, so that nobody thinks that there is more of it. */
export function Deadline({ at }: { at: Instant }) {
  const left = Date.parse(at) - useNow(minuteMs).getTime();
  return <Pill icon={Timer} tone={left < urgentMs ? "danger" : "warning"} label={describe(left)} />;
}

function describe(left: number) {
  if (left <= 0) return "Overdue";
  if (left < hourMs) return "Under an hour left";
  if (left < urgentMs) return `${counted(Math.floor(left / hourMs), "hour")} left`;
  return `${Math.floor(left / dayMs)} days left`;
}
