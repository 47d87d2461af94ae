import { createHmac } from "node:crypto";
import { Validator } from "@seriousme/openapi-schema-validator";
import { beforeAll, expect, test } from "vitest";
import { startDevServer } from "../../dev/start-dev-server";
import { createScratchDatabase } from "../support/database";
import { calendarOf, stayEvent } from "../support/feeds";
import { freePort } from "../support/free-port";
import { publishListing } from "../support/listings";
import type { Marketplace } from "../support/start-marketplace";
import { servedRoutes } from "./served-routes";

// Other people's scripts rely on these paths and fields, so they are spelt out here and not taken
// from the contract, where a renaming would carry the test along.
const webhookSecret = "a secret from the dashboard";
let api: string, devConsole: string, propertyId: string, owner: string;

beforeAll(async () => {
  const database = await createScratchDatabase();
  const [port, consolePort] = await Promise.all([freePort(), freePort()]);
  const dev = await startDevServer({
    databaseUrl: database.url,
    port,
    consolePort,
    webhookSecret,
    now: "2027-01-04T04:30:00Z",
    demoData: false,
  });
  [api, devConsole] = [dev.apiUrl, dev.consoleUrl];
  const { token, user } = await signIn("owner@example.com");
  owner = token;
  propertyId = (await publishListing({ deps: dev.server.deps } as Marketplace, user)).id;
  return async () => {
    await dev.close();
    await database.drop();
  };
});

test("the server is ready, and describes every route in valid OpenAPI 3.1", async () => {
  await get(`${api}/health/ready`);
  const description = await get(`${api}/openapi.json`);
  const validator = new Validator();
  expect(await validator.validate(description)).toEqual({ valid: true });
  expect(validator.version).toBe("3.1");
  expect(Object.values<object>(description.paths).flatMap(Object.keys)).toHaveLength(
    servedRoutes.length,
  );
});

test("a guest finds a stay, pays, cancels, is refunded and leaves", async () => {
  const { token, user } = await signIn("asha@example.com");
  expect(user).toMatchObject({ email: "asha@example.com", roles: ["guest"] });
  const profile = { name: "Asha", phone: "+919876543210" };
  expect((await send("PATCH", `${api}/v1/me`, profile, token)).body).toMatchObject(profile);
  await send("PUT", `${api}/v1/me/device`, { pushToken: "ExponentPushToken[a]" }, token);

  const stay = "checkIn=2027-01-21&checkOut=2027-01-24&guests=10";
  const search = `${api}/v1/properties?place=Moinabad&instantBook=true&${stay}`;
  const quote = `${api}/v1/properties/${propertyId}/quote?${stay}`;
  const totals = {
    nightsTotal: 32_000_00,
    cleaningFee: 1000_00,
    extraGuestTotal: 0,
    serviceFee: 1650_00,
    total: 34_650_00,
    ownerPayout: 29_700_00,
  };
  expect(await get(search)).toMatchObject({
    items: [{ id: propertyId, town: "Moinabad" }],
    nextCursor: null,
  });
  expect(await get(`${api}/v1/properties/${propertyId}`)).toMatchObject({
    weekdayPrice: 8000_00,
    weekendPrice: 12_000_00,
    cleaningFee: 1000_00,
    extraGuestFee: 500_00,
    baseGuests: 10,
    maxGuests: 20,
    instantBook: true,
    policy: "moderate",
  });
  expect(await get(quote)).toMatchObject(totals);

  expect(await hold(token, "2027-01-21", "2027-01-24", 1)).toMatchObject(refused(409));
  const { status, body: held } = await hold(token, "2027-01-21", "2027-01-24");
  expect(status).toBe(201);
  expect(held).toMatchObject({ ...totals, propertyId, guestId: user.id, refundStatus: "none" });
  expect(await hold(token, "2027-01-21", "2027-01-24")).toMatchObject(refused(409));
  expect(await send("GET", quote)).toMatchObject(refused(409));
  expect((await get(search)).items).toEqual([]);

  const [booking, order] = [
    `${api}/v1/bookings/${held.id}`,
    `${devConsole}/orders/${held.orderId}`,
  ];
  const { body: payment } = await send("POST", `${order}/payments`, { webhook: true });
  expect(payment).toMatchObject({ order_id: held.orderId, amount: held.total, status: "captured" });
  expect(await get(booking, token)).toMatchObject({ status: "confirmed", paymentId: payment.id });
  const [notice] = (await get(`${api}/v1/notifications`, token)).items;
  expect(notice).toMatchObject({ bookingId: held.id, read: false });
  expect((await get(`${devConsole}/pushes`)).items).toMatchObject([{ title: notice.title }]);
  expect(await get(`${devConsole}/sms`)).toEqual({ items: [] });
  expect(await send("DELETE", `${api}/v1/me`, undefined, token)).toMatchObject(refused(409));

  const cancel = (expectedRefund: number) =>
    send("POST", `${booking}/cancellation`, { expectedRefund }, token);
  expect(await get(`${booking}/cancellation`, token)).toMatchObject({ refundAmount: held.total });
  expect(await cancel(1)).toMatchObject(refused(409));
  expect((await cancel(held.total)).body).toMatchObject({
    status: "cancelled_by_guest",
    cancelledBy: "guest",
    refundAmount: held.total,
    refundStatus: "pending",
  });
  await advance(2);
  expect((await get(booking, token)).refundStatus).toBe("done");
  expect(await get(order)).toMatchObject({
    payments: [{ id: payment.id }],
    refunds: [{ amount: held.total, status: "processed" }],
  });

  expect((await send("DELETE", `${api}/v1/me`, undefined, token)).status).toBe(204);
  expect(await send("GET", booking, undefined, token)).toMatchObject(refused(401));
});

