import { cp, readFile } from "node:fs/promises";
import { createGoogleSession } from "@amrai/core/contract/accounts";
import { getBooking } from "@amrai/core/contract/bookings";
import { getCalendarExport, syncCalendarFeed } from "@amrai/core/contract/calendar-sync";
import { getDashboard } from "@amrai/core/contract/earnings";
import { getIdDocument, getKycCase } from "@amrai/core/contract/kyc";
import { getListing, getProof } from "@amrai/core/contract/listings";
import { listNotifications } from "@amrai/core/contract/notifications";
import { searchProperties } from "@amrai/core/contract/search";
import { staffActions, staffSettlements } from "@amrai/core/contract/staff-actions";
import { getTripPage } from "@amrai/core/contract/trip-pages";
import sharp from "sharp";
import { afterAll, beforeAll, expect, test, vi } from "vitest";
import { checkout, profiles, upiId, wholeListing } from "../furnished/details";
import type { People } from "../furnished/details";
import { at } from "../routes/samples/sample";
import { servedRoutes } from "../routes/served-routes";
import type { Stage } from "../routes/stage";
import { book, hold, longWeekend } from "../support/bookings";
import { createScratchDatabase } from "../support/database";
import { calendarOf } from "../support/feeds";
import { kycForm } from "../support/listings";
import { useMarketplace } from "../support/marketplace";
import { signIn, signInByText } from "../support/people";
import { connectedTo, countRows, describeSchema } from "./inspect-database";
import { now, records, rows } from "./records.json";
import { dumpFile, filesFolder, storedSettings } from "./stored-copy";

const stored = await createScratchDatabase();
afterAll(() => stored.drop());
const market = useMarketplace({ now, frozen: true, settings: storedSettings });
const as = (role: keyof People) => market.as(records.tokens[role]);
let newSchema: string[];

beforeAll(async () => {
  newSchema = await describeSchema(market.env.DATABASE_URL);
  await connectedTo(stored.url, async (client) => client.query(await readFile(dumpFile, "utf8")));
  await cp(filesFolder, market.filesFolder, { recursive: true });
  await market.restart({ DATABASE_URL: stored.url });
});

test("migrating it gives a new database's schema, so no released migration has changed", async () => {
  expect(await describeSchema(stored.url)).toEqual(newSchema);
});

test("no table has lost a row", async () => {
  // The server's start has added the job that catches up with Razorpay.
  const jobs = "graphile_worker._private_jobs";
  // Each Google account, and the email of everyone but the leaver, is now a way to sign in.
  const { google_identities: google, ...others } = rows;
  const moved = { sign_in_ways: google + rows.users - 1 };
  expect(await countRows(stored.url)).toMatchObject({
    ...others,
    ...moved,
    [jobs]: rows[jobs] + 1,
  });
});

test("every route that reads answers the sessions and links of that time", async () => {
  const stage = new Proxy({ ...records, market } as Stage, {
    get(had, kind) {
      if (!(kind in had)) throw new NewerKind();
      return Reflect.get(had, kind);
    },
  });
  let answered = 0;
  for (const { name, route, by, prepare } of servedRoutes) {
    // No listing of that time has a proof of possession.
    if (route.method !== "GET" || route === getProof) continue;
    try {
      const response = await as(by).send(route, await prepare(stage));
      expect.soft(response.status, `${name} ${await response.text()}`).toBe(200);
      answered += 1;
    } catch (error) {
      if (!(error instanceof NewerKind)) throw error;
    }
  }
  expect(answered).toBeGreaterThan(70);
});

/** A sample has asked for a kind of record, such as a thread, that did not exist at that time. */
class NewerKind extends Error {}

test("an email and a Google account still open their account, and a profile's phone doesn't", async () => {
  const { email, phone } = profiles.guest;
  const idToken = await market.google.signToken({ email });
  const { session } = await market.anyone.call(createGoogleSession, { body: { idToken } });
  expect(session?.user.id).toBe(records.users.guest);
  expect((await signIn(market, email)).id).toBe(records.users.guest);
  expect((await signInByText(market, `+91${phone}`)).id).not.toBe(records.users.guest);
});

