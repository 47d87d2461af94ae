import { submitKyc } from "@amrai/core/contract/kyc";
import { sendReport } from "@amrai/core/contract/reports";
import { listReviews } from "@amrai/core/contract/reviews";
import { findBookings, getBookingCase } from "@amrai/core/contract/staff";
import { refundAsStaff, staffActions, staffSettlements } from "@amrai/core/contract/staff-actions";
import { after, dayMs } from "@amrai/core/dates";
import { rupees } from "@amrai/core/money";
import { sql } from "kysely";
import { noteDifference } from "../../../server/src/features/ledger/differences";
import { book, cancel, nightsFrom } from "../../../test/support/bookings";
import { kycForm, plainPhoto } from "../../../test/support/listings";
import { signUp } from "../../../test/support/people";
import type { BrowserMarketplace } from "../../support/browser-marketplace";
import type { Guests } from "./guests";

/** Work of every kind for the staff desk. */
export async function makeTrouble(market: BrowserMarketplace, world: Guests) {
  const guest = await signUp(market, { name: "विश्वनाथ प्रताप चतुर्वेदी" });
  const reason = "मालिक ने फ़ोन पर नकद माँगा। I was asked to pay outside Amrai.";
  await guest.call(sendReport, { body: { propertyId: world.kothi.id, reason } });
  const propertyId = world.palace.id;
  const reviewId = (await guest.call(listReviews, { params: { id: propertyId } })).items[0]!.id;
  await world.owner.call(sendReport, { body: { propertyId, reviewId, reason: "It is abusive" } });

  const foreign = { id: "rfnd_R4bq7ZkT2mVx9c", amount: rupees(1_10_000), bookingId: null };
  await noteDifference(market.db, "refund_foreign", foreign, after(market.clock.now(), -dayMs));
  const stray = await market.deps.payments.createOrder({ amount: rupees(5100), receipt: "stray" });
  await market.razorpay.pay(stray.id);

  const bookAhead = (days: number) =>
    book(market, guest, world.palace, { ...nightsFrom(market, days), acceptsRules: true });
  const [disputed, refundedOutside] = [await bookAhead(130), await bookAhead(140)];
  await market.razorpay.openDispute(disputed.paymentId!);
  await market.razorpay.refundInDashboard(refundedOutside.paymentId!, { amount: rupees(50_000) });

  market.razorpay.faults.refunds = "refuse";
  async function failRefund(daysAhead: number) {
    const stay = { ...nightsFrom(market, daysAhead), acceptsRules: true };
    const booking = await cancel(guest, await book(market, guest, world.palace, stay));
    await market.settle();
    return world.reviewer.call(getBookingCase, { params: { id: booking.id } });
  }
  const failedRefund = await failRefund(110);
  const takenOver = await failRefund(120);
  await act(world, "takeOverRefund", takenOver.refunds[0]!);

  const applicant = await signUp(market, {
    email: "venkatanarasimharaju.chandrasekharan.farms@example.com",
  });
  await applicant.call(submitKyc, { body: kycForm, file: await plainPhoto() });

  const payouts = await failPayouts(market, world);
  await world.reviewer.call(refundAsStaff, {
    params: { id: payouts.paidOut.id },
    body: { amount: rupees(4000), expectedRefunded: 0, reason: "The pool was closed." },
  });
  const { payout } = await world.reviewer.call(getBookingCase, {
    params: { id: world.trips.reviewed.id },
  });
  await act(world, "holdPayout", payout!);
  return { applicant, failedRefund, disputed, refundedOutside, ...payouts };
}

/** Releasing a held payout sends it at once, so the clock stays where it is. */
async function failPayouts(market: BrowserMarketplace, world: Guests) {
  const { reviewer, owner, trips } = world;
  market.razorpay.faults.payouts = "refuse";
  async function failPayout({ id }: { id: string }) {
    const payout = (await reviewer.call(getBookingCase, { params: { id } })).payout!;
    await act(world, "holdPayout", payout);
    await act(world, "releasePayout", payout);
    await market.settle();
    return payout;
  }
  const { items } = await reviewer.call(findBookings, { query: { q: owner.email, limit: 50 } });
  const [failedPayout, paidOut] = items.filter(
    ({ id, status }) => status === "completed" && id !== trips.reviewed.id,
  );
  await act(world, "takeOverPayout", await failPayout(failedPayout!));
  const { id } = await failPayout(paidOut!);
  await act(world, "takeOverPayout", { id });

  market.mail.down = true;
  await reviewer.call(staffSettlements.settlePayout, {
    params: { id },
    body: { bankReference: "HDFCN52027010712345678", reason: "Paid by NEFT." },
  });
  await giveUpOnMail(market);
  return { failedPayout: failedPayout!, paidOut: paidOut! };
}

async function giveUpOnMail(market: BrowserMarketplace) {
  await market.settle();
  await sql`
    select from graphile_worker.permanently_fail_jobs(
      array(select id from graphile_worker.jobs where task_identifier = 'send-mail'),
      'Connection timeout')
  `.execute(market.db);
  market.mail.down = false;
}

const act = ({ reviewer }: Guests, name: keyof typeof staffActions, { id }: { id: string }) =>
  reviewer.call(staffActions[name], { params: { id }, body: { reason: "Agreed by phone." } });
