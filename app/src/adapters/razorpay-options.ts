import type { PaymentOrder, PaymentResult } from "../device/services";
import { palettes } from "../ui/theme";

export interface RazorpaySuccess {
  razorpay_payment_id: string;
  razorpay_signature: string;
}

/** Razorpay's phone SDKs and its web Checkout take the same options. */
export const razorpayOptions = ({ payer, ...order }: PaymentOrder) => ({
  key: order.keyId,
  order_id: order.orderId,
  amount: order.amount,
  currency: "INR",
  name: "Amrai",
  description: order.description,
  timeout: Math.max(1, Math.floor(order.timeoutSeconds)),
  prefill: { name: payer.name, email: payer.email, contact: payer.phone },
  theme: { color: palettes.light.primary },
  config: {
    display: {
      sequence: ["upi", "card", "netbanking"],
      preferences: { show_default_blocks: false },
    },
  },
});

export const paid = (success: RazorpaySuccess): PaymentResult => ({
  status: "paid",
  paymentId: success.razorpay_payment_id,
  signature: success.razorpay_signature,
});
