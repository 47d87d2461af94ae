import { createBooking, getQuote, reportPayment } from "@amrai/core/contract/bookings";
import { listHostBookings } from "@amrai/core/contract/earnings";
import { getHostInvoice, getInvoice } from "@amrai/core/contract/invoices";
import { changeBankDetails } from "@amrai/core/contract/kyc";
import { orderPhotos, removePhoto } from "@amrai/core/contract/listings";
import { recordOwnBooking } from "@amrai/core/contract/own-bookings";
import { getAvailability, getProperty } from "@amrai/core/contract/property-page";
import { sendReport } from "@amrai/core/contract/reports";
import { searchProperties, suggestPlaces } from "@amrai/core/contract/search";
import { createShortlist, removeVote } from "@amrai/core/contract/shortlists";
import { removeMember, withdrawInvitation } from "@amrai/core/contract/teams";
import { recordRepayment, removeRsvp } from "@amrai/core/contract/trip-pages";
import { saveProperty } from "@amrai/core/contract/wishlist";
import { addOn, checkout, slot } from "../furnished/details";
import { longWeekend } from "../support/bookings";
import { newBooking, newPlan, paidSheet } from "./samples/guests";
import { newBank, newOwnBooking } from "./samples/owners";
import { as, at, sentBy } from "./samples/sample";
import type { Sample } from "./samples/sample";

const [guest, owner] = [sentBy("guest"), sentBy("owner")];

/** Requests by strangers that pass the route's guard, with the status that each should get. */
export const borrowedIds: Record<string, [Sample, number]> = {
  "a property, as the filter of a history": [
    owner(listHostBookings, (s) => ({ query: { propertyId: s.property } })),
    200,
  ],
  "a member, to remove": [
    owner(removeMember, (s) => ({
      params: { id: s.strangers.property, memberId: s.caretaker.id },
    })),
    204,
  ],
  "an invitation, to withdraw": [
    owner(withdrawInvitation, (s) => ({
      params: { id: s.strangers.property, invitationId: s.invitation },
    })),
    204,
  ],
  "a photo, to remove": [
    owner(removePhoto, (s) => ({ params: { id: s.strangers.property, photoId: s.photo } })),
    404,
  ],
  "a photo, as the cover": [
    owner(orderPhotos, (s) => ({ ...at(s.strangers.property), body: { photoIds: [s.photo] } })),
    200,
  ],
  "a slot, in an own booking": [
    owner(recordOwnBooking, (s) => ({
      ...at(s.strangers.property),
      body: { ...newOwnBooking(s), slotId: slot.id },
    })),
    400,
  ],
  "an emailed code": [
    owner(changeBankDetails, (s) => ({ body: { ...newBank, code: s.bankCode } })),
    400,
  ],
  "a slot, in a booking": [
    guest(createBooking, (s) => ({
      body: { ...newBooking(s, s.strangers.property), slotId: slot.id },
    })),
    400,
  ],
  "an add-on": [
    guest(createBooking, (s) => ({
      body: { ...newBooking(s, s.strangers.property), addOnIds: [addOn.id] },
    })),
    400,
  ],
  "an idempotency key, with the same request": [
    guest(createBooking, async (s) => {
      const body = { ...newBooking(s, s.property), ...checkout };
      const request = { headers: { "idempotency-key": "first-tap" }, body };
      await as(s, "guest").call(createBooking, request);
      return request;
    }),
    409,
  ],
  "a payment of the same amount, with its signature": [
    guest(reportPayment, async (s) => ({ ...at(s.strangers.held), body: await paidSheet(s) })),
    400,
  ],
  "an invoice": [
    guest(getInvoice, (s) => ({ params: { id: s.strangers.confirmed, documentId: s.invoice } })),
    404,
  ],
  "an invoice for commission": [
    owner(getHostInvoice, (s) => ({
      params: { id: s.strangers.confirmed, documentId: s.commissionInvoice },
    })),
    404,
  ],
  "a vote": [
    guest(removeVote, (s) => ({ params: { id: s.strangers.shortlist, voteId: s.vote } })),
    204,
  ],
  "a friend's answer, to remove": [
    guest(removeRsvp, (s) => ({ params: { id: s.strangers.confirmed, rsvpId: s.rsvp } })),
    200,
  ],
  "a friend's answer, to mark as repaid": [
    guest(recordRepayment, (s) => ({
      params: { id: s.strangers.confirmed, rsvpId: s.rsvp },
      body: { repaid: 100 },
    })),
    200,
  ],
  "another property's review, in a report": [
    guest(sendReport, (s) => ({
      body: { propertyId: s.strangers.property, reviewId: s.review, reason: "Rude" },
    })),
    404,
  ],
  "a draft's page": [guest(getProperty, (s) => at(s.draft)), 404],
  "a draft's calendar": [guest(getAvailability, (s) => at(s.draft)), 404],
  "a draft's quote": [
    guest(getQuote, (s) => ({ ...at(s.draft), query: longWeekend(s.market) })),
    404,
  ],
  "a draft, to book": [guest(createBooking, (s) => ({ body: newBooking(s, s.draft) })), 404],
  "a draft, to save": [guest(saveProperty, (s) => at(s.draft)), 404],
  "a draft, to shortlist": [guest(createShortlist, (s) => ({ body: newPlan(s, s.draft) })), 400],
  "a draft, to report": [
    guest(sendReport, (s) => ({ body: { propertyId: s.draft, reason: "Rude" } })),
    404,
  ],
  "a draft, searched for": [guest(searchProperties, () => ({ query: { place: "Tamarind" } })), 200],
  "a draft, as a suggestion": [guest(suggestPlaces, () => ({ query: { text: "Unlisted" } })), 200],
};
