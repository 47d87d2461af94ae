import type { Feature } from "../../platform/feature";

export const webhooks: Feature = {};
