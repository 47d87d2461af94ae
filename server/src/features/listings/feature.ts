import type { Feature } from "../../platform/feature";

export const listings: Feature = {};
