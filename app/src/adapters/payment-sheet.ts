import RazorpayCheckout from "react-native-razorpay";
import type { PaymentSheet } from "../device/services";
import { paid, razorpayOptions } from "./razorpay-options";

export const paymentSheet: PaymentSheet = {
  open: (order) =>
    RazorpayCheckout.open(razorpayOptions(order)).then(paid, () => ({ status: "closed" })),
};
