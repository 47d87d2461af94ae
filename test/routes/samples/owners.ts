import * as answers from "@amrai/core/contract/booking-answers";
import * as calendar from "@amrai/core/contract/calendar";
import * as sync from "@amrai/core/contract/calendar-sync";
import { getTimeline, getToday } from "@amrai/core/contract/diary";
import * as earnings from "@amrai/core/contract/earnings";
import { getInsights } from "@amrai/core/contract/insights";
import * as kyc from "@amrai/core/contract/kyc";
import * as listings from "@amrai/core/contract/listings";
import { findDistricts, readMapLink } from "@amrai/core/contract/locations";
import * as own from "@amrai/core/contract/own-bookings";
import { previewProperty } from "@amrai/core/contract/property-page";
import { getReviewOfBooking, replyToReview } from "@amrai/core/contract/reviews";
import { rupees } from "@amrai/core/money";
import { addOn, wholeListing } from "../../furnished/details";
import { rangeFrom } from "../../furnished/hosting";
import { nightsFrom } from "../../support/bookings";
import { calendarOf, stayEvent } from "../../support/feeds";
import type { Stage } from "../stage";
import { as, at, sentBy } from "./sample";

const sample = sentBy("owner");
const reason = "The roof is being mended.";
export const newBank = {
  bankHolder: "Usha Iyer",
  bankAccount: "000111222333",
  ifsc: "SBIN0004321",
};
const elsewhere = {
  address: "Plot 9, Canal Road",
  directions: "Past the school.",
  contactPhone: "9000000009",
  lat: 18.5,
  lng: 73.5,
};
const freeNights = ({ market }: Stage) => rangeFrom(market, 100);

export const newOwnBooking = ({ market }: Stage) => ({
  ...nightsFrom(market, 100),
  guestName: "Usha",
  amount: rupees(9000),
});

export const ownerSamples = [
  sample(kyc.getKyc),
  sentBy("applicant")(kyc.submitKyc, ({ file }) => ({
    file,
    body: { legalName: "Usha Iyer", pan: "ZZZPI9999Z", idKind: "passport" as const, ...newBank },
  })),
  sample(kyc.changeBankDetails, (s) => ({ body: { ...newBank, code: s.bankCode } })),

  sample(listings.listOwnListings),
  sample(listings.createListing, () => ({ body: { ...wholeListing, ...elsewhere } })),
  sample(listings.getListing, (s) => at(s.property)),
  sample(previewProperty, (s) => at(s.draft)),
  sample(listings.editListing, (s) => ({ ...at(s.property), body: wholeListing })),
  sample(listings.deleteDraft, (s) => at(s.draft)),
  sample(listings.addPhoto, (s) => ({ ...at(s.draft), file: s.file })),
  sample(listings.removePhoto, (s) => ({ params: { id: s.draft, photoId: s.draftPhoto } })),
  sample(listings.orderPhotos, (s) => ({ ...at(s.draft), body: { photoIds: [s.draftPhoto] } })),
  sample(listings.submitListing, (s) => at(s.draft)),
  sample(listings.submitAfterKyc, (s) => at(s.draft)),
  sample(listings.cancelWaitingSubmission, async (s) => {
    await as(s, "owner").call(listings.submitAfterKyc, at(s.draft));
    return at(s.draft);
  }),
  sample(listings.copyListing, (s) => at(s.property)),
  sample(listings.setAddOnPhoto, (s) => ({
    params: { id: s.draft, addOnId: addOn.id },
    file: s.file,
  })),
  sample(listings.removeAddOnPhoto, (s) => ({ params: { id: s.draft, addOnId: addOn.id } })),
  sample(listings.setProof, (s) => ({
    ...at(s.draft),
    file: s.file,
    body: { kind: "lease" as const },
  })),
  sample(findDistricts, () => ({ query: { pin: "410401" } })),
  sample(readMapLink, () => ({ query: { link: "https://maps.example/?q=18.75,73.41" } })),
  sample(getInsights, (s) => at(s.property)),
  sample(listings.pauseListing, (s) => at(s.property)),
  sample(listings.resumeListing, async (s) => {
    await as(s, "owner").call(listings.pauseListing, at(s.property));
    return at(s.property);
  }),

  sample(calendar.getHostCalendar, (s) => ({ ...at(s.property), query: rangeFrom(s.market, 80) })),
  sample(calendar.blockNights, (s) => ({ ...at(s.property), body: freeNights(s) })),
  sample(calendar.unblockNights, (s) => ({ ...at(s.property), query: rangeFrom(s.market, 60) })),
  sample(calendar.setNightPrices, (s) => ({
    ...at(s.property),
    body: { ...freeNights(s), price: rupees(9000) },
  })),
  sample(calendar.setStayRules, (s) => {
    const seasons = [{ ...freeNights(s), minNights: 3 }];
    const body = { minNights: 1, weekendMinNights: 2, noticeDays: 2, seasons };
    return { ...at(s.property), body };
  }),

  sample(sync.getCalendarSync, (s) => at(s.property)),
  sample(sync.addCalendarFeed, (s) => ({
    ...at(s.property),
    body: { name: "Vrbo", address: s.newFeed },
  })),
  sample(sync.importCalendarFile, (s) => {
    const { from, to } = freeNights(s);
    return { ...at(s.property), rawBody: calendarOf(stayEvent(from, to, "RRULE:FREQ=MONTHLY")) };
  }),
  sample(sync.syncCalendarFeed, (s) => at(s.feed)),
  sample(sync.removeCalendarSource, (s) => at(s.feed)),
  sample(sync.renewCalendarExport, (s) => at(s.property)),

  sample(own.recordOwnBooking, (s) => ({ ...at(s.property), body: newOwnBooking(s) })),
  sample(own.getOwnBooking, (s) => at(s.ownBooking)),
  sample(own.editOwnBooking, (s) => ({ ...at(s.ownBooking), body: newOwnBooking(s) })),
  sample(own.markOwnBalance, (s) => ({ ...at(s.ownBooking), body: { paid: true } })),
  sample(own.cancelOwnBooking, (s) => at(s.ownBooking)),
  sample(getToday, (s) => ({ query: { date: rangeFrom(s.market, 80).from } })),
  sample(getTimeline, (s) => ({ query: { from: rangeFrom(s.market, 60).from } })),

  sample(earnings.getDashboard),
  sample(earnings.getStatement),
  sample(earnings.listRequests),
  sample(earnings.listHostBookings),
  sample(earnings.getHostBooking, (s) => at(s.confirmed)),
  sample(answers.acceptRequest, (s) => ({ ...at(s.requested), body: {} })),
  sample(answers.rejectRequest, (s) => ({ ...at(s.requested), body: { reason } })),
  sample(answers.cancelAsOwner, (s) => ({ ...at(s.confirmed), body: { reason } })),
  sample(getReviewOfBooking, (s) => at(s.reviewed)),
  sample(replyToReview, (s) => ({ ...at(s.review), body: { text: "Do come again." } })),
];
