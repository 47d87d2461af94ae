import { formatRupees } from "@amrai/core/money";
import type { Paise } from "@amrai/core/money";
import type { RefundCause } from "@amrai/core/refunds";
import { t } from "@amrai/core/translate";
import type { Tx } from "../../platform/database";
import type { GatewayPayment } from "../../ports/payments";
import { noticeWords } from "../notifications/wording";
import { cameInTime } from "../payments/charges";
import type { Charge } from "../payments/charges";
import { tellFriend } from "../payments/friends";
import type { LockedBooking } from "./booking-rows";
import {
  balanceFacts,
  balanceInWords,
  billFacts,
  billInMail,
  placeAndDates,
  sentences,
  stayFacts,
  stayInWords,
} from "./notice-facts";
import type { BalanceFacts, BillFacts, StayFacts } from "./notice-facts";
import { tell } from "./notices";
import { takePayment } from "./take-payment";

/** Takes the guest's or a friend's payment towards a balance, or says why it must go back. */
export async function settleBalance(
  tx: Tx,
  before: LockedBooking,
  { charge, payment }: { charge: Charge; payment: GatewayPayment },
  now: Date,
): Promise<RefundCause | undefined> {
  if (before.cancellationFee !== null) return "late_cancelled";
  if (!before.balanceDueAt) return "excess";
  const isLate = !cameInTime({ ...charge, dueAt: before.balanceDueAt }, payment, now);
  if (isLate && now < before.startsAt) return "late_cancelled";

  const booking = await takePayment(tx, before, { ...charge, paymentId: payment.id }, now);
  await sendReceipts(tx, booking, { ...charge, amount: booking.paid - before.paid }, now);
  return undefined;
}

async function sendReceipts(
  tx: Tx,
  booking: LockedBooking,
  { id, friendId, amount }: Charge,
  now: Date,
) {
  const [stay, bill] = [stayFacts(booking, now), billFacts(booking, now)];
  if (friendId) {
    const receiptId = booking.tax && id;
    await tellFriend(tx, friendId, shareReceived({ stay, bill, amount, receiptId }));
  }

  const balance = balanceFacts(booking, now);
  const receipt = balanceReceived({ stay, bill, amount, balance, byFriend: Boolean(friendId) });
  const type = friendId ? "share_paid" : "balance_paid";
  await tell(tx, booking, "guest", { ...receipt, type }, now);
  if (bill.due > 0) return;
  await tell(tx, booking, "owner", { ...paidUp({ stay, bill }), type: "balance_paid" }, now);
}

interface Received {
  stay: StayFacts;
  bill: BillFacts;
  amount: Paise;
}

const shareReceived = noticeWords(
  "share_received",
  ({ stay, bill, amount, receiptId }: Received & { receiptId: string | null }) => ({
    title: t("We received {amount}", { amount: formatRupees(amount) }),
    body: t(
      "This is your share of {place}, {dates}, booking {reference}. If it is cancelled, your part of any refund goes back the way that you paid.",
      { ...placeAndDates(stay), reference: stay.reference },
    ),
    bill: billInMail(bill),
    documents: receiptId ? { label: t("Your receipt"), link: `/receipts/${receiptId}` } : null,
  }),
);

const balanceReceived = noticeWords(
  "balance_received",
  (facts: Received & { balance: BalanceFacts; byFriend: boolean }) => {
    const { stay, balance } = facts;
    const amount = formatRupees(facts.amount);
    return {
      title: facts.byFriend
        ? t("A friend paid {amount}", { amount })
        : t("We received {amount}", { amount }),
      body: sentences(
        stayInWords(stay),
        balanceInWords(balance, stay.today) ?? t("Your booking is now paid in full."),
      ),
      bill: billInMail(facts.bill),
    };
  },
);

const paidUp = noticeWords("paid_up", ({ stay, bill }: Omit<Received, "amount">) => ({
  title: t("A booking is now paid in full"),
  body: stayInWords(stay),
  bill: billInMail(bill),
}));
