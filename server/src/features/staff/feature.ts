import type { Feature } from "../../platform/feature";

export const staff: Feature = {};
