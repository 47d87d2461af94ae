import { Platform } from "react-native";
import RazorpayCheckout from "react-native-razorpay";
import type { PaymentSheet } from "../services";
import { paid, razorpayOptions } from "./razorpay-options";

// The two SDKs number their errors differently.
const dismissalCode = Platform.OS === "ios" ? 2 : 0;

export const paymentSheet: PaymentSheet = {
  async open(order) {
    try {
      return paid(await RazorpayCheckout.open(razorpayOptions(order)));
    } catch (error) {
      const { code } = error as { code?: number };
      return { status: code === dismissalCode ? "dismissed" : "failed" };
    }
  },
};
