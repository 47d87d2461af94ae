import { createCharge, reportPayment } from "@amrai/core/contract/bookings";
import { createShareCharge, saveTripPage } from "@amrai/core/contract/trip-pages";
import { friendWith } from "../../support/groups";
import { hour, sumOf, toAsk } from "../model/arithmetic";
import { dueOn, inHand, takesBalance } from "../model/model";
import type { Booking, Charge } from "../model/model";
import { ensureSame } from "../model/violation";
import type { World } from "../world";
import { answerTo, judge, someBooking } from "./action";
import type { Answer } from "./action";

const headsOf = { Kiran: 1, Dev: 2, Isha: 3 };

const hasBalance = (booking: Booking) => booking.status === "confirmed" && dueOn(booking) > 0;

export async function payBalance(world: World) {
  const booking = someBooking(world, hasBalance);
  if (!booking) return;
  const due = dueOn(booking);
  const part = world.dice.pick([
    undefined,
    world.dice.whole(100, due + 100),
    Math.max(100, due - 50),
  ]);
  const request = { params: { id: booking.id }, body: { expectedAmount: due, part } };
  const excuses = excusesFor(world, booking);
  const answer = await answerTo(world.as(booking.guest).call(createCharge, request));
  judge(answer, {
    nothing_due: !hasBalance(booking),
    too_late: !takesBalance(booking, world.now),
    ...excuses(answer),
  });
  if (!answer.reply) return `${booking.label} ${answer.code}`;
  noteCharge(world, booking, answer.reply.orderId, { payer: "guest", amount: toAsk(due, part) });
  return `${booking.label} ${await payOrder(world, booking, answer.reply.orderId)}`;
}

/** One friend pays, or two who both opened their sheets before either had paid. */
export async function payShares(world: World) {
  const { dice, now } = world;
  const booking = world.any(world.model.bookings.filter((it) => hasBalance(it) && now < it.to));
  if (!booking) return;
  const names = new Set([dice.pick(Object.keys(headsOf)), dice.pick(Object.keys(headsOf))]);
  const orders = [];
  for (const name of names) orders.push(await openShare(world, booking, name));
  const outcomes = [];
  for (const orderId of orders)
    outcomes.push(orderId ? await payOrder(world, booking, orderId) : "refused");
  return `${booking.label} ${[...names]} ${outcomes}`;
}

/** A sheet can stay open while the booking changes, ends or is paid by someone else. */
export async function payOldOrder(world: World) {
  const [booking, orderId] =
    world.any(
      world.model.bookings.flatMap((each) =>
        [...each.charges]
          .filter(
            ([, { dueAt, isPaid }]) =>
              world.now < dueAt + 2 * hour && (!isPaid || world.dice.chance(0.1)),
          )
          .map(([id]) => [each, id] as const),
      ),
    ) ?? [];
  return booking && `${booking.label} ${await payOrder(world, booking, orderId!)}`;
}

async function openShare(world: World, booking: Booking, name: string) {
  const { visit, email } = await friendOf(world, booking, name);
  const { guests, visitors } = booking.wanted;
  const coming = 1 + sumOf(booking.friends.keys(), (each) => headsOf[each]);
  const cost = inHand(booking) + dueOn(booking);
  const share = Math.floor((cost * headsOf[name]) / Math.max(coming, guests + visitors));
  const owed = share - sumOf(booking.parts.values(), (it) => (it.payer === name ? it.inHand : 0));
  const amount = owed >= 100 && takesBalance(booking, world.now) ? toAsk(dueOn(booking), owed) : 0;

  const body = { email, expectedAmount: amount };
  const excuses = excusesFor(world, booking);
  const answer = await answerTo(world.market.anyone.call(createShareCharge, { ...visit, body }));
  judge(answer, { nothing_due: amount === 0, ...excuses(answer) });
  if (answer.reply) noteCharge(world, booking, answer.reply.orderId, { payer: name, amount });
  return answer.reply?.orderId;
}

async function friendOf(world: World, booking: Booking, name: string) {
  if (!booking.friends.has(name)) {
    const { group } = await world.as(booking.guest).call(saveTripPage, {
      params: { id: booking.id },
      body: { organiserHeads: 1, splitAmong: "booked" },
    });
    const friend = friendWith(world.market, group!.token!, name);
    await friend.rsvp(headsOf[name]);
    booking.friends.set(name, friend);
  }
  return booking.friends.get(name) as ReturnType<typeof friendWith>;
}

/** An order that is open already needs no gateway, so these refusals are allowed and not required. */
export function excusesFor({ market }: World, { charges }: Booking) {
  const { faults, books } = market.razorpay;
  const isDown = faults.down || faults.loseReplies.has("order");
  const hasPaid = [...charges.keys()].some((orderId) => books.paymentsOf(orderId).length > 0);
  return ({ code }: Answer) => ({
    payments_down: isDown && code === "payments_down",
    payment_under_way: hasPaid && code === "payment_under_way",
  });
}

export function noteCharge(
  { market, model, now }: World,
  booking: Booking,
  orderId: string,
  { amount, ...charge }: Pick<Charge, "payer" | "changeId"> & { amount: number; dueAt?: number },
) {
  const asked = market.razorpay.books.orders.get(orderId)!.amount;
  ensureSame("books", `An order for ${booking.label}`, asked, amount);
  if (booking.charges.has(orderId)) return;
  booking.charges.set(orderId, { dueAt: booking.balanceDueAt, createdAt: now, ...charge });
  model.bookingsByOrder.set(orderId, booking);
}

export async function payOrder(world: World, booking: Booking, orderId: string) {
  const { dice, market, model, now, tally } = world;
  if (dice.chance(0.15)) return "left open";
  const outcome = dice.chance(0.75)
    ? "captured"
    : dice.pick(["authorized", "failed", "under_way"] as const);
  const { payer, changeId } = booking.charges.get(orderId)!;
  const { paymentId, signature } = await market.razorpay.pay(orderId, { outcome });
  tally.add(
    `paid: ${changeId ? "a change" : payer === "guest" ? "a balance" : "a friend's share"}`,
  );
  if (!/captured|authorized/.test(outcome) || booking.guest.deleted || dice.chance(0.3))
    return outcome;

  const body = { paymentId, signature };
  const { code } = await answerTo<unknown>(
    payer === "guest"
      ? world.as(booking.guest).call(reportPayment, { params: { id: booking.id }, body })
      : (await friendOf(world, booking, payer)).reportShare(body),
  );
  // A friend's link ends with the booking.
  judge({ code }, { not_found: payer !== "guest" && code === "not_found" });
  if (code === "ok") model.prove(orderId, now);
  return `${outcome} and reported`;
}
