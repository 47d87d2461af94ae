import type { DiaryStay } from "@amrai/core/contract/diary";
import { addDays, dateInIndia, instantAt } from "@amrai/core/dates";
import type { IsoDate } from "@amrai/core/dates";
import { sum } from "@amrai/core/money";
import { maxNights } from "@amrai/core/stay";
import type { Period } from "@amrai/core/stay";
import { sql } from "kysely";
import type { Deps } from "../../platform/deps";
import { statement } from "../../platform/statement";
import { maxOwnNights } from "../own-bookings/save-own-booking";

/** Several stays a day at each of hundreds of properties. */
const maxStays = 2000;

export async function readToday(
  { db, clock }: Deps,
  ownerId: string,
  date = dateInIndia(clock.now()),
) {
  const midnight = (days: number) => instantAt(addDays(date, days), "00:00");
  const latestFirst = await selectStays(db, {
    ownerId,
    date,
    dayEnd: midnight(1),
    earliestBooked: midnight(-maxNights),
    earliestOwn: midnight(-maxOwnNights),
  });
  const stays = latestFirst.reverse();
  const balances = stays.filter((stay) => stay.balanceDue > 0);
  return {
    date,
    arrivals: stays.filter((stay) => stay.checkIn === date),
    departures: stays.filter((stay) => stay.checkOut === date),
    staying: stays.filter((stay) => stay.checkIn < date && date < stay.checkOut),
    balances,
    balanceTotal: sum(balances.map((stay) => stay.balanceDue)),
  };
}

const selectStays = statement<{
  ownerId: string;
  date: IsoDate;
  dayEnd: Date;
  earliestBooked: Date;
  earliestOwn: Date;
}>()(
  (_, arg) => sql<Omit<DiaryStay, keyof Period> & Period>`
    select stay.id, kind, p.name as property_name, guest_name, guest_phone, guests, slot_name,
           check_in, check_out, starts_at, ends_at, balance_due
    from (
      select b.id, 'booked' as kind, property_id, guest.name as guest_name,
             contact_phone as guest_phone, guests + visitors as guests, slot_name,
             check_in, check_out, starts_at, ends_at, 0 as balance_due
      from bookings b join users guest on guest.id = b.guest_id
      where owner_id = ${arg("ownerId")} and sold_at is not null
        and b.status in ('confirmed', 'completed') and check_out >= ${arg("date")}
        and starts_at >= ${arg("earliestBooked")} and starts_at < ${arg("dayEnd")}
      union all
      select id, 'own', property_id, guest_name, guest_phone, null, slot_name,
             check_in, check_out, starts_at, ends_at, balance_due
      from own_bookings
      where owner_id = ${arg("ownerId")} and status = 'confirmed' and check_in <= ${arg("date")}
        and (balance_due > 0 or starts_at >= ${arg("earliestOwn")} and check_out >= ${arg("date")})
    ) as stay
    join properties p on p.id = stay.property_id
    order by starts_at desc, p.name desc, stay.id
    limit ${sql.lit(maxStays)}
  `,
);
