import { searchSchema } from "@amrai/core/contract/search";
import type { Search } from "@amrai/core/contract/search";
import type { IsoDate } from "@amrai/core/dates";
import { validate } from "@amrai/core/validate";
import { wantedDates } from "@amrai/core/wanted-dates";

export interface ReadSearch {
  search: Search;
  /** Why the link's dates were left out. */
  lostDates?: string;
}

/** A link may be old or damaged: whatever in it still makes sense is kept. */
export function readSearch(params: object, today: IsoDate): ReadSearch {
  const given = Object.entries(params).filter(([, value]) => value !== undefined);
  const result = validate(searchSchema, Object.fromEntries(given));
  if (result.fields) {
    const wrong = Object.keys(result.fields).map((path) => path.split(".")[0]);
    const rest = given.filter(([name]) => !wrong.includes(name));
    return readSearch(rest.length < given.length ? Object.fromEntries(rest) : {}, today);
  }
  const dates = wantedDates(result.value, today);
  if (Array.isArray(dates)) return { search: result.value };
  const { checkIn, checkOut, weekendsIn, ...search } = result.value;
  return { search, lostDates: dates.message };
}
