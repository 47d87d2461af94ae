import {
  firstDeadline,
  hour,
  keptOf,
  leastAdvance,
  priceOf,
  spanOf,
  sumOf,
  toAsk,
  without,
} from "./arithmetic";
import type { WantedStay } from "./arithmetic";
import { dueOn, inHand, isFree, liveChange } from "./model";
import type { Booking, Change, Model } from "./model";
import { lowersTransfer } from "./tax";

export type ChangedStay = ReturnType<typeof changedStay>;

export function changedStay({ listing, items, off }: Booking, wanted: WantedStay) {
  return {
    wanted,
    ...spanOf(wanted),
    ...priceOf(listing.terms, listing.nightPrices, wanted, { items, off }),
  };
}

export const addsOnly = (stay: Pick<ChangedStay, "items">, changed: Pick<ChangedStay, "items">) =>
  [...stay.items.keys()].every((item) => changed.items.has(item));

/** What can still be agreed once the guests have arrived. */
export const extendsOnly = (booking: Booking, changed: ChangedStay) =>
  addsOnly(booking, changed) && booking.from === changed.from;

export function needsAnswer(booking: Booking, changed: ChangedStay, by: string, now: number) {
  const { paused, terms } = booking.listing;
  const addOns = ({ items }: Pick<ChangedStay, "items">) =>
    sumOf(items, ([item]) => Number(item.startsWith("add-on")));
  const isShortNotice = addOns(changed) > addOns(booking) && changed.from - now < 24 * hour;
  const isInstant = by === "guest" && terms.instantBook && !paused;
  return (
    !isInstant || !addsOnly(booking, changed) || isShortNotice || lowersTransfer(booking, changed)
  );
}

export function answerBy(booking: Booking, changed: ChangedStay, now: number) {
  if (now >= booking.from - 3 * hour && extendsOnly(booking, changed)) return booking.to;
  return Math.min(now + 24 * hour, Math.min(booking.from, changed.from) - 3 * hour);
}

function rememberedBy(booking: Booking, changed: ChangedStay, agreedAt: number) {
  const { stay, fee } = keptOf(booking, agreedAt);
  return { stay: Math.min(stay, changed.stay), fee: Math.min(fee, changed.total - changed.stay) };
}

export function owedWith(booking: Booking, changed: ChangedStay, now: number) {
  const covered = booking.paid - booking.changeRefunds;
  const sale = { ...booking, ...changed, leastKept: rememberedBy(booking, changed, now) };
  let needed = changed.total;
  if (dueOn(booking) > 0 && firstDeadline(sale) - now >= 72 * hour)
    needed = leastAdvance(sale, now);
  else if (changed.from === booking.from) needed -= dueOn(booking);
  return toAsk(changed.total - covered, needed - covered);
}

export function canBeMade(booking: Booking, change: Change, now: number) {
  const { stay } = change;
  const lastMoment = extendsOnly(booking, stay) ? stay.to : Math.min(booking.from, stay.from);
  const hasItsTime =
    liveChange(booking, now) !== undefined ||
    without([stay], booking).every((span) => isFree(booking.listing, span, now));
  return (
    now <
      (change.by === "guest" && change.needsAnswer ? answerBy(booking, stay, now) : lastMoment) &&
    !booking.listing.suspended &&
    hasItsTime
  );
}

export function makeChange(model: Model, booking: Booking, agreedAt: number, now: number) {
  const { stay, payment } = booking.change!;
  const leastKept = rememberedBy(booking, stay, agreedAt);
  const surplus = inHand(booking) - stay.total;
  const keepsDeadline = dueOn(booking) > 0 && stay.from === booking.from;
  Object.assign(booking, stay, { leastKept, change: undefined });
  if (surplus >= 100) {
    booking.refunded += surplus;
    booking.changeRefunds += surplus;
  }
  if (!keepsDeadline) booking.balanceDueAt = Math.max(firstDeadline(booking), now + hour);
  if (payment) takePayment(booking, payment);
  model.changed.push(booking);
}

/** What is no longer due goes back, unless it is too little to send. */
export function takePayment(booking: Booking, payment: NonNullable<Change["payment"]>) {
  const { id, payer, amount, lost } = payment;
  const beyond = amount - dueOn(booking);
  const taken = amount - (beyond < 100 ? 0 : Math.min(beyond, amount - lost));
  booking.paid += taken;
  booking.refunded += lost;
  booking.parts.set(id, { payer, inHand: taken - lost });
}
