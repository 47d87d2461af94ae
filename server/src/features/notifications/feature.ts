import type { Feature } from "../../platform/feature";

export const notifications: Feature = {};
