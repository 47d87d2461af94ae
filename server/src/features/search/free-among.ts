import { minuteMs } from "@amrai/core/dates";
import { isTooLateToHold } from "@amrai/core/lifecycle";
import { sql } from "kysely";
import type { Deps } from "../../platform/deps";
import { taken } from "../calendar/occupancy";
import { Outdated } from "./catalogue/catalogue";
import { packAlone } from "./catalogue/packed";
import type { Table } from "./catalogue/table";
import { takenTimesOf } from "./catalogue/taken-times";
import { isOutdated, noVersion, versionTypes } from "./catalogue/version";
import type { Version } from "./catalogue/version";
import type { Leader } from "./leaders";
import type { Offer } from "./offers";
import { sharedRead } from "./shared-read";

export interface Candidate extends Leader {
  offer: Offer;
}

/** Asks PostgreSQL which are free, and in the same statement whether the catalogue is outdated. */
export async function freeAmong(
  { db, clock }: Deps,
  table: Table,
  batch: Candidate[],
  version: Version,
) {
  if (batch.length === 0 && version === noVersion) return [];
  const now = clock.now();
  const [ids, starts, ends]: [string[], number[], number[]] = [[], [], []];
  for (const { id, offer } of batch) {
    if (!offer.dates) break;
    ids.push(id);
    starts.push(offer.starts);
    ends.push(offer.ends);
  }
  const [answer] = await askWhichAreTaken(db, {
    ids: ids.join(),
    starts: starts.join(),
    ends: ends.join(),
    now,
    ...version,
  });
  if (!answer || answer.outdated) throw new Outdated();
  const timesByNumber = new Map(answer.taken);
  const free = [];
  for (const [index, candidate] of batch.entries()) {
    const takenTimes = timesByNumber.get(index + 1);
    if (takenTimes) table.noteTaken(candidate.listing, packAlone(takenTimes));
    else if (!startsTooSoon(candidate, now)) free.push(candidate);
  }
  return free;
}

const startsTooSoon = ({ listing: { instantBook }, offer }: Candidate, now: Date) =>
  offer.dates && isTooLateToHold({ instantBook, startsAt: new Date(offer.starts * minuteMs) }, now);

/** Separated by commas. The times are minutes since 1970. */
type Lists = Record<"ids" | "starts" | "ends", string>;

const askWhichAreTaken = sharedRead<Lists & Version & { now: Date }>({
  ids: "text",
  starts: "text",
  ends: "text",
  ...versionTypes,
  now: "timestamptz",
})(
  (_, arg) => sql<{ outdated: boolean | null; taken: [number, number[]][] }>`(
    select ${isOutdated(arg)} as outdated, to_json(array(
      select json_build_array(number, ${takenTimesOf(sql`asked.id`, arg("now"))})
      from unnest(
        string_to_array(${arg("ids")}, ',')::uuid[],
        string_to_array(${arg("starts")}, ',')::bigint[],
        string_to_array(${arg("ends")}, ',')::bigint[]
      ) with ordinality as asked (id, starts, ends, number)
      where ${taken({
        propertyId: sql`asked.id`,
        startsAt: sql`to_timestamp(asked.starts * 60)`,
        endsAt: sql`to_timestamp(asked.ends * 60)`,
        now: arg("now"),
      })}
    )) as taken
  )`,
);
