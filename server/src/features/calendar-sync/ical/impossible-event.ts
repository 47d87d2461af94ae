import { isIsoDate } from "@amrai/core/dates";
import { t } from "@amrai/core/translate";
import { formatDate } from "@amrai/core/wording";

export class ImpossibleEvent extends Error {
  constructor(readonly fault: Fault) {
    super(fault);
  }
}

/**
 * Words a fault's code, which is followed by the event's date or else its place in the calendar.
 * One that was stored as a sentence reads as it is.
 */
export function wordSkipped(stored: string): string {
  const [code = "", figure = ""] = stored.split(" ");
  if (code === "more") return t("And {count} more.", { count: figure });
  if (!(code in faults)) return stored;
  const event = isIsoDate(figure)
    ? t("The event on {date}", { date: formatDate(figure) })
    : t("The calendar's {place, selectordinal, one {#st} two {#nd} few {#rd} other {#th}} event", {
        place: Number(figure),
      });
  return faults[code as Fault]({ event });
}

type Fault = keyof typeof faults;
type Named = Record<"event", string>;

/** They quote nothing from the event. */
const faults = {
  no_start: (named: Named) => t("{event} has no start date.", named),
  backwards: (named: Named) => t("{event} ends before it starts.", named),
  no_length: (named: Named) => t("{event} ends as soon as it starts.", named),
  no_such_date: (named: Named) => t("{event} has a date that doesn't exist.", named),
  unknown_zone: (named: Named) => t("{event} is in a time zone that we don't know.", named),
  too_often: (named: Named) => t("{event} repeats too often.", named),
  never_comes: (named: Named) => t("{event} repeats on dates that never come.", named),
  week_numbers: (named: Named) =>
    t("{event} repeats by week numbers, which we can't follow.", named),
  odd_pattern: (named: Named) => t("{event} repeats in a pattern that we can't follow.", named),
  changes_later: (named: Named) =>
    t("{event} changes all later repeats, which we can't follow.", named),
  unreadable: (named: Named) => t("{event} can't be read.", named),
};
