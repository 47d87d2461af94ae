import { cancelAsOwner, rejectRequest } from "@amrai/core/contract/booking-answers";
import { abandonBooking } from "@amrai/core/contract/bookings";
import { replyToReview, writeReview } from "@amrai/core/contract/reviews";
import { createShortlist } from "@amrai/core/contract/shortlists";
import { refundAsStaff } from "@amrai/core/contract/staff-actions";
import { saveTripPage } from "@amrai/core/contract/trip-pages";
import { saveProperty } from "@amrai/core/contract/wishlist";
import { book, cancel, completeStay, hold, nightsFrom } from "../../../test/support/bookings";
import { friendWith } from "../../../test/support/groups";
import { signUp } from "../../../test/support/people";
import type { Person } from "../../../test/support/people";
import type { BrowserMarketplace } from "../../support/browser-marketplace";
import { changingTrips } from "./changes";
import type { Places } from "./places";

const friends = ["Tirumala Venkata Satyanarayana Murthy", "पद्मावती मौसी", "Zoya", "Arjun"];
const note = "नानी के लिए नीचे का कमरा चाहिए। We will reach by 1 pm, in three cars and a minibus.";

export type Guests = Awaited<ReturnType<typeof furnishGuests>>;

/** A guest with a trip in every status, a wishlist and friends, and a newcomer who has nothing. */
export async function furnishGuests(market: BrowserMarketplace, places: Places) {
  const guest = await signUp(market, {
    name: "Annapoorneshwari Bhagyalakshmi Krishnamoorthy-Subramaniam",
    email: "annapoorneshwari.krishnamoorthy.subramaniam@example.com",
    phone: "98765 43210",
  });
  const newcomer = await signUp(market, { name: "प्रियदर्शिनी श्रीवास्तव" });
  for (const { id } of [places.grove, places.kothi, places.palace]) {
    await guest.call(saveProperty, { params: { id } });
  }
  const trips = {
    ...(await pastTrips(market, places, guest)),
    ...(await slowPayments(market, places, guest)),
    ...(await comingTrips(market, places, guest)),
    refundDelayed: await delayRefund(market, places, guest),
  };
  const { trips: changing, balanceLink } = await changingTrips(market, places, guest);
  const shortlist = await askFriends(market, places, guest);
  const tripLink = await inviteFriends(market, guest, trips.confirmed);
  return {
    ...places,
    guest,
    newcomer,
    trips: { ...trips, ...changing },
    shortlist,
    tripLink,
    balanceLink,
  };
}

const party = (market: BrowserMarketplace, daysAhead: number, nights = 2) =>
  ({
    ...nightsFrom(market, daysAhead, nights),
    guests: 14,
    occasion: "family_gathering",
    acceptsRules: true,
    note,
  }) as const;

async function pastTrips(market: BrowserMarketplace, places: Places, guest: Person) {
  const { owner, palace, kothi, grove } = places;
  const traveller = await signUp(market, { name: "कृष्णकांत त्रिपाठी" });
  const trips = {
    reviewed: await book(market, guest, palace, party(market, 1, 1)),
    completed: await book(market, guest, grove, {
      ...party(market, 2),
      checkOut: undefined,
      slotId: grove.slots[0]!.id,
    }),
    unanswered: await book(market, guest, kothi, party(market, 20)),
    unpaid: await hold(guest, grove, party(market, 20)),
    cancelledLate: await cancel(guest, await book(market, guest, palace, party(market, 12))),
  };
  const theirs = await book(market, traveller, palace, party(market, 2, 1));
  await completeStay(market, theirs);
  await market.advance(10 * 60);

  await traveller.call(writeReview, {
    params: { id: theirs.id },
    body: { stars: 5, text: "बहुत सुंदर और शांत जगह है। खाना घर जैसा था और बच्चों ने खूब मज़े किए।" },
  });
  const text =
    "Sixty of us came for my parents' golden anniversary, and nobody wanted to leave. The last kilometre is a mud road, so go slowly in a small car.";
  const { id } = await guest.call(writeReview, {
    params: { id: trips.reviewed.id },
    body: { stars: 4, text },
  });
  await owner.call(replyToReview, {
    params: { id },
    body: { text: "धन्यवाद! We are having that stretch levelled before the rains." },
  });
  return trips;
}

