import { acceptRequest } from "@amrai/core/contract/booking-answers";
import { createBooking, getQuote, reportPayment } from "@amrai/core/contract/bookings";
import type { RequestOf } from "@amrai/core/contract/route";
import { addDays, weekdayOf } from "@amrai/core/dates";
import type { IsoDate } from "@amrai/core/dates";
import { rupees } from "@amrai/core/money";
import type { StandIns } from "../stand-ins/start-stand-ins";
import type { Place } from "./open-listings";
import { demoPhone } from "./people";
import type { People, Person } from "./people";

type WantedStay = Omit<
  RequestOf<typeof createBooking>["body"],
  "propertyId" | "contactPhone" | "expectedTotal"
>;

export type Story = ReturnType<typeof createStory>;

/** What happens in the demo, by day. Day 0 is today, and the days before it are negative. */
export function createStory(
  people: People,
  places: Place[],
  { razorpay }: StandIns,
  today: IsoDate,
) {
  const events = new Map<number, (() => Promise<unknown>)[]>();
  const date = (day: number) => addDays(today, day);

  /** Gives what the payment sheet hands to the app. */
  async function payOrder(orderId: string, method: "upi" | "card" = "upi") {
    const { paymentId, signature } = await razorpay.pay(orderId, { method, webhook: false });
    return { paymentId, signature };
  }

  /** Holds and pays. Where the owner must agree, this leaves a request. */
  async function pay(
    guest: Person,
    place: Place,
    { note, occasion, payNow, ...query }: WantedStay,
  ) {
    const { total } = await guest.call(getQuote, { params: { id: place.id }, query });
    const sale = { propertyId: place.id, contactPhone: demoPhone, expectedTotal: total };
    const { id, orderId } = await guest.call(createBooking, {
      body: { ...query, ...sale, note, occasion, payNow, acceptsRules: true },
    });
    const body = await payOrder(orderId, total > rupees(40_000) ? "card" : "upi");
    return guest.call(reportPayment, { params: { id }, body });
  }

  return {
    ...people,
    places,
    events,
    date,
    pay,
    payOrder,
    nights: (day: number, count: number) => ({ checkIn: date(day), checkOut: date(day + count) }),
    /** The first Friday on or after this day. */
    friday: (day: number) => day + ((12 - weekdayOf(date(day))) % 7),

    place: (name: string) => {
      const place = places.find((each) => each.name === name);
      if (!place) throw new Error(`The demo has no ${name}.`);
      return place;
    },

    book: async (guest: Person, place: Place, wanted: WantedStay) => {
      const { id, status } = await pay(guest, place, wanted);
      if (status === "requested")
        await place.host.call(acceptRequest, { params: { id }, body: {} });
      return { id };
    },

    /** Plans an event. Its result is there for the events of later days. */
    on: <T>(day: number, happen: () => Promise<T>) =>
      new Promise<T>((resolve) => {
        events.set(day, [...(events.get(day) ?? []), () => happen().then(resolve)]);
      }),
  };
}
