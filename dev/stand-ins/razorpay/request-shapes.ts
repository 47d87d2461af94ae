import { credentials } from "./gateway";

const amount = { type: "integer", minimum: 100 };
const currency = { const: "INR" };
const reference = { type: "string", maxLength: 40 };
const ourAccount = { const: credentials.accountNumber };

const matching = (pattern: string) => ({ type: "string", pattern: `^${pattern}$` });
const latinName = (min: number, max: number) => matching(`[\\w '/().-]{${min},${max}}`);

function object(required: Record<string, object>, optional: Record<string, object> = {}) {
  return {
    type: "object",
    required: Object.keys(required),
    properties: { ...required, ...optional },
  };
}

const paging = {
  from: { type: "integer" },
  to: { type: "integer" },
  count: { type: "integer", minimum: 1, maximum: 100, default: 10 },
  skip: { type: "integer", minimum: 0, default: 0 },
};

/** The limits that Razorpay documents, as Fastify route schemas. */
export const requestShapes = {
  list: { querystring: object({}, paging) },
  order: { body: object({ amount, currency }, { receipt: reference }) },
  capture: { body: object({ amount, currency }) },
  refund: {
    headers: object({}, { "x-refund-idempotency": matching("[\\w-]{10,}") }),
    body: object({}, { amount, receipt: reference, speed: { enum: ["normal", "optimum"] } }),
  },
  payoutSearch: { querystring: object({ account_number: ourAccount }, paging) },
  payout: {
    headers: object({ "x-payout-idempotency": matching("[\\w -]{4,36}") }),
    body: object(
      {
        account_number: ourAccount,
        amount,
        currency,
        mode: { enum: ["IMPS", "NEFT", "RTGS"] },
        purpose: { const: "payout" },
        fund_account: object({
          account_type: { const: "bank_account" },
          bank_account: object({
            name: latinName(4, 120),
            ifsc: matching("[A-Z]{4}0[A-Z0-9]{6}"),
            account_number: matching("[A-Za-z0-9]{5,35}"),
          }),
          contact: object({ name: latinName(3, 50) }),
        }),
      },
      { reference_id: reference, narration: matching("[A-Za-z0-9 ]{1,30}") },
    ),
  },
};
