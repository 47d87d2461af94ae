import type { Screens } from "../../navigation/declaration";
import { unbuilt } from "../../navigation/unbuilt";

export const wishlistScreens: Screens<{
  Wishlist: object;
}> = {
  Wishlist: {
    path: "wishlist",
    title: "Wishlist",
    access: "account",
    load: unbuilt,
  },
};
