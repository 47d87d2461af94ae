import { amount, id, instant, isoDate, line, paise, reason } from "../fields";
import { accounts, correctableAccounts } from "../ledger";
import { payoutStatuses, payoutStopNames } from "../payouts";
import { bearers } from "../problems";
import { boolean, list, nullable, object, oneOf, optional } from "../schema";
import { refined, skippable, string } from "../schema";
import { byId, route } from "./route";
import { openActions } from "./staff-actions";

const attempt = object({
  way: oneOf(["gateway", "hand", "dispute"]),
  status: oneOf(["asked", "refused", "under_way", "paid", "failed", "returned"]),
  since: instant,
  amount: paise,
  gatewayId: nullable(string()),
  bankReference: nullable(string()),
});

const transferFields = {
  id,
  amount: paise,
  gatewayId: nullable(string()),
  bankReference: nullable(string()),
  /** Who is to pay it by hand. */
  takenOverBy: nullable(object({ id, name: string() })),
  /** Oldest first. */
  attempts: list(attempt),
  /** What went wrong, if anything, and what happens next. */
  details: list(string()),
  actions: openActions,
};

export const caseRefund = object({
  ...transferFields,
  status: oneOf(["pending", "done", "failed"]),
});

/** Its `amount` is what reaches the owner's bank, after `debt`. */
export const casePayout = object({
  ...transferFields,
  status: oneOf(payoutStatuses),
  /** What is kept back for the owner's debt. */
  debt: paise,
  held: boolean,
  /** Why it is held. */
  stops: list(oneOf(payoutStopNames)),
});

export const caseDispute = object({
  id: string(),
  paymentId: string(),
  amount: paise,
  status: oneOf(["open", "under_review", "won", "lost", "closed"]),
  reason: nullable(string()),
  respondBy: instant,
});

export const previewStaffRefund = route({
  method: "GET",
  path: "/v1/staff/bookings/:id/refund",
  summary: "What a refund by staff would leave the owner with. With a bearer, the stay stands",
  access: "reviewer",
  params: byId,
  query: object({ amount: amount(), bearer: optional(oneOf(bearers)) }),
  reply: object({
    ownerPayout: paise,
    /** What the owner has had already, and would owe back. */
    ownerOwes: paise,
  }),
});

export const getPayoutAccount = route({
  method: "GET",
  path: "/v1/staff/payouts/:id/account",
  summary:
    "The verified bank account to which a failed payout is paid by hand. Each opening is logged",
  access: "reviewer",
  params: byId,
  reply: object({ holder: string(), accountNumber: string(), ifsc: string() }),
});

export const getBalances = route({
  method: "GET",
  path: "/v1/staff/ledger/balances",
  summary: "Each account's balance now, or at the end of a day",
  access: "reviewer",
  query: object({ on: optional(isoDate) }),
  reply: object({
    accounts: list(object({ account: oneOf(accounts), name: string(), balance: paise })),
  }),
});

export const postCorrection = route({
  method: "PUT",
  path: "/v1/staff/ledger/corrections/:id",
  summary: "Post a correcting entry, once for each id that the caller makes up",
  access: "reviewer",
  params: byId,
  body: refined(
    object({
      debit: oneOf(correctableAccounts),
      credit: oneOf(correctableAccounts),
      amount: amount(1),
      bankReference: skippable(line(4, 60)),
      reason,
    }),
    ({ debit, credit }) =>
      debit === credit ? { field: "credit", message: "Choose two different accounts." } : undefined,
  ),
});
