import type { PayoutGateway, PayoutRequest } from "../../ports/payouts";
import { createRazorpayClient, largestPage, within, type RazorpayAccess } from "./client";
import { unlessAlreadyDone } from "./failures";
import { payoutShape, toPayout } from "./payout-entities";
import { collectionOf } from "./shapes";
import { openWebhook } from "./signatures";

interface RazorpayXAccess extends RazorpayAccess {
  /** Our own RazorpayX account, which the money leaves. */
  accountNumber: string;
}

const impsLimitPaise = 5_00_000_00;
const nameLimits = { holder: 120, contact: 50 };

const payoutsShape = collectionOf(payoutShape);

export function createRazorpayPayouts(access: RazorpayXAccess): PayoutGateway {
  const { paced: client, watch } = createRazorpayClient(access);
  const ourAccount = { account_number: access.accountNumber };

  const gateway: PayoutGateway = {
    watch,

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
      const filter = { ...ourAccount, ...within(span), ...(status && { status }) };
      for await (const each of client.list(payoutsShape, "/payouts", filter)) {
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
function compositePayout(access: RazorpayXAccess, request: PayoutRequest) {
  const { amount, reference, account } = request;
  return {
    account_number: access.accountNumber,
    amount,
    currency: "INR",
    mode: modeFor(request),
    purpose: "payout",
    queue_if_low_balance: true,
    reference_id: reference,
    narration: "Amrai stay payout",
    fund_account: {
      account_type: "bank_account",
      bank_account: {
        name: nameWithin(nameLimits.holder, account.holder),
        ifsc: account.ifsc,
        account_number: account.number,
      },
      contact: { name: nameWithin(nameLimits.contact, account.holder), type: "vendor" },
    },
  };
}

function modeFor({ amount, avoidImps }: PayoutRequest) {
  if (amount > impsLimitPaise) return "RTGS";
  return avoidImps ? "NEFT" : "IMPS";
}

/**
 * RazorpayX refuses a name that ends in any symbol but a full stop, as "Rao (HUF)" does. A name
 * that it accepts goes unchanged, because a repeated request must match the first.
 */
function nameWithin(limit: number, name: string) {
  const cut = name.slice(0, limit).trim();
  const finalSymbols = /[^a-z\d.]+$/i;
  return finalSymbols.test(cut) ? cut.replace(/[()]/g, "").replace(finalSymbols, "") : cut;
}
