import * as accounts from "@amrai/core/contract/accounts";
import { acceptAgreements, getAgreements } from "@amrai/core/contract/agreements";
import * as bookings from "@amrai/core/contract/bookings";
import { refreshCalendars } from "@amrai/core/contract/calendar-sync";
import * as inbox from "@amrai/core/contract/notifications";
import { deleteMe, downloadMyData } from "@amrai/core/contract/privacy";
import { sendReport } from "@amrai/core/contract/reports";
import { getOwnReview, writeReview } from "@amrai/core/contract/reviews";
import * as shortlists from "@amrai/core/contract/shortlists";
import * as trips from "@amrai/core/contract/trip-pages";
import * as wishlist from "@amrai/core/contract/wishlist";
import { rupees } from "@amrai/core/money";
import { longWeekend, nightsFrom } from "../../support/bookings";
import { newestCode } from "../../support/people";
import type { Stage } from "../stage";
import { as, at, sentBy } from "./sample";

const sample = sentBy("guest");
const weekendTotal = rupees(34_650);
const silence = { push: false, email: false };

export const newBooking = ({ market }: Stage, propertyId: string) => ({
  propertyId,
  ...longWeekend(market, 100),
  contactPhone: "9000000009",
  expectedTotal: weekendTotal,
});

export const newPlan = ({ market }: Stage, ...propertyIds: string[]) => ({
  title: "Diwali",
  ...nightsFrom(market, 100),
  guests: 6,
  propertyIds,
});

export async function paidSheet({ market, heldOrder }: Stage) {
  const { paymentId, signature } = await market.razorpay.pay(heldOrder, { webhook: false });
  return { paymentId, signature };
}

export const guestSamples = [
  sample(getAgreements),
  sample(acceptAgreements, () => ({
    body: { shown: [{ agreement: "terms" as const, version: 1 }] },
  })),
  sample(accounts.getMe),
  sample(accounts.updateMe, () => ({ body: { name: "Usha", phone: "9000000009" } })),
  sample(accounts.saveLanguage, () => ({ body: { language: "en" as const } })),
  sample(accounts.registerDevice, () => ({ body: { pushToken: "ExponentPushToken[tablet]" } })),
  sample(accounts.sendFreshCode),
  sample(accounts.sendPhoneCode),
  sample(accounts.confirmPhone, async (s) => {
    await as(s, "guest").call(accounts.sendPhoneCode);
    return { body: { code: newestCode(s.market.sms.sent()) } };
  }),
  sample(accounts.endSession),
  sample(downloadMyData),
  sentBy("applicant")(deleteMe),

  sample(inbox.listNotifications),
  sample(inbox.getUnread),
  sample(inbox.markRead, (s) => at(s.notification)),
  sample(inbox.markAllRead),
  sample(inbox.getNotificationSettings),
  sample(inbox.saveNotificationSettings, () => ({
    body: { bookings: silence, reminders: silence, hosting: silence },
  })),

  sample(wishlist.listWishlist),
  sample(wishlist.listSavedIds),
  sample(wishlist.saveProperty, (s) => at(s.property)),
  sample(wishlist.unsaveProperty, (s) => at(s.property)),

  sample(refreshCalendars, (s) => at(s.property)),
  sample(bookings.createBooking, (s) => ({ body: newBooking(s, s.property) })),
  sample(bookings.listTrips),
  sample(bookings.getBooking, (s) => at(s.confirmed)),
  sample(bookings.releaseHold, (s) => at(s.held)),
  sample(bookings.abandonBooking, (s) => at(s.held)),
  sample(bookings.reportPayment, async (s) => ({ ...at(s.held), body: await paidSheet(s) })),
  sample(bookings.previewCancellation, (s) => at(s.confirmed)),
  sample(bookings.cancelBooking, (s) => ({
    ...at(s.confirmed),
    body: { expectedRefund: weekendTotal },
  })),
  sample(getOwnReview, (s) => at(s.reviewed)),
  sample(writeReview, (s) => ({
    ...at(s.unreviewed),
    body: { stars: 5, text: "Even better the second time." },
  })),
  sample(sendReport, (s) => ({
    body: { propertyId: s.property, reviewId: s.review, reason: "An advert" },
  })),

  sample(shortlists.listShortlists),
  sample(shortlists.createShortlist, (s) => ({ body: newPlan(s, s.property) })),
  sample(shortlists.changeShortlist, (s) => ({ ...at(s.shortlist), body: newPlan(s, s.property) })),
  sample(shortlists.withdrawShortlist, (s) => at(s.shortlist)),
  sample(shortlists.removeVote, (s) => ({ params: { id: s.shortlist, voteId: s.vote } })),

  sample(trips.getTripGroup, (s) => at(s.confirmed)),
  sample(trips.saveTripPage, (s) => ({
    ...at(s.confirmed),
    body: { organiserHeads: 1, splitAmong: "coming" as const },
  })),
  sample(trips.renewTripLink, (s) => at(s.confirmed)),
  sample(trips.withdrawTripLink, (s) => at(s.confirmed)),
  sample(trips.recordRepayment, (s) => ({
    params: { id: s.confirmed, rsvpId: s.rsvp },
    body: { repaid: rupees(500) },
  })),
  sample(trips.removeRsvp, (s) => ({ params: { id: s.confirmed, rsvpId: s.rsvp } })),
];
