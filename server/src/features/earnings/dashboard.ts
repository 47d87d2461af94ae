import { dateInIndia, monthStart } from "@amrai/core/dates";
import type { IsoDate } from "@amrai/core/dates";
import { sum } from "@amrai/core/money";
import { sql } from "kysely";
import type { Deps } from "../../platform/deps";
import { statement } from "../../platform/statement";
import { whoMay } from "../teams/who-may";
import { isPayoutHeld } from "../payouts/stops";

const chartMonths = 12;
const mostStalledShown = 5;

interface Figure {
  name:
    | "completed"
    | "cancelled"
    | "confirmed"
    | "own"
    | "unpaid"
    | "failed"
    | "held"
    | "debt"
    | "requests"
    | "changes";
  month: IsoDate | null;
  value: number;
}

export async function dashboardOf({ db, clock }: Deps, ownerId: string) {
  const now = clock.now();
  const today = dateInIndia(now);
  const figures = await selectFigures(db, { ownerId, now, today });

  const total = (name: Figure["name"], month?: IsoDate) =>
    sum(
      figures.filter((f) => f.name === name && (!month || f.month === month)).map((f) => f.value),
    );
  const income = (name: Figure["name"]) => ({
    thisMonth: total(name, monthStart(today)),
    allTime: total(name),
  });
  const months = Array.from({ length: chartMonths }, (_, n) =>
    monthStart(today, n + 1 - chartMonths),
  );
  return {
    earnings: income("completed"),
    months: months.map((month) => ({ month, amount: total("completed", month) })),
    cancellations: income("cancelled"),
    ownBookings: income("own"),
    upcoming: total("confirmed"),
    pendingPayouts: total("unpaid") + total("failed") + Math.max(0, -total("debt")),
    failedPayouts: total("failed"),
    heldPayouts: total("held"),
    debt: Math.max(0, total("debt")),
    pendingRequests: total("requests"),
    pendingChanges: total("changes"),
    stalledCalendars: await selectStalledCalendars(db, { ownerId }),
  };
}

const selectStalledCalendars = statement<{ ownerId: string }>()((db, arg) =>
  db
    .selectFrom("calendarSources as s")
    .innerJoin("properties as p", "p.id", "s.propertyId")
    .innerJoin(whoMay("manage_calendar"), "member.propertyId", "p.id")
    .select(["s.id", "s.name", "s.propertyId", "p.name as propertyName"])
    .where("member.userId", "=", arg("ownerId"))
    .where(sql<boolean>`stalled`)
    .orderBy("s.syncedAt")
    .limit(mostStalledShown),
);

const selectFigures = statement<{ ownerId: string; now: Date; today: IsoDate }>()(
  (_, arg) => sql<Figure>`
    select status as name, date_trunc('month', check_out::timestamp)::date as month, sum(earned) as value
    from (
      select status, check_out, sum(owner_payout) as earned from bookings
      where owner_id = ${arg("ownerId")} and sold_at is not null and status in ('completed', 'confirmed')
      group by status, check_out
    ) as by_day group by 1, 2
    union all
    select 'cancelled', date_trunc('month', check_out::timestamp)::date, sum(owner_payout)
    from bookings
    where owner_id = ${arg("ownerId")} and sold_at is not null and owner_payout > 0
      and status not in ('requested', 'completed', 'confirmed')
    group by 2
    union all
    select 'own', date_trunc('month', check_out::timestamp)::date, sum(amount) from own_bookings
    where owner_id = ${arg("ownerId")} and status = 'confirmed' and check_out < ${arg("today")}
    group by 2
    union all
    select case when status in ('failed', 'reversed') then 'failed' else 'unpaid' end, null, sum(amount)
    from payouts where owner_id = ${arg("ownerId")} and status <> 'paid' group by 1
    union all
    select 'held', null, sum(amount) from payouts
    where owner_id = ${arg("ownerId")} and status not in ('processing', 'paid') and ${isPayoutHeld}
    group by 1
    union all
    select 'debt', null, amount from owner_debts where owner_id = ${arg("ownerId")}
    union all
    select 'changes', null, count(*) from booking_changes c join bookings b on b.id = c.booking_id
      join ${whoMay("manage_bookings")} using (property_id)
    where user_id = ${arg("ownerId")}
      and ended_at is null and c.status = 'awaiting_owner' and c.expires_at > ${arg("now")}
    union all
    select 'requests', null, count(*) from bookings join ${whoMay("manage_bookings")} using (property_id)
    where user_id = ${arg("ownerId")} and status = 'requested' and expires_at > ${arg("now")}
  `,
);
