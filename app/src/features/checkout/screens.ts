import type { Screens } from "../../navigation/declaration";
import type { StayParams } from "../property/stay/stay-choice";

export interface CheckoutParams extends StayParams {
  /** Their ids, with commas between. */
  addOns?: string;
}

export const checkoutScreens: Screens<{ Checkout: CheckoutParams }> = {
  Checkout: {
    path: "stays/:id/checkout",
    title: "Checkout",
    access: "account",
    parse: { guests: Number, visitors: Number },
    load: async () => (await import("../later")).CheckoutScreen,
  },
};
