import { randomUUID } from "node:crypto";
import { castVote, getSharedShortlist } from "@amrai/core/contract/shortlists";
import {
  createShareCharge,
  getTripPage,
  reportSharePayment,
  sendRsvp,
} from "@amrai/core/contract/trip-pages";
import type { Marketplace } from "./start-marketplace";

/** Someone with no account, who has opened a link in their own browser. */
export function friendWith(
  { anyone, razorpay }: Pick<Marketplace, "anyone" | "razorpay">,
  token: string,
  name = "Kiran",
) {
  const visit = { params: { token }, headers: { "friend-key": randomUUID() } };
  const email = `${name.replace(/\W/g, "")}.${token.slice(0, 6)}@example.com`.toLowerCase();
  async function openShare() {
    const expectedAmount = (await anyone.call(getTripPage, visit)).you?.toBooking ?? 0;
    return anyone.call(createShareCharge, { ...visit, body: { email, expectedAmount } });
  }
  const reportShare = ({ paymentId, signature }: { paymentId: string; signature: string }) =>
    anyone.call(reportSharePayment, { ...visit, body: { paymentId, signature } });
  return {
    email,
    visit,
    openShare,
    reportShare,
    payShare: async () => reportShare(await razorpay.pay((await openShare()).orderId)),
    readShortlist: () => anyone.call(getSharedShortlist, visit),
    vote: (...places: { id: string }[]) =>
      anyone.call(castVote, { ...visit, body: { name, propertyIds: places.map(({ id }) => id) } }),
    readTripPage: () => anyone.call(getTripPage, visit),
    rsvp: (heads: number) => anyone.call(sendRsvp, { ...visit, body: { name, heads } }),
  };
}
