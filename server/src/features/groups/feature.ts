import type { Feature } from "../../platform/feature";

export const groups: Feature = {};
