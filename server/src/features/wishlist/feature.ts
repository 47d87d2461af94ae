import type { Feature } from "../../platform/feature";

export const wishlist: Feature = {};
