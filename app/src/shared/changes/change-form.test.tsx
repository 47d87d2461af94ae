import { getBooking } from "@amrai/core/contract/bookings";
import { changeRoutes } from "@amrai/core/contract/changes";
import { act, fireEventAsync, screen } from "@testing-library/react-native";
import { renderScreen } from "../../../test/render-screen";
import { reply } from "../../../test/stand-in-api";
import * as sample from "../../../test/stays";
import { refresh } from "../../api/queries";

const routes = changeRoutes.guest;
const { checkIn, checkOut, total } = sample.confirmed;
const before = { checkIn, checkOut, slotName: null, guests: 10, visitors: 0, addOns: [], total };
const quote: any = {
  ...{ before, after: { ...before, guests: 9 }, lines: [], total, needsAnswer: false },
  ...{ difference: 0, payNow: 0, refund: 0, kept: 0, refundSteps: [], refundStepsBefore: [] },
};

const press = async (name: string) =>
  fireEventAsync.press(await screen.findByRole("button", { name }));

/** The server does as `takeProposal` says, and its reply is lost. */
async function askForOneGuestLess(takeProposal: (stored: any) => void = () => {}) {
  const current = { checkIn, checkOut, guests: 10 };
  const booking = { ...sample.confirmed, changeable: true };
  const options: any = { current, terms: sample.property, availability: sample.availability };
  const { requests } = await renderScreen("/trips/trip", {
    now: sample.now,
    replies: [
      reply(getBooking, booking),
      reply(routes.options, options),
      reply(routes.quote, quote),
      reply(routes.propose, () => {
        takeProposal({ current, booking });
        throw new Error("No signal");
      }),
    ],
  });
  await press("Change booking");
  await press("Decrease guests");
  return { booking, current, requests };
}

test("a change that was made says so, though its reply was lost", async () => {
  await askForOneGuestLess(({ current }) => (current.guests = 9));
  await press("Confirm change");
  expect(await screen.findByText("Booking changed")).toBeOnTheScreen();
});

test("an open change takes the form's place, and once withdrawn is proposed anew", async () => {
  const { booking, requests } = await askForOneGuestLess(
    (stored) => (stored.booking.change = { ...quote, status: "awaiting_owner" }),
  );
  await press("Confirm change");
  await screen.findByText("See the booking");

  booking.change = null;
  await act(() => refresh());
  await press("Confirm change");
  await screen.findByText("See the booking");
  const keys = requests
    .filter(({ route }) => route === routes.propose)
    .map(({ headers }) => headers["idempotency-key"]);
  expect(new Set(keys).size).toBe(2);
});

test("what was chosen outlasts Back, unless another device changes the booking", async () => {
  const { current } = await askForOneGuestLess();
  await press("Back");
  await press("Change booking");
  await screen.findByDisplayValue("9");

  await press("Back");
  current.guests = 12;
  await press("Change booking");
  expect(await screen.findByDisplayValue("12")).toBeOnTheScreen();
});
