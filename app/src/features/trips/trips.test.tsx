import { getBooking, getQuote } from "@amrai/core/contract/bookings";
import type { Booking } from "@amrai/core/contract/bookings";
import { getProperty } from "@amrai/core/contract/property-page";
import { instantAt } from "@amrai/core/dates";
import type { Instant } from "@amrai/core/dates";
import { rupees } from "@amrai/core/money";
import { fireEventAsync, screen, waitFor } from "@testing-library/react-native";
import { renderScreen } from "../../../test/render-screen";
import { reply } from "../../../test/stand-in-api";
import * as sample from "../../../test/stays";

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
