import { after, minuteMs } from "@amrai/core/dates";
import { sql } from "kysely";
import type { Db } from "../../platform/database";
import type { Deps } from "../../platform/deps";
import { sweepEach } from "../../platform/jobs";
import { GatewaySetupFault, GatewayUnavailable } from "../../ports/gateway";
import type { TimeSpan } from "../../ports/gateway";
import type { GatewayPayment } from "../../ports/payments";
import { noteAttempts } from "../payments/charges";
import { noteProof } from "./proof-of-payment";
import { hasMoney, settlePayment } from "./settle-payment";

/**
 * Razorpay lists a payment by when it began, so each is read again for longer than a hold and its
 * revival last. One that turns into money later is left to `askAboutFailedPayments`.
 */
const rereadMinutes = 60;
/** Most payments have ended by then. */
const freshMinutes = 3;
const batchSize = 100;

/** Razorpay has been asked about every payment begun before then, whether or not it answered. */
export const askedUpTo = sql<Date | null>`(select asked_at from payment_poll where resume_at is null)`;

export const paymentsAreDown = sql<boolean>`exists (select from payment_poll where not answered)`;

/** Finds the payments that no app and no webhook reported, at one call for a hundred of them. */
export async function pollPayments(deps: Deps) {
  const { db, clock, budget } = deps;
  const askedAt = clock.now();
  const last = await lastPoll(db);
  if (!last) return;

  // After a run that had no time for the oldest, the newest still come first.
  const spans = last.resumeAt
    ? [
        { from: after(last.askedAt, -freshMinutes * minuteMs), to: askedAt },
        { from: last.readFrom, to: last.resumeAt },
      ]
    : [{ from: last.readFrom, to: askedAt }];
  const outcome = await readNewestFirst(deps, spans).then(
    (resumeAt) =>
      resumeAt ? { resumeAt } : { readFrom: after(askedAt, -rereadMinutes * minuteMs) },
    (error: unknown) => {
      if (!(error instanceof GatewayUnavailable)) throw error;
      const setupFault = error instanceof GatewaySetupFault ? error.message : null;
      return { answered: false, setupFault };
    },
  );
  if (!("readFrom" in outcome)) budget?.leaveWork();

  const poll = { ...last, askedAt, answered: true, resumeAt: null, setupFault: null, ...outcome };
  await db
    .insertInto("paymentPoll")
    .values(poll)
    .onConflict((clash) => clash.column("id").doUpdateSet(poll))
    .execute();
}

/** A new database starts from its first charge, and has nothing to ask until there is one. */
async function lastPoll(db: Db) {
  const last = await db
    .selectFrom("paymentPoll")
    .select(["askedAt", "readFrom", "resumeAt"])
    .executeTakeFirst();
  if (last) return last;
  const first = await db
    .selectFrom("charges")
    .select("createdAt")
    .orderBy("createdAt")
    .limit(1)
    .executeTakeFirst();
  return first && { askedAt: first.createdAt, readFrom: first.createdAt, resumeAt: null };
}

/** Gives the time at which to resume, if the budget ran out. */
async function readNewestFirst(deps: Deps, spans: TimeSpan[]) {
  for (const span of spans) {
    for await (const batch of inBatches(deps.payments.paymentsBetween(span))) {
      await takeIn(deps, batch);
      if (deps.budget?.isSpent()) return batch[0]?.createdAt;
    }
  }
  return undefined;
}

async function* inBatches(payments: AsyncIterable<GatewayPayment>) {
  const batch = [];
  for await (const payment of payments) {
    if (batch.push(payment) === batchSize) yield batch.splice(0);
  }
  if (batch.length > 0) yield batch;
}

async function takeIn(deps: Deps, newestFirst: GatewayPayment[]) {
  const { db } = deps;
  const ordersOf = (payments: GatewayPayment[]) => payments.flatMap(({ orderId }) => orderId ?? []);
  await noteAttempts(db, ordersOf(newestFirst.filter((payment) => !hasMoney(payment))));

  const known = await db
    .selectFrom("charges")
    .leftJoin("payments", "payments.bookingId", "charges.bookingId")
    .select(["charges.orderId", "payments.id as paymentId"])
    .where((eb) => eb("charges.orderId", "=", eb.fn.any(eb.val(ordersOf(newestFirst)))))
    .execute();
  const unsettled = newestFirst
    .filter(hasMoney)
    .filter(({ orderId }) => known.some((row) => row.orderId === orderId))
    .filter(({ id }) => !known.some((row) => row.paymentId === id));

  let unanswered: GatewayUnavailable | undefined;
  await sweepEach(deps, unsettled.toReversed(), async (payment) => {
    if (payment.status === "authorized") {
      await noteProof(deps, payment.orderId);
      // Each capture could take a whole timeout, while a captured payment needs no call.
      if (unanswered) return;
    }
    await settlePayment(deps, payment).catch((error: unknown) => {
      if (!(error instanceof GatewayUnavailable)) throw error;
      unanswered = error;
    });
  });
  if (unanswered) throw unanswered;
}
