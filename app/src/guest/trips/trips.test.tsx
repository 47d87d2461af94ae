import {
  abandonBooking,
  createCharge,
  getBooking,
  getQuote,
  listTrips,
  reportPayment,
} from "@amrai/core/contract/bookings";
import type { Booking } from "@amrai/core/contract/bookings";
import { problemRoutes } from "@amrai/core/contract/problems";
import type { Problem } from "@amrai/core/contract/problems";
import { getProperty } from "@amrai/core/contract/property-page";
import { getOwnReview } from "@amrai/core/contract/reviews";
import { addDays, dateInIndia, instantAt } from "@amrai/core/dates";
import type { Instant } from "@amrai/core/dates";
import { rupees } from "@amrai/core/money";
import { act, fireEventAsync, screen, waitFor } from "@testing-library/react-native";
import { catchUploads } from "../../../test/native-uploads";
import { renderScreen } from "../../../test/render-screen";
import { reply } from "../../../test/stand-in-api";
import * as sample from "../../../test/stays";
import { keepSheetEnding } from "../checkout/sheet-ending";

const evening = {
  id: "evening",
  name: "Evening",
  startTime: "18:00",
  endTime: "23:00",
  weekdayPrice: rupees(6000),
  weekendPrice: rupees(9000),
  baseGuests: 25,
  maxGuests: 60,
};

const openTrip = (changes: Partial<Booking>) =>
  renderScreen("/trips/trip", {
    now: sample.now,
    replies: [
      reply(getBooking, { ...sample.hold, actions: [], ...changes }),
      reply(getProperty, { ...sample.property, slots: [evening] }),
      reply(getQuote, sample.quote),
    ],
  });

test.each([
  { slot: "has other hours now", slotName: "Evening", startTime: "17:00" },
  { slot: "has been renamed", slotName: "Sundowner", startTime: evening.startTime },
])("booking again keeps the date, the party and a slot that $slot", async (booked) => {
  const { checkIn } = sample.hold;
  const { requests } = await openTrip({
    status: "expired",
    slotName: booked.slotName,
    startsAt: instantAt(checkIn, booked.startTime).toISOString() as Instant,
    endsAt: instantAt(checkIn, evening.endTime).toISOString() as Instant,
    guests: 45,
  });
  await waitFor(() => expect(screen.getByText("Book again")).toBeEnabled());
  await fireEventAsync.press(screen.getByText("Book again"));

  await screen.findByText("₹34,650.00 total");
  expect(requests.find(({ route }) => route === getQuote)?.query).toEqual({
    checkIn,
    slotId: "evening",
    guests: "45",
  });
});

test.each(["cancelled_by_guest", "cancelled_by_staff"] as const)(
  "a trip that is %s says so when nothing comes back, and leads on",
  async (status) => {
    await openTrip({ status, refundAmount: 0 });
    expect(await screen.findByText(/There is no refund/)).toBeOnTheScreen();
    expect(screen.getByText("Find another farmhouse")).toBeOnTheScreen();
  },
);

test("the list stops asking for a payment that is being confirmed", async () => {
  await renderScreen("/trips", {
    now: sample.now,
    replies: [reply(listTrips, { items: [sample.hold], nextCursor: null })],
  });
  await screen.findByText(/left to pay/);

  act(() => keepSheetEnding(sample.hold.id, { proof: { paymentId: "pay", signature: "signed" } }));
  expect(screen.getByText("Confirming payment")).toBeOnTheScreen();
  expect(screen.queryByText(/left to pay|Awaiting payment/)).toBeNull();
});

test("another device sees that a payment is being confirmed, and can't pay again", async () => {
  await openTrip({ expiresAt: null });
  expect(await screen.findByText("Confirming your payment")).toBeOnTheScreen();
  expect(screen.queryByText(/^Pay ₹|Try again|no longer want/)).toBeNull();
});

test("a payment that the trip lists is no longer being confirmed", async () => {
  const payment = { id: "pay", amount: rupees(500), method: "upi", capturedAt: sample.now };
  await openTrip({ ...sample.confirmed, payments: [payment] as Booking["payments"] });
  await screen.findByText("You're going to Moinabad!");

  act(() => keepSheetEnding("trip", { proof: { paymentId: "another", signature: "signed" } }));
  expect(screen.getByText("Confirming your payment")).toBeOnTheScreen();
  act(() => keepSheetEnding("trip", { proof: { paymentId: "pay", signature: "signed" } }));
  expect(screen.queryByText("Confirming your payment")).toBeNull();
});

test("a guest whose payment may still arrive can give up the stay", async () => {
  const lapsed: Booking = { ...sample.hold, status: "expired", actions: [] };
  let booking: Booking = { ...lapsed, awaitedUntil: sample.hold.expiresAt };
  await renderScreen("/trips/trip", {
    now: sample.now,
    replies: [
      reply(getBooking, () => booking),
      reply(abandonBooking, () => (booking = { ...lapsed, abandoned: true })),
      reply(getProperty, sample.property),
    ],
  });
  await screen.findByText("Your payment may still arrive");
  expect(screen.queryByText(/nothing is booked|Book again/)).toBeNull();

  await fireEventAsync.press(screen.getByText("I no longer want this stay"));
  await fireEventAsync.press(screen.getByText("Give it up"));
  expect(await screen.findByText("You gave up this stay")).toBeOnTheScreen();
});

