import type { Push } from "../device/services";

/** Expo's push service does not reach browsers. */
export const push: Push | undefined = undefined;
