import type { Search } from "@amrai/core/contract/search";
import { nameOfPlace } from "@amrai/core/place-names";
import { t, translated } from "@amrai/core/translate";
import { howMany, monthName } from "@amrai/core/wording";
import { formatDays } from "../../ui/dates";

export const stepNames = translated(() => ({ where: t("Where"), when: t("When"), who: t("Who") }));

export function describeWhen({ checkIn, checkOut, weekendsIn, kind }: Search): string {
  if (weekendsIn) return t("Any weekend in {month}", { month: monthName(weekendsIn) });
  if (!checkIn) return kind === "day" ? t("Any day") : t("Any dates");
  return formatDays(checkIn, kind === "day" ? checkIn : (checkOut ?? checkIn));
}

export function describeWho({ guests, visitors }: Search): string {
  if (!guests) return t("Add guests");
  return visitors
    ? t(
        "{guests, plural, one {# guest} other {# guests}}, {visitors, plural, one {# visitor} other {# visitors}}",
        { guests, visitors },
      )
    : howMany.guests(guests);
}

export const describeWhere = ({ place, bounds }: Search): string | undefined =>
  place === undefined ? bounds && t("Map area") : nameOfPlace(place);
