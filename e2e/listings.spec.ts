import { createListing, getListing } from "@amrai/core/contract/listings";
import { rupees } from "@amrai/core/money";
import sharp from "sharp";
import { publishListing, verifiedOwner } from "../test/support/listings";
import { newestCode, signUp, signUpReviewer } from "../test/support/people";
import { approveCase, submitForReview } from "./support/become-a-host";
import { chooseFiles, fill, press } from "./support/controls";
import { expect, expectAccessible, shown, test } from "./support/test";
import { dragByTouch } from "./support/touch";

test("a listing needs KYC", { tag: "@acceptance" }, async ({ page, market, open }) => {
  const owner = await signUp(market);
  const { id } = await publishListing(market, owner, { status: "draft" });
  await open(`/host/listings/${id}`, owner);
  await press(page, "Submit for review");
  await expect(shown(page, "Complete your KYC first")).toBeVisible();

  await press(page, "Complete KYC");
  await expect(page.getByRole("textbox", { name: "PAN" })).toBeVisible();
  expect((await owner.call(getListing, { params: { id } })).status).toBe("draft");
});

test(
  "a reviewer's approval puts a listing in Explore and tells its owner",
  { tag: "@acceptance" },
  async ({ page, market, open, openElsewhere }) => {
    const owner = await verifiedOwner(market);
    const { id, name, town } = await publishListing(market, owner, {
      status: "draft",
      name: "Tamarind Court",
      town: "Yenkepally",
    });
    await open(`/explore?place=${town}`, owner);
    await expect(page.getByRole("button", { name: "Search another place" })).toBeVisible();
    await page.goto(`/host/listings/${id}`);
    await submitForReview(page);

    const desk = await openElsewhere("/staff/reviews", await signUpReviewer(market));
    await expect(desk.getByRole("button", { name })).toBeVisible();
    await expectAccessible(desk);
    await desk.getByRole("button", { name }).click();
    await approveCase(desk);

    await page.goto(`/explore?place=${town}`);
    await expect(shown(page, name)).toBeVisible();
    await page.goto("/inbox");
    await shown(page, `${name} is approved`).click();
    await expect(shown(page, "Guests can find and book your place.")).toBeVisible();
  },
);

test("a half-written step survives a reload, and what is saved shows on another device", async ({
  page,
  market,
  open,
  openElsewhere,
}) => {
  const owner = await signUp(market);
  await open("/host/listings/new", owner);
  await fill(page, { "Property name": "आम का बाग़", Description: "Too short" });
  await page.reload();
  await press(page, "Next");
  await expect(shown(page, "Write at least 50 characters.")).toBeVisible();
  await press(page, "Save and exit");
  await press(page, "Continue setup");
  await expect(page.getByRole("textbox", { name: "Description" })).toHaveValue("Too short");

  const elsewhere = await openElsewhere(new URL(page.url()).pathname, owner);
  await expect(elsewhere.getByRole("textbox", { name: "Property name" })).toHaveValue("आम का बाग़");
});

