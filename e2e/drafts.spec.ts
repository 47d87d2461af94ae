import { editListing, getListing, listOwnListings } from "@amrai/core/contract/listings";
import { editOwnBooking, getOwnBooking } from "@amrai/core/contract/own-bookings";
import { rupees } from "@amrai/core/money";
import { nightsFrom } from "../test/support/bookings";
import { ownedListing } from "../test/support/calendar";
import { verifiedOwner } from "../test/support/listings";
import { button, fill, heading, press } from "./support/controls";
import { expect, shown, test } from "./support/test";

test("a note typed earlier does not undo a move made on another device", async ({
  page,
  market,
  open,
}) => {
  const { owner, record } = await ownedListing(market);
  const { id, guestName } = await record(nightsFrom(market, 10));
  await open(`/host/own-bookings/${id}`, owner);
  await press(page, "Edit booking");
  await fill(page, { "Note (optional)": "Jain food" });
  await press(page, "Back");
  await expect(button(page, "Edit booking")).toBeVisible();

  const moved = { ...nightsFrom(market, 20), guestName, amount: rupees(30_000) };
  await owner.call(editOwnBooking, { params: { id }, body: moved });
  await press(page, "Edit booking");
  await press(page, "Save booking");
  await expect(button(page, "Edit booking")).toBeVisible();
  expect(await owner.call(getOwnBooking, { params: { id } })).toMatchObject({
    ...moved,
    note: "Jain food",
  });
});

test("a step starts from the newest prices, and going back a step saves it", async ({
  page,
  market,
  open,
}) => {
  const { owner, params } = await ownedListing(market, { status: "draft" });
  await open(`/host/listings/${params.id}`, owner);
  await expect(shown(page, "at weekends")).toBeVisible();
  await owner.call(editListing, { params, body: { weekendPrice: rupees(20_000) } });

  await press(page, /at weekends/);
  await fill(page, { "Cleaning fee": "2500" });
  await press(page, "Back");
  await expect
    .poll(() => owner.call(getListing, { params }))
    .toMatchObject({ weekendPrice: rupees(20_000), cleaningFee: rupees(2500) });
});

test("a new listing outlasts typing in another tab, and a double tap saves it once", async ({
  page,
  context,
  market,
  open,
}) => {
  const owner = await verifiedOwner(market);
  await open("/host/listings/new", owner);
  const otherTab = await context.newPage();
  await otherTab.goto("/explore");
  await press(otherTab, /^Search:/);
  await fill(page, { "Property name": "Twin Farm" });
  await fill(otherTab, { Place: "Hy" });
  await page.reload();

  let answer!: () => void;
  const answered = new Promise<void>((resolve) => (answer = resolve));
  await page.route("**/v1/host/properties", (route) => answered.then(() => route.continue()));
  await button(page, "Save and exit").dblclick({ delay: 80 });
  answer();
  await expect(heading(page, "Twin Farm")).toBeVisible();
  const { items } = await owner.call(listOwnListings, { query: {} });
  expect(items).toMatchObject([{ name: "Twin Farm" }]);
});

test("an add-on whose reply was lost is saved once, and the next one starts blank", async ({
  page,
  market,
  open,
}) => {
  const { owner, params } = await ownedListing(market);
  await open(`/host/listings/${params.id}/add-ons`, owner);
  await press(page, "New add-on");
  await fill(page, { Name: "DJ", Price: "5000" });
  const loseReply = (route) => route.fetch().then(() => route.abort());
  await page.route(`**/v1/host/properties/${params.id}`, loseReply, { times: 1 });
  await press(page, "Save");
  await expect(heading(page, "Edit add-on")).toBeVisible();
  await press(page, "Save");
  await expect(page.getByRole("dialog")).toBeHidden();

  await press(page, "New add-on");
  await expect(page.getByRole("textbox", { name: "Name" })).toBeEmpty();
  expect((await owner.call(getListing, { params })).addOns).toMatchObject([{ name: "DJ" }]);
});
