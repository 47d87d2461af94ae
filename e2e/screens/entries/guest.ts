import { randomUUID } from "node:crypto";
import { addDays } from "@amrai/core/dates";
import type { Page } from "@playwright/test";
import { nightsFrom } from "../../../test/support/bookings";
import type { BrowserMarketplace } from "../../support/browser-marketplace";
import { fill, heading, press } from "../../support/controls";
import { enterCode, newAddress, saveFirstProfile, signInByEmail } from "../../support/sign-in";
import { pickDays, stayPath } from "../../support/stays";
import type { World } from "../data/owners";
import { loaded, loseSignal, pressing } from "../view";
import type { Entries } from "../view";

export const guestEntries = (market: BrowserMarketplace, world: World): Entries => ({
  ...finding(market, world),
  ...booking(market, world),
  ...travelling(world),
  ...withFriends(world),
  ...account(market, world),
});

function finding(market: BrowserMarketplace, { guest, newcomer }: World): Entries {
  const explore = { path: "/explore", as: guest };
  const dates = new URLSearchParams({ ...nightsFrom(market, 80, 3), guests: "14" });
  const map = { path: `/explore?${dates}&view=map` };
  return {
    Explore: {
      ...loaded(explore),
      empty: {
        path: `/explore?place=Venkatanarasimharajuvaripeta&${dates}&bedrooms=20&instantBook=true&maxPrice=100000`,
      },
      saved: { ...explore, act: loseSignal },
      dated: { path: `/explore?${dates}` },
      where: { ...explore, act: pressing(/^Search:/) },
      when: { ...explore, act: pressing(/^Search:/, /^When:/) },
      who: { ...explore, act: pressing(/^Search:/, /^Who:/) },
      filters: { ...explore, act: pressing(/^Filters/) },
      sort: { ...explore, act: pressing(/^Sort:/) },
      map,
      pin: { ...map, act: pressing(/^श्री/) },
    },
    Wishlist: {
      ...loaded({ path: "/wishlist", as: guest }),
      empty: { path: "/wishlist", as: newcomer },
      signedOut: { path: "/wishlist" },
    },
  };
}

function booking(market: BrowserMarketplace, world: World): Entries {
  const { guest, newcomer, palace, kothi, trips } = world;
  const stay = { ...nightsFrom(market, 79), guests: 54, visitors: 40 };
  const dayOut = { checkIn: stay.checkIn, slotId: kothi.slots[1]!.id, guests: 60 };
  const taken = { checkIn: trips.confirmed.checkIn, checkOut: trips.confirmed.checkOut };
  const held = { checkIn: trips.held.checkIn, checkOut: trips.held.checkOut };
  const property = { path: stayPath(palace, stay), as: guest };
  const checkout = { path: stayPath(palace, stay, "/checkout"), as: guest };
  return {
    Property: {
      ...loaded(property),
      hindi: { path: stayPath(kothi) },
      dates: { ...property, act: pressing(/total/), only: "phone" },
      taken: { path: stayPath(palace, taken), act: pressing("Change stay"), only: "phone" },
      dayOut: { path: stayPath(kothi, dayOut), act: pressing(/Change$/), only: "desktop" },
      gallery: { ...property, act: pressing(/^Open photo 1 /) },
      ownHold: { path: stayPath({ id: trips.held.propertyId }, held), as: guest },
      tooMany: {
        path: stayPath(palace, { ...stay, guests: 120, visitors: 0 }),
        act: pressing("Change stay"),
        only: "phone",
      },
      gone: { path: stayPath({ id: randomUUID() }) },
    },
    Reviews: {
      ...loaded({ path: stayPath(palace, {}, "/reviews") }),
      empty: { path: stayPath(kothi, {}, "/reviews") },
      report: {
        path: stayPath(palace, {}, "/reviews"),
        as: guest,
        act: pressing("Report this review"),
      },
    },
    Checkout: {
      ...loaded(checkout),
      errors: { path: stayPath(kothi, dayOut, "/checkout"), as: newcomer, act: pressing(/^Pay/) },
      taken: { path: stayPath(palace, taken, "/checkout"), as: newcomer },
      ownHold: { path: stayPath({ id: trips.held.propertyId }, held, "/checkout"), as: guest },
      change: { ...checkout, act: pressing(/Change$/) },
      billing: { ...checkout, act: pressing(/add a company|must show your address/) },
      advance: { ...checkout, path: `${checkout.path}&payNow=advance` },
    },
    Policy: { full: { path: "/policy" } },
    Terms: { full: { path: "/terms" } },
    Privacy: { full: { path: "/privacy" } },
    HostTerms: { full: { path: "/host-terms" } },
    Pricing: { full: { path: "/pricing" } },
    About: { full: { path: "/about" } },
    Contact: loaded({ path: "/contact" }),
  };
}

