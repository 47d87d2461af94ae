import type { Feature } from "../../platform/feature";

export const ownBookings: Feature = {};
