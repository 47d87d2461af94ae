import { listAttention } from "@amrai/core/contract/staff";
import type { AttentionItem } from "@amrai/core/contract/staff";
import { sql } from "kysely";
import type { Client } from "../support/client";
import type { Marketplace } from "../support/start-marketplace";
import { closeBooks } from "./model/final-account";
import { buys, follow, followSweeps } from "./model/lifecycle";
import { followLoss, PayoutWatch } from "./model/losses";
import type { OutsideRefund } from "./model/losses";
import type { Booking, Member, Model } from "./model/model";
import { checkMoney, LedgerCopy } from "./model/money";
import type { Entry } from "./model/money";
import { followDeadline, followEnding, followPayment, followRefund } from "./model/payments";
import { checkTax } from "./model/tax";
import type { TaxRecords } from "./model/tax";
import { ensure, ensureSame } from "./model/violation";

/** The transaction that wrote a row, which puts the rows of different tables in order. */
interface Turn {
  turn: number;
}

interface Records extends TaxRecords {
  bookings: Record<
    string,
    [status: string, total: number, from: number, to: number, dueAt: number | null]
  > | null;
  moves: (Turn & { id: number; booking: string; move: string; at: string })[];
  entries: (Turn &
    Entry & { id: number; kept: boolean; friends: boolean; payment: string; cause: string })[];
  losses: (Turn & OutsideRefund)[];
  changes: (Turn & { id: string; booking: string; status: string })[];
  notices: { id: string; person: string; booking: string; type: string }[];
}

interface Occasion {
  /** The timed rules have just run. */
  swept: boolean;
  /** The gateway may have left a call unanswered. */
  hadTrouble?: boolean;
  beforeMove?: (at: number, bookingId: string, move: string) => void;
}

const noticeOfEntry: Record<string, string> = {
  refund_paid: "refund_done",
  refund_by_hand: "refund_done",
  payout: "payout_paid",
  payout_by_hand: "payout_paid",
};

/** Reads the rows that the server has written, as they are, and holds them against the model. */
export class Auditor {
  #ledger = new LedgerCopy();
  readonly #payouts = new PayoutWatch();
  #polledAt = 0;
  readonly #seen = { move: 0, entry: 0, notice: "00000000-0000-0000-0000-000000000000" };

  constructor(
    private readonly market: Marketplace,
    private readonly model: Model,
  ) {}

