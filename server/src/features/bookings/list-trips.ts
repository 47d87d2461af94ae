import type { TripTab } from "@amrai/core/contract/bookings";
import { sql } from "kysely";
import type { Expression, RawBuilder } from "kysely";
import type { Deps } from "../../platform/deps";
import { onePage, pageStart, toPage } from "../../platform/paging";
import type { Order, PageQuery, PageStart } from "../../platform/paging";
import { statement } from "../../platform/statement";
import { approvedCover, coverOf } from "../listings/cover";
import { awaitedUntil } from "./awaited-payment";

/** The columns behind the contract's `bookingSummaryFields`, from bookings joined to properties. */
// prettier-ignore
export const summaryColumns = [
  "bookings.id", "bookings.reference", "bookings.propertyId", "bookings.propertyName", "bookings.town",
  "bookings.status", "bookings.checkIn", "bookings.checkOut", "bookings.startsAt", "bookings.endsAt",
  "bookings.slotName", "bookings.guests", "bookings.total", "bookings.expiresAt", "bookings.balanceDueAt",
  ...approvedCover,
] as const;

export async function tripsOf(
  { db, clock }: Deps,
  guestId: string,
  { tab = "upcoming", ...page }: PageQuery & { tab?: TripTab },
) {
  const { order, read } = tabs[tab];
  const start = pageStart(page, order);
  const rows = await read(db, { guestId, now: clock.now(), ...start });
  return toPage(rows, start, "startsAt", (row) => ({ cover: coverOf(row), ...row }));
}

const tabs = {
  upcoming: tabOf(
    "asc",
    (now) =>
      sql`bookings.status = 'confirmed'
      or bookings.status = 'pending_payment' and (expires_at is null or expires_at > ${now})
      or ${awaitedUntil(now)} is not null`,
  ),
  requests: tabOf("asc", () => sql`bookings.status = 'requested'`),
  past: tabOf("desc", () => sql`bookings.status = 'completed'`),
  cancelled: tabOf(
    "desc",
    () => sql`bookings.status not in ('pending_payment', 'requested', 'confirmed', 'completed')
      and exists (select from payments where booking_id = bookings.id)`,
  ),
};

function tabOf(order: Order, belongs: (now: Expression<Date>) => RawBuilder<unknown>) {
  const read = statement<PageStart & { guestId: string; now: Date }>()((db, arg) =>
    db
      .selectFrom("bookings")
      .innerJoin("properties", "properties.id", "bookings.propertyId")
      .select([...summaryColumns, awaitedUntil(arg("now")).as("awaitedUntil")])
      .where("guestId", "=", arg("guestId"))
      .where(sql<boolean>`(${belongs(arg("now"))})`)
      .$call(onePage(arg, order, "startsAt", "bookings.id")),
  );
  return { order, read };
}