function travelling({ guest, newcomer, trips }: World): Entries {
  const at = (path: string) => ({ path: `/trips${path}`, as: guest });
  const { confirmed, ...others } = trips;
  const trip = at(`/${confirmed.id}`);
  const review = at(`/${trips.completed.id}/review`);
  const change = at(`/${confirmed.id}/change`);
  const held = at(`/${trips.held.id}`);
  return {
    Trips: {
      ...loaded(at("")),
      confirming: {
        ...held,
        act: (page) => payingUnheard("Pay successfully")(page).then(() => page.goto("/trips")),
      },
      requests: at("?tab=requests"),
      past: at("?tab=past"),
      cancelled: at("?tab=cancelled"),
      empty: { path: "/trips", as: newcomer },
      signedOut: { path: "/trips" },
    },
    Trip: {
      ...loaded(trip),
      ...Object.fromEntries(Object.entries(others).map(([name, { id }]) => [name, at(`/${id}`)])),
      confirming: { ...held, act: payingUnheard("Pay successfully") },
      withTheBank: { ...held, act: payingUnheard("Leave pending") },
      saved: { ...trip, act: loseSignal },
      calendar: { ...trip, act: pressing("Add to calendar") },
      cancelling: { ...trip, act: pressing(/^Cancel booking/) },
      withdrawing: { ...at(`/${trips.requested.id}`), act: pressing(/^Withdraw/) },
    },
    Invoices: {
      ...loaded(at(`/${confirmed.id}/invoices`)),
      empty: at(`/${trips.held.id}/invoices`),
    },
    Receipt: { full: { path: `/receipts/${confirmed.id}` } },
    ChangeTrip: {
      ...loaded(change),
      dearer: { ...change, act: pressing("Increase nights") },
      cheaper: { ...change, act: pressing("Decrease nights"), only: "desktop" },
      withBalance: {
        ...at(`/${trips.withBalance.id}/change`),
        act: pressing("Increase nights"),
        only: "desktop",
      },
      alreadyOpen: at(`/${trips.changeAsked.id}/change`),
      dates: { ...change, act: pressing(/Move to other dates/) },
      review: {
        ...change,
        async act(page) {
          await press(page, /Move to other dates/);
          await pickDays(page, addDays(confirmed.checkIn, 1), addDays(confirmed.checkOut, 1));
          await pressing("Done", "Review change")(page);
        },
      },
    },
    WriteReview: {
      ...loaded(review),
      errors: { ...review, act: pressing("Post review") },
      closed: at(`/${trips.reviewed.id}/review`),
    },
  };
}

/** An `act` that pays, with neither the gateway nor the server told, so the hold stays as it is. */
const payingUnheard = (outcome: string) => async (page: Page) => {
  const proof = { paymentId: "pay_unheard", signature: "unchecked" };
  await page.route("**/orders/*/checkout", (route) => route.fulfill({ json: proof }));
  await page.route("**/v1/bookings/*/{payment,release}", (route) => route.fulfill({ status: 503 }));
  await pressing(/^Pay ₹/, outcome)(page);
  await heading(page, "Confirming your payment").waitFor();
  // The camera waits for every spinner to go, and this one stays.
  await page
    .locator("[role=progressbar][aria-hidden]")
    .evaluateAll((spinners) => spinners.forEach((each) => each.removeAttribute("role")));
};

