import type { PaymentOrder, PaymentResult, PaymentSheet } from "../device/services";
import { loadScript } from "./load-script";
import { paid, razorpayOptions } from "./razorpay-options";
import type { RazorpaySuccess } from "./razorpay-options";

declare const Razorpay: new (options: object) => { open(): void };

export const paymentSheet: PaymentSheet = {
  open: (order) =>
    loadScript("https://checkout.razorpay.com/v1/checkout.js")
      .then(() => checkOut(order))
      .catch(() => ({ status: "closed" })),
};

function checkOut(order: PaymentOrder) {
  return new Promise<PaymentResult>((resolve) => {
    new Razorpay({
      ...razorpayOptions(order),
      handler: (success: RazorpaySuccess) => resolve(paid(success)),
      // Checkout stays open after a failed try, so only its closing ends the payment.
      modal: { ondismiss: () => resolve({ status: "closed" }) },
    }).open();
  });
}
