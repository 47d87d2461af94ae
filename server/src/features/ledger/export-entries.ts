import { pipeline } from "node:stream";
import { setImmediate } from "node:timers/promises";
import { addDays, dateInIndia, instantAt, timeInIndia } from "@amrai/core/dates";
import type { IsoDate } from "@amrai/core/dates";
import { entryKinds } from "@amrai/core/ledger";
import { plainRupees } from "@amrai/core/money";
import type { Paise } from "@amrai/core/money";
import { stringify } from "csv-stringify";
import { sql } from "kysely";
import type { Db } from "../../platform/database";
import type { Deps } from "../../platform/deps";
import type { Download } from "../../platform/http/endpoint";

interface Extract {
  filename: string;
  from?: IsoDate;
  to?: IsoDate;
  ownerId?: string;
}

type Entry = Awaited<ReturnType<typeof entriesAfter>>[number];

/** By heading. They follow the columns that say when, what and for which booking. */
type Columns = Record<string, (entry: Entry) => string | Paise | null>;

const batchSize = 250;
/** Other requests are served between slices, so that a long export never keeps one waiting. */
const rowsInASlice = 25;

const leading: Columns = {
  Date: ({ datedAt }) => dateInIndia(datedAt),
  Time: ({ datedAt }) => timeInIndia(datedAt),
  Entry: ({ kind }) => entryKinds[kind].name,
  Booking: ({ reference }) => reference,
  Property: ({ propertyName }) => propertyName,
  "Check-in": ({ checkIn }) => checkIn,
  "Check-out": ({ checkOut }) => checkOut,
};

/** CSV that Excel reads as UTF-8, and in which no text runs as a formula. A number is an amount. */
export const csvWriter = (headings: string[]) =>
  stringify({
    columns: headings,
    header: true,
    bom: true,
    escape_formulas: true,
    record_delimiter: "windows",
    quoted_match: /[\n\r;\t]/,
    cast: { number: (amount) => ({ value: plainRupees(amount), escape_formulas: false }) },
  });

export function exportEntries({ db, log }: Deps, extract: Extract, own: Columns): Download {
  const columns = { ...leading, ...own };
  const body = pipeline(rowsOf(db, extract, columns), csvWriter(Object.keys(columns)), (err) => {
    if (err) log.warn({ err }, "A ledger export was cut short");
  });
  return { body, filename: extract.filename, type: "text/csv; charset=utf-8" };
}

async function* rowsOf(db: Db, extract: Extract, columns: Columns) {
  for (let lastId: number | undefined = 0; lastId !== undefined;) {
    const entries = await entriesAfter(db, extract, lastId);
    for (const [index, entry] of entries.entries()) {
      if (index % rowsInASlice === 0) await setImmediate();
      yield Object.values(columns).map((cell) => cell(entry));
    }
    lastId = entries[batchSize - 1]?.id;
  }
}

/** A share belongs to the month of check-out, though it is posted a day later, or sooner if cancelled. */
const ownersDate = sql<Date>`case kind when 'earning' then bookings.ends_at else posted_at end`;

function entriesAfter(db: Db, { from, to, ownerId }: Extract, lastId: number) {
  const datedAt = ownerId ? ownersDate : sql<Date>`posted_at`;
  let query = db
    .selectFrom("ledgerEntries as entry")
    .leftJoin("bookings", "bookings.id", "entry.bookingId")
    .leftJoin("withholdings as w", (join) =>
      join
        .onRef("w.sourceId", "=", "entry.sourceId")
        .on("kind", "in", ["earning", "earning_returned"]),
    )
    .select(["gross", "commission", "gst", "tcs", "tds"])
    .select(sql<Paise | null>`gross - commission - gst - tcs - tds`.as("transfer"))
    .select([
      "entry.id",
      "kind",
      "debit",
      "credit",
      "amount",
      "entry.sourceId",
      datedAt.as("datedAt"),
    ])
    .select(["bankReference", "reference", "propertyName", "checkIn", "checkOut"])
    .where("entry.id", ">", lastId);
  if (from) query = query.where(datedAt, ">=", instantAt(from, "00:00"));
  if (to) query = query.where(datedAt, "<", instantAt(addDays(to, 1), "00:00"));
  if (ownerId) query = query.where("entry.ownerId", "=", ownerId);
  return query.orderBy("entry.id").limit(batchSize).execute();
}
