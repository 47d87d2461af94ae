import { addDays, monthStart } from "@amrai/core/dates";
import type { Page } from "@playwright/test";
import { plainPhoto } from "../../../test/support/listings";
import { button, chooseFiles, fill, press } from "../../support/controls";
import { pickDays } from "../../support/stays";
import type { World } from "../data/owners";
import { loaded, loseSignal, pressing } from "../view";
import type { Entries, View } from "../view";

export const ownerEntries = (world: World): Entries => ({
  ...verification(world),
  ...celebrations(world),
  ...listing(world),
  ...calendar(world),
  ...business(world),
  ...ownBookings(world),
});

const after = (view: View, ...buttons: (string | RegExp)[]) => ({
  ...view,
  act: pressing(...buttons),
});

const leaveUnsaved = (typed: Record<string, string>) => async (page: Page) => {
  await fill(page, typed);
  await page.reload();
  await button(page, "Discard").waitFor();
};

const listingOf = (host: { token: string; listing: { id: string } }, part = "") => ({
  path: `/host/listings/${host.listing.id}${part}`,
  as: host,
});

function verification({ owner, newcomer, hosts }: World): Entries {
  const path = "/host/verification";
  const form = { path, as: newcomer };
  const bank = { path: `${path}/bank`, as: owner };
  const tax = { ...bank, path: "/host/tax" };
  return {
    Kyc: {
      ...loaded({ path, as: owner }),
      empty: form,
      wrong: after(form, "Submit for verification"),
      photo: {
        ...form,
        act: async (page) => chooseFiles(page, "Choose ID photo", [await plainPhoto()]),
      },
      pending: { path, as: hosts.starting },
      rejected: { path, as: hosts.refused },
      newBank: { path, as: hosts.paused },
    },
    ResubmitKyc: loaded({ path: `${path}/correction`, as: hosts.refused }),
    Tax: {
      ...loaded(tax),
      gstin: after(tax, "Add my GSTIN", "Send for review"),
      declaration: after(tax, "I don't need to register"),
    },
    ChangeBank: { full: bank, wrong: after(bank, "Email me a code", "Submit for verification") },
  };
}

function celebrations({ owner, palace, hosts }: World): Entries {
  const full = (part: string) => listingOf({ ...owner, listing: palace }, part);
  const states = (part: string) => ({
    ...loaded(full(part)),
    empty: listingOf(hosts.starting, part),
  });
  return {
    ListingSlots: {
      ...states("/slots"),
      edit: after(full("/slots"), new RegExp(`^${palace.slots[1]!.name}`)),
      remove: after(full("/slots"), new RegExp(`^${palace.slots[1]!.name}`), "Remove this slot"),
      wrong: after(full("/slots"), "New slot", "Save"),
      time: after(full("/slots"), "New slot", /^Starts/),
    },
    ListingVisitors: states("/visitors"),
    ListingDiscounts: states("/discounts"),
    ListingTimes: { ...loaded(full("/times")), time: after(full("/times"), /^Check-out by/) },
    ListingProof: states("/proof"),
    ListingInsights: states("/insights"),
    ListingPartyRules: {
      ...states("/party-rules"),
      remove: after(full("/party-rules"), "Remove party rules"),
    },
    ListingAddOns: {
      ...states("/add-ons"),
      edit: after(full("/add-ons"), new RegExp(`^${palace.addOns[0]!.name}`)),
    },
  };
}

function listing({ owner, palace, hosts }: World): Entries {
  const live = { ...owner, listing: palace };
  const photos = listingOf(live, "/edit/photos");
  const guided = (step: string) => listingOf(hosts.starting, `/edit/${step}`);
  const start = { path: "/host/listings/new", as: owner };
  return {
    NewListing: { full: start, wrong: after(start, "Next") },
    ListingStep: {
      ...loaded(listingOf(live, "/edit/basics")),
      location: guided("location"),
      state: after(guided("location"), /^State/),
      rooms: guided("rooms"),
      amenities: guided("amenities"),
      noPhotos: guided("photos"),
      noCapacity: guided("pricing"),
      pin: listingOf(live, "/edit/location"),
      livePhotos: photos,
      photos: after(photos, "Change photos"),
      photo: after(photos, "Change photos", "Move or remove photo 2"),
      dragging: { ...photos, act: liftPhoto, only: "desktop" },
      prices: listingOf(live, "/edit/pricing"),
    },
    Listing: {
      ...loaded(listingOf(live)),
      unfolded: after(listingOf(live), /^How you sell/, /^Celebrations/),
      pause: after(listingOf(live), "Pause listing"),
      empty: listingOf(hosts.starting),
      delete: after(listingOf(hosts.starting), "Delete draft"),
      needsKyc: after(listingOf(hosts.ready), "Submit for review"),
      inReview: listingOf(hosts.inReview),
      rejected: listingOf(hosts.rejected),
      paused: listingOf(hosts.paused),
      suspended: listingOf(hosts.suspended),
    },
    ListingPreview: {
      ...loaded(listingOf(live, "/preview")),
      empty: listingOf(hosts.starting, "/preview"),
    },
  };
}

/** It is never dropped, so the order stays as it was. */
async function liftPhoto(page: Page) {
  await press(page, "Change photos");
  const { x, y } = (await button(page, "Move or remove photo 2").boundingBox())!;
  await page.mouse.move(x - 60, y + 60);
  await page.mouse.down();
  await page.mouse.move(x + 110, y + 90, { steps: 4 });
}

