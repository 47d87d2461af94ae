import type { Feature } from "../../platform/feature";

export const diary: Feature = {};
