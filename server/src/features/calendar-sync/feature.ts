import type { Feature } from "../../platform/feature";

export const calendarSync: Feature = {};