test("a hold is confirmed by a signed webhook or by the clock's polling, or it lapses", async () => {
  const { token } = await signIn("vikram@example.com");
  const holds = [
    await hold(token, "2027-02-04", "2027-02-07"),
    await hold(token, "2027-02-11", "2027-02-14"),
    await hold(token, "2027-02-18", "2027-02-21"),
  ];
  const [told, polled, unpaid] = holds.map(({ body }) => body);
  const statusOf = async ({ id }: any) => (await get(`${api}/v1/bookings/${id}`, token)).status;
  const pay = ({ orderId }: any) =>
    send("POST", `${devConsole}/orders/${orderId}/payments`, { webhook: false });

  const payload = { payment: { entity: (await pay(told)).body } };
  const body = JSON.stringify({ entity: "event", event: "payment.captured", payload });
  const deliver = (secret: string) =>
    fetch(`${api}/v1/webhooks/razorpay`, {
      method: "POST",
      headers: { "x-razorpay-signature": createHmac("sha256", secret).update(body).digest("hex") },
      body,
    });
  expect((await deliver("another secret")).status).toBe(400);
  expect((await deliver(webhookSecret)).status).toBe(200);
  await advance(0);
  expect(await statusOf(told)).toBe("confirmed");

  await pay(polled);
  expect(Date.parse((await advance(15)).now)).toBeGreaterThan(Date.parse(unpaid.expiresAt));
  expect([await statusOf(polled), await statusOf(unpaid)]).toEqual(["confirmed", "expired"]);
});

test("an owner's calendar file replaces the one before it", async () => {
  const [{ id }] = (await get(`${api}/v1/host/properties`, owner)).items;
  const upload = (checkIn: string, checkOut: string) =>
    fetch(`${api}/v1/host/properties/${id}/calendar-imports`, {
      method: "POST",
      headers: { authorization: `Bearer ${owner}`, "content-type": "text/calendar" },
      body: calendarOf(stayEvent(checkIn, checkOut)),
    });
  const quote = `${api}/v1/properties/${id}/quote?checkIn=2027-03-01&checkOut=2027-03-02&guests=2`;

  expect((await upload("2027-03-01", "2027-03-03")).status).toBe(200);
  expect(await send("GET", quote)).toMatchObject(refused(409));
  await upload("2027-03-02", "2027-03-04");
  expect((await get(quote)).total).toBe(9450_00);
});

test("a search with blank fields is a search without them", async () => {
  const blanks = "place=&checkIn=&checkOut=&guests=&instantBook=&cursor=";
  expect((await get(`${api}/v1/properties?${blanks}`)).items).toMatchObject([{ id: propertyId }]);
});

test("a refusal names its fields", async () => {
  expect(await send("POST", `${api}/v1/auth/email-codes`, { email: "asha" })).toMatchObject({
    status: 400,
    body: { error: { code: "invalid", fields: { email: expect.any(String) } } },
  });
});

test("a request that is too long to read is refused in the same shape", async () => {
  const answer = await send("GET", `${api}/v1/properties?place=${"a".repeat(17_000)}`);
  expect(answer).toMatchObject(refused(431));
});

const refused = (status: number) => ({
  status,
  body: { error: { code: expect.any(String), message: expect.any(String) } },
});

const advance = async (advanceMinutes: number) =>
  (await send("POST", `${devConsole}/clock`, { advanceMinutes })).body;

function hold(token: string, checkIn: string, checkOut: string, expectedTotal = 34_650_00) {
  const stay = { propertyId, checkIn, checkOut, guests: 10, contactPhone: "9876543210" };
  return send("POST", `${api}/v1/bookings`, { ...stay, expectedTotal }, token);
}

async function signIn(email: string) {
  await send("POST", `${api}/v1/auth/email-codes`, { email });
  const [mail] = (await get(`${devConsole}/mail?to=${email}`)).items;
  expect(mail).toMatchObject({ to: email, subject: expect.any(String) });
  const [code] = /\d{6}/.exec(mail.text)!;
  return (await send("POST", `${api}/v1/auth/sessions`, { email, code })).body;
}

async function get(url: string, token?: string) {
  const { status, body } = await send("GET", url, undefined, token);
  expect(status, url).toBe(200);
  return body;
}

/** Like most hand-written clients, it names JSON even when it sends no body. */
async function send(method: string, url: string, body?: object, token?: string) {
  const response = await fetch(url, {
    method,
    headers: {
      "content-type": "application/json",
      ...(token && { authorization: `Bearer ${token}` }),
    },
    body: JSON.stringify(body),
  });
  return { status: response.status, body: JSON.parse((await response.text()) || "null") };
}
