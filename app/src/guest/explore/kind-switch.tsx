import type { Search } from "@amrai/core/contract/search";
import { maxPartySize } from "@amrai/core/contract/terms";
import { addDays } from "@amrai/core/dates";
import type { SearchKind } from "@amrai/core/search";
import { t, translated } from "@amrai/core/translate";
import Moon from "lucide-react-native/icons/moon";
import Sun from "lucide-react-native/icons/sun";
import type { Choice } from "../../ui/choice";
import { Segments } from "../../ui/segments";
import type { SearchProps } from "./search-in-link";

const kinds: Choice<SearchKind>[] = translated(() => [
  { value: "overnight", label: t("Overnight"), icon: Moon },
  { value: "day", label: t("Day out"), icon: Sun },
]);

export function KindSwitch({ search, onChange }: SearchProps) {
  const { kind = "overnight" } = search;
  const choose = (chosen: SearchKind) => {
    if (chosen !== kind) onChange(chosen === "day" ? asDayOut(search) : asOvernight(search));
  };
  return <Segments label={t("Kind of stay")} options={kinds} value={kind} onChange={choose} />;
}

/** Nobody sleeps over on a day out, so day visitors become guests. */
export const asDayOut = ({ guests = 0, visitors = 0 }: Search): Search => ({
  kind: "day",
  checkOut: undefined,
  guests: Math.min(guests + visitors, maxPartySize) || undefined,
  visitors: undefined,
});

const asOvernight = ({ checkIn }: Search): Search => ({
  kind: undefined,
  slotKind: undefined,
  checkOut: checkIn && addDays(checkIn, 1),
});
