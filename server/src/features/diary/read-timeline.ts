import { timelineNights } from "@amrai/core/contract/diary";
import { addDays } from "@amrai/core/dates";
import type { IsoDate } from "@amrai/core/dates";
import { periodOfNights } from "@amrai/core/stay";
import type { Period } from "@amrai/core/stay";
import type { Deps } from "../../platform/deps";
import { onePage, pageStart, toPage } from "../../platform/paging";
import type { PageQuery, PageStart } from "../../platform/paging";
import { statement } from "../../platform/statement";
import { entriesIn, presentEntry } from "../calendar/entries";

export async function readTimeline(
  { db, clock }: Deps,
  ownerId: string,
  { from, ...query }: PageQuery & { from: IsoDate },
) {
  const start = pageStart(query, "asc");
  const period = periodOfNights(from, addDays(from, timelineNights));
  const rows = await selectRows(db, { ownerId, now: clock.now(), ...period, ...start });
  return toPage(rows, start, "createdAt", (row) => ({
    ...row,
    entries: row.entries.map(presentEntry),
  }));
}

const selectRows = statement<Period & PageStart & { ownerId: string; now: Date }>()((db, arg) =>
  db
    .selectFrom("properties as p")
    .select((eb) => [
      "id",
      "name",
      "createdAt",
      entriesIn({
        propertyId: eb.ref("p.id"),
        startsAt: arg("startsAt"),
        endsAt: arg("endsAt"),
        now: arg("now"),
      }).as("entries"),
    ])
    .where("ownerId", "=", arg("ownerId"))
    .where("status", "<>", "draft")
    .$call(onePage(arg, "asc", "createdAt", "id")),
);
