import type { Feature } from "../../platform/feature";

export const calendar: Feature = {};
