import * as api from "@amrai/core/contract/bookings";
import { getPaymentAvailability } from "@amrai/core/contract/payments";
import { getAvailability, getProperty } from "@amrai/core/contract/property-page";
import { listReviews } from "@amrai/core/contract/reviews";
import { rupees } from "@amrai/core/money";
import { fireEvent, fireEventAsync, screen, waitFor } from "@testing-library/react-native";
import { Linking } from "react-native";
import { renderScreen } from "../../../test/render-screen";
import { refusal, reply } from "../../../test/stand-in-api";
import type { Reply } from "../../../test/stand-in-api";
import * as sample from "../../../test/stays";

const { hold, confirmed, quote } = sample;
const checkout = `/stays/farm/checkout?${sample.chosenStay}`;
const pay = "Pay ₹34,650.00";

function open(path: string, replies: Reply[] = [], services = {}) {
  const usual = [
    reply(getProperty, sample.property),
    reply(getAvailability, sample.availability),
    reply(api.getQuote, quote),
    reply(getPaymentAvailability, { available: true }),
  ];
  return renderScreen(path, { replies: [...replies, ...usual], services, now: sample.now });
}

const press = async (text: string) => fireEventAsync.press(await screen.findByText(text));

test("a farmhouse's page leads to its photos and reviews", async () => {
  const reviews = { items: [{ ...sample.review, text: "An older one." }], nextCursor: null };
  await open(`/stays/farm?${sample.chosenStay}`, [reply(listReviews, reviews)]);
  expect(await screen.findByText("₹34,650.00 total")).toBeOnTheScreen();
  expect(screen.getByText(/^Cancel by Tue 9 Feb, 12 noon/)).toBeOnTheScreen();
  fireEvent.press(screen.getByLabelText("Open photo 1 of 1"));
  fireEvent.press(screen.getByLabelText("Close photos"));
  await press("See all reviews");
  expect(await screen.findByText("An older one.")).toBeOnTheScreen();
});

test("a link to a place that is off sale leads on to others", async () => {
  await open("/stays/farm", [refusal(getProperty, 404)]);
  expect(await screen.findByText("Explore farmhouses")).toBeOnTheScreen();
});

test("the policy opens", async () => {
  await renderScreen("/policy", { user: null });
  expect(await screen.findByText("Strict")).toBeOnTheScreen();
});

test.each([
  [/Payments are down/, reply(getPaymentAvailability, { available: false })],
  [/in parts/, reply(api.getQuote, { ...quote, obstacle: "Book this stay in parts." })],
])("checkout is disabled, and says %s", async (why, answer) => {
  await open(checkout, [answer]);
  await screen.findAllByText(why);
  expect(screen.getByText(/^Pay( ₹.*)?$/)).toBeDisabled();
});

test("checkout offers other dates in place of paying for taken ones", async () => {
  await open(checkout, [
    refusal(api.getQuote, 409, { code: "taken", message: "It is no longer free." }),
  ]);
  await screen.findByText("It is no longer free.");
  await press("Change stay");
  expect(await screen.findByText("Dates and guests")).toBeOnTheScreen();
  expect(screen.queryByText(/^Pay( ₹.*)?$/, { includeHiddenElements: true })).toBeNull();
});

test("a retry reuses its key, and the sheet's success alone confirms nothing", async () => {
  const proof = { paymentId: "pay_1", signature: "signed" };
  const paymentSheet = { open: jest.fn().mockResolvedValue({ status: "paid", ...proof }) };
  const holding = jest.fn().mockRejectedValueOnce(new Error("No signal")).mockResolvedValue(hold);
  const replies = [api.reportPayment, api.getBooking].map((route) => reply(route, hold));
  const { requests } = await open(checkout, [reply(api.createBooking, holding), ...replies], {
    paymentSheet,
  });

  await press(pay);
  await screen.findByText(/We can't reach Amrai/);
  await press(pay);
  await screen.findByText(/We're waiting to hear from your bank/);

  const [first, second] = holding.mock.calls.map(([request]) => request);
  expect(first.headers["idempotency-key"]).toHaveLength(36);
  expect(first.body).toMatchObject({
    expectedTotal: quote.total,
    expectedTerms: { policy: quote.policy, rules: sample.property.rules },
  });
  expect(second).toEqual(first);
  expect(paymentSheet.open.mock.calls[0][0].timeoutSeconds / 60).toBeCloseTo(15, 0);
  expect(requests.find(({ route }) => route === api.reportPayment)?.body).toEqual(proof);
  expect(screen.queryByText(pay)).toBeNull();
});

test("a payment that is still pending when the hold ends is not called unpaid", async () => {
  const awaited: api.Booking = {
    ...hold,
    status: "expired",
    actions: [],
    awaitedUntil: hold.expiresAt,
  };
  const replies = [api.releaseHold, api.getBooking].map((route) => reply(route, awaited));
  await open(checkout, [reply(api.createBooking, hold), ...replies]);
  await press(pay);
  expect(await screen.findByText("Your payment may still arrive")).toBeOnTheScreen();
});

test("a refund that has fallen is shown before anything is cancelled", async () => {
  const { total, serviceFee } = confirmed;
  const preview = (refundAmount: number) => ({
    refundAmount,
    keptAmount: total - refundAmount,
    total,
    serviceFee,
  });
  const previewing = jest
    .fn()
    .mockReturnValueOnce(preview(total))
    .mockReturnValue(preview(rupees(16_500)));
  const { requests } = await open("/trips", [
    reply(api.listTrips, { items: [confirmed], nextCursor: null }),
    reply(api.getBooking, confirmed),
    reply(api.previewCancellation, previewing),
    refusal(api.cancelBooking, 409, { message: "Nothing was cancelled." }),
  ]);
  await press("In 10 days");
  expect(await screen.findByText("Ours is the green gate.")).toBeOnTheScreen();
  await press("Cancel booking");
  await screen.findByText(/Everything that you paid/);
  await press("Yes, cancel it");

  expect(await screen.findByText(/50% of the stay, without/)).toBeOnTheScreen();
  expect(screen.getByText("Nothing was cancelled.")).toBeOnTheScreen();
  const sent = requests.find(({ route }) => route === api.cancelBooking);
  expect(sent?.body).toEqual({ expectedRefund: total });
});

test("a trip goes into Google Calendar at India's hours", async () => {
  const openURL = jest.spyOn(Linking, "openURL").mockResolvedValue(true);
  await open("/trips/trip", [reply(api.getBooking, confirmed)]);
  await press("Add to calendar");
  await press("Google Calendar");
  expect(openURL.mock.lastCall?.[0]).toContain("dates=20270211T063000Z%2F20270214T043000Z");
});

test("a release that fails leaves the hold ready to pay", async () => {
  const replies = [reply(api.getBooking, hold), refusal(api.releaseHold, 503)];
  const { requests } = await open("/trips/trip", replies);
  await press("Release these dates");
  await waitFor(() =>
    expect(requests.filter(({ route }) => route === api.getBooking)).toHaveLength(2),
  );
  await waitFor(() => expect(screen.getByText(pay)).toBeEnabled());
});

test("a review needs its stars", async () => {
  const completed: api.Booking = { ...confirmed, status: "completed", actions: ["review"] };
  await open("/trips/trip/review", [reply(api.getBooking, completed)]);
  await press("Post review");
  expect(await screen.findByText("Choose from one to five stars.")).toBeOnTheScreen();
});