test("an owner pauses a listing, sets it up for celebrations, and changes its cover", async ({
  page,
  market,
  open,
}) => {
  const owner = await verifiedOwner(market);
  const params = await publishListing(market, owner, { town: "Kanakamamidi" });
  const { photos } = await owner.call(getListing, { params });
  await open(`/host/listings/${params.id}`, owner);
  await press(page, "Pause listing");
  await press(page, "Pause");
  const checkAndSave = async () => {
    await expectAccessible(page);
    await press(page, "Save");
  };

  await press(page, /^Celebrations/);
  await press(page, /^Slots/);
  await press(page, "Day");
  await fill(page, { "Weekday price": "6000", "Weekend price": "9000" });
  await checkAndSave();
  await expect(shown(page, "10 am – 6 pm")).toBeVisible();
  await press(page, "Back");

  await press(page, /^Add-ons/);
  await press(page, "Lunch");
  await fill(page, { Price: "45" });
  await press(page, "Save");
  await press(page, /^Lunch.*₹45/);
  await press(page, "Remove this add-on");
  await press(page, "Remove");
  await press(page, "Lunch");
  await fill(page, { Price: "450" });
  await checkAndSave();
  await press(page, "Back");

  await press(page, /^Day visitors/);
  await fill(page, { "Most visitors": "15", "Fee per visitor": "300" });
  await checkAndSave();

  await press(page, /^Party rules/);
  await page.getByRole("checkbox", { name: "Birthday" }).click();
  await page.getByRole("switch", { name: "Pets" }).click();
  await checkAndSave();

  await press(page, "Resume listing");
  await expect(shown(page, "Guests can find and book your place.")).toBeVisible();
  expect(await owner.call(getListing, { params })).toMatchObject({
    slots: [{ name: "Day", startTime: "10:00", weekendPrice: rupees(9000) }],
    addOns: [{ name: "Lunch", price: rupees(450), per: "guest" }],
    maxVisitors: 15,
    visitorFee: rupees(300),
    partyRules: { occasions: ["birthday"], pets: true, alcohol: false, musicUntil: "22:00" },
  });

  await press(page, /^Photos/);
  await press(page, "Change photos");
  await chooseFiles(page, "Add photos", [Buffer.from("Not a picture")]);
  await expect(shown(page, "not a JPEG or PNG photo")).toBeVisible();
  await press(page, "Move or remove photo 3");
  await press(page, "Make this the cover");
  await expect(page.getByRole("dialog")).toBeHidden();
  const photo = (place: number) => page.getByRole("img", { name: `Photo ${place}`, exact: true });
  await dragByTouch(photo(2), photo(3));
  await expect
    .poll(async () => (await owner.call(getListing, { params })).photos.slice(0, 3))
    .toEqual([photos[2], photos[1], photos[0]]);
  await press(page, "Done");
  await expect(shown(page, "In review")).toBeVisible();
  expect((await owner.call(getListing, { params })).cover).toEqual(photos[2]);
});

test("a browser shrinks photos that are too big, keeps them upright, and names one too many", async ({
  page,
  market,
  open,
}) => {
  const owner = await signUp(market);
  const params = await owner.call(createListing, { body: {} });
  const plain = (width: number, height: number) =>
    sharp({ create: { width, height, channels: 3, background: "green" } });
  const files = await Promise.all([
    plain(9248, 6936).withMetadata({ orientation: 6 }).jpeg().toBuffer(),
    plain(6240, 4160).jpeg({ progressive: true }).toBuffer(),
  ]);
  await open(`/host/listings/${params.id}`, owner);
  await press(page, /^Photos/);
  // Files that are no pictures fill the listing's 30 places at the least cost.
  const fillers = Array.from({ length: 29 }, () => Buffer.from("Not a picture"));
  await chooseFiles(page, "Add photos", [...files, ...fillers]);

  const photos = async () => (await owner.call(getListing, { params })).photos;
  await expect.poll(photos, { timeout: 60_000 }).toHaveLength(2);
  const stored = await fetch(market.url + (await photos())[0]!.url);
  expect(await sharp(await stored.arrayBuffer()).metadata()).toMatchObject({
    width: 1440,
    height: 1920,
  });
  await expect(shown(page, "Not added: a listing has at most 30 photos.")).toBeVisible();
  await expect(shown(page, "30.jpg")).toBeVisible();
});

test("new bank details take an emailed code, and wait for review", async ({
  page,
  market,
  open,
}) => {
  const owner = await verifiedOwner(market);
  await publishListing(market, owner);
  await open("/host", owner);
  await press(page, /^KYC and bank account/);
  await press(page, "Change bank details");
  await fill(page, { "Account holder": "Reddy Farms", "Account number": "30012345678" });
  await page.reload();
  await expect(page.getByRole("textbox", { name: "Account holder" })).toHaveValue("Reddy Farms");
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain("30012345678");
  await press(page, "Email me a code");
  await expect(shown(page, "We've sent a code")).toBeVisible();
  await fill(page, {
    "Account number": "30012345678",
    "Confirm account number": "30012345678",
    IFSC: "SBIN0004321",
    "6-digit code": newestCode(market.mail.sent(owner.email)),
  });
  await expectAccessible(page);
  await press(page, "Submit for verification");
  await expect(shown(page, "We're checking your new bank account.")).toBeVisible();
  await expect(shown(page, "•••• 5678")).toBeVisible();
});
