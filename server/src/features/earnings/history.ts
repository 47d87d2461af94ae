import type { HistoryRow, HistoryTab, listHostBookings } from "@amrai/core/contract/earnings";
import type { RequestOf } from "@amrai/core/contract/route";
import { dateInIndia } from "@amrai/core/dates";
import type { IsoDate } from "@amrai/core/dates";
import { maskContacts } from "@amrai/core/mask-contacts";
import { may } from "@amrai/core/team";
import type { TeamRole } from "@amrai/core/team";
import { sql } from "kysely";
import type { Deps } from "../../platform/deps";
import { pageStart, toPage } from "../../platform/paging";
import type { Order, PageStart } from "../../platform/paging";
import { statement } from "../../platform/statement";
import { isBookingsOwn } from "../payouts/payout-rows";
import { isPayoutHeld } from "../payouts/stops";
import { inReach, reachOf } from "../teams/who-may";

type Filters = RequestOf<typeof listHostBookings>["query"];
type Args = Filters & PageStart & { userId: string; today: IsoDate };

export async function historyOf({ db, clock }: Deps, userId: string, filters: Filters) {
  const { order, read } = tabs[filters.tab ?? "upcoming"];
  const start = pageStart(filters, order);
  const rows = await read(db, { ...filters, ...start, userId, today: dateInIndia(clock.now()) });
  return toPage(rows, start, "startsAt", (row) => ({
    ...row,
    ...(filters.tab === "cancelled" &&
      row.source === "amrai" && { guestName: maskContacts(row.guestName) }),
    ...(!may(row.role, "see_earnings") && {
      ownerPayout: undefined,
      payoutStatus: null,
      payoutHeld: false,
    }),
  }));
}

// Not translated: these are SQL.
const tabs = {
  upcoming: tabOf("asc", "= 'confirmed'"),
  past: tabOf("desc", "= 'completed'"),
  cancelled: tabOf("desc", "not in ('requested', 'confirmed', 'completed')"),
} satisfies Record<HistoryTab, unknown>;

function tabOf(order: Order, statuses: string) {
  const read = statement<Args>()((_, arg) => {
    const firstPage = sql`order by starts_at ${sql.raw(order)}, id ${sql.raw(order)} limit ${arg("rows")}`;
    const wanted = sql`
      ${inReach} and status ${sql.raw(statuses)}
      and (starts_at, id) ${sql.raw(order === "asc" ? ">" : "<")} (${arg("at")}, ${arg("id")})
      and (${arg("propertyId")}::uuid is null or property_id = ${arg("propertyId")})
      and (${arg("payout")}::text is null or reach.role = 'owner' and is_paid_out = (${arg("payout")} = 'paid'))`;

    return sql<HistoryRow & { startsAt: Date; role: TeamRole }>`
      select stay.*, reach.role from ${reachOf(arg("userId"), "manage_bookings")}, lateral (
      (select * from (
        select b.id, 'amrai' as source, b.owner_id, property_id, property_name, guest.name as guest_name,
               b.status, check_in, check_out, starts_at, slot_name, owner_payout, payouts.status as payout_status,
               case when payouts.status not in ('processing', 'paid') then ${isPayoutHeld} else false end as payout_held,
               case when payouts.id is not null then payouts.status = 'paid' when owner_payout > 0 then false end as is_paid_out
        from bookings b join users guest on guest.id = guest_id
        left join payouts on booking_id = b.id and ${isBookingsOwn}
        where sold_at is not null
      ) as sold where ${wanted} ${firstPage})
      union all
      (select * from (
        select o.id, 'own', o.owner_id, property_id, properties.name, guest_name,
               case when o.status = 'cancelled' then 'cancelled_by_owner'
                    when check_out < ${arg("today")} then 'completed' else 'confirmed' end as status,
               check_in, check_out, starts_at, slot_name,
               case when o.status = 'cancelled' then 0 else amount end, null::text as payout_status,
               false as payout_held, null::boolean as is_paid_out
        from own_bookings o join properties on properties.id = property_id
      ) as own where ${wanted} ${firstPage})
      ) as stay ${firstPage}`;
  });
  return { order, read };
}
