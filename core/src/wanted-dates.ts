import type { Search } from "./contract/search";
import { addDays, datesBetween, monthStart, weekdayOf } from "./dates";
import type { IsoDate } from "./dates";
import { datesProblem } from "./stay-rules";
import type { StayProblem } from "./stay-rules";
import { t } from "./translate";
import { formatMonth } from "./wording";

/** A day out has no `checkOut`. */
export interface WantedDates {
  checkIn: IsoDate;
  checkOut?: IsoDate;
}

type Problem = StayProblem | { field: "weekendsIn"; message: string };

const saturday = 6;

/** Each choice of dates that would do, earliest first. None, if the search names no dates. */
export function wantedDates(search: Search, today: IsoDate): WantedDates[] | Problem {
  const { checkIn, weekendsIn } = search;
  const dayOut = search.kind === "day";
  const checkOut = dayOut ? undefined : search.checkOut;
  if (weekendsIn) {
    if (checkIn ?? checkOut)
      return { field: "weekendsIn", message: t("Choose dates or a month, not both.") };
    return weekendsOf(`${weekendsIn}-01`, dayOut, today);
  }
  if (!checkIn && !checkOut) return [];
  if (!checkIn) return { field: "checkIn", message: t("Choose a check-in date.") };
  if (!checkOut && !dayOut) return { field: "checkOut", message: t("Choose a check-out date.") };
  return datesProblem(checkIn, checkOut, today) ?? [{ checkIn, checkOut }];
}

/** A weekend belongs to its Saturday's month. It is Friday to Sunday, or either day for a day out. */
function weekendsOf(month: IsoDate, dayOut: boolean, today: IsoDate): WantedDates[] | Problem {
  const weekends = datesBetween(month, monthStart(month, 1))
    .filter((date) => weekdayOf(date) === saturday)
    .flatMap((date): WantedDates[] =>
      dayOut
        ? [{ checkIn: date }, { checkIn: addDays(date, 1) }]
        : [{ checkIn: addDays(date, -1), checkOut: addDays(date, 1) }],
    )
    .filter(({ checkIn, checkOut }) => !datesProblem(checkIn, checkOut, today));
  if (weekends.length > 0) return weekends;
  return {
    field: "weekendsIn",
    message: t("No weekend in {month} can be booked now.", { month: formatMonth(month) }),
  };
}
