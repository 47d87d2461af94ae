import type { Screens } from "../../navigation/declaration";
import { unbuilt } from "../../navigation/unbuilt";

export const checkoutScreens: Screens<{
  Checkout: {
    id: string;
    checkIn?: string;
    checkOut?: string;
    guests?: number;
    slotId?: string;
    visitors?: number;
  };
}> = {
  Checkout: {
    path: "stays/:id/checkout",
    title: "Checkout",
    access: "account",
    parse: { guests: Number, visitors: Number },
    load: unbuilt,
  },
};
