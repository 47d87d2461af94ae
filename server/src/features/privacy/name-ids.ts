import type { Db } from "../../platform/database";
import { approved } from "../listings/as-approved";

interface Naming {
  bookingId?: string | null;
  propertyId?: string | null;
  propertyIds?: string[];
}

/**
 * An id means nothing to a person, so each record in the download that points at a booking or a
 * place also says which, in words. A place is named as a reviewer last approved it.
 */
export async function nameIds(db: Db, data: object): Promise<void> {
  const records = Object.values(data).filter(Array.isArray).flat() as Naming[];
  const bookingIds = records.flatMap(({ bookingId }) => bookingId ?? []);
  const propertyIds = records.flatMap((record) => record.propertyId ?? record.propertyIds ?? []);
  const bookings = byId(
    await db
      .selectFrom("bookings")
      .select(["id", "reference", "propertyName", "checkIn", "checkOut"])
      .where((eb) => eb("id", "=", eb.fn.any(eb.val(bookingIds))))
      .execute(),
  );
  const places = byId(
    await db
      .selectFrom("properties")
      .select(["id", approved("name"), approved("town")])
      .where((eb) => eb("id", "=", eb.fn.any(eb.val(propertyIds))))
      .execute(),
  );
  for (const record of records) {
    if (record.bookingId) Object.assign(record, { booking: bookings.get(record.bookingId) });
    if (record.propertyId) Object.assign(record, { place: places.get(record.propertyId) });
    if (record.propertyIds) {
      Object.assign(record, { places: record.propertyIds.map((id) => places.get(id)) });
    }
  }
}

function byId<Row extends { id: string }>(rows: Row[]) {
  return new Map(rows.map(({ id, ...words }) => [id, words]));
}
