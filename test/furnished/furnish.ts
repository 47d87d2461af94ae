import { createGoogleSession, registerDevice } from "@amrai/core/contract/accounts";
import { listNotifications, saveNotificationSettings } from "@amrai/core/contract/notifications";
import { saveProperty } from "@amrai/core/contract/wishlist";
import type { FeedSite } from "../support/feeds";
import { freshCode, signUp, signUpReviewer } from "../support/people";
import type { Marketplace } from "../support/start-marketplace";
import { profiles, pushToken } from "./details";
import type { People } from "./details";
import { fillCalendar, openListings } from "./hosting";
import { converse } from "./messages";
import { liveThroughStays, planStays, shareAndChange } from "./stays";
import { settleTax } from "./tax";
import { formTeam } from "./team";

/** Uses the product through its API until nearly every table has a row, and gives the ids and tokens. */
export async function furnish(market: Marketplace, site: FeedSite) {
  const people: People = {
    guest: await signUp(market, profiles.guest),
    owner: await signUp(market, profiles.owner),
    applicant: await signUp(market, profiles.applicant),
    leaver: await signUp(market, profiles.leaver),
    reviewer: await signUpReviewer(market, profiles.reviewer),
  };
  const listings = await openListings(people);
  const property = { id: listings.property };
  await settleIn(market, people.guest, property);
  const past = await liveThroughStays(market, people, property);
  const changing = await shareAndChange(market, people, property);
  const coming = await planStays(market, people, property);
  const calendar = await fillCalendar(market, people.owner, property, site);
  const team = await formTeam(market, people.owner, property);
  const conversations = await converse(market, people, { ...listings, ...past, ...changing });
  const tax = await settleTax(market, people, past.reviewed);
  const { items: inbox } = await people.guest.call(listNotifications);
  const each = (field: "id" | "token") =>
    Object.fromEntries(Object.entries(people).map(([role, person]) => [role, person[field]]));

  return {
    users: each("id") as Record<keyof People, string>,
    tokens: each("token") as Record<keyof People, string>,
    ...listings,
    ...past,
    ...changing,
    ...coming,
    ...calendar,
    ...tax,
    ...team,
    ...conversations,
    notification: inbox[0]!.id,
    bankCode: await freshCode(market, people.owner),
  };
}

async function settleIn(market: Marketplace, guest: People["guest"], params: { id: string }) {
  const channels = { push: true, email: true };
  const idToken = await market.google.signToken({ email: guest.email, hd: "example.com" });
  await market.anyone.call(createGoogleSession, { body: { idToken } });
  await guest.call(registerDevice, { body: { pushToken } });
  await guest.call(saveNotificationSettings, {
    body: { bookings: channels, hosting: channels, reminders: { push: true, email: false } },
  });
  await guest.call(saveProperty, { params });
}
