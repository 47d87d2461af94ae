import type { PayoutGateway, PayoutRequest } from "../../ports/payouts";
import {
  createRazorpayClient,
  largestPage,
  unlessAlreadyDone,
  type RazorpayAccess,
} from "./client";
import { collectionOf, payoutShape, toPayout } from "./entities";
import { openWebhook } from "./signatures";

interface RazorpayXAccess extends RazorpayAccess {
  /** Our own RazorpayX account, which the money leaves. */
  accountNumber: string;
}

const impsLimitPaise = 5_00_000_00;
const contactNameLimit = 50;

const payoutsShape = collectionOf(payoutShape);

export function createRazorpayPayouts(access: RazorpayXAccess): PayoutGateway {
  const client = createRazorpayClient(access);
  const ourAccount = { account_number: access.accountNumber };

  const gateway: PayoutGateway = {
    createPayout(request) {
      const payout = client.post(payoutShape, "/payouts", compositePayout(access, request), {
        "x-payout-idempotency": request.idempotencyKey,
      });
      return unlessAlreadyDone(payout.then(toPayout), async () => {
        const payouts = await gateway.findPayouts(request.reference);
        return payouts.find(({ status }) => status === "processing" || status === "paid");
      });
    },

    async fetchPayout(payoutId) {
      return toPayout(await client.get(payoutShape, `/payouts/${encodeURIComponent(payoutId)}`));
    },

    async findPayouts(reference) {
      const query = { ...ourAccount, ...largestPage, reference_id: reference };
      const { items } = await client.get(payoutsShape, "/payouts", query);
      return items.map(toPayout);
    },

    async *payoutsBetween(span, status) {
      const filter = { ...ourAccount, ...(status && { status }) };
      for await (const each of client.list(payoutsShape, "/payouts", span, filter)) {
        yield toPayout(each);
      }
    },

    readWebhook(rawBody, headers) {
      const event = openWebhook(rawBody, headers, access.webhookSecrets);
      if (!event) return null;

      const { id, payout } = event;
      return payout
        ? { id, kind: "payout", payout: toPayout(payout.entity) }
        : { id, kind: "other" };
    },
  };
  return gateway;
}

/** One call makes the contact, the fund account and the payout, and reuses any that exist. */
function compositePayout(access: RazorpayXAccess, { amount, reference, account }: PayoutRequest) {
  return {
    account_number: access.accountNumber,
    amount,
    currency: "INR",
    mode: amount <= impsLimitPaise ? "IMPS" : "RTGS",
    purpose: "payout",
    queue_if_low_balance: true,
    reference_id: reference,
    narration: "Amrai stay payout",
    fund_account: {
      account_type: "bank_account",
      bank_account: { name: account.holder, ifsc: account.ifsc, account_number: account.number },
      contact: { name: account.holder.slice(0, contactNameLimit).trim(), type: "vendor" },
    },
  };
}
