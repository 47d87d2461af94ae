import type { Feature } from "../../platform/feature";

export const accounts: Feature = {};
