import { after, dayMs } from "@amrai/core/dates";
import type { Paise } from "@amrai/core/money";
import { t, translated } from "@amrai/core/translate";
import type { Db } from "../../platform/database";
import type { Deps } from "../../platform/deps";
import { conflict, tooMany } from "../../platform/errors";
import { countAgainstLimit } from "../../platform/rate-limits";
import type { RateLimit } from "../../platform/rate-limits";
import { amountChanged, askForPayment } from "../bookings/ask-for-payment";
import { withBooking } from "../bookings/booking-rows";
import { ensureWithinLimit, openBalance } from "../bookings/charge-balance";
import { takeInProof } from "../bookings/follow-order";
import type { Proof } from "../bookings/follow-order";
import { unpaidCharges } from "../payments/charges";
import { enrolFriend } from "../payments/friends";
import type { AnsweringVisit } from "./links";
import { findTripPage, readTripPage } from "./read-trip-page";

/**
 * Anyone with the link can open a payment sheet, which is what someone testing stolen cards wants.
 * So a booking has only so many friends' orders unpaid, or tried and failed, in 24 hours.
 */
const cardTestingLimits = { unpaid: 40, failed: 10 };
const sheetsByClient: RateLimit = translated(() => ({
  name: "shares-by-client",
  most: 40,
  minutes: 60,
  perClient: true,
  message: t("Many payments have been begun from here. Try again in an hour."),
}));

/** Asks a friend for their share, as far as the booking has a balance left. */
export async function chargeShare(
  deps: Deps,
  visit: AnsweringVisit,
  { email, expectedAmount }: { email: string; expectedAmount: Paise },
) {
  async function shareDue(db: Db, now: Date) {
    const { you, bookingId } = await findTripPage(db, visit, now);
    if (!you) throw conflict("no_answer", t("First say how many of you are coming."));
    if (you.toBooking === 0)
      throw conflict("nothing_due", t("Nothing is left for you to pay here."));
    if (you.toBooking !== expectedAmount) throw amountChanged();
    ensureWithinLimit(deps, expectedAmount, t("Ask the organiser to pay it in parts."));
    return { bookingId, rsvpId: you.id, name: you.name };
  }

  await countAgainstLimit(deps, sheetsByClient, visit.client);
  const key = { id: (await shareDue(deps.db, deps.clock.now())).bookingId };
  const friendId = await withBooking(deps, key, async (tx, _, now) =>
    enrolFriend(tx, { ...(await shareDue(tx, now)), email }),
  );
  return askForPayment(deps, key, async (db, booking, now) => {
    await shareDue(db, now);
    await ensureNoCardTesting(db, booking.id, { friendId, amount: expectedAmount }, now);
    const { dueAt } = openBalance(booking, now);
    return { purpose: "balance", friendId, amount: expectedAmount, dueAt };
  });
}

export async function confirmShare(deps: Deps, visit: AnsweringVisit, proof: Proof) {
  await takeInProof(deps, (await readTripPage(deps, visit)).bookingId, proof);
  return readTripPage(deps, visit);
}

async function ensureNoCardTesting(
  db: Db,
  bookingId: string,
  wanted: { friendId: string; amount: Paise },
  now: Date,
) {
  const unpaid = (await unpaidCharges(db, bookingId)).filter(
    ({ friendId, createdAt }) => friendId && createdAt > after(now, -dayMs),
  );
  // A friend who tries again gets the order that they already have.
  if (unpaid.some((it) => it.friendId === wanted.friendId && it.amount === wanted.amount)) return;
  const failed = unpaid.filter(({ attempted }) => attempted);
  if (unpaid.length < cardTestingLimits.unpaid && failed.length < cardTestingLimits.failed) return;
  throw tooMany(
    t(
      "Too many payments from this link have not gone through. Try again tomorrow, or pay the organiser.",
    ),
  );
}
