import type { Feature } from "../../platform/feature";

export const payments: Feature = {};
