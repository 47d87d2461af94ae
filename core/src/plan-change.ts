import { linesOf } from "./bill-lines";
import { addDays, timeInIndia } from "./dates";
import type { IsoDate } from "./dates";
import { planStay } from "./plan-stay";
import type { StayRequest, Terms } from "./plan-stay";
import type { SoldStay } from "./price-change";
import { kindOf, suits } from "./stay";
import type { AddOn, Slot, Stay } from "./stay";
import type { StayProblem } from "./stay-rules";

/** As `planStay`, except that whatever the booking already has is not judged again. */
export function planChangedStay(
  listed: Terms,
  sold: SoldStay,
  request: StayRequest,
  today: IsoDate,
): Stay | StayProblem {
  const keepsStart = request.checkIn === sold.checkIn && request.slotId === requestFor(sold).slotId;
  const terms = withWhatWasSold(listed, sold);
  if (!keepsStart) {
    const slots = terms.slots.filter((slot) => listed.slots.some(({ id }) => id === slot.id));
    const moved = planStay({ ...terms, slots }, request, today);
    if ("field" in moved) return moved;
    const keepsEnd = !moved.slot && !sold.slotName && moved.checkOut === sold.checkOut;
    return keepsEnd ? { ...moved, endsAt: sold.endsAt } : moved;
  }

  const isShorter = !request.slotId && (request.checkOut ?? "") < sold.checkOut;
  const stayRules = isShorter && terms.stayRules ? { ...terms.stayRules, noticeDays: 0 } : null;
  const stay = planStay({ ...terms, stayRules }, request, addDays(sold.checkIn, -1));
  if ("field" in stay) return stay;
  const { checkOut, endsAt } = stay.slot || stay.checkOut === sold.checkOut ? sold : stay;
  return { ...stay, startsAt: sold.startsAt, checkOut, endsAt };
}

/** The request that would leave a booking as it is. */
export function requestFor({ checkIn, checkOut, guests, visitors, lines }: SoldStay) {
  const slotId = linesOf(lines, "slot")[0]?.id ?? undefined;
  const addOnIds = [...new Set(linesOf(lines, "add_on").flatMap(({ id }) => id ?? []))];
  return { checkIn, checkOut: slotId ? undefined : checkOut, slotId, guests, visitors, addOnIds };
}

/** A listing's terms, widened to take in what it has sold and no longer offers. */
export function withWhatWasSold<Listed extends Terms>(listed: Listed, sold: SoldStay) {
  const slot = soldSlot(sold);
  const withRoom = (each: Slot) =>
    each.id === slot?.id ? { ...each, maxGuests: Math.max(each.maxGuests, sold.guests) } : each;
  const addOns = linesOf(sold.lines, "add_on").flatMap(({ id, name, price, per }): AddOn[] =>
    id === null ? [] : [{ id, name, price, per }],
  );
  const stillSuiting = (each: AddOn) =>
    each.goesWith && addOns.some(({ id }) => id === each.id) && !suits(each, slot)
      ? { ...each, goesWith: [...each.goesWith, kindOf(slot)] }
      : each;
  return {
    ...listed,
    maxGuests: Math.max(listed.maxGuests, slot ? 0 : sold.guests),
    maxVisitors: Math.max(listed.maxVisitors, sold.visitors),
    slots: firstOfEach([...listed.slots.map(withRoom), ...(slot ? [slot] : [])]),
    addOns: firstOfEach([...listed.addOns.map(stillSuiting), ...addOns.reverse()]),
  };
}

function soldSlot({ lines, startsAt, endsAt, guests }: SoldStay): Slot | undefined {
  const [line] = linesOf(lines, "slot");
  if (!line?.id) return undefined;
  return {
    id: line.id,
    name: line.name,
    startTime: timeInIndia(startsAt),
    endTime: timeInIndia(endsAt),
    weekdayPrice: line.amount,
    weekendPrice: line.amount,
    baseGuests: guests,
    maxGuests: guests,
  };
}

const firstOfEach = <Item extends { id: string }>(items: Item[]) =>
  items.filter((item) => items.find(({ id }) => id === item.id) === item);
