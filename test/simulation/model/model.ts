import { minute, overlap, priceOf, spanOf } from "./arithmetic";
import type { Span, Terms, Wish } from "./arithmetic";
import { ensure } from "./violation";

export interface Member {
  id: string;
  label: string;
  deleted?: boolean;
}

export interface Listing {
  id: string;
  label: string;
  owner: Member;
  terms: Terms;
  paused?: boolean;
  suspended?: boolean;
  nightPrices: Map<number, number>;
  blocks: Span[];
  imported: Span[];
  ownBookings: (Span & { id: string })[];
  bookings: Booking[];
}

export interface Booking extends Span, Pick<Terms, "policy" | "instantBook"> {
  id: string;
  orderId: string;
  label: string;
  listing: Listing;
  guest: Member;
  stay: number;
  total: number;
  createdAt: number;
  status: string;
  lastMove?: string;
  /** When the hold or the request ends, or ended. */
  deadline: number;
  /** A signature or a signed event came within the hold, which then outlasts its deadline. */
  proven?: boolean;
  sold: boolean;
  /** Of the payment that bought it. */
  refunded: number;
  /** The part of that which Amrai bears alone. */
  absorbed: number;
  /** What left by a dispute or from the dashboard, and awaits staff's decision, by refund. */
  losses: Map<string, number>;
  /** What the guest was left to bear when it was called off. */
  cancellationFee?: number;
  earnsAt?: number;
  /** The owner's share when the money was shared out. Refunds by staff lower it afterwards. */
  firstShare?: number;
  /** The most that it had earned the owner in a time that a restore has lost. */
  formerShare?: number;
  /** A move that somebody was told has been made, and that the records must now show. */
  awaited?: { move: string; refund?: number };
}

/** What should be true, worked out from what people asked for and what the gateway did. */
export class Model {
  readonly listings: Listing[] = [];
  readonly bookings: Booking[] = [];
  readonly bookingsById = new Map<string, Booking>();
  /** What staff have recorded: payments from the bank, repayments into it, and debts given up. */
  readonly byHand: { kind: string; bookingId: string | null; amount: number; at: number }[] = [];
  /** The payments that the server's ledger has. */
  recorded = new Set<string>();
  /** The refunds that have been held against what was owed when they left. */
  readonly checked = new Set<string>();
  /** The refunds that failed after the gateway had called them processed. */
  readonly sentBackByBank = new Set<string>();
  /** The transfers that the gateway made between a dump and its restore. */
  readonly forgotten = new Set<string>();
  /** The bookings made in that time, as their payouts' references name them. */
  readonly lostStays = new Set<string>();
  /** The transfers that the gateway made from a request that had hung. */
  readonly landed = new Set<string>();
  /** The transfers that the gateway made over an hour after their request, which alone may repeat. */
  readonly overdue = new Set<string>();

  addListing(id: string, owner: Member, terms: Terms) {
    const label = `farm${this.listings.length + 1}`;
    const calendar = { blocks: [], imported: [], ownBookings: [], bookings: [] };
    this.listings.push({ id, label, owner, terms, nightPrices: new Map(), ...calendar });
  }

  addHold(made: Pick<Booking, "id" | "orderId" | "listing" | "guest">, wish: Wish, now: number) {
    const { terms, nightPrices, bookings } = made.listing;
    const booking: Booking = {
      ...made,
      ...spanOf(wish),
      ...priceOf(terms, nightPrices, wish),
      label: `stay${this.bookings.length + 1}`,
      policy: terms.policy,
      instantBook: terms.instantBook,
      createdAt: now,
      status: "pending_payment",
      deadline: now + 15 * minute,
      sold: false,
      refunded: 0,
      absorbed: 0,
      losses: new Map(),
    };
    ensureFree(booking.listing, booking, now, booking.label);
    bookings.push(booking);
    this.bookings.push(booking);
    this.bookingsById.set(booking.id, booking);
    return booking;
  }
}

export const isOnSale = ({ paused, suspended, owner }: Listing) =>
  !paused && !suspended && !owner.deleted;

export const isHeld = ({ status, deadline, proven = false }: Booking, now: number) =>
  status === "pending_payment" && (proven || now < deadline);

export const awaitsPayment = (booking: Booking, now: number) =>
  isHeld(booking, now) && !booking.proven;

export function prove(booking: Booking | undefined, now: number) {
  if (booking && isHeld(booking, now)) booking.proven = true;
}

const isBooked = ({ status }: Booking) =>
  status === "requested" || status === "confirmed" || status === "completed";

/** Which kinds of thing take any of the span. */
export function takersOf(listing: Listing, span: Span, now: number) {
  const touches = (other: Span) => overlap(span, other);
  const bookings = listing.bookings.filter(touches);
  return {
    booked: bookings.some(isBooked) || listing.ownBookings.some(touches),
    held: bookings.some((booking) => isHeld(booking, now)),
    blocked: listing.blocks.some(touches),
    imported: listing.imported.some(touches),
  };
}

export const isFree = (listing: Listing, span: Span, now: number) =>
  !Object.values(takersOf(listing, span, now)).includes(true);

export function ensureFree(listing: Listing, span: Span, now: number, newcomer: string) {
  const evidence = `${newcomer} got time at ${listing.label} that was already taken.`;
  ensure("nights", isFree(listing, span, now), evidence);
}
