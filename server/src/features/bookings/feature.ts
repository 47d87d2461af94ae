import type { Feature } from "../../platform/feature";

export const bookings: Feature = {};