  /** Checks every promise against what is new since the last audit, and gives that news. */
  async audit({ swept, hadTrouble = false, beforeMove }: Occasion) {
    const { model, market } = this;
    const { books } = market.razorpay;
    const moment = {
      model,
      books,
      now: market.clock.now().getTime(),
      isDown: market.razorpay.faults.down,
    };
    const news = await this.#readNews();
    const { moves, entries, notices } = news;
    const shouldBuy = ({ kind, source, booking }: Entry) => {
      const stay = model.bookingsById.get(booking!);
      // One that was refunded before a restore is known again, and need not buy anything.
      const isWhole = kind === "capture" && books.refundsOf(source!).length === 0;
      return isWhole && stay && buys(books.payments.get(source!)!, stay, moment);
    };
    const buyers = entries.filter(shouldBuy);

    const due: [Member, Booking, string][] = [];
    // Moves keep their own order, since transactions that run at once don't commit in turn.
    const others = this.#eventsIn(news, moment).sort((a, b) => a.turn - b.turn);
    for (const { turn, booking: id, move, at } of moves) {
      beforeMove?.(Date.parse(at), id, move);
      while (others[0] && others[0].turn < turn) others.shift()!.follow();
      const booking = this.#known(id);
      const told = follow(booking, move, { ...moment, now: Date.parse(at) });
      for (const person of told) due.push([person, booking, `booking_${booking.status}`]);
    }
    for (const event of others) event.follow();
    ensure("moves", !buyers.some(shouldBuy), "A payment that came in time was sent back.");
    this.#checkBookings(news, moment.now, hadTrouble);
    if (swept) followSweeps(moment);
    const changed = model.changed.splice(0);
    for (const booking of changed) {
      for (const person of [booking.guest, booking.listing.owner])
        due.push([person, booking, "booking_changed"]);
    }

    for (const entry of entries) {
      this.#ledger.take(entry, books);
      const type = noticeOfEntry[entry.kind];
      if (!type || !entry.booking || entry.friends) continue;
      const booking = this.#known(entry.booking);
      due.push([type === "refund_done" ? booking.guest : booking.listing.owner, booking, type]);
    }
    model.recorded = this.#ledger.payments;
    checkMoney(model, this.#ledger, books);
    checkTax(model, this.#ledger, news);
    if (swept && !market.razorpay.faults.down) this.#polledAt = moment.now;
    this.#payouts.check(model, books, this.#polledAt);
    this.#checkInboxes(notices, due);
    return { moves, entries, changesMade: changed.length };
  }

  /** All that the server has done to bookings' money and changes, for the model to follow. */
  #eventsIn({ entries, losses, changes }: Records, moment: Parameters<typeof follow>[2]) {
    const ofKind = (kind: string) =>
      entries.filter((entry) => entry.kind === kind && entry.booking);
    const payments = ofKind("capture").map(({ turn, booking, source, kept }) => ({
      turn,
      follow: () => followPayment(this.#known(booking!), source!, kept, moment),
    }));
    const divided = ofKind("refund_owed").filter(({ cause }) =>
      /^(ended|staff|change)$/.test(cause),
    );
    const refunds = [...new Set(divided.map(({ turn, booking }) => `${turn} ${booking}`))].map(
      (key) => {
        const parts = divided.filter(({ turn, booking }) => `${turn} ${booking}` === key);
        return {
          turn: parts[0]!.turn,
          follow: () => followRefund(this.#known(parts[0]!.booking!), parts),
        };
      },
    );
    return [
      ...payments,
      ...refunds,
      ...losses.map((loss) => ({
        ...loss,
        follow: () => followLoss(this.#known(loss.booking), loss, moment.books),
      })),
      ...changes
        .filter(({ status }) => !status.startsWith("awaiting"))
        .map(({ turn, id, booking, status }) => ({
          turn,
          follow: () => followEnding(this.#known(booking), id, status, moment),
        })),
    ];
  }

  #checkBookings({ bookings, changes }: Records, now: number, hadTrouble: boolean) {
    for (const id in bookings) this.#known(id);
    for (const booking of this.model.bookings) {
      const { id, label, awaited, change } = booking;
      const [status, total, from, to, dueAt = null] = bookings?.[id] ?? [];
      ensure("moves", !awaited, `${label} never made ${awaited?.move}.`);
      ensureSame("moves", `The status of ${label}`, status, booking.status);
      ensureSame(
        "moves",
        `The total and times of ${label}`,
        `${total} ${from} ${to}`,
        `${booking.total} ${booking.from} ${booking.to}`,
      );
      const open = changes.find((it) => it.booking === id && it.status.startsWith("awaiting"));
      ensureSame(
        "moves",
        `The change of ${label}`,
        open?.status,
        change && `awaiting_${change.awaits}`,
      );
      followDeadline(booking, dueAt, now, hadTrouble);
    }
  }

  /** The database has gone back to a dump, and has lost the entries that came after it. */
  async followRestore() {
    const { db, razorpay } = this.market;
    const entries = await db
      .selectFrom("ledgerEntries")
      .select(["kind", "debit", "credit", "amount", "bookingId as booking", "sourceId as source"])
      .execute();
    this.#ledger = new LedgerCopy();
    for (const entry of entries) this.#ledger.take(entry, razorpay.books);
  }

  async closeBooks(staff: Pick<Client, "call">) {
    const { db, razorpay } = this.market;
    const debts = await db.selectFrom("ownerDebts").selectAll().execute();
    return closeBooks(this.model, this.#ledger, razorpay.books, {
      listed: await staffList(staff),
      differences: await db
        .selectFrom("differences")
        .select(["kind", "gatewayId", "amount"])
        .execute(),
      unpaid: await db
        .selectFrom("payouts")
        .select(["bookingId", "amount"])
        .where("status", "<>", "paid")
        .execute(),
      now: this.market.clock.now().getTime(),
      debts: new Map(debts.map(({ ownerId, amount }) => [ownerId, amount])),
    });
  }

  #known(id: string) {
    const booking = this.model.bookingsById.get(id);
    ensure("answers", booking, "There is a booking that no guest was given.");
    return booking;
  }

  #checkInboxes(notices: Records["notices"], due: [Member, Booking, string][]) {
    const written = notices.map(({ person, booking: id, type }): [Member, Booking, string] => {
      const booking = this.#known(id);
      const party = [booking.guest, booking.listing.owner].find((each) => each.id === person);
      return [party ?? { id: person, label: "a stranger" }, booking, type];
    });
    const inWords = (rows: typeof due) =>
      rows
        .filter(([person]) => !person.deleted)
        .map(([person, booking, type]) => `${person.label} ${booking.label} ${type}`)
        .sort()
        .join(", ");
    ensureSame("inbox", "New notices", `[${inWords(written)}]`, `[${inWords(due)}]`);
  }

  async #readNews() {
    const seen = this.#seen;
    const openChanges = this.model.bookings.flatMap(({ change }) => change?.id ?? []);
    const ms = (column: string) => sql`extract(epoch from ${sql.ref(column)}) * 1000`;
    const { rows } = await sql<Records>`
      select
        (select json_object_agg(id, json_build_array(
          status, total, ${ms("starts_at")}, ${ms("ends_at")}, ${ms("balance_due_at")})) from bookings) as bookings,
        (select coalesce(json_agg(c), '[]') from (
          select id, booking_id as booking, status, xmin::text::bigint as turn from booking_changes
          where ended_at is null or id = any(${openChanges}::uuid[])) c) as changes,
        (select coalesce(json_agg(m order by id), '[]') from (
          select id, booking_id as booking, move, made_at as at, xmin::text::bigint as turn
          from booking_moves where id > ${seen.move}) m) as moves,
        (select coalesce(json_agg(e order by id), '[]') from (
          select e.id, kind, debit, credit, e.amount, booking_id as booking, source_id as source,
            e.xmin::text::bigint as turn, payment_id as payment, cause,
            source_id in (select payment_id from charges union select payment_id from booking_changes) is true as kept,
            exists (
              select from transfer_attempts a
              join refunds r on r.id = a.transfer_id join payments p on p.id = r.payment_id
              where e.source_id in (a.gateway_id, a.id::text, r.id::text) and p.payer_id is null) as friends
          from ledger_entries e left join refunds on refunds.id::text = source_id
          where e.id > ${seen.entry}) e) as entries,
        (select coalesce(json_agg(l order by turn), '[]') from (
          select refunds.id, a.booking_id as booking, gateway_id as source, e.amount as lost,
            payment_id as payment, e.xmin::text::bigint as turn
          from ledger_entries e join refunds on refunds.id::text = source_id
          join transfer_attempts a on a.id = (
            select min(id) from transfer_attempts where transfer_id = refunds.id)
          where e.id > ${seen.entry} and kind = 'refund_owed' and e.booking_id is not null
            and cause in ('outside', 'dispute')) l) as losses,
        (select coalesce(json_agg(n order by id), '[]') from (
          select id, user_id as person, booking_id as booking, type from notifications
          where id > ${seen.notice} and type ~ '^(booking_|refund_done|payout_paid)') n) as notices,
        (select coalesce(json_agg(d), '[]') from (
          select booking_id as "bookingId", kind, supply, total, series, serial
          from tax_documents) d) as documents,
        (select coalesce(json_agg(w order by position), '[]') from (
          select position, booking_id as "bookingId", ${ms("counts_at")} as "countsAt",
            gross, commission, gst, tcs_due as "tcsDue", tds_base as "tdsBase"
          from withholdings) w) as sharings
    `.execute(this.market.db);
    const news = rows[0]!;
    seen.move = news.moves.at(-1)?.id ?? seen.move;
    seen.entry = news.entries.at(-1)?.id ?? seen.entry;
    seen.notice = news.notices.at(-1)?.id ?? seen.notice;
    return news;
  }
}

export async function staffList(staff: Pick<Client, "call">) {
  const items: AttentionItem[] = [];
  let cursor: string | undefined;
  do {
    const page = await staff.call(listAttention, { query: { cursor, limit: 50 } });
    items.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return items;
}
