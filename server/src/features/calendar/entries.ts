import type { CalendarEntry } from "@amrai/core/contract/calendar";
import { maskContacts } from "@amrai/core/mask-contacts";
import { nightsOf } from "@amrai/core/nights";
import type { StayTimes } from "@amrai/core/stay";
import { sql } from "kysely";
import type { Db } from "../../platform/database";
import { statement } from "../../platform/statement";
import { wordStock } from "../../platform/stock-words";
import { takes } from "./occupancy";
import type { Question } from "./occupancy";

type EntryRow = Pick<CalendarEntry, "kind" | "sourceId" | "name" | "slotName"> & {
  startsAt: string;
  endsAt: string;
};

/** What takes a property's time, as its owner may see it: one JSON column for any query. */
export const entriesIn = (question: Parameters<typeof takes>[0]) => sql<EntryRow[]>`(
  select coalesce(json_agg(json_build_object(
    'kind', case o.kind
      when 'stay' then case b.status when 'requested' then 'requested' else 'booked' end
      when 'hold' then case when change.id is null then 'held' else 'requested' end
      when 'block' then 'blocked'
      else o.kind end,
    'sourceId', o.source_id,
    'name', coalesce(guest.name, own.guest_name, source.name),
    'slotName', coalesce(change.after -> 'slotName', to_jsonb(coalesce(b.slot_name, own.slot_name))),
    'startsAt', o.starts_at,
    'endsAt', o.ends_at
  ) order by o.starts_at, o.id), '[]')
  from occupancy o
  left join bookings b on b.id = o.source_id
  left join booking_changes change on change.booking_id = b.id and o.kind = 'hold'
    and change.ended_at is null and change.status <> 'awaiting_payment'
  left join users guest on guest.id = b.guest_id and (o.kind = 'stay' or change.id is not null)
  left join own_bookings own on own.id = o.source_id
  left join calendar_sources source on source.id = o.source_id
  where ${takes(question)}
)`;

export function presentEntry(row: EntryRow, times?: StayTimes) {
  const { kind, sourceId, slotName } = row;
  const name = kind === "requested" && row.name ? maskContacts(row.name) : row.name;
  const [startsAt, endsAt] = [new Date(row.startsAt), new Date(row.endsAt)];
  const { from, to } = nightsOf({ startsAt, endsAt }, times);
  return { kind, sourceId, name: wordStock(name), slotName, startsAt, endsAt, from, to };
}

export async function readEntries(db: Db, question: Question) {
  return (await selectEntries(db, question)).flatMap(({ entries }) =>
    entries.map((entry) => presentEntry(entry)),
  );
}

const selectEntries = statement<Question>()((db, arg) =>
  db.selectNoFrom(
    entriesIn({
      propertyId: arg("propertyId"),
      startsAt: arg("startsAt"),
      endsAt: arg("endsAt"),
      now: arg("now"),
    }).as("entries"),
  ),
);