/** Holds that ran out while the bank had not answered. */
async function slowPayments(market: BrowserMarketplace, { grove }: Places, guest: Person) {
  const trips = {
    awaited: await hold(guest, grove, party(market, 14)),
    abandoned: await hold(guest, grove, party(market, 100)),
  };
  for (const { orderId } of Object.values(trips)) {
    await market.razorpay.pay(orderId, { outcome: "under_way" });
  }
  await market.advance(16);
  await guest.call(abandonBooking, { params: { id: trips.abandoned.id } });
  return trips;
}

async function comingTrips(market: BrowserMarketplace, places: Places, guest: Person) {
  const { owner, reviewer, palace, kothi, grove } = places;
  const trips = {
    confirmed: await book(market, guest, palace, {
      ...party(market, 21),
      guests: 54,
      visitors: 40,
      billing: { state: "Telangana", address: "12 Road No. 3, Banjara Hills, Hyderabad" },
      addOnIds: palace.addOns.filter(({ per }) => per !== "guest_day").map(({ id }) => id),
    }),
    requested: await book(market, guest, kothi, party(market, 30, 3)),
    declined: await book(market, guest, kothi, party(market, 40)),
    cancelledByOwner: await book(market, guest, grove, party(market, 50)),
    cancelledByStaff: await book(market, guest, palace, party(market, 50)),
    held: await hold(guest, palace, party(market, 60)),
  };
  const ending = ({ id }: { id: string }, reason: string) => ({ params: { id }, body: { reason } });
  await owner.call(rejectRequest, ending(trips.declined, "उन दिनों घर में पुताई का काम चल रहा है।"));
  await owner.call(
    cancelAsOwner,
    ending(trips.cancelledByOwner, "The borewell has failed, and we cannot promise you water."),
  );
  const { params, body } = ending(trips.cancelledByStaff, "The road is closed by floods.");
  await reviewer.call(refundAsStaff, {
    params,
    body: { ...body, amount: trips.cancelledByStaff.total, expectedRefunded: 0 },
  });
  await market.settle();
  return trips;
}

async function delayRefund(market: BrowserMarketplace, { grove }: Places, guest: Person) {
  const booking = await book(market, guest, grove, party(market, 90));
  market.razorpay.faults.refunds = "refuse";
  await cancel(guest, booking);
  await market.settle();
  market.razorpay.faults.refunds = "process";
  return booking;
}

async function askFriends(market: BrowserMarketplace, places: Places, guest: Person) {
  const candidates = [places.palace, places.kothi, places.grove];
  const shortlist = await guest.call(createShortlist, {
    body: {
      title: "Ammamma's eightieth birthday और पूरे ख़ानदान का मिलन समारोह",
      ...nightsFrom(market, 70),
      guests: 18,
      propertyIds: candidates.map(({ id }) => id),
    },
  });
  for (const [index, name] of friends.entries()) {
    await friendWith(market, shortlist.token, name).vote(...candidates.slice(0, 1 + (index % 2)));
  }
  return shortlist;
}

async function inviteFriends(market: BrowserMarketplace, guest: Person, { id }: { id: string }) {
  const { group } = await guest.call(saveTripPage, {
    params: { id },
    body: {
      message: "Cars leave from our place at 11. सब लोग अपना पहचान पत्र ज़रूर लाएँ!",
      organiserHeads: 4,
      splitAmong: "booked",
      upiId: "annapoorneshwari.krishnamoorthy@okhdfcbank",
    },
  });
  for (const [index, name] of friends.entries()) {
    await friendWith(market, group!.token!, name).rsvp([12, 3, 1, 0][index]!);
  }
  return group!.token!;
}
