import { leastRefund } from "@amrai/core/divide-refund";
import { formatRupees } from "@amrai/core/money";
import type { Paise } from "@amrai/core/money";
import { payoutStopTexts } from "@amrai/core/payouts";
import type { PayoutStop } from "@amrai/core/payouts";
import { refundObstacles } from "../payments/refund-obstacles";
import { isUnsent } from "../payouts/payout-rows";
import { unbankedText } from "../payouts/stops";
import { isLive } from "../transfers/attempts";
import type { Attempt } from "../transfers/attempts";
import type { Trouble } from "../transfers/tables";
import { actionsOn } from "./open-actions";

/** A refund or a payout, with what has been tried so far. */
export interface TriedTransfer {
  id: string;
  amount: Paise;
  status: string;
  tries: number;
  failure: string | null;
  checkAt: Date | null;
  takenOverBy: { name: string } | null;
  takenOverAmount: Paise | null;
  attempts: (Pick<
    Attempt,
    "way" | "status" | "amount" | "gatewayId" | "bankReference" | "trouble" | "isCurrent"
  > & { since: string })[];
}

type TriedRefund = TriedTransfer & { waitsFor: keyof typeof refundObstacles | null };
type TriedPayout = TriedTransfer & { stops: PayoutStop[]; unbanked: boolean; debt: Paise };

export const hasFailed = ({ status }: { status: string }) =>
  status === "failed" || status === "reversed";

const currentOf = ({ attempts }: TriedTransfer) => attempts.find(({ isCurrent }) => isCurrent);

export function refundStory(refund: TriedRefund) {
  const { waitsFor, status, amount } = refund;
  if (amount > 0 && amount < leastRefund && !isLive(currentOf(refund))) {
    return [`Nothing is sent, since Razorpay refunds no less than ${formatRupees(leastRefund)}.`];
  }
  const isWaiting = waitsFor && status !== "done" && !isLive(currentOf(refund));
  return storyOf(refund, isWaiting ? [refundObstacles[waitsFor]] : []);
}

export function payoutStory(payout: TriedPayout) {
  const { stops, unbanked, debt, takenOverBy } = payout;
  const obstacles: string[] = stops.map((stop) => payoutStopTexts[stop]);
  if (unbanked && !takenOverBy && isUnsent(payout)) obstacles.push(unbankedText);
  const kept = `${formatRupees(debt)} is kept back for what the owner owes us.`;
  return [...(debt > 0 ? [kept] : []), ...storyOf(payout, obstacles)];
}

/** What went wrong, and what happens next. Empty if all is well. */
function storyOf(transfer: TriedTransfer, obstacles: string[]): string[] {
  const { failure, takenOverBy } = transfer;
  const mustWait = takenOverBy && `${nameOf(takenOverBy)} has it, and must not pay it for now.`;
  const next = obstacles.length > 0 ? [mustWait, ...obstacles] : [outlook(transfer)];
  return [failure && whyItFailed(failure), ...next].flatMap((line) => line || []);
}

const waits: Partial<Record<Trouble, string>> = {
  balance: "RazorpayX has queued it, because our account is short of money. Add funds there.",
  approval: "It waits for someone to approve it in RazorpayX's dashboard.",
};

function outlook(transfer: TriedTransfer) {
  const { tries, takenOverBy, takenOverAmount, checkAt } = transfer;
  if (hasFailed(transfer)) {
    const tried = tries <= 1 ? "Tried once." : `Tried ${tries} times.`;
    if (takenOverBy) return `${tried} ${nameOf(takenOverBy)} took it over, to pay it by hand.`;
    return checkAt
      ? `${tried} Amrai will try again by itself.`
      : `${tried} The bank won't take it. Take it over, and call the guest for an account.`;
  }
  if (takenOverBy) return "Razorpay has sent it after all, so do not pay it by hand.";
  if (takenOverAmount) return "Do not pay it by hand. If someone already has, record that here.";
  const current = currentOf(transfer);
  if (current?.status !== "under_way" && current?.status !== "asked") return undefined;
  const wait = current.trouble && waits[current.trouble];
  return wait ?? (tries > 1 ? "A new try is with Razorpay now." : undefined);
}

const nameOf = ({ name }: { name: string }) => name || "A former colleague";

/** Razorpay explains in a sentence, and RazorpayX often in a code such as `bank_account_closed`. */
function whyItFailed(failure: string) {
  const words = failure.replaceAll("_", " ").replace(/\.?$/, ".");
  return `Why it failed: ${words.charAt(0).toUpperCase()}${words.slice(1)}`;
}

export function refundActions(refund: TriedRefund) {
  const isFree = hasFailed(refund) && !refund.takenOverBy && !refund.waitsFor;
  return [
    ...(isFree ? actionsOn(refund, "retryRefund", "takeOverRefund") : []),
    ...actionsByHand(refund, "Refund"),
  ];
}

export function payoutActions(payout: TriedPayout) {
  const { stops, unbanked, amount, takenOverBy } = payout;
  const byHand = actionsByHand(payout, "Payout");
  if (stops.length > 0) {
    const isOnlyStaffs = stops.every((stop) => stop === "staff");
    return [...(isOnlyStaffs ? actionsOn(payout, "releasePayout") : []), ...byHand];
  }
  if (!isUnsent(payout) || takenOverBy) return byHand;
  const canSend = hasFailed(payout) && amount > 0;
  return [
    ...(canSend && !unbanked ? actionsOn(payout, "retryPayout") : []),
    ...(canSend ? actionsOn(payout, "takeOverPayout") : []),
    ...actionsOn(payout, "holdPayout"),
    ...byHand,
  ];
}

function actionsByHand(transfer: TriedTransfer, name: "Refund" | "Payout") {
  const { id, takenOverBy, takenOverAmount } = transfer;
  if (takenOverBy && hasFailed(transfer))
    return actionsOn(transfer, `settle${name}`, `handBack${name}`);
  return takenOverAmount ? actionsOn({ id, amount: takenOverAmount }, `settle${name}`) : [];
}
