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
  gst_ahead: "GST invoiced on stays ahead",
  stay_gst: "GST on stays",
  service_gst: "GST on fees and commission",
  tcs: "TCS",
  tds: "TDS",
} as const;

export type Account = keyof typeof accountNames;
export const accounts = Object.keys(accountNames) as Account[];

/** What is owed to the government. */
export const taxAccounts = ["stay_gst", "service_gst", "tcs", "tds"] as const satisfies Account[];
export type TaxAccount = (typeof taxAccounts)[number];

/** A credit adds to these accounts' balances, and a debit adds to the others'. */
export const creditAccounts: Account[] = [
  "held",
  "refunds_owed",
  "owners_owed",
  "revenue",
  "own_funds",
  ...taxAccounts,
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
  refund_too_small: { debit: "refunds_owed", credit: "revenue",      name: "Refund too small to send" },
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

  // GST is owed from its invoice on, and comes out of the two shares when the stay earns.
  stay_gst:              { debit: "gst_ahead",   credit: "stay_gst",    name: "GST invoiced on a stay" },
  stay_gst_returned:     { debit: "stay_gst",    credit: "gst_ahead",   name: "GST credited on a stay" },
  service_gst:           { debit: "gst_ahead",   credit: "service_gst", name: "GST invoiced on a fee or commission" },
  service_gst_returned:  { debit: "service_gst", credit: "gst_ahead",   name: "GST credited on a fee or commission" },
  gst_lost:              { debit: "losses",      credit: "gst_ahead",   name: "GST lost by a late credit note" },
  own_gst:               { debit: "revenue",     credit: "gst_ahead",   name: "GST in Amrai's share" },
  own_gst_returned:      { debit: "gst_ahead",   credit: "revenue",     name: "GST in Amrai's share returned" },
  gst_withheld:          { debit: "owners_owed", credit: "gst_ahead",   name: "GST withheld" },
  gst_withheld_returned: { debit: "gst_ahead",   credit: "owners_owed", name: "Withheld GST returned" },
  tcs_withheld:          { debit: "owners_owed", credit: "tcs",         name: "TCS withheld" },
  tcs_withheld_returned: { debit: "tcs",         credit: "owners_owed", name: "Withheld TCS returned" },
  tds_withheld:          { debit: "owners_owed", credit: "tds",         name: "TDS withheld" },
  // Its accounts are those of the tax, and of what paid it.
  tax_paid:              { debit: "stay_gst",    credit: "bank",        name: "Tax paid" },
} as const satisfies Record<string, { debit: Account; credit: Account; name: string }>;

export type EntryKind = keyof typeof entryKinds;