function calendar({ owner, newcomer, palace, kothi, trips, hosts, day }: World): Entries {
  const at = (part: string, place = palace) => listingOf({ ...owner, listing: place }, part);
  const choose = (page: Page) => pickDays(page, day(13), day(15));
  const { checkIn } = trips.requested;
  return {
    Calendar: {
      ...loaded({ path: "/host/calendar", as: owner }),
      empty: { path: "/host/calendar", as: newcomer },
      clash: { path: `/host/calendar?from=${checkIn}`, as: owner },
      twoMonths: { path: `/host/calendar?from=${addDays(monthStart(checkIn, 1), -3)}`, as: owner },
      onePlace: { path: "/host/calendar", as: hosts.paused },
    },
    HostCalendar: {
      ...loaded(at("/calendar")),
      clash: at(`/calendar?month=${checkIn}`, kothi),
      chosen: { ...at("/calendar"), act: choose },
      slotChosen: { ...at("/calendar"), act: (page) => pickDays(page, day(15), day(16)) },
      refused: {
        ...at("/calendar"),
        act: (page) => pickDays(page, day(1), day(6)).then(() => pressing("Block")(page)),
        only: "phone",
      },
      price: {
        ...at("/calendar"),
        act: (page) => choose(page).then(() => pressing("Set price")(page)),
      },
    },
    Seasons: {
      ...loaded(at("/seasons")),
      empty: listingOf(hosts.paused, "/seasons"),
      edit: after(at("/seasons"), /^Christmas and New Year/),
      date: after(at("/seasons"), "Diwali", /^First night/),
      month: after(at("/seasons"), "Diwali", /^First night/, /^[A-Z][a-z]+ \d{4}$/),
    },
    StayRules: {
      ...loaded(at("/stay-rules")),
      unsaved: { ...at("/stay-rules"), act: leaveUnsaved({ "Minimum nights": "4" }) },
    },
    CalendarSync: {
      ...loaded(at("/calendar-sync")),
      empty: listingOf(hosts.paused, "/calendar-sync"),
      file: at("/calendar-sync", kothi),
      add: after(at("/calendar-sync"), "Add a link"),
      remove: after(at("/calendar-sync"), "Remove Airbnb"),
      renew: after(at("/calendar-sync"), "Renew link"),
    },
  };
}

function business({ owner, newcomer, trips, hosts, troubled }: World): Entries {
  const at = (path: string, as: View["as"] = owner) => ({ path: `/host${path}`, as });
  const states = (path: string) => ({ ...loaded(at(path)), empty: at(path, newcomer) });
  const booking = ({ id }: { id: string }) => at(`/bookings/${id}`);
  return {
    Dashboard: {
      ...states(""),
      kycRejected: at("", hosts.refused),
      verified: at("", hosts.verified),
      draft: at("", hosts.starting),
      inReview: at("", hosts.inReview),
      rejected: at("", hosts.rejected),
      statement: after(at(""), "Download statement"),
    },
    Today: states("/today"),
    HostRequests: {
      ...states("/requests"),
      reject: after(at("/requests"), "Reject"),
      clash: after(at("/requests"), "Accept"),
      noSignal: { ...at("/requests"), act: loseSignal },
    },
    HostBookings: {
      ...states("/bookings"),
      past: at("/bookings?tab=past"),
      cancelled: at("/bookings?tab=cancelled"),
      property: after(at("/bookings"), /^Property/),
    },
    HostBooking: {
      ...loaded(booking(trips.confirmed)),
      cancel: after(booking(trips.confirmed), "Cancel this booking"),
      requested: booking(trips.requested),
      reviewed: booking(trips.reviewed),
      paidOut: booking(troubled.paidOut),
      unfolded: after(booking(troubled.paidOut), /^The guest's bill/, /^Invoices/),
      failedPayout: booking(troubled.failedPayout),
      cancelled: booking(trips.cancelledByOwner),
      balance: booking(trips.withBalance),
      changeAsked: booking(trips.changeAsked),
      changeOffered: booking(trips.changeOffered),
      rejectingChange: after(booking(trips.changeAsked), "Reject"),
    },
    ChangeBooking: {
      ...loaded(at(`/bookings/${trips.confirmed.id}/change`)),
      larger: {
        ...after(at(`/bookings/${trips.confirmed.id}/change`), "Increase guests"),
        only: "desktop",
      },
    },
  };
}

function ownBookings({ owner, newcomer, palace, ownBookings: taken }: World): Entries {
  const at = (path: string) => ({ path: `/host/own-bookings/${path}`, as: owner });
  const form = at(`new?propertyId=${palace.id}`);
  return {
    NewOwnBooking: {
      ...loaded(at("new")),
      empty: { ...at("new"), as: newcomer },
      form,
      dates: after(form, /^Check-in/),
      wrong: after(form, "Save booking"),
      slot: {
        ...form,
        async act(page) {
          await press(page, "Save booking");
          await page.getByRole("radio", { name: palace.slots[0]!.name }).click();
        },
      },
    },
    OwnBooking: {
      ...loaded(at(taken.standing.id)),
      cancel: after(at(taken.standing.id), "Cancel booking"),
      cancelled: at(taken.cancelled.id),
    },
    EditOwnBooking: loaded(at(`${taken.standing.id}/edit`)),
  };
}
