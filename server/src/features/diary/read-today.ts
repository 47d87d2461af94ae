import { addOnsToPrepare } from "@amrai/core/bill-lines";
import type { Line } from "@amrai/core/bill-lines";
import type { DiaryStay, getToday } from "@amrai/core/contract/diary";
import type { RequestOf } from "@amrai/core/contract/route";
import { addDays, dateInIndia, instantAt } from "@amrai/core/dates";
import type { IsoDate } from "@amrai/core/dates";
import { sum } from "@amrai/core/money";
import { maxNights } from "@amrai/core/stay";
import type { Period } from "@amrai/core/stay";
import { caretakerDaysAhead, may } from "@amrai/core/team";
import type { TeamRole } from "@amrai/core/team";
import { sql } from "kysely";
import type { Deps } from "../../platform/deps";
import { statement } from "../../platform/statement";
import { maxOwnNights } from "../own-bookings/save-own-booking";
import { ticksOf } from "../teams/ticks-of";
import { inReach, reachOf } from "../teams/who-may";

/** Several stays a day at each of hundreds of properties. */
const maxStays = 2000;

type Row = Omit<DiaryStay, keyof Period | "addOns"> &
  Period & { role: TeamRole; addOns: Extract<Line, { kind: "add_on" }>[] };

export async function readToday(
  { db, clock }: Deps,
  userId: string,
  query: RequestOf<typeof getToday>["query"],
) {
  const now = clock.now();
  const { date = dateInIndia(now), ahead = false } = query;
  const daysAhead = ahead ? caretakerDaysAhead : 0;
  const midnight = (days: number) => instantAt(addDays(date, days), "00:00");
  const latestFirst = await selectStays(db, {
    userId,
    date,
    lastDate: addDays(date, daysAhead),
    end: midnight(daysAhead + 1),
    earliestBooked: midnight(-maxNights),
    earliestOwn: midnight(-maxOwnNights),
  });
  const stays = latestFirst.reverse().flatMap((row) => asSeenInRole(row, now) ?? []);
  const balances = stays.filter((stay) => stay.balanceDue > 0 && stay.checkIn <= date);
  return {
    date,
    arrivals: stays.filter((stay) => stay.checkIn === date),
    departures: stays.filter((stay) => stay.checkOut === date),
    staying: stays.filter((stay) => stay.checkIn < date && date < stay.checkOut),
    balances,
    balanceTotal: sum(balances.map((stay) => stay.balanceDue)),
    coming: ahead ? stays.filter((stay) => stay.checkIn > date) : undefined,
  };
}

/** A caretaker's limits count from the real day, whatever date they ask about. */
function asSeenInRole({ addOns, ...row }: Row, now: Date) {
  const stay = { ...row, addOns: addOnsToPrepare(addOns) };
  if (may(stay.role, "manage_bookings")) return stay;
  const today = dateInIndia(now);
  if (stay.checkOut < today || stay.checkIn > addDays(today, caretakerDaysAhead)) return undefined;
  const mayCall = addDays(stay.checkIn, -1) <= today && now < stay.endsAt;
  return mayCall ? stay : { ...stay, guestPhone: null };
}

const selectStays = statement<{
  userId: string;
  date: IsoDate;
  lastDate: IsoDate;
  end: Date;
  earliestBooked: Date;
  earliestOwn: Date;
}>()(
  (_, arg) => sql<Row>`
    select stay.id, kind, p.name as property_name, guest_name, guest_phone, guests, visitors,
           slot_name, check_in, check_out, starts_at, ends_at, balance_due, occasion, deposit,
           stay.add_ons, reach.role, ${ticksOf(sql`stay.id`)} as ticks
    from ${reachOf(arg("userId"), "receive_guests")}, lateral (
      select b.id, 'booked' as kind, property_id, guest.name as guest_name,
             contact_phone as guest_phone, guests + visitors as guests, visitors, slot_name,
             check_in, check_out, starts_at, ends_at, 0 as balance_due, occasion,
             coalesce((party_rules ->> 'deposit')::integer, 0) as deposit,
             (select jsonb_path_query_array(lines, '$[*] ? (@.kind == "add_on")')
              from bill_revisions where booking_id = b.id and revision = b.revision) as add_ons
      from bookings b join users guest on guest.id = b.guest_id
      where ${inReach} and sold_at is not null
        and b.status in ('confirmed', 'completed') and check_out >= ${arg("date")}
        and starts_at >= ${arg("earliestBooked")} and starts_at < ${arg("end")}
      union all
      select id, 'own', property_id, guest_name, guest_phone, null, 0, slot_name,
             check_in, check_out, starts_at, ends_at, balance_due, null, deposit, '[]'
      from own_bookings
      where ${inReach} and status = 'confirmed' and check_in <= ${arg("lastDate")}
        and (balance_due > 0 or starts_at >= ${arg("earliestOwn")} and check_out >= ${arg("date")})
    ) as stay
    join properties p on p.id = stay.property_id
    order by starts_at desc, p.name desc, stay.id
    limit ${sql.lit(maxStays)}
  `,
);
