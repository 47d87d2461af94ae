import type { IsoDate } from "@amrai/core/dates";
import { eachNight, nightsOf, overlapOf } from "@amrai/core/nights";
import type { Period } from "@amrai/core/stay";
import { statement } from "../../platform/statement";
import { takes } from "./occupancy";
import type { Question } from "./occupancy";

/** Whatever takes any of a period now. */
export const occupantsOf = statement<Question>()((db, arg) =>
  db
    .selectFrom("occupancy as o")
    .select(["kind", "sourceId", "startsAt", "endsAt"])
    .where(
      takes({
        propertyId: arg("propertyId"),
        startsAt: arg("startsAt"),
        endsAt: arg("endsAt"),
        now: arg("now"),
      }),
    ),
);

/** The nights on which these occupants overlap the period. */
export const nightsShared = (period: Period, occupants: Period[]): IsoDate[] =>
  occupants.flatMap((occupant) => eachNight(nightsOf(overlapOf(occupant, period))));
