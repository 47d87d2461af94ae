import { timelineNights } from "@amrai/core/contract/diary";
import { addDays } from "@amrai/core/dates";
import type { IsoDate } from "@amrai/core/dates";
import { periodOf } from "@amrai/core/nights";
import type { Season } from "@amrai/core/seasons";
import { overlaps, periodOfNights } from "@amrai/core/stay";
import type { Period } from "@amrai/core/stay";
import type { Deps } from "../../platform/deps";
import { onePage, pageStart, toPage } from "../../platform/paging";
import type { PageQuery, PageStart } from "../../platform/paging";
import { statement } from "../../platform/statement";
import { entriesIn, presentEntry } from "../calendar/entries";
import { whoMay } from "../teams/who-may";

export async function readTimeline(
  { db, clock }: Deps,
  userId: string,
  { from, ...query }: PageQuery & { from: IsoDate },
) {
  const start = pageStart(query, "asc");
  const period = periodOfNights(from, addDays(from, timelineNights));
  const rows = await selectRows(db, { userId, now: clock.now(), ...period, ...start });
  return toPage(rows, start, "createdAt", (row) => ({
    ...row,
    entries: [
      ...row.entries.map((entry) => presentEntry(entry, row)),
      ...closures(row.seasons, period),
    ].sort((a, b) => +a.startsAt - +b.startsAt),
  }));
}

/** A season that closes the nights is drawn as a block. */
const closures = (seasons: Season[], period: Period) =>
  seasons
    .filter((season) => season.closed && overlaps(periodOf(season), period))
    .map(({ name, from, to }) => ({
      ...{ kind: "blocked" as const, sourceId: null, name, slotName: null, from, to },
      ...periodOf({ from, to }),
    }));

const selectRows = statement<Period & PageStart & { userId: string; now: Date }>()((db, arg) =>
  db
    .selectFrom("properties as p")
    .innerJoin(whoMay("manage_calendar"), "member.propertyId", "p.id")
    .select((eb) => [
      "id",
      "name",
      "createdAt",
      "seasons",
      "checkInTime",
      "checkOutTime",
      entriesIn({
        propertyId: eb.ref("p.id"),
        startsAt: arg("startsAt"),
        endsAt: arg("endsAt"),
        now: arg("now"),
      }).as("entries"),
    ])
    .where("member.userId", "=", arg("userId"))
    .where("status", "<>", "draft")
    .$call(onePage(arg, "asc", "createdAt", "id")),
);
