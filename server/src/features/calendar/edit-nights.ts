import { addDays, dateInIndia } from "@amrai/core/dates";
import type { IsoDate } from "@amrai/core/dates";
import { calendarDaysAhead, formatNights, periodOf } from "@amrai/core/nights";
import type { Nights } from "@amrai/core/nights";
import { t } from "@amrai/core/translate";
import type { Tx } from "../../platform/database";
import type { Deps } from "../../platform/deps";
import { conflict, invalid } from "../../platform/errors";
import { lockProperty } from "../listings/lock-property";
import { readEntries } from "./entries";

export type Taken = Record<"stays" | "holds", Awaited<ReturnType<typeof readEntries>>>;
type Edit = (tx: Tx, taken: Taken, now: Date) => Promise<void>;

/** Runs an owner's edit under the property's lock, and tells it what guests have of its nights. */
export function editNights({ db, clock }: Deps, propertyId: string, nights: Nights, edit: Edit) {
  return db.transaction().execute(async (tx) => {
    await lockProperty(tx, propertyId);
    const now = clock.now();
    const today = dateInIndia(now);
    if (nights.from < today) throw invalid("from", t("Nights that have passed can't be changed."));
    if (nights.to > addDays(today, calendarDaysAhead)) {
      throw invalid(
        "to",
        t("The calendar reaches {days} days ahead.", { days: calendarDaysAhead }),
      );
    }

    const entries = await readEntries(tx, { propertyId, ...periodOf(nights), now });
    const stays = entries.filter(({ kind }) => ["booked", "requested", "own"].includes(kind));
    await edit(tx, { stays, holds: entries.filter(({ kind }) => kind === "held") }, now);
  });
}

export function refuseBooked(
  edited: IsoDate[],
  booked: IsoDate[],
  now: Date,
  held: IsoDate[] = [],
) {
  const today = dateInIndia(now);
  const touched = booked.filter((date) => edited.includes(date));
  const causes = [
    touched.length > 0 &&
      t("Already booked: the {nights}.", { nights: formatNights(touched, today) }),
    held.length > 0 &&
      t("A guest is paying for the {nights}.", { nights: formatNights(held, today) }),
  ].filter(Boolean);
  if (causes.length > 0)
    throw conflict("nights_booked", [...causes, t("Nothing was changed.")].join(" "));
}
