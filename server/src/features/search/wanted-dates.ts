import type { Search } from "@amrai/core/contract/search";
import { addDays, datesBetween, monthStart, weekdayOf } from "@amrai/core/dates";
import type { IsoDate } from "@amrai/core/dates";
import { datesProblem } from "@amrai/core/stay-rules";
import { formatMonth } from "@amrai/core/wording";
import { invalid } from "../../platform/errors";

/** A day out has no `checkOut`. */
export interface WantedDates {
  checkIn: IsoDate;
  checkOut?: IsoDate;
}

const saturday = 6;

/** Each choice of dates that would do, earliest first. None, if the search names no dates. */
export function wantedDates(search: Search, today: IsoDate): WantedDates[] {
  const { checkIn, weekendsIn } = search;
  const dayOut = search.kind === "day";
  const checkOut = dayOut ? undefined : search.checkOut;
  if (weekendsIn) {
    if (checkIn ?? checkOut) throw invalid("weekendsIn", "Choose dates or a month, not both.");
    return weekendsOf(`${weekendsIn}-01`, dayOut, today);
  }
  if (!checkIn && !checkOut) return [];
  if (!checkIn) throw invalid("checkIn", "Choose a check-in date.");
  if (!checkOut && !dayOut) throw invalid("checkOut", "Choose a check-out date.");
  const problem = datesProblem(checkIn, checkOut, today);
  if (problem) throw invalid(problem.field, problem.message);
  return [{ checkIn, checkOut }];
}

/** A weekend belongs to its Saturday's month. It is Friday to Sunday, or either day for a day out. */
function weekendsOf(month: IsoDate, dayOut: boolean, today: IsoDate) {
  const weekends = datesBetween(month, monthStart(month, 1))
    .filter((date) => weekdayOf(date) === saturday)
    .flatMap((date): WantedDates[] =>
      dayOut
        ? [{ checkIn: date }, { checkIn: addDays(date, 1) }]
        : [{ checkIn: addDays(date, -1), checkOut: addDays(date, 1) }],
    )
    .filter(({ checkIn, checkOut }) => !datesProblem(checkIn, checkOut, today));
  if (weekends.length > 0) return weekends;
  throw invalid("weekendsIn", `No weekend in ${formatMonth(month)} can be booked now.`);
}
