import type { Feature } from "../../platform/feature";

export const kyc: Feature = {};
