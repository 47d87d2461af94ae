import { after, dayMs } from "@amrai/core/dates";
import type { EntryKind } from "@amrai/core/ledger";
import type { Db } from "../../platform/database";
import type { Deps } from "../../platform/deps";
import type { TimeSpan } from "../../ports/gateway";
import { settlePayment } from "../bookings/settle-payment";
import type { Differing } from "../ledger/differences";
import type { DifferenceKind } from "../ledger/tables";
import { unlessRefused } from "../payments/gateway-failures";
import { noteRefund } from "../payments/refunds";
import { isUnsent } from "../payouts/payout-rows";
import { notePayout } from "../payouts/payouts";
import { postFee, postSettlements } from "./settlements";

type Findings = AsyncGenerator<[DifferenceKind, Differing]>;

/** Razorpay lists each by when it began, so we look back over the days in which it can change. */
const overlapDays = { payments: 4, refunds: 15, payouts: 15, reversals: 365, settlements: 2 };

/** Takes in whatever Razorpay's books show and ours had missed, and gives what staff should see. */
export async function* compareBooks(deps: Deps, { from, to }: TimeSpan): Findings {
  const back = (days: number) => ({ from: after(from, -days * dayMs), to });
  yield* comparePayments(deps, back(overlapDays.payments));
  yield* compareRefunds(deps, back(overlapDays.refunds));
  yield* findReversals(deps, back(overlapDays.reversals));
  yield* comparePayouts(deps, back(overlapDays.payouts));
  await postSettlements(deps, back(overlapDays.settlements));
}

async function* comparePayments(deps: Deps, span: TimeSpan): Findings {
  const { db, payments } = deps;
  const entries = await entriesSince(db, ["capture"], span);
  const fees = await entriesSince(db, ["gateway_fee"], span);

  for await (const theirs of payments.paymentsBetween(span)) {
    if (theirs.status !== "captured") continue;
    if (!fees.tickOff(theirs.id)) await postFee(db, theirs, theirs.createdAt);
    const ours = entries.tickOff(theirs.id);
    if (!ours) await settlePayment(deps, theirs);
    if (ours?.amount === theirs.amount) continue;
    const bookingId = await bookingPaidBy(db, theirs.id);
    yield [ours ? "payment_amount" : "payment_missed", { ...theirs, bookingId }];
  }
  for (const ours of entries.unticked()) {
    const theirs = await payments.fetchPayment(ours.id).catch(unlessRefused);
    if (theirs?.status !== "captured") yield ["payment_unknown", ours];
  }
}

async function* compareRefunds(deps: Deps, span: TimeSpan): Findings {
  const { db, payments } = deps;
  const entries = await entriesSince(db, ["refund_paid", "refund_repeated"], span);

  for await (const theirs of payments.refundsBetween(span)) {
    const ours = theirs.status === "processed" && entries.tickOff(theirs.id);
    if (ours ? ours.amount === theirs.amount : await noteRefund(deps, theirs)) continue;
    if (theirs.status === "failed") continue;
    const bookingId = await bookingPaidBy(db, theirs.paymentId);
    yield [ours ? "refund_amount" : "refund_foreign", { ...theirs, bookingId }];
  }
  for (const ours of entries.unticked()) {
    if (await hasComeBack(db, ours.id)) continue;
    const theirs = await payments.fetchRefund(ours.id).catch(unlessRefused);
    if (theirs?.status === "failed") await noteRefund(deps, theirs);
    else if (theirs?.status !== "processed") yield ["refund_unknown", ours];
  }
}

async function* comparePayouts(deps: Deps, span: TimeSpan): Findings {
  const { db, payouts } = deps;
  const entries = await entriesSince(db, ["payout", "payout_repeated"], span);

  for await (const theirs of payouts.payoutsBetween(span)) {
    if (isUnsent(theirs)) continue;
    const ours = theirs.status === "paid" ? entries.tickOff(theirs.id) : undefined;
    if (ours ? ours.amount === theirs.amount : await notePayout(deps, theirs)) continue;
    const bookingId = ours?.bookingId ?? null;
    yield [ours ? "payout_amount" : "payout_foreign", { ...theirs, bookingId }];
  }
  for (const ours of entries.unticked()) {
    if (await hasComeBack(db, ours.id)) continue;
    const theirs = await payouts.fetchPayout(ours.id).catch(unlessRefused);
    if (theirs?.status !== "paid") yield ["payout_unknown", ours];
  }
}

async function* findReversals(deps: Deps, span: TimeSpan): Findings {
  const { db, payouts } = deps;
  for await (const theirs of payouts.payoutsBetween(span, "reversed")) {
    const ours = await selectEntries(db).where("sourceId", "=", theirs.id).executeTakeFirst();
    if (!ours || (await hasComeBack(db, ours.id))) continue;
    yield ["reversal_missed", ours];
    await notePayout(deps, theirs);
  }
}

/** Our side of the comparison. What is posted after the span is not expected in Razorpay's list. */
async function entriesSince(db: Db, kinds: EntryKind[], { from, to }: TimeSpan) {
  const entries = await selectEntries(db)
    .where("kind", "in", kinds)
    .where("postedAt", ">=", from)
    .execute();
  const byId = new Map(entries.map((entry) => [entry.id, entry]));
  const ticked = new Set<string>();
  return {
    tickOff(id: string) {
      ticked.add(id);
      return byId.get(id);
    },
    unticked: () => entries.filter(({ id, postedAt }) => postedAt < to && !ticked.has(id)),
  };
}

const selectEntries = (db: Db) =>
  db
    .selectFrom("ledgerEntries")
    .select(["sourceId as id", "amount", "bookingId", "postedAt"])
    .$narrowType<{ id: string }>();

const hasComeBack = (db: Db, gatewayId: string) =>
  selectEntries(db)
    .where("sourceId", "=", gatewayId)
    .where("kind", "in", ["payout_reversed", "refund_returned"])
    .executeTakeFirst();

async function bookingPaidBy(db: Db, paymentId: string) {
  const payment = await db
    .selectFrom("payments")
    .select("bookingId")
    .where("id", "=", paymentId)
    .executeTakeFirst();
  return payment?.bookingId ?? null;
}
