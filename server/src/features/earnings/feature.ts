import type { Feature } from "../../platform/feature";

export const earnings: Feature = {};
