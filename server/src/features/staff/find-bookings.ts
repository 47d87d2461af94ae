import * as fields from "@amrai/core/fields";
import { phone } from "@amrai/core/phone";
import type { Schema } from "@amrai/core/schema";
import { plainly, unwrapped } from "@amrai/core/typing";
import { validate } from "@amrai/core/validate";
import { sql } from "kysely";
import type { Deps } from "../../platform/deps";
import { onePage, pageStart, toPage } from "../../platform/paging";
import type { PageQuery } from "../../platform/paging";
import { summaryColumns } from "../bookings/list-trips";
import { coverOf } from "../listings/cover";
import { bookingsWithTransfer } from "../transfers/attempts";

export async function lookUpBookings(
  { db }: Deps,
  { q = "", ...page }: PageQuery & { q?: string },
) {
  const start = pageStart(page, "desc");
  const rows = await db
    .selectFrom("bookings")
    .innerJoin("properties", "properties.id", "bookings.propertyId")
    .innerJoin("users", "users.id", "bookings.guestId")
    .select([...summaryColumns, "users.name as guestName"])
    .where(
      "bookings.id",
      "in",
      sql<string>`(${bookingsKnownAs(q)} union ${bookingsWithTransfer(q)})`,
    )
    .$call(onePage(start, "desc", "startsAt", "bookings.id"))
    .execute();
  return toPage(rows, start, "startsAt", (row) => ({ ...row, cover: coverOf(row) }));
}

/** What was typed shows by its shape which index to look in. */
function bookingsKnownAs(typed: string) {
  if (typed.startsWith("order_"))
    return sql`select booking_id from charges where order_id = ${typed}`;
  if (typed.startsWith("pay_")) return sql`select booking_id from payments where id = ${typed}`;
  if (typed.startsWith("disp_")) return sql`select booking_id from disputes where id = ${typed}`;

  const [id, email, number] = [fields.id, fields.email, phone].map((field) => readAs(field, typed));
  if (id) return sql`select ${id}::uuid`;
  if (email) return bookingsOf(sql`select id from users where email = ${email}`);
  if (number) {
    return sql`select id from bookings where contact_phone = ${number}
      union select id from bookings where sold_at is not null
        and property_id in (select id from properties where contact_phone = ${number})
      union ${bookingsOf(sql`select id from users where phone = ${number}`)}`;
  }
  return sql`select id from bookings where reference = ${unwrapped(plainly(typed))
    .replace(/[\s#-]/g, "")
    .toUpperCase()}`;
}

function bookingsOf(people: unknown) {
  return sql`select id from bookings where guest_id in (${people})
    union select id from bookings where owner_id in (${people}) and sold_at is not null`;
}

function readAs(field: Schema<string>, typed: string) {
  const result = validate(field, typed);
  return result.fields ? undefined : result.value;
}
