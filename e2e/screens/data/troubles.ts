import { sendReport } from "@amrai/core/contract/reports";
import { book, cancel, nightsFrom } from "../../../test/support/bookings";
import { signUp } from "../../../test/support/people";
import type { BrowserMarketplace } from "../../support/browser-marketplace";
import type { Places } from "./places";

/** Work for the staff desk: a report, and a booking whose refund Razorpay refuses, which it gives. */
export async function makeTrouble(market: BrowserMarketplace, { palace, kothi }: Places) {
  const guest = await signUp(market, { name: "विश्वनाथ प्रताप चतुर्वेदी" });
  const reason = "मालिक ने फ़ोन पर नकद माँगा। I was asked to pay outside Amrai.";
  await guest.call(sendReport, { body: { propertyId: kothi.id, reason } });

  const booking = await book(market, guest, palace, {
    ...nightsFrom(market, 120),
    acceptsRules: true,
  });
  market.razorpay.faults.refunds = "refuse";
  await cancel(guest, booking);
  await market.settle();
  return booking;
}
