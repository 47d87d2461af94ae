import type { Booking } from "@amrai/core/contract/bookings";
import { editListing } from "@amrai/core/contract/listings";
import { deleteMe } from "@amrai/core/contract/privacy";
import { sendReport } from "@amrai/core/contract/reports";
import { writeReview } from "@amrai/core/contract/reviews";
import { createShortlist } from "@amrai/core/contract/shortlists";
import { listAttention } from "@amrai/core/contract/staff";
import type { AttentionItem } from "@amrai/core/contract/staff";
import { refundAsStaff } from "@amrai/core/contract/staff-actions";
import { saveTripPage } from "@amrai/core/contract/trip-pages";
import { rupees } from "@amrai/core/money";
import { sql } from "kysely";
import * as stays from "../support/bookings";
import { propose } from "../support/changes";
import { friendWith } from "../support/groups";
import type { Person } from "../support/people";
import type { Marketplace } from "../support/start-marketplace";
import { checkout, upiId } from "./details";
import type { People } from "./details";

type Identified = { id: string };

/** Two completed stays, and one of each kind of trouble that reaches staff. */
export async function liveThroughStays(market: Marketplace, people: People, property: Identified) {
  const { guest, owner, leaver, reviewer } = people;
  const { faults } = market.razorpay;
  const book = (who: Person, daysAhead: number) =>
    stays.book(market, who, property, { ...stays.nightsFrom(market, daysAhead, 1), ...checkout });
  const [reviewed, unreviewed] = [await book(guest, 1), await book(guest, 5)];
  const stray = await market.deps.payments.createOrder({ amount: rupees(777), receipt: "stray" });
  await market.razorpay.pay(stray.id, { webhook: false });

  await stays.completeStay(market, reviewed);
  await stays.sendPayouts(market);
  faults.payouts = "fail";
  await stays.completeStay(market, unreviewed);
  await stays.sendPayouts(market);

  const params = { id: reviewed.id };
  const body = { stars: 4, text: "A lovely lawn, though the pool was cold." };
  const review = await guest.call(writeReview, { params, body });
  await owner.call(sendReport, {
    body: { propertyId: property.id, reviewId: review.id, reason: "The pool is heated." },
  });
  await reviewer.call(refundAsStaff, {
    params,
    body: { amount: rupees(1000), expectedRefunded: 0, reason: "The heater was broken." },
  });
  await market.settle();
  await market.advance(3);

  faults.refunds = "fail";
  await stays.cancel(leaver, await book(leaver, 10));
  await market.settle();
  await market.advance(3);
  await leaver.call(deleteMe);
  Object.assign(faults, { refunds: "process", payouts: "process" });
  return { reviewed: reviewed.id, unreviewed: unreviewed.id, review: review.id };
}

/** A confirmed stay with its friends, a request and a hold. The confirmation's mail has given up. */
export async function planStays(market: Marketplace, people: People, property: Identified) {
  const { guest, owner, reviewer } = people;
  const weekend = (daysAhead: number) => ({ ...stays.longWeekend(market, daysAhead), ...checkout });
  const sellInstantly = (instantBook: boolean) =>
    owner.call(editListing, { params: property, body: { instantBook } });

  market.mail.down = true;
  const confirmed = await stays.book(market, guest, property, weekend(15));
  market.mail.down = false;
  await sql`
    select from graphile_worker.permanently_fail_jobs(
      array(select id from graphile_worker.jobs), 'Mail is down')
  `.execute(market.db);

  await sellInstantly(false);
  const requested = await stays.book(market, guest, property, weekend(30));
  await sellInstantly(true);
  const held = await stays.hold(guest, property, weekend(45));
  const { items } = await reviewer.call(listAttention);
  const troubles = Object.fromEntries(items.map(({ kind, actions }) => [kind, actions.at(-1)!.id]));
  return {
    confirmed: confirmed.id,
    requested: requested.id,
    held: held.id,
    heldOrder: held.orderId,
    troubles: troubles as Record<AttentionItem["kind"], string>,
    ...(await gatherFriends(market, guest, confirmed, upiId)),
  };
}

/** A stay bought with an advance that a friend has added to, and a change that awaits each side. */
export async function shareAndChange(market: Marketplace, people: People, property: Identified) {
  const { guest, owner } = people;
  const book = (daysAhead: number, payNow?: "advance") =>
    stays.book(market, guest, property, { ...stays.longWeekend(market, daysAhead), payNow });
  const [shared, other] = [await book(120, "advance"), await book(135)];
  const { group } = await guest.call(saveTripPage, {
    params: { id: shared.id },
    body: { organiserHeads: 2, splitAmong: "booked", upiId },
  });
  const friend = friendWith(market, group!.token!);
  await friend.rsvp(2);
  const { cost } = await friend.payShare();
  const changeBy = {
    guest: (await propose(guest, shared, stays.longWeekend(market, 150))).id,
    owner: (await propose(owner, other, { guests: 12 }, "owner")).id,
  };
  await market.settle();
  return { shared: shared.id, sharedLink: group!.token!, sharedDue: cost!.balance!.due, changeBy };
}

export async function gatherFriends(
  market: Marketplace,
  guest: Person,
  booking: Booking,
  repayTo?: string,
) {
  const property = { id: booking.propertyId };
  const plan = { title: "Holi", guests: 8, propertyIds: [property.id] };
  const shortlist = await guest.call(createShortlist, {
    body: { ...plan, ...stays.nightsFrom(market, 90) },
  });
  const { voters } = await friendWith(market, shortlist.token).vote(property);
  const { group } = await guest.call(saveTripPage, {
    params: { id: booking.id },
    body: { organiserHeads: 2, splitAmong: "coming", upiId: repayTo },
  });
  const { you } = await friendWith(market, group!.token!).rsvp(3);
  return {
    shortlist: shortlist.id,
    shortlistLink: shortlist.token,
    vote: voters[0]!.id,
    tripLink: group!.token!,
    rsvp: you!.id,
  };
}