test("the listing, the trip and the money read as they were written", async () => {
  expect(await as("owner").call(getListing, at(records.property))).toMatchObject({
    ...wholeListing,
    seasons: [{ name: "Busy dates", from: "2027-07-30", to: "2027-07-31", minNights: 2 }],
  });
  expect(await market.anyone.call(searchProperties)).toMatchObject({
    items: [{ id: records.property, ratingAvg: 4, ratingCount: 1 }],
  });
  expect(await as("guest").call(getBooking, at(records.confirmed))).toMatchObject({
    status: "confirmed",
    checkIn: "2027-01-28",
    startsAt: "2027-01-28T06:30:00.000Z",
    note: checkout.note,
    nights: [{ price: 8000_00 }, { price: 12_000_00 }, { price: 12_000_00 }],
    payments: [{ amount: 34_650_00 }],
    arrival: { address: wholeListing.address },
  });
  expect(await as("owner").call(getDashboard)).toMatchObject({
    earnings: { allTime: 18_900_00 },
    failedPayouts: 11_700_00,
    debt: 900_00,
    pendingRequests: 1,
  });
  expect(
    await market.anyone.call(getTripPage, { params: { token: records.tripLink } }),
  ).toMatchObject({ upiId, friends: [{ name: "Kiran", heads: 3, share: 20_790_00 }] });
  expect(
    await market.anyone.call(getCalendarExport, { params: { token: records.exportLink } }),
  ).toContain("DTSTART;VALUE=DATE:20270128");
});

test("the photos and the encrypted ID open", async () => {
  const { photos } = await as("owner").call(getListing, at(records.property));
  const paths = photos.flatMap(({ url, cardUrl, thumbUrl }) => [url, cardUrl, thumbUrl]);
  const files = await Promise.all([
    as("reviewer").send(getIdDocument, at(records.users.owner)),
    ...paths.map((path) => fetch(market.url + path)),
  ]);
  expect(files).toHaveLength(16);
  for (const file of files) {
    const picture = await sharp(await file.arrayBuffer()).metadata();
    expect(picture).toMatchObject({ format: "jpeg", width: 96, height: 64 });
  }
});

test("the PAN, the bank account, a feed's address and a leaver's email decrypt", async () => {
  const staff = as("reviewer");
  expect(await staff.call(getKycCase, at(records.users.owner))).toMatchObject({
    pan: kycForm.pan,
    ifsc: kycForm.ifsc,
    bankAccountLast4: kycForm.bankAccount.slice(-4),
  });

  const fetchFeed = vi.spyOn(market.services.feeds, "fetch").mockResolvedValue(calendarOf());
  await as("owner").call(syncCalendarFeed, at(records.feed));
  expect(fetchFeed).toHaveBeenCalledWith(records.feedAddress);

  const refund = at(records.troubles.refund);
  const body = { reason: "Paid by transfer" };
  await staff.call(staffActions.takeOverRefund, { ...refund, body });
  await staff.call(staffSettlements.settleRefund, {
    ...refund,
    body: { ...body, bankReference: "UTR0042" },
  });
  await market.settle();
  expect(market.mail.sent(profiles.leaver.email)).toHaveLength(1);
});

test("business goes on: waiting jobs run, sold nights stay sold, and free ones sell", async () => {
  const [guest, property] = [as("guest"), { id: records.property }];
  await market.settle();
  expect(market.mail.sent(profiles.owner.email).at(-1)?.subject).toMatch(/double booking/);

  await expect(hold(guest, property, longWeekend(market))).rejects.toMatchObject({ status: 409 });
  const booking = await book(market, guest, property, longWeekend(market, 100));
  expect(booking.status).toBe("confirmed");
  expect((await guest.call(listNotifications)).items[0]).toMatchObject({ bookingId: booking.id });
});
