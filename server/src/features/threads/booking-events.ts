import type { IsoDate } from "@amrai/core/dates";
import { moves } from "@amrai/core/lifecycle";
import type { MoveName } from "@amrai/core/lifecycle";
import type { ThreadEvent } from "@amrai/core/messages";
import type { Db, Tx } from "../../platform/database";
import { statement } from "../../platform/statement";
import { appendEntry } from "./post-message";

interface Pair {
  guestId: string;
  propertyId: string;
}

interface Booked {
  id: string;
  checkIn: IsoDate;
  checkOut: IsoDate;
  guests: number;
}

export async function findThreadId(db: Db, pair: Pair) {
  return (await selectThread(db, pair))[0]?.id;
}

/**
 * The one thread of a guest and a property, whose lock the caller holds. A booking starts no thread
 * by itself, so a new one begins with what has happened to their bookings so far.
 */
export async function ensureThread(tx: Tx, { guestId, propertyId }: Pair) {
  const known = await findThreadId(tx, { guestId, propertyId });
  if (known) return known;
  const { id } = await tx
    .insertInto("threads")
    .values({ personId: guestId, propertyId })
    .returning("id")
    .executeTakeFirstOrThrow();
  const history = await tx
    .selectFrom("bookings")
    .innerJoin("bookingMoves", "bookingMoves.bookingId", "bookings.id")
    .select(["bookings.id", "checkIn", "checkOut", "guests", "move", "madeAt"])
    .where((eb) => eb.and({ guestId, propertyId }))
    .orderBy("bookingMoves.id")
    .execute();
  for (const { move, madeAt, ...booking } of history) {
    const event = eventOf(move);
    if (event) await appendEntry(tx, id, entryFor(booking, event), madeAt);
  }
  return id;
}

/** Puts an event of a locked booking in line with its messages, if it has a thread. */
export async function noteInThread(tx: Tx, booking: Booked & Pair, event: ThreadEvent, now: Date) {
  const threadId = await findThreadId(tx, booking);
  if (threadId) await appendEntry(tx, threadId, entryFor(booking, event), now);
}

export async function noteMove(tx: Tx, booking: Booked & Pair, move: MoveName, now: Date) {
  const event = eventOf(move);
  if (event) await noteInThread(tx, booking, event, now);
}

/** An owner never hears of a hold, so a thread doesn't either. */
function eventOf(move: MoveName): ThreadEvent | undefined {
  const { to, tells } = moves[move];
  return tells.includes("owner") && to !== "pending_payment" ? to : undefined;
}

function entryFor({ id, checkIn, checkOut, guests }: Booked, event: ThreadEvent) {
  return { event, bookingId: id, stay: { checkIn, checkOut, guests } };
}

const selectThread = statement<Pair>()((db, arg) =>
  db
    .selectFrom("threads")
    .select("id")
    .where("personId", "=", arg("guestId"))
    .where("propertyId", "=", arg("propertyId")),
);
