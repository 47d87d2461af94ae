import { hash } from "node:crypto";
import { dateInIndia } from "@amrai/core/dates";
import { eachNight, nightsOf } from "@amrai/core/nights";
import type { Tx } from "../../platform/database";
import { replaceImported } from "../calendar/imported";
import type { LockedProperty } from "../listings/lock-property";
import type { Reading } from "./ical/read-feed";
import { settleClashes } from "./settle-clashes";

/** Makes a complete reading the source's nights. The caller holds the property's lock. */
export async function storeReading(
  tx: Tx,
  property: LockedProperty,
  source: { id: string; name: string; digest: string | null },
  { periods, skipped }: Reading,
  now: Date,
) {
  const digest = hash("sha256", JSON.stringify(periods));
  if (digest !== source.digest) await replaceImported(tx, property.id, source.id, periods);

  const today = dateInIndia(now);
  const dates = periods.flatMap((period) => eachNight(nightsOf(period)));
  const nights = new Set(dates.filter((date) => date >= today)).size;
  await tx
    .updateTable("calendarSources")
    .set({ digest, nights, skipped, syncedAt: now })
    .where("id", "=", source.id)
    .execute();
  await settleClashes(tx, property, source, periods, now);
}
