export const accountNames = {
  gateway: "Razorpay balance",
  bank: "Bank",
  held: "Held for stays",
  refunds_owed: "Owed to guests",
  owners_owed: "Owed to owners",
  revenue: "Amrai's revenue",
  gateway_fees: "Razorpay's fees",
  fee_tax: "GST on Razorpay's fees",
  losses: "Losses and bank charges",
  own_funds: "Amrai's own funds",
} as const;

export type Account = keyof typeof accountNames;
export const accounts = Object.keys(accountNames) as Account[];

/** A credit adds to these accounts' balances, and a debit adds to the others'. */
export const creditAccounts: Account[] = [
  "held",
  "refunds_owed",
  "owners_owed",
  "revenue",
  "own_funds",
];

/** The other accounts are sums of bookings, refunds and payouts, and change only with those. */
export const correctableAccounts = [
  "gateway",
  "bank",
  "revenue",
  "gateway_fees",
  "fee_tax",
  "losses",
  "own_funds",
] as const satisfies Account[];

/** Every way that money moves. An entry debits one account and credits another by one amount. */
// prettier-ignore
export const entryKinds = {
  capture:          { debit: "gateway",      credit: "held",         name: "Payment received" },
  refund_owed:      { debit: "held",         credit: "refunds_owed", name: "Refund owed" },
  refund_paid:      { debit: "refunds_owed", credit: "gateway",      name: "Refund paid" },
  refund_by_hand:   { debit: "refunds_owed", credit: "bank",         name: "Refund paid by hand" },
  refund_repeated:  { debit: "refunds_owed", credit: "gateway",      name: "Refund paid twice" },
  earning:          { debit: "held",         credit: "owners_owed",  name: "Owner's share" },
  earning_returned: { debit: "owners_owed",  credit: "held",         name: "Owner's share returned" },
  fee:              { debit: "held",         credit: "revenue",      name: "Amrai's share" },
  fee_returned:     { debit: "revenue",      credit: "held",         name: "Amrai's share returned" },
  payout:           { debit: "owners_owed",  credit: "bank",         name: "Payout" },
  payout_by_hand:   { debit: "owners_owed",  credit: "bank",         name: "Payout made by hand" },
  payout_repeated:  { debit: "owners_owed",  credit: "bank",         name: "Payout made twice" },
  payout_reversed:  { debit: "bank",         credit: "owners_owed",  name: "Payout reversed" },
  refund_returned:  { debit: "gateway",      credit: "refunds_owed", name: "Refund returned by the bank" },
  dispute_lost:     { debit: "refunds_owed", credit: "gateway",      name: "Refunded by a lost dispute" },
  refund_sent_back: { debit: "bank",         credit: "refunds_owed", name: "Sent back by a guest" },
  debt_repaid:      { debit: "bank",         credit: "owners_owed",  name: "Debt repaid by an owner" },
  debt_written_off: { debit: "losses",       credit: "owners_owed",  name: "Debt written off" },
  gateway_fee:      { debit: "gateway_fees", credit: "gateway",      name: "Razorpay's fee" },
  gateway_fee_tax:  { debit: "fee_tax",      credit: "gateway",      name: "GST on Razorpay's fee" },
  payout_fees:      { debit: "gateway_fees", credit: "bank",         name: "RazorpayX's fees" },
  settlement:       { debit: "bank",         credit: "gateway",      name: "Settlement to the bank" },
  // Staff choose a correction's two accounts.
  correction:       { debit: "losses",       credit: "bank",         name: "Correction by staff" },
} as const satisfies Record<string, { debit: Account; credit: Account; name: string }>;

export type EntryKind = keyof typeof entryKinds;
