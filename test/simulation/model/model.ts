import { minute, overlap, priceOf, spanOf, without } from "./arithmetic";
import type { Priced, Span, Terms, WantedStay } from "./arithmetic";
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

/** An order after a booking's first. Like a change, it is replaced and never edited, for a dump's sake. */
export interface Charge {
  /** `guest`, or a friend's name. */
  payer: string;
  changeId?: string;
  createdAt: number;
  dueAt: number;
  proven?: boolean;
  isPaid?: boolean;
  isKept?: boolean;
}

export interface Change {
  id: string;
  by: "guest" | "owner";
  stay: Pick<Booking, "wanted" | "items" | "stay" | "total" | "from" | "to">;
  needsAnswer: boolean;
  awaits: "payment" | "guest" | "owner";
  createdAt: number;
  deadline: number;
  payment?: { id: string; payer: string; amount: number; lost: number };
}

/** Replaced and never edited, like a change. */
interface Offer {
  id: string;
  token: string;
  listing: Listing;
  wanted: WantedStay;
  price: Pick<Booking, "items" | "stay" | "total">;
  deadline: number;
  withdrawn?: boolean;
}

export interface Booking extends Span, Pick<Terms, "policy" | "instantBook"> {
  id: string;
  orderId: string;
  label: string;
  listing: Listing;
  guest: Member;
  wanted: WantedStay;
  items: Map<string, number>;
  off: Priced["off"];
  stay: number;
  total: number;
  offerId?: string;
  /** The guest's open problem. Its hold on the payout lasts until a sweep ends it. */
  problem?: { id: string; heldUntil?: number };
  /** The amount of its first order. */
  payNow: number;
  createdAt: number;
  status: string;
  lastMove?: string;
  /** When the hold or the request ends, or ended. */
  deadline: number;
  /** A signature or a signed event came within the hold, which then outlasts its deadline. */
  proven?: boolean;
  sold: boolean;
  charges: Map<string, Charge>;
  /** By the payments that count on its bill. */
  paid: number;
  /** What is left of each of those payments. */
  parts: Map<string, { payer: string; inHand: number }>;
  balanceDueAt: number;
  friends: Map<string, object>;
  change?: Change;
  proposals: { by: string; at: number }[];
  leastKept?: { stay: number; fee: number };
  changeRefunds: number;
  refunded: number;
  /** The part of that which Amrai bears alone. */
  absorbed: number;
  /** What left by a dispute or from the dashboard, and awaits staff's decision, by refund. */
  losses: Map<string, { payment: string; lost: number }>;
  /** What the guest was left to bear when it was called off. */
  cancellationFee?: number;
  earnsAt?: number;
  /** The owner's share after GST when it was shared out. Refunds by staff lower it afterwards. */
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
  readonly offers = new Map<string, Offer>();
  readonly bookingsById = new Map<string, Booking>();
  readonly bookingsByOrder = new Map<string, Booking>();
  /** Those whose change has been made since the last audit. */
  readonly changed: Booking[] = [];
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
  /** The transfers that the gateway made over a day after their request, which alone may repeat. */
  readonly overdue = new Set<string>();

  addListing(id: string, owner: Member, terms: Terms) {
    const label = `farm${this.listings.length + 1}`;
    const calendar = { blocks: [], imported: [], ownBookings: [], bookings: [] };
    this.listings.push({ id, label, owner, terms, nightPrices: new Map(), ...calendar });
  }

  addHold(
    made: Pick<Booking, "id" | "orderId" | "listing" | "guest" | "payNow">,
    wanted: WantedStay,
    now: number,
  ) {
    const { terms, nightPrices, bookings } = made.listing;
    const booking: Booking = {
      ...made,
      wanted,
      ...spanOf(wanted),
      ...priceOf(terms, nightPrices, wanted),
      label: `stay${this.bookings.length + 1}`,
      policy: terms.policy,
      instantBook: terms.instantBook,
      createdAt: now,
      status: "pending_payment",
      deadline: now + 15 * minute,
      sold: false,
      charges: new Map(),
      paid: 0,
      parts: new Map(),
      balanceDueAt: Infinity,
      friends: new Map(),
      proposals: [],
      changeRefunds: 0,
      refunded: 0,
      absorbed: 0,
      losses: new Map(),
    };
    ensureFree(booking.listing, booking, now, booking.label);
    bookings.push(booking);
    this.bookings.push(booking);
    this.bookingsById.set(booking.id, booking);
    this.bookingsByOrder.set(booking.orderId, booking);
    return booking;
  }

  /** A signature or a signed event has come for the order. */
  prove(orderId: string, now: number) {
    const booking = this.bookingsByOrder.get(orderId);
    if (!booking) return;
    const charge = booking.charges.get(orderId);
    if (!charge) return void (booking.proven ||= isHeld(booking, now));
    const isInTime = charge.changeId
      ? booking.change?.id === charge.changeId && now < charge.dueAt
      : dueOn(booking) > 0 && takesBalance(booking, now);
    if (isInTime && !charge.isPaid) booking.charges.set(orderId, { ...charge, proven: true });
  }
}

export const inHand = ({ paid, refunded }: Booking) => paid - refunded;

export const dueOn = ({ sold, total, paid, changeRefunds, cancellationFee }: Booking) =>
  sold && cancellationFee === undefined ? Math.max(0, total - paid + changeRefunds) : 0;

export function liveChange({ change, charges }: Booking, now: number) {
  if (!change) return undefined;
  const isProven = [...charges.values()].some((it) => it.changeId === change.id && it.proven);
  return isProven || now < change.deadline ? change : undefined;
}

/** The time that a booking's change keeps from others. */
export function newTimeOf(booking: Booking, now: number) {
  const change = liveChange(booking, now);
  if (!change) return [];
  const kind = {
    isHold: change.awaits === "payment",
    isSlot: change.stay.wanted.slot !== undefined,
  };
  return without([change.stay], booking).map((span) => ({ ...span, ...kind }));
}

export const isUsed = ({ id, listing }: Offer) =>
  listing.bookings.some(({ offerId, sold }) => offerId === id && sold);

export const isOnSale = ({ paused, suspended, owner }: Listing) =>
  !paused && !suspended && !owner.deleted;

export const isHeld = ({ status, deadline, proven = false }: Booking, now: number) =>
  status === "pending_payment" && (proven || now < deadline);

export const awaitsPayment = (booking: Booking, now: number) =>
  isHeld(booking, now) && !booking.proven;

const isBooked = ({ status }: Booking) =>
  status === "requested" || status === "confirmed" || status === "completed";

/** Which kinds of thing take any of the span. */
export function takersOf(listing: Listing, span: Span, now: number) {
  const touches = (other: Span) => overlap(span, other);
  const bookings = listing.bookings.filter(touches);
  const changes = listing.bookings.flatMap((booking) => newTimeOf(booking, now)).filter(touches);
  return {
    booked:
      bookings.some(isBooked) ||
      changes.some(({ isHold }) => !isHold) ||
      listing.ownBookings.some(touches),
    held: bookings.some((booking) => isHeld(booking, now)) || changes.some(({ isHold }) => isHold),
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

export const takesBalance = ({ balanceDueAt, from }: Booking, now: number) =>
  now < balanceDueAt || now >= from;
