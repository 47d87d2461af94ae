export const accountNames = {
  gateway: "Razorpay balance",
  bank: "Bank",
  held: "Held for stays",
  refunds_owed: "Owed to guests",
  owners_owed: "Owed to owners",
  revenue: "Amrai's revenue",
} as const;

export type Account = keyof typeof accountNames;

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
} as const satisfies Record<string, { debit: Account; credit: Account; name: string }>;

export type EntryKind = keyof typeof entryKinds;