test.each([
  { daysLeft: 0, words: /Expect it in your account by/ },
  { daysLeft: -1, words: /It was due in your account by/ },
])("a refund with $daysLeft days left reads $words", async ({ daysLeft, words }) => {
  const expectedBy = addDays(dateInIndia(new Date(sample.now)), daysLeft);
  const refund = { id: "refund", status: "done", amount: sample.hold.total, expectedBy };
  await openTrip({ status: "rejected", refunds: [refund] as Booking["refunds"] });
  expect(await screen.findByText(words)).toBeOnTheScreen();
});

test.each([
  ["2027-02-11T06:29:00Z", "Today"],
  ["2027-02-11T06:31:00Z", "Under way"],
  ["2027-02-14T14:30:00Z", "Ended"],
  ["2026-02-12T06:30:00Z", "Thu 11 Feb – Sun 14 Feb 2027"],
])("at %s a confirmed trip's card reads %s", async (now, words) => {
  const replies = [reply(listTrips, { items: [sample.confirmed], nextCursor: null })];
  await renderScreen("/trips", { now, replies });
  expect(await screen.findByText(words)).toBeOnTheScreen();
});

test("a trip stops welcoming its guest at check-out", async () => {
  const replies = [reply(getBooking, sample.confirmed)];
  await renderScreen("/trips/trip", { now: "2027-02-14T14:30:00Z", replies });
  expect(await screen.findByText("You stayed in Moinabad")).toBeOnTheScreen();
});

test("a trip tells its guest that their review was hidden", async () => {
  await renderScreen("/trips/trip", {
    replies: [
      reply(getBooking, { ...sample.confirmed, status: "completed", actions: [] }),
      reply(getOwnReview, { review: null, hidden: true }),
    ],
  });
  expect(await screen.findByText("We have hidden your review")).toBeOnTheScreen();
});

test("a part of a large balance is paid by UPI, and its lost report is sent again", async () => {
  const [due, part] = [rupees(1_40_000), rupees(1_00_000)];
  const dueAt = "2027-02-04T06:30:00.000Z";
  const owing: Booking = {
    ...sample.confirmed,
    paid: rupees(50_000),
    due,
    balanceDueAt: dueAt,
    balance: { payableAtOnce: true, part },
  };
  const proof = { paymentId: "pay_2", signature: "signed" };
  const paymentSheet = { open: jest.fn().mockResolvedValue({ status: "paid", ...proof }) };
  const reporting = jest
    .fn(async () =>
      Object.assign(owing, { due: due - part, balance: { payableAtOnce: true, part: null } }),
    )
    .mockRejectedValueOnce(new Error("No signal"))
    .mockRejectedValueOnce(new Error("Still no signal"));
  const { requests } = await renderScreen("/trips/trip", {
    now: sample.now,
    services: { paymentSheet },
    replies: [
      reply(getBooking, owing),
      reply(createCharge, { orderId: "order_2", amount: part, dueAt, paymentKeyId: "rzp_test" }),
      reply(reportPayment, reporting),
    ],
  });

  await fireEventAsync.press(await screen.findByText("Pay ₹1,00,000.00 of it, for UPI"));
  await screen.findByText(/You needn't pay again/);
  expect(screen.queryByText(/^Pay /)).toBeNull();
  expect(requests.find(({ route }) => route === createCharge)?.body).toEqual({
    expectedAmount: due,
    part,
  });
  expect(paymentSheet.open.mock.calls).toMatchObject([
    [{ orderId: "order_2", amount: part, timeoutSeconds: 900 }],
  ]);

  await act(() => jest.advanceTimersByTimeAsync(5000));
  expect(await screen.findByText("Pay balance · ₹40,000.00")).toBeOnTheScreen();
});

test("a problem says how many photos were past its limit", async () => {
  const uploads = catchUploads();
  const files = Array.from({ length: 8 }, (_, index) => ({
    uri: `file:///cache/${index}.jpg`,
    name: `${index}.jpg`,
    type: "image/jpeg",
  }));
  await renderScreen("/trips/trip/problem?topic=safety", {
    replies: [reply(problemRoutes.guest.list, { items: [], nextCursor: null })],
    services: { photoPicker: { hasCamera: true, pick: async () => ({ status: "picked", files }) } },
  });
  await fireEventAsync.press(await screen.findByText("Add photos"));
  expect(await screen.findByText("We left out 2 photos. You can add at most 6.")).toBeOnTheScreen();

  for (let index = 0; index < 6; index++) {
    await waitFor(() => expect(uploads).toHaveLength(index + 1));
    await uploads[index]!.answer(201, { id: `${index}`, url: "/photo" });
  }
  await screen.findByLabelText("Open photo 6");
  expect(uploads).toHaveLength(6);
});

test("a problem whose reply was lost gives its number, and is not asked for again", async () => {
  const items: Problem[] = [];
  await renderScreen("/trips/trip/problem?topic=safety", {
    replies: [
      reply(problemRoutes.guest.list, { items, nextCursor: null }),
      reply(problemRoutes.guest.report, () => {
        items[0] = { number: "P-1001", threadId: "thread", closedAt: null } as Problem;
        throw new Error("No signal");
      }),
    ],
  });
  const field = await screen.findByLabelText("What happened?");
  await fireEventAsync.changeText(field, "A live wire hangs over the pool.");
  await fireEventAsync.press(screen.getByText("Send to Amrai"));
  expect(await screen.findByText(/P-1001 is still open/)).toBeOnTheScreen();
  expect(screen.queryByText("Send to Amrai")).toBeNull();
});
