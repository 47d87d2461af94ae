import type { Feature } from "../../platform/feature";

export const media: Feature = {};
