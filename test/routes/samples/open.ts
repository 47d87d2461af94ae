import * as accounts from "@amrai/core/contract/accounts";
import { getCompany } from "@amrai/core/contract/agreements";
import { getQuote } from "@amrai/core/contract/bookings";
import { getCalendarExport } from "@amrai/core/contract/calendar-sync";
import { getConfig } from "@amrai/core/contract/config";
import { reportCrash } from "@amrai/core/contract/crashes";
import { checkLiveness, checkReadiness } from "@amrai/core/contract/health";
import { countView } from "@amrai/core/contract/insights";
import { getPhoto } from "@amrai/core/contract/media";
import { getPaymentAvailability } from "@amrai/core/contract/payments";
import { getAvailability, getProperty } from "@amrai/core/contract/property-page";
import { listReviews } from "@amrai/core/contract/reviews";
import * as search from "@amrai/core/contract/search";
import { castVote, getSharedShortlist } from "@amrai/core/contract/shortlists";
import { getTripPage, sendRsvp } from "@amrai/core/contract/trip-pages";
import { receivePaymentEvent, receivePayoutEvent } from "@amrai/core/contract/webhooks";
import { addOn } from "../../furnished/details";
import { nightsFrom } from "../../support/bookings";
import { newestCode } from "../../support/people";
import type { Stage } from "../stage";
import { at, sentBy } from "./sample";

const sample = sentBy("guest");
const email = "newcomer@example.com";
const headers = { "friend-key": "f41e0d00-0000-4000-8000-000000000001" };
const freeStay = ({ market }: Stage) => ({ ...nightsFrom(market, 100), guests: 6 });

export const openSamples = [
  sample(checkLiveness),
  sample(checkReadiness),
  sample(getConfig),
  sample(getCompany),
  sample(reportCrash, () => ({
    body: {
      platform: "ios" as const,
      appVersion: "1.1.0",
      type: "TypeError",
      frames: ["main.jsbundle:1:42"],
    },
  })),
  sample(getPaymentAvailability),
  sample(accounts.sendEmailCode, () => ({ body: { email } })),
  sample(accounts.createSession, async ({ market }) => {
    await market.anyone.call(accounts.sendEmailCode, { body: { email } });
    return { body: { email, code: newestCode(market.mail.sent(email)) } };
  }),
  sample(accounts.createGoogleSession, async ({ market }) => ({
    body: { idToken: await market.google.signToken({ email, hd: "example.com" }) },
  })),

  sample(search.searchProperties, (s) => ({ query: { place: "Moinabad", ...freeStay(s) } })),
  sample(search.findNearestDates, (s) => ({ query: freeStay(s) })),
  sample(search.countSlotMatches, (s) => ({ query: freeStay(s) })),
  sample(search.suggestPlaces, () => ({ query: { text: "m" } })),
  sample(getProperty, (s) => at(s.property)),
  sample(countView, (s) => ({ ...at(s.property), body: {} })),
  sample(getAvailability, (s) => at(s.property)),
  sample(listReviews, (s) => at(s.property)),
  sample(getQuote, (s) => ({ ...at(s.property), query: { ...freeStay(s), addOnIds: [addOn.id] } })),
  sample(getPhoto, (s) => ({ params: { id: s.photo, size: "thumb" as const } })),

  sample(getCalendarExport, (s) => ({ params: { token: s.exportLink } })),
  sample(getSharedShortlist, (s) => ({ params: { token: s.shortlistLink }, headers })),
  sample(castVote, (s) => ({
    params: { token: s.shortlistLink },
    headers,
    body: { name: "Dev", propertyIds: [s.property] },
  })),
  sample(getTripPage, (s) => ({ params: { token: s.tripLink }, headers })),
  sample(sendRsvp, (s) => ({
    params: { token: s.tripLink },
    headers,
    body: { name: "Dev", heads: 2 },
  })),

  sample(receivePaymentEvent, (s) => signedEvent(s, "payment.captured")),
  sample(receivePayoutEvent, (s) => signedEvent(s, "payout.processed")),
];

function signedEvent({ market }: Stage, kind: string) {
  const { webhooks } = market.razorpay;
  const webhook = { ...webhooks.delivered.find(({ event }) => event === kind)!, id: "evt_Again" };
  return { rawBody: webhook.body, headers: webhooks.headersFor(webhook) };
}
