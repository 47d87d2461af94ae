import type { Feature } from "../../platform/feature";

export const reviews: Feature = {};
