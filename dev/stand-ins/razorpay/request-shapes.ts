import { credentials } from "./gateway";

const amount = { type: "integer", minimum: 100 };
const currency = { const: "INR" };
const reference = { type: "string", maxLength: 40 };
const ourAccount = { const: credentials.accountNumber };

const matching = (pattern: string) => ({ type: "string", pattern: `^${pattern}$` });
const latinName = (min: number, max: number) =>
  matching(`[\\w '/().-]{${min - 1},${max - 1}}[A-Za-z0-9.]`);

function object(required: Record<string, object>, optional: Record<string, object> = {}) {
  return {
    type: "object",
    required: Object.keys(required),
    properties: { ...required, ...optional },
    additionalProperties: false,
  };
}

const amongOthers = (headers: object) => ({ ...headers, additionalProperties: true });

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
    headers: amongOthers(object({}, { "x-refund-idempotency": matching("[\\w-]{10,}") })),
    body: object({}, { amount, receipt: reference, speed: { enum: ["normal", "optimum"] } }),
  },
  settled: {
    querystring: object(
      { year: matching("\\d{4}"), month: matching("\\d\\d"), day: matching("\\d\\d") },
      { skip: paging.skip, count: { ...paging.count, maximum: 1000 } },
    ),
  },
  payoutSearch: {
    querystring: object(
      { account_number: ourAccount },
      { ...paging, reference_id: reference, status: { type: "string" } },
    ),
  },
  payout: {
    headers: amongOthers(object({ "x-payout-idempotency": matching("[\\w -]{4,36}") })),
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
          contact: object({ name: latinName(3, 50) }, { type: { enum: ["vendor", "customer"] } }),
        }),
      },
      {
        reference_id: reference,
        queue_if_low_balance: { type: "boolean" },
        narration: matching("[A-Za-z0-9 ]{1,30}"),
      },
    ),
  },
};