function withFriends(world: World): Entries {
  const { guest, newcomer, trips, shortlist, tripLink } = world;
  const unpaid = { path: `/trip-pages/${world.balanceLink}` };
  const plan = { path: "/plan-shortlist", as: guest };
  const voting = { path: `/shortlists/${shortlist.token}` };
  const group = { path: `/trips/${trips.confirmed.id}/group`, as: guest };
  const tripPage = { path: `/trip-pages/${tripLink}` };
  async function answer(page: Page, name = "Dev") {
    await press(page, "Say if you're coming");
    await fill(page, { "Your name": name });
    await press(page, "Send");
  }
  return {
    Shortlists: {
      ...loaded({ path: "/shortlists", as: guest }),
      empty: { path: "/shortlists", as: newcomer },
    },
    PlanShortlist: {
      ...loaded(plan),
      empty: { ...plan, as: newcomer },
      errors: { ...plan, act: pressing("Make the shortlist") },
      editing: { ...plan, path: `/plan-shortlist?id=${shortlist.id}` },
    },
    Shortlist: {
      ...loaded(voting),
      organiser: { ...voting, as: guest },
      managing: { ...voting, as: guest, act: pressing("Manage shortlist") },
      name: { ...voting, act: pressing(/^Vote for/) },
      ended: { path: "/shortlists/ended" },
    },
    TripGroup: {
      ...loaded(group),
      balance: { ...group, path: `/trips/${trips.withBalance.id}/group` },
      settings: { ...group, act: pressing(/^Edit the message/) },
      withdrawing: { ...group, act: pressing("Withdraw the link") },
    },
    TripPage: {
      ...loaded(tripPage),
      answering: { ...tripPage, act: pressing("Say if you're coming", "Send") },
      answered: { ...tripPage, act: answer },
      repaying: {
        ...tripPage,
        act: (page) => answer(page, "Ira").then(() => press(page, /^Pay /)),
      },
      balance: { ...unpaid, act: answer },
      payingShare: {
        ...unpaid,
        act: (page) => answer(page, "Ira").then(() => press(page, /^Pay your share/)),
      },
      ended: { path: "/trip-pages/ended" },
    },
  };
}

function account(market: BrowserMarketplace, { guest, newcomer }: World): Entries {
  const details = { path: "/profile/details", as: guest };
  const leaving = { path: "/delete-account", as: guest };
  const sending = (fields: Record<string, string>, button: string) => async (page: Page) => {
    await fill(page, fields);
    await press(page, button);
  };
  async function signInAnew(page: Page) {
    await signInByEmail(page, market, newAddress());
    await heading(page, "Welcome to Amrai").waitFor();
  }
  async function confirmNewPhone(page: Page) {
    await signInAnew(page);
    await page.getByRole("textbox", { name: /phone|mobile/i }).fill("97012 34501");
    await saveFirstProfile(page, "Usha Iyer");
    await press(page, "Text me a code");
    await enterCode(page, () => market.sms.sent());
  }
  async function deleteNewAccount(page: Page) {
    await press(page, /^Sign in/);
    await signInAnew(page);
    await saveFirstProfile(page, "Usha Iyer");
    await pressing("Delete my account", "Yes, delete it")(page);
  }
  return {
    SignIn: {
      full: { path: "/" },
      errors: { path: "/", act: sending({ "Email or mobile number": "asha@" }, "Email me a code") },
      code: {
        path: "/",
        act: sending({ "Email or mobile number": guest.email }, "Email me a code"),
      },
      welcome: { path: "/", act: signInAnew },
    },
    Inbox: {
      ...loaded({ path: "/inbox", as: guest }),
      empty: { path: "/inbox", as: newcomer },
      signedOut: { path: "/inbox" },
    },
    NotificationSettings: loaded({ path: "/profile/notifications", as: guest }),
    Profile: {
      full: { path: "/profile", as: guest },
      offline: { path: "/profile", as: newcomer, api: "unreachable" },
      termsDue: { path: "/profile", as: newcomer },
      signedOut: { path: "/profile" },
    },
    EditProfile: {
      full: details,
      errors: {
        ...details,
        act: sending({ "Full name": "", "Mobile number (optional)": "123" }, "Save"),
      },
      failed: { ...details, api: "failing", act: pressing("Save") },
    },
    ConfirmPhone: {
      full: { path: "/profile/phone", as: guest },
      empty: { path: "/profile/phone", as: newcomer },
      code: { path: "/profile/phone", as: guest, act: pressing("Text me a code") },
      confirmed: { path: "/profile/phone", act: confirmNewPhone },
    },
    DeleteAccount: {
      full: leaving,
      signedOut: { path: leaving.path },
      refused: { ...leaving, act: pressing("Delete my account", "Yes, delete it") },
      deleted: { path: leaving.path, act: deleteNewAccount },
    },
    NotFound: { full: { path: "/no-such-page" }, outdated: { path: "/explore", act: outgrowApp } },
  };
}

async function outgrowApp(page: Page) {
  const json = { error: { code: "app_outdated", message: "Update Amrai." } };
  await page.route("**/v1/**", (route) => route.fulfill({ status: 426, json }));
  await page.reload();
  await heading(page, "It's time to update").waitFor();
}
