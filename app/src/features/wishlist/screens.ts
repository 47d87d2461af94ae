import type { Screens } from "../../navigation/declaration";

export const wishlistScreens: Screens<{
  Wishlist: object;
}> = {
  Wishlist: {
    path: "wishlist",
    title: "Wishlist",
    access: "account",
    load: async () => (await import("../later")).WishlistScreen,
  },
};
