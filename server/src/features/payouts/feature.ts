import type { Feature } from "../../platform/feature";

export const payouts: Feature = {};
